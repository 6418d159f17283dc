import {DAY, eventually, HOUR, listen, ok, startRig} from '../support';

const closed = (socket: {connected: boolean}) =>
  eventually(() => expect(socket.connected).toBe(false));

test.each([undefined, '', 'a-guess', 7, {length: 1}])(
  'a socket with the token %p is refused',
  async token => {
    const rig = await startRig();

    await expect(listen(rig.url, token)).rejects.toThrow('unauthorized');
  },
);

test("a socket hears of its own user's records only, whatever it asks for", async () => {
  const rig = await startRig();
  const [owner, stranger] = [await rig.signIn(), await rig.signIn()];
  const heard = await stranger.listen();
  heard.socket.emit('join', owner.user.id);

  const shops = [];
  for (const seller of [owner, stranger]) {
    const shop = await seller.openShop('instagram');
    await shop.automate();
    await shop.comment();
    shops.push(shop);
  }

  // A socket keeps its order, so anything of the owner's would have come first.
  await eventually(() =>
    expect(heard.events.at(-1)).toMatchObject({
      accountId: shops[1]!.id,
      status: 'sent',
    }),
  );
  const accountIds = [
    ...heard.events.map(event => event.accountId),
    ...heard.accounts.map(account => account.id),
  ];
  expect(accountIds).not.toContain(shops[0]!.id);
});

test('signing out ends that session and its socket, and no other', async () => {
  const rig = await startRig();
  const phone = await rig.signIn();
  const tablet = await rig.signIn(phone.email);
  const [onPhone, onTablet] = [await phone.listen(), await tablet.listen()];

  await ok(phone.delete('/auth/session'));

  await closed(onPhone.socket);
  expect((await phone.get('/me')).status).toBe(401);
  await expect(phone.listen()).rejects.toThrow('unauthorized');
  await tablet.openShop('instagram');
  await eventually(() => expect(onTablet.accounts).toHaveLength(1));
});

test('deleting the user ends every session and socket, for good', async () => {
  const rig = await startRig();
  const phone = await rig.signIn();
  const tablet = await rig.signIn(phone.email);
  const {socket} = await tablet.listen();

  await ok(phone.delete('/me'));
  await rig.signIn(phone.email);

  await closed(socket);
  expect((await tablet.get('/me')).status).toBe(401);
});

test('a session ends after 90 days without use, and its socket with it', async () => {
  const rig = await startRig();
  const [idle, active] = [await rig.signIn(), await rig.signIn()];
  const {socket} = await idle.listen();

  await rig.clock.jump(89 * DAY);
  await active.me();
  await rig.clock.jump(DAY + HOUR);

  expect((await idle.get('/me')).status).toBe(401);
  await closed(socket);
  expect((await active.get('/me')).status).toBe(200);
});
