import {PLATFORMS} from '@replywren/contract';
import {eventually, ok, openShop} from '../support';
import {openGatedShop} from './followGate';

describe.each(PLATFORMS)('on %s', platform => {
  test('the last `reply:event` is the row as the log has it', async () => {
    const {seller, shop} = await openShop(platform);
    await shop.automate({publicReply: true, publicReplyText: 'Sent!'});
    const heard = await seller.listen();

    const logged = await (await shop.comment()).event();

    expect(logged).toMatchObject({status: 'sent', publicReplyStatus: 'sent'});
    await eventually(() => expect(heard.events.at(-1)).toEqual(logged));
  });

  test('`account:status` tells each change of status, once', async () => {
    const {meta, seller, shop} = await openShop(platform);
    await shop.automate();
    const heard = await seller.listen();

    meta.revokeToken(shop.account);
    await shop.crowd(3);
    await seller.connect(shop.account);
    await ok(seller.delete(`/accounts/${shop.id}`));

    await eventually(() =>
      expect(heard.accounts).toMatchObject(
        ['needs_reconnect', 'connected', 'disconnected'].map(status => ({
          id: shop.id,
          status,
        })),
      ),
    );
  });
});

test('`reply:event` follows an event through each status', async () => {
  const {meta, seller, shop} = await openGatedShop();
  const heard = await seller.listen();

  const buyer = await shop.comment();
  meta.follow(buyer.person);
  await buyer.tap();

  await eventually(() =>
    expect([...new Set(heard.events.map(event => event.status))]).toEqual([
      'queued',
      'waiting_follow',
      'sent',
    ]),
  );
});
