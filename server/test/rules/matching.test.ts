import {PLATFORMS} from '@replywren/contract';
import {MESSAGE, openShop, SECOND, toIso} from '../support';

describe.each(PLATFORMS)('on %s', platform => {
  test('a sentence with the word gets the message, and is logged as sent', async () => {
    const {clock, shop} = await openShop(platform);
    const automation = await shop.automate();

    const buyer = await shop.comment('How much is the price?');

    expect(buyer.messages()).toMatchObject([
      {text: MESSAGE, commentId: buyer.comment.id, buttons: []},
    ]);
    expect(await buyer.event()).toMatchObject({
      automationId: automation.id,
      automationName: 'price',
      accountId: shop.id,
      platform,
      postId: shop.post.id,
      commenterId: buyer.person.id,
      commenterHandle: buyer.person.name,
      commentText: 'How much is the price?',
      matchedWord: 'price',
      status: 'sent',
      failureCode: null,
      messageSent: MESSAGE,
      publicReplyStatus: 'none',
      sentAt: toIso(clock.now()),
    });
  });

  test('a comment without the word gets no message and leaves no event', async () => {
    const {meta, seller, shop} = await openShop(platform);
    await shop.automate();

    for (const text of [
      'priceless',
      'ask @price',
      'shop.example/price',
      null,
    ]) {
      await shop.comment(text);
    }

    expect(meta.calls(shop.account, 'message')).toEqual([]);
    expect(await seller.events()).toEqual([]);
  });

  test('case, accents, scripts and emoji survive the trip', async () => {
    const {seller, shop} = await openShop(platform);
    const message = 'São R$ 24 🧡 谢谢';
    await shop.automate({
      triggerWords: ['preço', '价格', '🔥', 'how much'],
      message,
    });

    for (const text of ['PRECO??', '请问价格多少', 'wow🔥🔥', 'How... much!']) {
      expect((await shop.comment(text)).texts()).toEqual([message]);
    }

    expect((await seller.events()).map(event => event.matchedWord)).toEqual([
      'how much',
      '🔥',
      '价格',
      'preço',
    ]);
  });

  test('chosen posts are watched, and no others', async () => {
    const {shop} = await openShop(platform);
    await shop.automate({scope: 'selected', postIds: [shop.post.id]});

    const elsewhere = await shop.comment('price', {on: shop.publish()});
    const here = await shop.comment('price');

    expect(await elsewhere.event()).toBeUndefined();
    expect(here.texts()).toEqual([MESSAGE]);
  });

  test('chosen posts win over all posts, a word over any comment, then the oldest', async () => {
    const {clock, seller, shop} = await openShop(platform);
    const chosen = {scope: 'selected' as const, postIds: [shop.post.id]};
    const anyComment = {anyComment: true, triggerWords: []};
    const automate = async (message: string, fields?: object) => {
      await clock.advance(SECOND);
      return shop.automate({message, ...fields});
    };
    const anyOnAll = await automate('any, all', anyComment);
    const older = await automate('word, all, older');
    const newer = await automate('word, all, newer');
    const anyOnChosen = await automate('any, chosen', {
      ...anyComment,
      ...chosen,
    });
    const wordOnChosen = await automate('word, chosen', chosen);

    for (const winner of [wordOnChosen, anyOnChosen, older, newer, anyOnAll]) {
      expect((await shop.comment()).texts()).toEqual([winner.message]);
      await seller.edit(winner, {active: false});
    }

    expect(await (await shop.comment()).event()).toBeUndefined();
  });

  test('an automation answers for its own account only', async () => {
    const {seller, shop} = await openShop(platform);
    const other = await seller.openShop(platform);
    await shop.automate();

    await other.comment();

    expect(await seller.events()).toEqual([]);
  });

  test("someone's reply under a comment is a comment", async () => {
    const {shop} = await openShop(platform);
    await shop.automate();
    const {comment: parent} = await shop.comment('Lovely');

    const buyer = await shop.comment('price?', {parent});

    expect(buyer.messages()).toMatchObject([{commentId: buyer.comment.id}]);
  });

  test("the account's own comment leaves no event", async () => {
    const {rig, meta, seller, shop} = await openShop(platform);
    await shop.automate();
    const {comment} = await shop.comment('Lovely');

    await meta.replyByHand(comment, 'Comment "price" to hear more');
    await rig.settle();

    expect(await seller.events()).toEqual([]);
  });

  test("the app's public reply leaves no event, though it holds the word", async () => {
    const {seller, shop} = await openShop(platform);
    await shop.automate({publicReply: true, publicReplyText: 'Price sent!'});

    const buyer = await shop.comment();

    expect(buyer.publicReplies()).toEqual(['Price sent!']);
    expect(await seller.events()).toHaveLength(1);
  });
});

test("a comment from the seller's other Instagram account leaves no event, but another seller's does", async () => {
  const {rig, seller, shop} = await openShop('instagram');
  const own = await seller.openShop('instagram');
  const neighbour = await (await rig.signIn()).openShop('instagram');
  await shop.automate();

  for (const {account} of [own, neighbour]) {
    await shop.comment('price', {from: shop.visitor({name: account.name})});
  }

  expect(await seller.events()).toMatchObject([
    {commenterHandle: neighbour.account.name},
  ]);
});

test("a Facebook visitor who shares the Page's name is answered", async () => {
  const {shop} = await openShop('facebook');
  await shop.automate();

  const from = shop.visitor({name: shop.account.name});

  expect((await shop.comment('price', {from})).texts()).toEqual([MESSAGE]);
});
