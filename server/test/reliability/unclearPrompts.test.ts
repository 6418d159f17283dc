import {openGatedShop, PROMPT} from '../rules/followGate';
import {ERRORS, HOUR, MESSAGE, SECOND} from '../support';
import {REPLYING_PUBLICLY, THANKS, WENT_NOWHERE, WENT_OUT} from './mishaps';

const openQuietShop = () =>
  openGatedShop(REPLYING_PUBLICLY, {quirks: {echoes: false}});

describe.each([
  ['went out', WENT_OUT],
  ['went nowhere', WENT_NOWHERE],
])('when the unclear send %s', (_, answer) => {
  test('the person gets one prompt, and it is not counted', async () => {
    const {meta, clock, seller, shop} = await openQuietShop();
    meta.script(shop.account, 'message', answer);

    const buyer = await shop.comment();
    expect(buyer.publicReplies()).toEqual([]);
    await clock.advance(10 * SECOND);

    expect(buyer.texts()).toEqual([PROMPT]);
    expect(buyer.publicReplies()).toEqual([THANKS]);
    expect(await buyer.event()).toMatchObject({status: 'waiting_follow'});
    expect(await seller.me()).toMatchObject({repliesUsed: 0});
  });

  test('a follower gets one message, however often they tap', async () => {
    const {meta, clock, seller, shop} = await openQuietShop();
    const buyer = await shop.comment();
    meta.follow(buyer.person);
    meta.script(shop.account, 'message', answer);

    await buyer.tap();
    await buyer.tap();
    await buyer.type();
    await clock.advance(HOUR);

    expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
    expect(await buyer.event()).toMatchObject({status: 'sent'});
    expect(await seller.me()).toMatchObject({repliesUsed: 1});
  });

  test('someone who taps without following gets one reminder', async () => {
    const {meta, clock, shop} = await openQuietShop();
    const buyer = await shop.comment();
    meta.script(shop.account, 'message', answer);

    await buyer.tap();
    await buyer.tap();
    await clock.advance(HOUR);

    expect(buyer.texts()).toEqual([PROMPT, PROMPT]);
    expect(await buyer.event()).toMatchObject({status: 'waiting_follow'});
  });
});

test("a tap on an unclear prompt's button proves it, and is answered", async () => {
  const {meta, clock, shop} = await openQuietShop();
  meta.script(shop.account, 'message', WENT_OUT);
  const buyer = await shop.comment();

  meta.follow(buyer.person);
  await buyer.tap();
  await clock.advance(10 * SECOND);

  expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
  expect(meta.calls(shop.account, 'conversations')).toEqual([]);
});

test('a typed message does not prove a prompt', async () => {
  const {meta, clock, shop} = await openQuietShop();
  meta.script(shop.account, 'message', WENT_NOWHERE);
  const buyer = await shop.comment();

  await buyer.type('hello?');
  await clock.advance(10 * SECOND);

  expect(buyer.messages()[0]).toMatchObject({
    text: PROMPT,
    commentId: buyer.comment.id,
  });
});

test('a reminder that cannot be confirmed leaves the person waiting', async () => {
  const {meta, clock, shop} = await openQuietShop();
  const buyer = await shop.comment();
  meta.script(shop.account, 'message', WENT_NOWHERE, WENT_NOWHERE);
  await buyer.tap();
  await clock.advance(HOUR);

  meta.follow(buyer.person);
  await buyer.tap();

  expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
});

test('a later tap does not repeat a message that could not be confirmed', async () => {
  const {meta, clock, shop} = await openQuietShop();
  const buyer = await shop.comment();
  meta.follow(buyer.person);
  meta.script(shop.account, 'message', WENT_OUT);
  meta.always(shop.account, 'conversations', {error: ERRORS.unknown});

  await buyer.tap();
  await clock.advance(HOUR);
  await buyer.tap();

  expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
  expect(await buyer.event()).toMatchObject({failureCode: 'unconfirmed'});
});
