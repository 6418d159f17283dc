import {ERRORS, HOUR, MESSAGE, MINUTE, ok, openShop, SECOND} from '../support';
import type {Platform, PushMessage} from '@replywren/contract';

const wordsOf = ({title, body}: PushMessage) => `${title} ${body}`;

const withPhone = async (platform: Platform = 'instagram') => {
  const scene = await openShop(platform);
  const automation = await scene.shop.automate({notify: true});
  return {
    ...scene,
    automation,
    pushes: await scene.seller.registerPhone('phone'),
  };
};

test.each([
  ['instagram', 'mira.buys', '@mira.buys'],
  ['facebook', 'Mira Holt', 'Mira Holt'],
] as const)(
  'on %s the first push goes at once, and names the commenter',
  async (platform, name, shown) => {
    const {shop, pushes} = await withPhone(platform);

    const buyer = await shop.comment('price', {from: shop.visitor({name})});

    expect(pushes().map(wordsOf)).toEqual([expect.stringContaining(shown)]);
    expect(pushes()[0].target).toEqual({
      screen: 'reply',
      eventId: (await buyer.event())?.id,
    });
  },
);

test('in a burst, one push a minute follows the first', async () => {
  const {clock, shop, pushes} = await withPhone();
  await shop.comment();

  await shop.crowd(42);
  await clock.advance(MINUTE - SECOND);
  expect(pushes()).toHaveLength(1);
  await clock.advance(SECOND);
  expect(wordsOf(pushes()[1])).toMatch(/@visitor\.\d+ and 41 others/);

  await clock.advance(10 * MINUTE);
  expect(pushes()).toHaveLength(2);
  await shop.comment();
  expect(pushes()).toHaveLength(3);
});

test('there is no push for a failed reply, or with "notify me" off', async () => {
  const {meta, clock, seller, shop, automation, pushes} = await withPhone();
  meta.script(shop.account, 'message', {error: ERRORS.blocked});

  await shop.comment();
  await seller.edit(automation, {notify: false});
  await shop.comment();
  await clock.advance(2 * MINUTE);

  expect(await seller.events()).toMatchObject([
    {status: 'sent'},
    {status: 'failed'},
  ]);
  expect(pushes()).toEqual([]);
});

test('registering a push token takes it from any other user', async () => {
  const {rig, seller, shop, pushes} = await withPhone();

  await (await rig.signIn()).registerPhone('phone');
  await shop.comment();

  expect(await seller.me()).toMatchObject({pushToken: null, repliesUsed: 1});
  expect(pushes()).toEqual([]);
});

test('signing out stops the pushes, and not the replies', async () => {
  const {seller, shop, pushes} = await withPhone();

  await ok(seller.delete('/auth/session'));

  expect((await shop.comment()).texts()).toEqual([MESSAGE]);
  expect(pushes()).toEqual([]);
});

test('a failing push service costs no reply', async () => {
  const pushSender = {send: jest.fn().mockRejectedValue(new Error('down'))};
  const {seller, shop} = await openShop('instagram', {adapters: {pushSender}});
  await seller.registerPhone();
  await shop.automate({notify: true});

  await shop.comment();
  await shop.comment();

  expect(pushSender.send).toHaveBeenCalled();
  expect(await seller.events({status: 'sent'})).toHaveLength(2);
});

test('with no push sender, "notify me" sends at most one e-mail an hour', async () => {
  const {clock, seller, shop} = await openShop('instagram', {
    adapters: {pushSender: null},
  });
  await shop.automate({notify: true});

  const {person} = await shop.comment();
  await clock.advance(10 * MINUTE);
  await shop.crowd(3);
  await clock.advance(49 * MINUTE);
  expect(seller.notices()).toHaveLength(1);
  expect(JSON.stringify(seller.notices())).toContain(`@${person.name}`);

  await clock.advance(2 * HOUR);
  expect(seller.notices()).toHaveLength(2);
});
