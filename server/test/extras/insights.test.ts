import type {Insights} from '@replywren/contract';
import {DAY, ERRORS, ok, openShop, type Seller} from '../support';

const insights = (seller: Seller, query?: Record<string, string | number>) =>
  ok(seller.get<Insights>('/insights', query));

test('they add up overall and for each automation, across platforms', async () => {
  const {meta, clock, seller, shop} = await openShop('instagram', {
    startAt: '2027-03-10T12:00:00Z',
  });
  const page = await seller.openShop('facebook');
  await shop.automate();
  const sizes = await page.automate({triggerWords: ['size']});
  const [{person: from}] = await shop.crowd(2);
  await shop.comment('price', {from});
  await clock.jump(2 * DAY);
  await shop.comment();
  meta.script(
    page.account,
    'message',
    {error: ERRORS.blocked},
    {error: ERRORS.blocked},
  );
  await page.crowd(3, 'size');

  expect(await insights(seller, {days: 3})).toMatchObject({
    sent: 4,
    days: [
      {date: '2027-03-10', sent: 2},
      {date: '2027-03-11', sent: 0},
      {date: '2027-03-12', sent: 2},
    ],
    topPosts: [
      {accountId: shop.id, postId: shop.post.id, sent: 3},
      {accountId: page.id, postId: page.post.id, sent: 1},
    ],
    topWords: [
      {word: 'price', sent: 3},
      {word: 'size', sent: 1},
    ],
    failures: [
      {failureCode: 'blocked', count: 2},
      {failureCode: 'already_replied', count: 1},
    ],
  });
  expect(await insights(seller, {automationId: sizes.id})).toMatchObject({
    sent: 1,
    topWords: [{word: 'size'}],
    failures: [{failureCode: 'blocked'}],
  });
  expect(await insights(seller, {days: 1})).toMatchObject({sent: 2});
});

test("days end at the seller's midnight", async () => {
  const {seller, shop} = await openShop('instagram', {
    startAt: '2027-03-10T18:40:00Z',
  });
  await shop.automate();
  await shop.comment();
  const today = async (utcOffset: number) =>
    (await insights(seller, {days: 1, utcOffset})).days;

  expect(await today(300)).toEqual([{date: '2027-03-10', sent: 1}]);
  expect(await today(330)).toEqual([{date: '2027-03-11', sent: 1}]);
});

test('they count the people prompted, once each, and those who followed', async () => {
  const {meta, seller, shop} = await openShop('instagram');
  await shop.automate({requireFollow: true});
  const [convert, holdout] = await shop.crowd(3);
  await shop.comment('price', {
    from: shop.visitor({follows: true, hasChatted: true}),
  });

  meta.follow(convert.person);
  await convert.tap();
  await holdout.tap();

  expect(await insights(seller)).toMatchObject({
    sent: 2,
    follows: {prompted: 3, followed: 1},
  });
});

test('a failure that was answered later counts as sent only', async () => {
  const {rig, meta, seller, shop} = await openShop('facebook');
  await shop.automate();
  meta.script(shop.account, 'message', {error: ERRORS.messagesOff});
  await shop.comment();

  await ok(seller.post('/waiting-list/release'));
  await rig.settle();

  expect(await insights(seller)).toMatchObject({sent: 1, failures: []});
});
