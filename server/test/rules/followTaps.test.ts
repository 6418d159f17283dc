import {DAY, ERRORS, HOUR, MESSAGE, MINUTE, SECOND} from '../support';
import {GATED, openGatedShop, PROMPT} from './followGate';

const withWait = async (...args: Parameters<typeof openGatedShop>) => {
  const scene = await openGatedShop(...args);
  return {...scene, buyer: await scene.shop.comment()};
};

test.each(['tap', 'quickReply'] as const)(
  'a follow and a %s bring the message',
  async act => {
    const {rig, meta, seller, buyer} = await withWait();

    meta.follow(buyer.person);
    await meta[act](buyer.person);
    await rig.settle();

    expect(buyer.messages()).toMatchObject([
      {text: PROMPT, commentId: buyer.comment.id},
      {text: MESSAGE, commentId: null},
    ]);
    expect(await buyer.event()).toMatchObject({
      status: 'sent',
      messageSent: MESSAGE,
    });
    expect(await seller.me()).toMatchObject({repliesUsed: 1});
  },
);

test('any typed message is a tap, and its text is not kept', async () => {
  const {rig, meta, buyer} = await withWait({}, {database: 'file'});

  meta.follow(buyer.person);
  await buyer.type('ship to 12 Heron Lane');

  expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
  expect(rig.storedBytes().includes(PROMPT)).toBe(true);
  expect(rig.storedBytes().includes('Heron Lane')).toBe(false);
  expect(rig.logs.join()).not.toContain('Heron Lane');
});

test("nobody else's tap or message counts", async () => {
  const {rig, meta, shop, buyer} = await withWait();
  const stranger = shop.visitor({follows: true});
  const [{payload}] = buyer.messages()[0].buttons;
  meta.follow(buyer.person);

  await meta.tap(stranger, {payload});
  await meta.type(stranger, 'price');
  await rig.settle();

  expect(meta.calls(shop.account, 'message')).toHaveLength(1);
  expect(await buyer.event()).toMatchObject({status: 'waiting_follow'});
});

test('a commenter whom the webhook did not name can still tap', async () => {
  const {meta, shop} = await openGatedShop();
  const buyer = await shop.comment('price', {anonymous: true});

  meta.follow(buyer.person);
  await buyer.tap();

  expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
});

test('a follow that is still unknown after the tap gets the message', async () => {
  const {meta, shop, buyer} = await withWait();
  meta.always(shop.account, 'followCheck', {error: ERRORS.noConsent});

  await buyer.tap();

  expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
});

test('without a follow the prompt is sent once more, and later taps check again', async () => {
  const {meta, clock, buyer} = await withWait();

  for (let taps = 0; taps < 3; taps++) {
    await buyer.tap();
    await clock.advance(10 * MINUTE);
  }
  expect(buyer.texts()).toEqual([PROMPT, PROMPT]);
  expect(await buyer.event()).toMatchObject({status: 'waiting_follow'});

  await clock.jump(3 * DAY);
  meta.follow(buyer.person);
  await buyer.tap();
  expect(buyer.texts()).toEqual([PROMPT, PROMPT, MESSAGE]);
});

test('the follow is checked unasked 20 s, 60 s and 120 s after the tap', async () => {
  const {meta, clock, shop, buyer} = await withWait();
  await clock.advance(MINUTE);
  const tappedAt = clock.now();

  await buyer.tap();
  await clock.advance(HOUR);

  const secondsAfterTap = meta
    .calls(shop.account, 'followCheck')
    .map(call => (call.receivedAt - tappedAt) / SECOND);
  expect(secondsAfterTap).toEqual([-60, 0, 20, 60, 120]);
});

test('a follow that shows late brings the message with no second tap', async () => {
  const {meta, clock, buyer} = await withWait();

  meta.follow(buyer.person, 68 * SECOND);
  await buyer.tap();
  await clock.advance(2 * MINUTE);

  expect(buyer.texts()).toEqual([PROMPT, PROMPT, MESSAGE]);
});

test('however many taps arrive, one message goes out', async () => {
  const {meta, clock, seller, shop, buyer} = await withWait();
  meta.follow(buyer.person);
  const gate = meta.hold(shop.account, 'message');

  await meta.tap(buyer.person, {webhook: 'duplicate'});
  await gate.reached();
  await Promise.all([meta.tap(buyer.person), meta.type(buyer.person, 'done')]);
  gate.release();
  await clock.advance(10 * MINUTE);
  await buyer.tap();

  expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
  expect(await seller.me()).toMatchObject({repliesUsed: 1});
});

test('a tap that arrives before Meta has confirmed the prompt counts', async () => {
  const {rig, meta, shop} = await openGatedShop();
  const gate = meta.hold(shop.account, 'message', {delivered: true});
  const [buyer] = await shop.rush(1);
  await gate.reached();

  meta.follow(buyer.person);
  await meta.tap(buyer.person);
  gate.release();
  await rig.settle();

  expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
});

test('the message after a tap does not wait for the hourly pace', async () => {
  const {meta, shop, buyer} = await withWait(
    {},
    {settings: {HOURLY_REPLY_CAP: '1'}},
  );
  const paced = await shop.comment();

  meta.follow(buyer.person);
  await buyer.tap();

  expect([buyer.texts(), paced.texts()]).toEqual([[PROMPT, MESSAGE], []]);
});

describe('with three waits of one person', () => {
  const withWaits = async () => {
    const scene = await withWait();
    const {
      meta,
      shop,
      buyer: {person: from},
    } = scene;
    await shop.automate({...GATED, triggerWords: ['size'], message: '350 ml'});
    await shop.comment('price', {from, on: shop.publish()});
    await shop.comment('size', {from});
    meta.follow(from);
    const answers = () => scene.buyer.texts().filter(text => text !== PROMPT);
    return {...scene, answers};
  };

  test('a button settles only its own', async () => {
    const {seller, buyer, answers} = await withWaits();

    await buyer.tap();

    expect(answers()).toEqual(['350 ml']);
    expect(await seller.events({status: 'waiting_follow'})).toHaveLength(2);
  });

  test('a typed message settles all, and sends the same text only once', async () => {
    const {seller, buyer, answers} = await withWaits();

    await buyer.type();

    expect(answers().sort()).toEqual(['350 ml', MESSAGE]);
    expect(await seller.events({status: 'waiting_follow'})).toEqual([]);
    expect(await seller.me()).toMatchObject({repliesUsed: 2});
  });

  test('a typed message without a follow brings the same reminder only once', async () => {
    const {meta, clock, buyer} = await withWaits();
    meta.unfollow(buyer.person);

    await buyer.type();
    await clock.advance(10 * MINUTE);

    expect(buyer.texts().slice(3)).toEqual([PROMPT]);
  });
});
