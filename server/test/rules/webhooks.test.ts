import {PLATFORMS} from '@replywren/contract';
import {signedWebhook} from '../../dev/meta';
import {DAY, MESSAGE, openShop, startRig} from '../support';

test("Meta's handshake gets its challenge back, with the right token only", async () => {
  const {api, settings} = await startRig();
  const shake = (token: string) =>
    api.get('/webhooks/meta', {
      'hub.mode': 'subscribe',
      'hub.verify_token': token,
      'hub.challenge': '1158201444',
    });

  expect(await shake(settings.WEBHOOK_VERIFY_TOKEN!)).toMatchObject({
    status: 200,
    text: '1158201444',
  });
  expect((await shake('guess')).status).toBe(403);
});

describe.each(PLATFORMS)('on %s', platform => {
  const withHeldWebhook = async () => {
    const scene = await openShop(platform);
    await scene.shop.automate();
    const buyer = await scene.shop.comment('price, señora?', {webhook: 'hold'});
    return {...scene, buyer, update: scene.meta.webhooks.takeHeld()[0]};
  };

  test('a webhook counts only with the signature of its very bytes', async () => {
    const {rig, seller, buyer, update} = await withHeldWebhook();
    const {body, headers} = signedWebhook(platform, [update.entry]);
    const post = async (content: string, sent?: Record<string, string>) => {
      const {status} = await rig.api.call(
        'POST',
        '/webhooks/meta',
        content,
        sent,
      );
      await rig.settle();
      return status;
    };

    expect([
      await post(body),
      await post(body, {'x-hub-signature-256': `sha256=${'0'.repeat(64)}`}),
      await post(body, {'x-hub-signature-256': 'sha256=é'}),
      await post(`${body} `, headers),
    ]).toEqual([401, 401, 401, 401]);
    expect(await seller.events()).toEqual([]);

    expect(await post(body, headers)).toBe(200);
    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('a comment delivered again, at once or a day later, is the same event', async () => {
    const {rig, meta, clock, seller, shop, update} = await withHeldWebhook();

    await meta.webhooks.send([update, update]);
    await clock.jump(1.5 * DAY);
    await meta.webhooks.send([update]);
    await rig.settle();

    expect(await seller.events()).toMatchObject([{status: 'sent'}]);
    expect(meta.calls(shop.account, 'message')).toHaveLength(1);
    expect(await meta.webhooks.redeliver()).toBe(0);
  });

  test("one batch serves several users' accounts", async () => {
    const {rig, meta, seller, update} = await withHeldWebhook();
    const neighbour = await (await rig.signIn()).openShop(platform);
    await neighbour.automate({message: 'Ours is $9.'});
    const theirs = await neighbour.comment('price', {webhook: 'hold'});

    await meta.webhooks.send([update, ...meta.webhooks.takeHeld()]);
    await rig.settle();

    expect(theirs.texts()).toEqual(['Ours is $9.']);
    expect(await seller.events()).toMatchObject([{messageSent: MESSAGE}]);
  });

  test("odd items, the dashboard's test among them, cost the batch nothing", async () => {
    const {rig, meta, seller, shop, update} = await withHeldWebhook();
    const {id} = shop.account;
    const {field} = update;
    const odd = [
      null,
      'text',
      {id},
      {id, changes: 7, messaging: [null, {}]},
      {
        id,
        changes: [
          null,
          {field},
          {field, value: {id: {}, item: 'comment', verb: 'add'}},
        ],
      },
      {...update.entry, id: '0'},
    ];
    const {body} = signedWebhook(platform, [...odd, update.entry]);

    const {status} = await meta.webhooks.replay(platform, body);
    await rig.settle();

    expect(status).toBe(200);
    expect(await seller.events()).toMatchObject([{status: 'sent'}]);
  });
});
