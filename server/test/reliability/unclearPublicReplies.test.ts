import {PLATFORMS} from '@replywren/contract';
import {ERRORS, HOUR, MINUTE, openShop} from '../support';
import {
  crash,
  REPLYING_PUBLICLY,
  THANKS,
  WENT_NOWHERE,
  WENT_OUT,
} from './mishaps';

describe.each(PLATFORMS)('on %s', platform => {
  test.each([
    ['found is not posted again', [WENT_OUT], 'sent', [THANKS]],
    ['not there is posted again', [WENT_NOWHERE], 'sent', [THANKS]],
    [
      'found the second time stands',
      [WENT_NOWHERE, WENT_OUT],
      'sent',
      [THANKS],
    ],
    ['lost twice fails by itself', [WENT_NOWHERE, WENT_NOWHERE], 'failed', []],
  ])(
    'a public reply that is %s',
    async (_, answers, publicReplyStatus, replies) => {
      const {meta, clock, shop} = await openShop(platform);
      await shop.automate(REPLYING_PUBLICLY);
      meta.script(shop.account, 'publicReply', ...answers);

      const buyer = await shop.comment();
      await clock.advance(MINUTE);

      expect(buyer.publicReplies()).toEqual(replies);
      expect(await buyer.event()).toMatchObject({
        status: 'sent',
        publicReplyStatus,
      });
    },
  );

  test('a public reply that cannot be looked for is not posted again', async () => {
    const {meta, clock, shop} = await openShop(platform);
    await shop.automate(REPLYING_PUBLICLY);
    meta.script(shop.account, 'publicReply', WENT_OUT);
    meta.always(shop.account, 'replies', {error: ERRORS.unknown});

    const buyer = await shop.comment();
    await clock.advance(HOUR);

    expect(buyer.publicReplies()).toEqual([THANKS]);
    expect(meta.calls(shop.account, 'replies')).toHaveLength(3);
  });

  test('the same words in the thread, to or from someone else, are no proof', async () => {
    const {meta, clock, shop} = await openShop(platform);
    await shop.automate(REPLYING_PUBLICLY);
    const {comment: parent} = await shop.comment();
    meta.script(shop.account, 'publicReply', WENT_NOWHERE);

    const buyer = await shop.comment('price for me too', {parent});
    await shop.comment(THANKS, {parent});
    await clock.advance(MINUTE);

    expect(buyer.publicReplies()).toEqual([THANKS]);
  });

  test('a crash during the call repeats nothing', async () => {
    const {rig, meta, clock, seller, shop} = await openShop(platform, {
      database: 'file',
    });
    await shop.automate(REPLYING_PUBLICLY);
    const gate = meta.hold(shop.account, 'publicReply', {delivered: true});
    await shop.rush(1);
    await gate.reached();

    await Promise.all([crash(rig), gate.release()]);
    await rig.startServer();
    await clock.advance(MINUTE);

    expect(meta.calls(shop.account, 'replies')).toHaveLength(1);
    expect(meta.publicReplies(shop.account)).toHaveLength(1);
    expect(await seller.events()).toMatchObject([{publicReplyStatus: 'sent'}]);
  });
});
