import {PLATFORMS} from '@replywren/contract';
import {DAY, ERRORS, MESSAGE, MINUTE, openShop, SECOND} from '../support';

const TEXT = 'Sent you a DM!';
const PUBLIC_REPLY = {publicReply: true, publicReplyText: TEXT};

describe.each(PLATFORMS)('on %s', platform => {
  const withPublicReply = async () => {
    const scene = await openShop(platform);
    await scene.shop.automate(PUBLIC_REPLY);
    return scene;
  };

  test('the reply appears once under the comment', async () => {
    const {clock, shop} = await withPublicReply();

    const buyer = await shop.comment('price', {webhook: 'duplicate'});
    await clock.advance(10 * MINUTE);

    expect(buyer.publicReplies()).toEqual([TEXT]);
    expect(await buyer.event()).toMatchObject({publicReplyStatus: 'sent'});
  });

  test("a nested comment's reply lands in its thread", async () => {
    const {meta, shop} = await withPublicReply();
    const {comment: parent} = await shop.comment('Lovely');

    await shop.comment('price', {parent});

    expect(meta.publicReplies(shop.account)).toMatchObject([
      {text: TEXT, parentId: parent.id},
    ]);
  });

  test('nothing is posted while the option is off', async () => {
    const {shop} = await openShop(platform);
    await shop.automate({...PUBLIC_REPLY, publicReply: false});

    const buyer = await shop.comment();

    expect([buyer.texts(), buyer.publicReplies()]).toEqual([[MESSAGE], []]);
  });

  test('nothing is posted until Meta has accepted the message', async () => {
    const {meta, clock, shop} = await withPublicReply();
    meta.script(shop.account, 'message', {error: ERRORS.rateLimited});

    const buyer = await shop.comment();
    expect(buyer.publicReplies()).toEqual([]);

    await clock.advance(10 * SECOND);
    expect(buyer.publicReplies()).toEqual([TEXT]);
  });

  test('nothing is posted for a message that failed', async () => {
    const {meta, shop} = await withPublicReply();
    meta.script(shop.account, 'message', {error: ERRORS.blocked});

    const buyer = await shop.comment();

    expect(meta.calls(shop.account, 'publicReply')).toEqual([]);
    expect(await buyer.event()).toMatchObject({
      status: 'failed',
      publicReplyStatus: 'none',
    });
  });

  test('a failed public reply leaves the message sent', async () => {
    const {meta, shop} = await withPublicReply();
    meta.script(shop.account, 'publicReply', {error: ERRORS.noSuchObject});

    expect(await (await shop.comment()).event()).toMatchObject({
      status: 'sent',
      failureCode: null,
      publicReplyStatus: 'failed',
    });
  });

  test('a throttled public reply is tried again', async () => {
    const {meta, clock, shop} = await withPublicReply();
    meta.script(shop.account, 'publicReply', {error: ERRORS.rateLimited});

    const buyer = await shop.comment();
    await clock.advance(10 * SECOND);

    expect([buyer.texts(), buyer.publicReplies()]).toEqual([[MESSAGE], [TEXT]]);
  });

  test('code 368 holds public replies, and messages keep going', async () => {
    const {meta, clock, shop} = await withPublicReply();
    meta.script(shop.account, 'publicReply', {error: ERRORS.actionBlocked});
    await shop.comment();

    const next = await shop.comment();
    expect(next.texts()).toEqual([MESSAGE]);
    expect(meta.calls(shop.account, 'publicReply')).toHaveLength(1);

    await clock.jump(DAY);
    expect(next.publicReplies()).toEqual([TEXT]);
  });
});

test('a follow prompt gets the public reply, and the message gets no second one', async () => {
  const {meta, shop} = await openShop('instagram');
  await shop.automate({...PUBLIC_REPLY, requireFollow: true});

  const buyer = await shop.comment();
  expect(buyer.publicReplies()).toEqual([TEXT]);
  meta.follow(buyer.person);
  await buyer.tap();

  expect(await buyer.event()).toMatchObject({status: 'sent'});
  expect(buyer.publicReplies()).toEqual([TEXT]);
});
