import {ERRORS, ok, openShop} from '../support';

test('the log is newest first, and new events do not disturb its pages', async () => {
  const {seller, shop} = await openShop('instagram');
  await shop.automate();
  const buyers = await shop.crowd(4);

  const first = await ok(seller.get('/events', {limit: 2}));
  await shop.comment();
  const second = await ok(
    seller.get('/events', {limit: 2, cursor: first.nextCursor}),
  );

  expect(
    [...first.items, ...second.items].map(event => event.commentId),
  ).toEqual(buyers.map(buyer => buyer.comment.id).reverse());
  expect(second.nextCursor).toBeNull();
  expect(await ok(seller.get(`/events/${first.items[0].id}`))).toEqual(
    first.items[0],
  );
});

test('the log filters by automation, by status and by both', async () => {
  const {meta, seller, shop} = await openShop('facebook');
  const {id: automationId} = await shop.automate();
  await shop.automate({triggerWords: ['size']});
  meta.script(shop.account, 'message', {error: ERRORS.blocked});
  for (const text of ['price, failed', 'price, sent', 'size, sent']) {
    await shop.comment(text);
  }
  const found = async (filters: object) =>
    (await seller.events(filters)).map(event => event.commentText);

  expect(await found({automationId})).toEqual(['price, sent', 'price, failed']);
  expect(await found({status: 'sent'})).toEqual(['size, sent', 'price, sent']);
  expect(await found({automationId, status: 'sent'})).toEqual(['price, sent']);
});

test('a bad filter gets a 400 that names it', async () => {
  const {seller} = await openShop('instagram');

  for (const [name, value] of [
    ['limit', '101'],
    ['limit', '0'],
    ['status', 'lost'],
    ['cursor', 'x'],
  ]) {
    const {status, body} = await seller.get('/events', {[name]: value});
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [name]]);
  }
});
