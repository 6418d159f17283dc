import {type Platform, PLATFORMS} from '@replywren/contract';
import type {GraphError} from '../../dev/meta';
import {DAY, ERRORS, HOUR, MESSAGE, MINUTE, openShop} from '../support';

const TEXTS = {
  reconnect: 'Reconnect your account',
  blocked: "This person doesn't accept messages",
  too_old: 'Comment too old to reply',
  messages_off: 'Access to messages is turned off for this account',
  other_app: 'Another app is handling your messages',
  refused: 'The platform refused this reply',
};

const failure = (failureCode: keyof typeof TEXTS) => ({
  status: 'failed',
  failureCode,
  failureText: TEXTS[failureCode],
  sentAt: null,
});

test.each<[Platform, GraphError, keyof typeof TEXTS]>([
  ['instagram', {code: 190, subcode: 463}, 'reconnect'],
  ['facebook', {code: 102}, 'reconnect'],
  ['facebook', {code: 551}, 'blocked'],
  ['facebook', {code: 200, subcode: 1545041}, 'blocked'],
  ['facebook', {code: 10903}, 'blocked'],
  ['instagram', {code: 100, subcode: 2534014}, 'blocked'],
  ['instagram', {code: -1, subcode: 2534024, status: 500}, 'too_old'],
  ['facebook', {code: 10901}, 'too_old'],
  ['instagram', {code: 200, subcode: 2534041}, 'messages_off'],
  ['facebook', {code: 10904}, 'messages_off'],
  ['instagram', {code: 100, subcode: 2534037}, 'other_app'],
  ['instagram', {code: 100, subcode: 2534025}, 'refused'],
  ['instagram', {code: 200, subcode: 2534066, status: 403}, 'refused'],
  ['facebook', {code: 100, status: 429, message: 'Token expired'}, 'refused'],
])('on %s, %j is %s, and final', async (platform, error, failureCode) => {
  const {meta, clock, seller, shop} = await openShop(platform);
  await shop.automate();
  meta.script(shop.account, 'message', {error});

  const buyer = await shop.comment();
  await clock.advance(10 * MINUTE);

  expect(await buyer.event()).toMatchObject({
    ...failure(failureCode),
    metaError: {
      code: error.code,
      subcode: error.subcode ?? null,
      traceId: expect.any(String),
    },
  });
  expect(meta.calls(shop.account, 'message')).toHaveLength(1);
  expect(await seller.me()).toMatchObject({repliesUsed: 0});
  expect(await shop.connection()).toMatchObject({
    status: failureCode === 'reconnect' ? 'needs_reconnect' : 'connected',
  });
});

describe.each(PLATFORMS)('on %s', platform => {
  test("one person's block costs nobody else their message", async () => {
    const {meta, shop} = await openShop(platform);
    await shop.automate();
    const from = shop.visitor();
    meta.block(from);

    const blocker = await shop.comment('price', {from});

    expect(await blocker.event()).toMatchObject(failure('blocked'));
    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
  });

  test('a comment is answered for 7 days, and too old after them', async () => {
    const {clock, shop} = await openShop(platform);
    await shop.automate();
    await clock.jump(8 * DAY);
    const limit = clock.now() - 7 * DAY;

    const inTime = await shop.comment('price', {createdAt: limit + HOUR});
    const late = await shop.comment('price', {createdAt: limit - MINUTE});

    expect(inTime.texts()).toEqual([MESSAGE]);
    expect(await late.event()).toMatchObject(failure('too_old'));
  });

  test('a comment whose one private reply is already spent is too old', async () => {
    const {rig, meta, shop} = await openShop(platform);
    await shop.automate();
    const buyer = await shop.comment('price', {webhook: 'hold'});
    await meta.messageByHand(buyer.comment, 'It is $24');

    await meta.webhooks.release();
    await rig.settle();

    expect(await buyer.event()).toMatchObject(failure('too_old'));
  });

  test.each([
    ['messages_off', ERRORS.messagesOff],
    ['other_app', ERRORS.otherApp],
  ])(
    '%s shows on the account until a send succeeds, and is told once',
    async (problem, error) => {
      const {meta, seller, shop} = await openShop(platform);
      const pushes = await seller.registerPhone();
      await shop.automate();
      meta.script(shop.account, 'message', {error}, {error});

      await shop.comment();
      await shop.comment();
      expect(await shop.connection()).toMatchObject({problem});
      await shop.comment();

      expect(await shop.connection()).toMatchObject({problem: null});
      expect(seller.notices()).toHaveLength(1);
      expect(pushes()).toMatchObject([{target: {screen: 'accounts'}}]);
    },
  );
});
