import {PLATFORMS} from '@replywren/contract';
import {ERRORS, MINUTE, openShop} from '../support';

const NO_DETAILS = {
  status: 'skipped',
  failureCode: 'no_details',
  failureText: 'No price or link set for this post',
};

describe.each(PLATFORMS)('on %s', platform => {
  test("one automation sends each post's own price and link", async () => {
    const {shop} = await openShop(platform);
    const vase = shop.publish();
    await shop.automate({
      message: 'It is {price}: {link}',
      publicReply: true,
      publicReplyText: 'Only {price}!',
      postDetails: [
        {postId: shop.post.id, price: '$24', link: 'https://shop.example/mug'},
        {postId: vase.id, price: '$60', link: 'https://shop.example/vase'},
      ],
    });

    const onMug = await shop.comment();
    const onVase = await shop.comment('price', {on: vase});

    expect(onMug.texts()).toEqual(['It is $24: https://shop.example/mug']);
    expect(onVase.texts()).toEqual(['It is $60: https://shop.example/vase']);
    expect(onVase.publicReplies()).toEqual(['Only $60!']);
  });

  test("a post's link replaces the button's, which other posts keep", async () => {
    const {meta, shop} = await openShop(platform);
    await shop.automate({
      buttonLabel: 'Shop',
      buttonUrl: 'https://shop.example',
      postDetails: [
        {postId: shop.post.id, price: null, link: 'https://shop.example/mug'},
      ],
    });

    await shop.comment();
    await shop.comment('price', {on: shop.publish()});

    expect(
      meta.messages(shop.account).map(({buttons}) => buttons[0].url),
    ).toEqual(['https://shop.example/mug', 'https://shop.example']);
  });

  test.each([
    {message: 'See {link}'},
    {publicReply: true, publicReplyText: 'See {link}'},
  ])('a placeholder never goes out unfilled: %j', async fields => {
    const {shop} = await openShop(platform);
    await shop.automate({
      ...fields,
      postDetails: [{postId: shop.post.id, price: '$24', link: null}],
    });

    const buyer = await shop.comment();

    expect(await buyer.event()).toMatchObject(NO_DETAILS);
    expect([buyer.texts(), buyer.publicReplies()]).toEqual([[], []]);
  });

  test('a price removed while a reply is queued skips that reply', async () => {
    const {meta, clock, seller, shop} = await openShop(platform);
    const automation = await shop.automate(shop.pricedAt('$24'));
    meta.script(shop.account, 'message', {error: ERRORS.rateLimited});
    const buyer = await shop.comment();

    await seller.edit(automation, {postDetails: []});
    await clock.advance(MINUTE);

    expect(await buyer.event()).toMatchObject(NO_DETAILS);
  });
});

test('nobody is asked to follow for a price that is not set', async () => {
  const {meta, shop} = await openShop('instagram');
  await shop.automate({message: 'It is {price}', requireFollow: true});

  expect(await (await shop.comment()).event()).toMatchObject(NO_DETAILS);
  expect(meta.messages(shop.account)).toEqual([]);
});

test("an ad copy has its post's price", async () => {
  const {meta, shop} = await openShop('instagram');
  await shop.automate(shop.pricedAt('$24'));

  const buyer = await shop.comment('price', {on: meta.addAdCopy(shop.post)});

  expect(buyer.texts()).toEqual(['It is $24']);
});

test("Save checks the length with each post's details", async () => {
  const {seller, shop} = await openShop('instagram');
  const save = (price: string) =>
    seller.post(
      '/automations',
      shop.draft({
        ...shop.pricedAt(price),
        message: `${'a'.repeat(990)}{price}`,
      }),
    );

  expect((await save('1234567890')).status).toBe(201);
  const {status, body} = await save('12345678901');
  expect([status, body.error.fields]).toEqual([
    400,
    {postDetails: 'too_long_with_details'},
  ]);
});
