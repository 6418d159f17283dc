import {type Platform, PLATFORMS} from '@replywren/contract';
import {
  answerConsent,
  ERRORS,
  MESSAGE,
  MINUTE,
  ok,
  openShop,
  returnFromLogin,
  SECOND,
  startRig,
} from '../support';

const MESSAGING_SCOPES = {
  instagram: 'instagram_business_manage_messages',
  facebook: 'pages_messaging',
};

const beforeLogin = async (platform: Platform) => {
  const rig = await startRig();
  const account = rig.meta.addAccount({platform, name: 'fern'});
  return {rig, meta: rig.meta, seller: await rig.signIn(), account};
};

describe.each(PLATFORMS)('on %s', platform => {
  test('the callback connects nothing, and picking the account does', async () => {
    const {seller, account} = await beforeLogin(platform);
    const choice = {
      externalId: account.id,
      name: 'fern',
      pictureUrl: expect.stringContaining(account.id),
    };

    const {ticket} = await seller.authorize(account);
    expect(await seller.list(`/connections/${ticket}`)).toEqual([choice]);
    expect([await seller.accounts(), account.subscribedFields]).toEqual([
      [],
      [],
    ]);

    const pick = () =>
      seller.post(`/connections/${ticket}`, {externalIds: [account.id]});
    const {items} = await ok(pick());

    expect(items).toMatchObject([
      {...choice, platform, status: 'connected', userId: seller.user.id},
    ]);
    expect(await seller.accounts()).toEqual(items);
    expect(account.subscribedFields).toContain(
      platform === 'instagram' ? 'comments' : 'feed',
    );
    expect((await pick()).status).toBe(404);
  });

  test('the callback leads back to the app, and works once', async () => {
    const {rig, seller, account} = await beforeLogin(platform);
    const callback = await answerConsent(
      await seller.beginLogin(platform),
      account,
    );

    const {status, headers, text} = await rig.api.get(callback);

    expect(status).toBe(302);
    expect(headers.location).toMatch(/^replywren:\/\/connected\?ticket=/);
    expect(text).toContain('Open Replywren');
    expect(await returnFromLogin(callback)).toEqual({error: 'expired'});
  });

  test('a login lasts 10 minutes', async () => {
    const {rig, seller, account} = await beforeLogin(platform);
    const authorizeUrl = await seller.beginLogin(platform);

    await rig.clock.advance(10 * MINUTE + SECOND);
    const callback = await answerConsent(authorizeUrl, account);

    expect(await returnFromLogin(callback)).toEqual({error: 'expired'});
  });

  test("a forwarded login link puts the account in nobody's app", async () => {
    const {rig, seller: sender, account} = await beforeLogin(platform);
    const recipient = await rig.signIn();

    const {ticket} = await sender.authorize(account);
    const {status} = await recipient.post(`/connections/${ticket}`, {
      externalIds: [account.id],
    });

    expect(status).toBe(404);
    expect([await sender.accounts(), await recipient.accounts()]).toEqual([
      [],
      [],
    ]);
  });

  test('a login that does not finish says why', async () => {
    const {meta, seller, account} = await beforeLogin(platform);

    const cancelled = await seller.authorize(account, {cancel: true});
    const unticked = await seller.authorize(account, {
      untick: [MESSAGING_SCOPES[platform]],
    });
    meta.script(null, 'exchangeCode', {error: ERRORS.unknown});
    const failed = await seller.authorize(account);

    expect([cancelled, unticked, failed]).toEqual([
      {error: 'access_denied'},
      {error: 'missing_permissions'},
      {error: 'platform_failed'},
    ]);
  });

  test('an account whose subscription fails is not connected', async () => {
    const {meta, seller, account} = await beforeLogin(platform);
    meta.script(account, 'subscribe', {error: ERRORS.missingPermission});

    const {status, body} = await seller.tryToConnect(account);

    expect([status, body]).toMatchObject([
      502,
      {error: {code: 'platform_failed'}},
    ]);
    expect(await seller.accounts()).toEqual([]);
  });

  test("Meta's other answer shapes connect the same account", async () => {
    const {meta, seller, account} = await beforeLogin(platform);
    Object.assign(meta.quirks, {wrappedAnswers: true, emptyFirstPage: true});

    expect(await seller.connect(account)).toMatchObject({
      externalId: account.id,
      name: 'fern',
    });
  });

  test('a second user is refused an account, and the first keeps it', async () => {
    const {rig, shop} = await openShop(platform);
    await shop.automate();

    const {status, body} = await (
      await rig.signIn()
    ).tryToConnect(shop.account);

    expect([status, body]).toMatchObject([
      409,
      {error: {code: 'account_taken'}},
    ]);
    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
  });

  test('a second user takes over an account whose connection is dead', async () => {
    const {rig, meta, seller, shop} = await openShop(platform);
    await shop.automate();
    meta.revokeToken(shop.account);
    await shop.comment();
    const successor = await rig.signIn();

    const connected = await successor.connect(shop.account);

    expect(connected.id).not.toBe(shop.id);
    expect(await shop.connection()).toBeUndefined();
    expect(await seller.automations()).toMatchObject([{active: false}]);
    expect(await successor.events()).toEqual([]);
  });
});

describe('the Page picker', () => {
  test("lists every Page of a long list, a business's too, and connects those picked", async () => {
    const {meta, seller, account: first} = await beforeLogin('facebook');
    const pages = Array.from({length: 120}, (_, number) =>
      meta.addAccount({
        platform: 'facebook',
        name: `Branch ${number}`,
        ownerId: first.ownerId,
        inBusiness: true,
      }),
    );
    const picked = [pages[3], pages[119]];

    const {ticket} = await seller.authorize(first);
    expect(await seller.list(`/connections/${ticket}`)).toHaveLength(121);
    await ok(
      seller.post(`/connections/${ticket}`, {
        externalIds: picked.map(page => page.id),
      }),
    );

    expect(pages.filter(page => page.subscribedFields.length > 0)).toEqual(
      picked,
    );
    expect(await seller.accounts()).toHaveLength(2);
  });

  test('says so when no Page was shared', async () => {
    const {seller, account} = await beforeLogin('facebook');

    expect(await seller.authorize(account, {untick: [account.id]})).toEqual({
      error: 'no_pages',
    });
  });

  test('refuses a Page that the login did not offer', async () => {
    const {meta, seller, account} = await beforeLogin('facebook');
    const foreign = meta.addAccount({platform: 'facebook', name: 'Not mine'});
    const {ticket} = await seller.authorize(account);

    const {status, body} = await seller.post(`/connections/${ticket}`, {
      externalIds: [foreign.id],
    });

    expect([status, body.error.fields]).toEqual([
      400,
      {externalIds: 'invalid'},
    ]);
  });
});

test('a platform without its app id and secret is not offered', async () => {
  const rig = await startRig({
    settings: {META_APP_ID: undefined, META_APP_SECRET: undefined},
  });
  const seller = await rig.signIn();

  expect(await ok(rig.api.get('/about'))).toMatchObject({
    platforms: ['instagram'],
  });
  expect(
    (await seller.post('/connections', {platform: 'facebook'})).status,
  ).toBe(400);
});
