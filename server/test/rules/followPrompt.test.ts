import {DAY, ERRORS, MESSAGE, MINUTE, SECOND} from '../support';
import {openGatedShop, PROMPT} from './followGate';

test('a known follower gets the message with no prompt', async () => {
  const {shop} = await openGatedShop();
  const from = shop.visitor({follows: true, hasChatted: true});

  expect((await shop.comment('price', {from})).texts()).toEqual([MESSAGE]);
});

test.each([
  ['known not to follow', {hasChatted: true}],
  ['whose follow Instagram does not tell', {follows: true}],
])('a person %s gets the prompt, which uses no quota', async (_, visitor) => {
  const {seller, shop} = await openGatedShop();

  const buyer = await shop.comment('price', {from: shop.visitor(visitor)});

  expect(buyer.messages()).toMatchObject([
    {
      text: PROMPT,
      buttons: [{title: 'I followed', payload: expect.any(String)}],
    },
  ]);
  expect(await buyer.event()).toMatchObject({
    status: 'waiting_follow',
    messageSent: PROMPT,
  });
  expect(await seller.me()).toMatchObject({repliesUsed: 0});
});

test('the default prompt names the handle and says that a reply works too', async () => {
  const {shop} = await openGatedShop({followPrompt: null});

  const [prompt] = (await shop.comment()).texts();

  expect(prompt).toContain(`@${shop.account.name}`);
  expect(prompt).toContain('reply');
});

test('a throttled check is made again, not taken for "unknown"', async () => {
  const {meta, clock, shop} = await openGatedShop();
  meta.script(shop.account, 'followCheck', {error: ERRORS.instagramThrottled});
  const from = shop.visitor({follows: true, hasChatted: true});

  const buyer = await shop.comment('price', {from});
  await clock.advance(10 * SECOND);

  expect(buyer.texts()).toEqual([MESSAGE]);
});

test('the wait ends after 7 days, and a later tap sends nothing', async () => {
  const {meta, clock, shop} = await openGatedShop();
  const buyer = await shop.comment();

  await clock.jump(7 * DAY - MINUTE);
  expect(await buyer.event()).toMatchObject({status: 'waiting_follow'});
  await clock.advance(2 * MINUTE);
  meta.follow(buyer.person);
  await buyer.tap();

  expect(buyer.texts()).toEqual([PROMPT]);
  expect(await buyer.event()).toMatchObject({
    status: 'failed',
    failureCode: 'follow_expired',
    failureText: 'Follow not confirmed in time',
  });
});

describe('a waiting person who comments again', () => {
  test('is not prompted twice', async () => {
    const {shop} = await openGatedShop();
    const first = await shop.comment();

    const second = await shop.comment('price!', {from: first.person});

    expect(first.texts()).toEqual([PROMPT]);
    expect(await first.event()).toMatchObject({status: 'waiting_follow'});
    expect(await second.event()).toMatchObject({
      failureCode: 'already_replied',
    });
  });

  test('gets the message if they now follow, which closes the wait', async () => {
    const {meta, shop} = await openGatedShop();
    const from = shop.visitor({hasChatted: true});
    const first = await shop.comment('price', {from});
    meta.follow(from);

    const second = await shop.comment('price!', {from});
    await first.tap();

    expect(first.texts()).toEqual([PROMPT, MESSAGE]);
    expect(await second.event()).toMatchObject({status: 'sent'});
    expect(await first.event()).toMatchObject({
      status: 'skipped',
      failureCode: 'already_replied',
    });
  });
});
