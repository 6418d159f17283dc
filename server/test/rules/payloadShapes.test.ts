import {DAY, MESSAGE, openShop, SECOND, toIso} from '../support';

describe('an Instagram comment', () => {
  test.each(['A', 'B', 'C'] as const)(
    'in shape %s is answered',
    async shape => {
      const {shop} = await openShop('instagram');
      await shop.automate();

      expect((await shop.comment('price', {shape})).texts()).toEqual([MESSAGE]);
    },
  );

  test.each([
    ['seconds', SECOND],
    ['milliseconds', 1],
  ])(
    'in an array, with bare numbers for ids and its time in %s, is answered',
    async (_, unit) => {
      const {rig, meta, clock, shop} = await openShop('instagram');
      await shop.automate({scope: 'selected', postIds: [shop.post.id]});
      const buyer = await shop.comment('price', {webhook: 'drop'});
      const value = {
        id: BigInt(buyer.comment.id),
        text: 'price',
        from: {id: BigInt(buyer.person.id)},
        media: {id: BigInt(shop.post.id)},
      };
      const entry = {
        id: BigInt(shop.account.id),
        time: clock.now() / unit,
        field: 'comments',
        value,
      };

      await meta.webhooks.replay('instagram', [
        {object: 'instagram', entry: [entry]},
      ]);
      await rig.settle();

      expect(await buyer.event()).toMatchObject({
        status: 'sent',
        commenterId: buyer.person.id,
        reachableUntil: toIso(clock.now() + 7 * DAY),
      });
    },
  );

  test('on an ad copy is a comment on the post itself', async () => {
    const {meta, shop} = await openShop('instagram');
    await shop.automate({scope: 'selected', postIds: [shop.post.id]});

    const onAd = await shop.comment('price', {
      on: meta.addAdCopy(shop.post),
      webhook: 'duplicate',
    });
    const onPost = await shop.comment('price', {from: onAd.person});

    expect(onAd.texts()).toEqual([MESSAGE]);
    expect(await onAd.event()).toMatchObject({postId: shop.post.id});
    expect(await onPost.event()).toMatchObject({
      failureCode: 'already_replied',
    });
  });
});

describe("in a Page's feed", () => {
  const withFeed = async (fields?: object) => {
    const scene = await openShop('facebook');
    const {rig, meta, shop} = scene;
    await shop.automate({
      scope: 'selected',
      postIds: [shop.post.id],
      ...fields,
    });
    const buyer = await shop.comment('price', {webhook: 'hold'});
    const [{entry: usual}] = meta.webhooks.takeHeld();
    const deliverWith = async (changes: object) => {
      const entry: any = structuredClone(usual);
      Object.assign(entry.changes[0].value, changes);
      await meta.webhooks.replay('facebook', {object: 'page', entry: [entry]});
      await rig.settle();
    };
    return {...scene, buyer, deliverWith};
  };
  const withOtherPrefix = (id: string) => id.replace(/^\d+/, '555');

  test('edits, removals and reactions are not comments', async () => {
    const {seller, buyer, deliverWith} = await withFeed();

    for (const verb of ['edited', 'remove', 'hide', 'unhide']) {
      await deliverWith({verb});
    }
    await deliverWith({item: 'reaction'});
    expect(await seller.events()).toEqual([]);

    await deliverWith({});
    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('ids compare on their last part, and go back as they came', async () => {
    const {meta, seller, shop, buyer, deliverWith} = await withFeed();
    const commentId = withOtherPrefix(buyer.comment.id);

    await deliverWith({
      comment_id: commentId,
      post_id: withOtherPrefix(shop.post.id),
    });
    await deliverWith({});

    expect(await seller.events()).toMatchObject([{status: 'sent', commentId}]);
    expect(meta.calls(shop.account, 'message')).toMatchObject([
      {params: {recipient: JSON.stringify({comment_id: commentId})}},
    ]);
  });

  test("a photo post's comment is top-level, though its parent has another prefix", async () => {
    const {shop, buyer, deliverWith} = await withFeed({
      anyComment: true,
      triggerWords: [],
    });

    await deliverWith({parent_id: withOtherPrefix(shop.post.id)});

    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test("a comment from the seller's other Page leaves no event", async () => {
    const {seller, deliverWith} = await withFeed();
    const {account} = await seller.openShop('facebook');

    await deliverWith({from: {id: account.id, name: account.name}});

    expect(await seller.events()).toEqual([]);
  });

  test("the app's reply is known by its id when Meta hides the author", async () => {
    const {meta, seller, shop, deliverWith} = await withFeed({
      publicReply: true,
      publicReplyText: 'Price sent!',
    });
    await deliverWith({});
    const [{id, parentId, text}] = meta.publicReplies(shop.account);

    await deliverWith({
      comment_id: id,
      parent_id: parentId,
      message: text,
      from: undefined,
    });

    expect(await seller.events()).toHaveLength(1);
  });
});
