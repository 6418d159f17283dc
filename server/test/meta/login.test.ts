import {PLATFORMS} from '@replywren/contract';
import {DAY} from '../../lib/Helpers/time';
import {connectClient, startClient, valueOf} from './client';

describe.each(PLATFORMS)('on %s', platform => {
  test('a login gives the account under the id that webhooks carry, and its owner', async () => {
    const {api, account, access} = await connectClient(platform);

    const profile = {
      externalId: account.id,
      name: account.name,
      pictureUrl: expect.stringContaining(account.id),
    };
    expect(access).toMatchObject({...profile, ownerId: account.ownerId});
    expect(await valueOf(api.readProfile(access))).toEqual(profile);
  });

  test('a used code is refused', async () => {
    const {api, consent, redirectUri} = await startClient(platform);
    const code = await consent();
    await valueOf(api.completeLogin(code, redirectUri));

    expect(await api.completeLogin(code, redirectUri)).toMatchObject({
      fault: 'refused',
    });
  });

  test('a subscription is made, seen and removed', async () => {
    const {api, access} = await connectClient(platform);
    expect(await valueOf(api.isSubscribed(access))).toBe(false);

    await valueOf(api.subscribe(access));
    expect(await valueOf(api.isSubscribed(access))).toBe(true);

    await valueOf(api.unsubscribe(access));
    expect(await valueOf(api.isSubscribed(access))).toBe(false);
  });

  test('a subscription that lacks comments does not count', async () => {
    const {api, access, account} = await connectClient(platform);
    account.subscribedFields = ['messages', 'messaging_postbacks'];

    expect(await valueOf(api.isSubscribed(access))).toBe(false);
  });

  test("another app's subscription does not count", async () => {
    const {api, access, account, meta} = await connectClient(platform);
    const fields = ['feed', 'comments', 'messages', 'messaging_postbacks'];
    const body = JSON.stringify({data: [{id: '7', subscribed_fields: fields}]});
    meta.script(account, 'subscriptions', {raw: {status: 200, body}});

    expect(await valueOf(api.isSubscribed(access))).toBe(false);
  });

  test('a revoked token is dead', async () => {
    const {api, access, account, meta} = await connectClient(platform);
    meta.revokeToken(account);

    expect(await api.readProfile(access)).toMatchObject({
      fault: 'dead_token',
      error: {code: 190, subcode: 460},
    });
  });
});

test.each([
  ['instagram', 'instagram_business_manage_comments'],
  ['instagram', 'instagram_business_manage_messages'],
  ['facebook', 'pages_messaging'],
  ['facebook', 'pages_manage_metadata'],
  ['facebook', 'pages_read_user_content'],
] as const)(
  'a login on %s without %s lacks permissions',
  async (platform, scope) => {
    const {logIn} = await startClient(platform);

    expect(await logIn({untick: [scope]})).toMatchObject({
      fault: 'missing_permissions',
    });
  },
);

describe('Instagram', () => {
  test('has a login address that iOS keeps in the browser', async () => {
    const {api, redirectUri} = await startClient('instagram');

    expect(api.authorizeUrl('a-state', redirectUri)).toMatch(
      /\/oauth\/authorize\/\?.*#weblink$/,
    );
  });

  test('may wrap its answers in `data`, and end the code with `#_`', async () => {
    const {api, meta, account, consent, redirectUri} =
      await startClient('instagram');
    meta.quirks.wrappedAnswers = true;

    const granted = await valueOf(
      api.completeLogin(`${await consent()}#_`, redirectUri),
    );

    expect(granted).toMatchObject([{externalId: account.id}]);
  });

  test('gives a 60-day token, and a renewed one outlives it', async () => {
    const {api, access, clock} = await connectClient('instagram');
    expect(Math.round(access.lifetimeMs! / DAY)).toBe(60);

    await clock.jump(30 * DAY);
    const {token} = await valueOf(api.renewToken!(access));
    await clock.jump(31 * DAY);

    expect(await api.readProfile(access)).toMatchObject({fault: 'dead_token'});
    expect(await api.readProfile({...access, token})).toMatchObject({ok: true});
  });
});

describe('Facebook', () => {
  test('lists every Page that may message, through all pages of the list', async () => {
    const {meta, account, logIn} = await startClient('facebook');
    meta.quirks.emptyFirstPage = true;
    const addPage = (draft = {}) =>
      meta.addAccount({
        platform: 'facebook',
        name: 'A Page',
        ownerId: account.ownerId,
        ...draft,
      });
    const usable = [
      account,
      ...Array.from({length: 120}, () => addPage()),
      addPage({inBusiness: true}),
      addPage({tasks: ['PROFILE_PLUS_MESSAGING']}),
      addPage({tasks: ['PROFILE_PLUS_FULL_CONTROL']}),
    ];
    addPage({tasks: ['ANALYZE', 'MODERATE']});

    const granted = await valueOf(logIn());

    expect(granted.map(page => page.externalId)).toEqual(
      usable.map(page => page.id),
    );
  });

  test('works without `business_management`', async () => {
    const {logIn} = await startClient('facebook');

    expect(
      await valueOf(logIn({untick: ['business_management']})),
    ).toHaveLength(1);
  });

  test('gives an empty list when no Page was shared', async () => {
    const {logIn, account} = await startClient('facebook');

    expect(await valueOf(logIn({untick: [account.id]}))).toEqual([]);
  });

  test('Login for Business takes a configuration in place of scopes', async () => {
    const {api, redirectUri} = await startClient('facebook', {
      META_LOGIN_CONFIG_ID: '77',
    });

    const {searchParams} = new URL(api.authorizeUrl('a-state', redirectUri));

    expect(searchParams.get('config_id')).toBe('77');
    expect(searchParams.has('scope')).toBe(false);
  });

  test("a Page token outlives the person's own, until the grant is revoked", async () => {
    const {api, access, clock} = await connectClient('facebook');
    await clock.jump(100 * DAY);
    expect(await api.readProfile(access)).toMatchObject({ok: true});

    await valueOf(api.revokeGrant!(access.ownerId));

    expect(await api.readProfile(access)).toMatchObject({fault: 'dead_token'});
  });
});
