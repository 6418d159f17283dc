import {
  type Automation,
  PLATFORMS,
  type RecentComment,
} from '@replywren/contract';
import {
  DAY,
  ERRORS,
  HOUR,
  MESSAGE,
  MINUTE,
  ok,
  openShop,
  type Story,
} from '../support';

describe.each(PLATFORMS)('on %s', platform => {
  /** Comments that were there before the automation was. */
  const withEarlierComments = async (...texts: string[]) => {
    const scene = await openShop(platform, {database: 'file'});
    const {rig, clock, seller, shop} = scene;
    const stories = [];
    for (const text of texts) {
      stories.push(await shop.comment(text));
      await clock.advance(MINUTE);
    }
    const read = ({id}: Automation) =>
      seller.list<RecentComment>(`/automations/${id}/recent-comments`);
    const verdicts = async (automation: Automation) =>
      Object.fromEntries(
        (await read(automation)).map(({text, verdict}) => [text, verdict]),
      );
    const answer = async ({id}: Automation, chosen: Story[]) => {
      const commentIds = chosen.map(story => story.comment.id);
      await ok(seller.post(`/automations/${id}/answer`, {commentIds}));
      await rig.settle();
    };
    return {...scene, stories, read, verdicts, answer};
  };

  test('each comment gets its verdict, and none is stored or answered', async () => {
    const {rig, meta, shop, verdicts} = await withEarlierComments(
      'the price please',
      'prise?',
      'priceee',
      'prices',
      'Gorgeous glaze',
    );
    const automation = await shop.automate();
    await shop.comment('price, just now');

    expect(await verdicts(automation)).toEqual({
      'price, just now': 'answered',
      'the price please': 'match',
      'prise?': 'near_miss',
      priceee: 'near_miss',
      prices: 'near_miss',
      'Gorgeous glaze': 'no_match',
    });
    await rig.settle();
    expect(meta.messages(shop.account)).toHaveLength(1);
    expect(
      ['just now', 'price please', 'Gorgeous'].filter(text =>
        rig.storedBytes().includes(text),
      ),
    ).toEqual(['just now']);
  });

  test('a near miss names the word that would make it a match', async () => {
    const {seller, shop, read, verdicts} =
      await withEarlierComments('whats the prise?');
    const automation = await shop.automate();

    const [{word}] = await read(automation);
    await seller.edit(automation, {triggerWords: ['price', word!]});

    expect(word).toBe('prise');
    expect(await verdicts(automation)).toEqual({'whats the prise?': 'match'});
  });

  test("only visitors' comments of the last 7 days on watched posts are read", async () => {
    const {meta, clock, shop, verdicts} = await withEarlierComments();
    await shop.comment('too old', {createdAt: clock.now() - 7 * DAY - HOUR});
    const {comment: parent} = await shop.comment('in time', {
      createdAt: clock.now() - 6 * DAY,
    });
    await shop.comment('nested', {parent});
    await meta.replyByHand(parent, 'our own');
    await shop.comment('elsewhere', {on: shop.publish()});

    const automation = await shop.automate({
      scope: 'selected',
      postIds: [shop.post.id],
    });

    expect(Object.keys(await verdicts(automation)).sort()).toEqual([
      'in time',
      'nested',
    ]);
  });

  test('a long thread is read through all its pages', async () => {
    const {shop, read} = await withEarlierComments();
    await shop.crowd(230, 'Lovely');

    expect(await read(await shop.automate())).toHaveLength(230);
  });

  test('the ticked comments are answered once, and no others', async () => {
    const {meta, seller, shop, stories, verdicts, answer} =
      await withEarlierComments('price', 'prise', 'price too');
    const automation = await shop.automate();

    await answer(automation, stories.slice(0, 2));
    await answer(automation, stories.slice(0, 2));

    expect(stories.map(story => story.texts())).toEqual([
      [MESSAGE],
      [MESSAGE],
      [],
    ]);
    expect(meta.calls(shop.account, 'message')).toHaveLength(2);
    expect(await seller.me()).toMatchObject({repliesUsed: 2});
    expect(await verdicts(automation)).toEqual({
      price: 'answered',
      prise: 'answered',
      'price too': 'match',
    });
  });

  test('answering keeps the 24-hour rule and the quota', async () => {
    const {shop, stories, answer} = await withEarlierComments('price', 'price');
    const [repeater, latecomer] = stories;
    const automation = await shop.automate();
    await shop.comment('price', {from: repeater.person});

    await answer(automation, [repeater]);
    await shop.crowd(99);
    await answer(automation, [latecomer]);

    expect(await repeater.event()).toMatchObject({
      failureCode: 'already_replied',
    });
    expect(await latecomer.event()).toMatchObject({
      failureCode: 'limit_reached',
    });
  });

  test('a comment that is not on a watched post cannot be answered', async () => {
    const {seller, shop, answer} = await withEarlierComments();
    const elsewhere = await shop.comment('price', {on: shop.publish()});
    const automation = await shop.automate({
      scope: 'selected',
      postIds: [shop.post.id],
    });

    await answer(automation, [elsewhere]);

    expect(await seller.events()).toEqual([]);
  });

  test('a comment that a deleted automation missed can be answered by a new one', async () => {
    const {seller, shop, verdicts, answer} = await withEarlierComments();
    const earlier = await shop.automate({message: 'It is {price}'});
    const buyer = await shop.comment('price');
    await ok(seller.delete(`/automations/${earlier.id}`));
    const automation = await shop.automate();
    expect(await verdicts(automation)).toEqual({price: 'match'});

    await answer(automation, [buyer]);

    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('a failed comment is not answered once a later one of that person was', async () => {
    const {meta, shop, answer} = await withEarlierComments();
    const automation = await shop.automate();
    meta.script(shop.account, 'message', {error: ERRORS.otherApp});
    const failed = await shop.comment();
    await shop.comment('price', {from: failed.person});

    await answer(automation, [failed]);

    expect(failed.texts()).toEqual([MESSAGE]);
  });
});
