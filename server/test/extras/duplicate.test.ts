import {MESSAGE, openShop} from '../support';

test('an automation saved again for another account is a copy with a life of its own', async () => {
  const {seller, shop} = await openShop('instagram');
  const page = await seller.openShop('facebook');
  const original = await shop.automate({
    publicReply: true,
    publicReplyText: 'Sent!',
  });

  const copy = await page.automate({...original, accountId: page.id});
  await seller.edit(original, {message: 'Sold out'});
  const buyer = await page.comment();

  expect(copy.id).not.toBe(original.id);
  expect([buyer.texts(), buyer.publicReplies()]).toEqual([
    [MESSAGE],
    ['Sent!'],
  ]);
});

test('a copy must keep the rules of its own platform', async () => {
  const {seller, shop: page} = await openShop('facebook');
  const shop = await seller.openShop('instagram');
  const original = await page.automate({message: '价'.repeat(400)});

  await expect(
    shop.automate({...original, accountId: shop.id}),
  ).rejects.toThrow('too_long_for_platform');
});
