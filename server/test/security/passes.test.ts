import {answerConsent, MINUTE, ok, returnFromLogin, startRig} from '../support';

const beginConnecting = async () => {
  const rig = await startRig();
  const seller = await rig.signIn();
  const account = rig.meta.addAccount({
    platform: 'instagram',
    name: 'fern.and.clay',
  });
  const callback = await answerConsent(
    await seller.beginLogin('instagram'),
    account,
  );
  const redeem = async (ticket?: string | null) =>
    (await seller.post(`/connections/${ticket}`, {externalIds: [account.id]}))
      .status;
  return {rig, seller, callback, redeem};
};

test.each([
  ['no state', (url: string) => url.replace(/state=[^&#]+/, '')],
  ['a guessed state', (url: string) => url.replace('state=', 'state=x')],
  [
    "the other platform's state",
    (url: string) => url.replace('/instagram', '/facebook'),
  ],
])('a callback with %s never reaches Meta', async (_name, alter) => {
  const {rig, callback} = await beginConnecting();

  expect(await returnFromLogin(alter(callback))).toEqual({error: 'expired'});
  expect(rig.meta.calls(null)).toEqual([]);
});

test('a callback opened twice at once gives one ticket', async () => {
  const {callback} = await beginConnecting();

  const outcomes = await Promise.all([
    returnFromLogin(callback),
    returnFromLogin(callback),
  ]);

  expect(outcomes).toContainEqual({ticket: expect.any(String)});
  expect(outcomes).toContainEqual({error: 'expired'});
});

test("the login's return address ignores the request's host headers", async () => {
  const {rig, seller} = await beginConnecting();
  const headers = {host: 'spy.example', 'x-forwarded-host': 'spy.example'};

  const {authorizeUrl} = await ok(
    seller.call('POST', '/connections', {platform: 'facebook'}, headers),
  );

  expect(new URL(authorizeUrl).searchParams.get('redirect_uri')).toBe(
    `${rig.url}/connections/callback/facebook`,
  );
});

test('a ticket works once, even when it is sent twice at once', async () => {
  const {callback, redeem} = await beginConnecting();
  const {ticket} = await returnFromLogin(callback);

  const statuses = await Promise.all([redeem(ticket), redeem(ticket)]);

  expect(statuses.sort()).toEqual([200, 404]);
});

test('a ticket lasts 10 minutes', async () => {
  const {rig, callback, redeem} = await beginConnecting();
  const {ticket} = await returnFromLogin(callback);

  await rig.clock.advance(10 * MINUTE);

  expect(await redeem(ticket)).toBe(404);
});

test('the state, which Meta sees, is neither a ticket nor an export link', async () => {
  const {rig, callback, redeem} = await beginConnecting();
  const state = new URL(callback).searchParams.get('state');

  expect(await redeem(state)).toBe(404);
  expect((await rig.api.get(`/exports/${state}`)).status).toBe(404);
  expect(await returnFromLogin(callback)).toHaveProperty('ticket');
});

test('an export link works once', async () => {
  const {rig, seller} = await beginConnecting();
  const {url} = await ok(seller.post('/exports', {}));

  expect((await rig.api.get(url)).status).toBe(200);
  expect((await rig.api.get(url)).status).toBe(404);
});
