import {PLATFORMS} from '@replywren/contract';
import {eventually, MESSAGE, openShop, startRig} from '../support';

test.each(PLATFORMS)(
  'given only settings, the built server answers a comment on %s',
  async platform => {
    const {rig, meta, seller, shop} = await openShop(platform, {built: true});
    await shop.automate();
    const heard = await seller.listen();

    await shop.comment('priceless');
    const buyer = await shop.comment('How much is the price?', {
      webhook: 'duplicate',
    });
    await eventually(() => expect(heard.events.at(-1)?.status).toBe('sent'));
    await rig.restart();

    expect(await seller.events()).toMatchObject([
      {commentId: buyer.comment.id, status: 'sent'},
    ]);
    expect(meta.messages(shop.account)).toMatchObject([
      {personId: buyer.person.id, text: MESSAGE},
    ]);
  },
);

test("the built server takes no sandbox receipt, and honours an operator's grant at once", async () => {
  const rig = await startRig({built: true});
  const seller = await rig.signIn();

  await expect(seller.buy('unlimited')).rejects.toThrow('billing_unavailable');
  const grant = await rig.admin('grant', seller.email, 'pro', '--days', '30');

  expect(grant).toMatchObject({code: 0});
  expect(await seller.me()).toMatchObject({tier: 'pro', repliesLimit: 2000});
});
