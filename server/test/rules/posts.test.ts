import {PLATFORMS} from '@replywren/contract';
import {ERRORS, ok, openShop, toIso} from '../support';

describe.each(PLATFORMS)('on %s', platform => {
  const withPosts = async () => {
    const scene = await openShop(platform);
    return {...scene, path: `/accounts/${scene.shop.id}/posts`};
  };

  test.each([false, true])(
    'every post is listed in pages, newest first (empty first page: %s)',
    async emptyFirstPage => {
      const {meta, seller, shop, path} = await withPosts();
      const posts = [
        shop.post,
        ...Array.from({length: 230}, () => shop.publish()),
      ];
      meta.quirks.emptyFirstPage = emptyFirstPage;

      const listed = await seller.list(path);

      expect(listed.map(post => post.id)).toEqual(
        posts.map(post => post.id).reverse(),
      );
    },
  );

  test('a post has its caption and a still picture, in the list and alone', async () => {
    const {meta, seller, shop, path} = await withPosts();
    const expected = [shop.publish({mediaType: 'VIDEO'}), shop.post].map(
      post => ({
        id: post.id,
        caption: post.caption,
        thumbnailUrl: `${meta.url}/pictures/${post.id}.svg`,
        createdAt: toIso(post.createdAt),
      }),
    );

    expect(await seller.list(path)).toEqual(expected);
    expect(await ok(seller.get(`${path}/${shop.post.id}`))).toEqual(
      expected[1],
    );
  });

  test("Meta's failure is told apart from a dead token", async () => {
    const {meta, seller, shop, path} = await withPosts();

    meta.script(shop.account, 'posts', {error: ERRORS.unknown});
    await expect(seller.list(path)).rejects.toThrow('platform_failed');
    expect(await shop.connection()).toMatchObject({status: 'connected'});

    meta.revokeToken(shop.account);
    await expect(seller.list(path)).rejects.toThrow('reconnect');
    expect(await shop.connection()).toMatchObject({status: 'needs_reconnect'});
  });
});
