import {PLATFORMS} from '@replywren/contract';
import {
  answerConsent,
  ERRORS,
  eventually,
  MINUTE,
  ok,
  openShop,
  requestCode,
  returnFromLogin,
  type Rig,
} from '../support';
import {foundOnDisk, inDatabase} from './storage';

const secretsOf = ({meta, settings}: Rig) => [
  settings.TOKEN_ENCRYPTION_KEY!,
  settings.INSTAGRAM_APP_SECRET!,
  settings.META_APP_SECRET!,
  settings.WEBHOOK_VERIFY_TOKEN!,
  ...[...meta.world.tokens.all(), ...meta.world.loginCodes.all()].map(
    ({id}) => id,
  ),
];

const foundIn = (haystack: unknown, texts: string[]) =>
  texts.filter(text => JSON.stringify(haystack).includes(text));

describe.each(PLATFORMS)('on %s', platform => {
  test('no secret is logged or stored as it is, and no personal text is logged, even on a bad day', async () => {
    const {rig, meta, seller, shop} = await openShop(platform, {
      database: 'file',
    });
    const code = await requestCode(rig, seller.email);
    const callback = await answerConsent(
      await seller.beginLogin(platform),
      shop.account,
    );
    const {ticket} = await returnFromLogin(callback);
    await shop.automate({message: 'a private message', notify: true});

    const error = {...ERRORS.unknown, message: secretsOf(rig).join()};
    meta.script(null, 'exchangeCode', {error});
    await seller.authorize(shop.account);
    meta.script(shop.account, 'message', {error}, {connection: 'drop'});
    const {person} = await shop.comment('price of a private comment?');
    await rig.api.post(
      '/auth/session',
      `{"email":"${seller.email}","code":"${code}"`,
    );
    await rig.mailbox.stop();
    meta.revokeToken(shop.account);
    await shop.comment();
    await rig.clock.advance(MINUTE);

    const secrets = [
      ...secretsOf(rig),
      seller.token!,
      new URL(callback).searchParams.get('state')!,
      ticket!,
    ];
    const logged = rig.logs.map(line => ({
      ...JSON.parse(line),
      time: null,
      pid: null,
    }));
    expect(logged).toContainEqual(
      expect.objectContaining({accountId: shop.id, fault: 'dead_token'}),
    );
    expect(
      foundIn(logged, [
        ...secrets,
        code,
        seller.email,
        person.name,
        'a private',
      ]),
    ).toEqual([]);
    expect(
      foundOnDisk(rig.databasePath, [
        ...secrets,
        `code is ${code}`,
        seller.email,
      ]),
    ).toEqual([seller.email]);
  });

  test('no platform token reaches the phone, though Meta puts it in its paging links', async () => {
    const {rig, seller, shop} = await openShop(platform);
    const heard = await seller.listen();
    Array.from({length: 60}, () => shop.publish());
    const {ticket} = await seller.authorize(shop.account);

    const answers = [
      await ok(seller.get(`/connections/${ticket}`)),
      await ok(
        seller.post(`/connections/${ticket}`, {externalIds: [shop.account.id]}),
      ),
      await ok(seller.get('/accounts')),
      await ok(seller.get(`/accounts/${shop.id}/posts`)),
    ];
    await eventually(() => expect(heard.accounts).toHaveLength(1));

    expect(
      foundIn([answers, heard.accounts], [...secretsOf(rig), 'Token', 'token']),
    ).toEqual([]);
  });
});

test('a sign-in code is stored only as a digest', async () => {
  const {rig, seller} = await openShop('instagram', {database: 'file'});

  const code = await requestCode(rig, seller.email);

  const stored = inDatabase(rig.databasePath, db =>
    db.prepare('SELECT * FROM sign_in_codes').raw().all(),
  );
  expect(stored).toHaveLength(2);
  expect(stored.flat().map(String)).not.toContain(code);
});

test('a comment that matches nothing, and what a person types, are never stored', async () => {
  const {rig, shop} = await openShop('instagram', {database: 'file'});
  await shop.automate({requireFollow: true});

  await shop.comment('lovely glaze');
  const story = await shop.comment('price of the jug?');
  await story.type('my home address');

  expect(
    foundOnDisk(rig.databasePath, [
      'lovely glaze',
      'the jug',
      'my home address',
    ]),
  ).toEqual(['the jug']);
});

test("a request that fails inside is logged by its route's pattern, and tells the caller nothing", async () => {
  const {rig, seller, shop} = await openShop('instagram', {database: 'file'});
  const {ticket} = await seller.authorize(shop.account);
  inDatabase(rig.databasePath, db =>
    db.exec("UPDATE passes SET sealed_content = 'AAAA' || sealed_content"),
  );

  const {status, body} = await seller.get(`/connections/${ticket}`);

  expect(status).toBe(500);
  expect(body).toEqual({
    error: {code: 'internal', message: 'Something went wrong on our side'},
  });
  expect(
    foundIn(rig.logs, ['/connections/:ticket', ticket!, seller.token!]),
  ).toEqual(['/connections/:ticket']);
});
