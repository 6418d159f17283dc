import {type Insights, type Platform, PLATFORMS} from '@replywren/contract';
import {ok, openShop} from '../support';

const LINK = 'https://shop.example/mugs?from=dm';
const PHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148 Instagram 360.0.0.30.108';
const PREVIEWER = 'facebookexternalhit/1.1';

const withCountedLink = async (platform: Platform) => {
  const scene = await openShop(platform);
  const {rig, seller, shop} = scene;
  const automation = await shop.automate({
    buttonLabel: 'Shop',
    buttonUrl: LINK,
    countClicks: true,
  });
  const [{url}] = (await shop.comment()).messages()[0].buttons;
  expect(url).toContain(`${rig.url}/l/`);
  return {
    ...scene,
    automation,
    open: (userAgent = PHONE, method: 'GET' | 'HEAD' = 'GET', suffix = '') =>
      rig.api.call(method, url + suffix, undefined, {'user-agent': userAgent}),
    clicks: async () => (await ok(seller.get<Insights>('/insights'))).clicks,
  };
};

const REDIRECT = {status: 302, headers: {location: LINK}};

test.each(PLATFORMS)(
  'on %s a counted link leads to the real one, and its clicks add up',
  async platform => {
    const {shop, open, clicks} = await withCountedLink(platform);
    await shop.comment();

    expect(await open()).toMatchObject(REDIRECT);
    await open();

    expect(await clicks()).toEqual({messages: 2, opened: 1, total: 2});
  },
);

test('a link preview is led on, and not counted', async () => {
  const {open, clicks} = await withCountedLink('instagram');

  expect(await open(PREVIEWER)).toMatchObject(REDIRECT);
  expect(await open(PHONE, 'HEAD')).toMatchObject(REDIRECT);

  expect(await clicks()).toEqual({messages: 1, opened: 0, total: 0});
});

test('it leads only to the link that was sent, and outlives the automation', async () => {
  const {rig, seller, automation, open} = await withCountedLink('instagram');

  await seller.edit(automation, {buttonUrl: 'https://shop.example/other'});
  expect(
    await open(PHONE, 'GET', '?url=https://elsewhere.example'),
  ).toMatchObject(REDIRECT);
  await ok(seller.delete(`/automations/${automation.id}`));

  expect(await open()).toMatchObject(REDIRECT);
  expect((await rig.api.get('/l/unknown')).status).toBe(404);
});

test("a post's link in the text is counted too", async () => {
  const {rig, shop} = await openShop('instagram');
  await shop.automate({
    message: '{link}',
    countClicks: true,
    postDetails: [{postId: shop.post.id, price: null, link: LINK}],
  });

  const [sent] = (await shop.comment()).texts();

  expect(sent).toContain(`${rig.url}/l/`);
  expect(await rig.api.get(sent)).toMatchObject(REDIRECT);
});

test('a message that a counted link would push past the limit still goes out whole', async () => {
  const {shop} = await openShop('instagram');
  const ending = '\n\nShop: https://a.example';
  const message = 'a'.repeat(1000 - ending.length);
  await shop.automate({
    message,
    buttonLabel: 'Shop',
    buttonUrl: 'https://a.example',
    countClicks: true,
  });

  expect((await shop.comment()).texts()).toEqual([message + ending]);
});
