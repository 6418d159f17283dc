import {automationFieldsSchema, PLATFORMS} from '@replywren/contract';
import {ok, openShop, startRig} from '../support';

const HOSTILE = `'); DROP TABLE events; -- "<script>alert(1)</script>" {{title}} $& %s \\`;

test.each(PLATFORMS)(
  'text reaches %s and the log as it was typed',
  async platform => {
    const {shop} = await openShop(platform);
    await shop.automate({
      message: HOSTILE,
      publicReply: true,
      publicReplyText: HOSTILE,
    });

    const story = await shop.comment(`price ${HOSTILE}`, {
      from: shop.visitor({name: HOSTILE}),
    });

    expect(story.texts()).toEqual([HOSTILE]);
    expect(story.publicReplies()).toEqual([HOSTILE]);
    expect(await story.event()).toMatchObject({
      commenterHandle: HOSTILE,
      commentText: `price ${HOSTILE}`,
    });
  },
);

test.each(['%', '_', '*', "' OR 1=1 --"])(
  'a search for %s is a search for that text',
  async search => {
    const {seller, shop} = await openShop('facebook');
    await shop.automate();
    await shop.comment();
    await shop.comment('price', {from: shop.visitor({name: `Mira ${search}`})});

    expect(await seller.events({search})).toMatchObject([
      {commenterHandle: `Mira ${search}`},
    ]);
  },
);

test("a commenter's name adds no header to the seller's mail", async () => {
  const {seller, shop} = await openShop('facebook', {
    adapters: {pushSender: null},
  });
  await shop.automate({notify: true});

  await shop.comment('price', {
    from: shop.visitor({name: 'Mira\r\nBcc: spy@shop.example'}),
  });

  expect(seller.notices()).toMatchObject([
    {subject: expect.stringContaining('Bcc: spy@shop.example')},
  ]);
});

test("the login callback shows nothing of its query, and Meta's handshake answers in plain text", async () => {
  const {api, settings} = await startRig();

  const callback = await api.get('/connections/callback/instagram', {
    state: HOSTILE,
    code: HOSTILE,
    error: HOSTILE,
  });
  const handshake = await api.get('/webhooks/meta', {
    'hub.mode': 'subscribe',
    'hub.verify_token': settings.WEBHOOK_VERIFY_TOKEN!,
    'hub.challenge': HOSTILE,
  });

  expect(callback.headers.location).toBe('replywren://connected?error=expired');
  expect(callback.text).not.toContain('alert');
  expect(handshake.headers).toMatchObject({
    'content-type': 'text/plain; charset=utf-8',
    'x-content-type-options': 'nosniff',
  });
});

test('a post id cannot name another call at Meta', async () => {
  const {meta, seller, shop} = await openShop('facebook');
  const callsBefore = meta.calls(shop.account).length;
  const postId = encodeURIComponent('me?fields=access_token');

  const {status} = await seller.get(`/accounts/${shop.id}/posts/${postId}`);

  expect(status).toBe(400);
  expect(meta.calls(shop.account)).toHaveLength(callsBefore);
});

test("a body cannot set what is the server's to decide", async () => {
  const {seller, shop} = await openShop('instagram');
  const automation = await shop.automate();
  const claims = {
    id: 'mine',
    userId: 'theirs',
    tier: 'unlimited',
    email: 'spy@shop.example',
    repliesThisMonth: 9,
  };

  expect(await ok(seller.patch('/me', {...claims, language: 'en'}))).toEqual(
    seller.user,
  );
  expect(
    await ok(seller.patch(`/automations/${automation.id}`, claims)),
  ).toEqual(automation);
});

test.each([[{toString: 1, valueOf: 1}], [[null]], [[{toString: 1}]], [7]])(
  'any field of an automation set to %j is a 400 that names it',
  async value => {
    const {seller, shop} = await openShop('instagram');

    for (const field of Object.keys(automationFieldsSchema.shape)) {
      expect(
        await seller.post('/automations', shop.draft({[field]: value})),
      ).toMatchObject({
        status: 400,
        body: {error: {fields: {[field]: expect.any(String)}}},
      });
    }
  },
);

test.each([
  ['POST', '/automations', '{"accountId":'],
  ['POST', '/automations', '[]'],
  ['POST', '/automations', 'null'],
  ['POST', '/automations', undefined],
  ['POST', '/auth/code', undefined],
  ['POST', '/webhooks/meta/deauthorize', undefined],
  ['GET', '/events/%E0%A4%A', undefined],
  ['GET', '/events?limit=1&limit=2', undefined],
  ['GET', '/events?cursor=1e999', undefined],
])('%s %s with the body %p is a 400', async (method, path, body) => {
  const seller = await (await startRig()).signIn();

  expect(await seller.call(method, path, body)).toMatchObject({
    status: 400,
    body: {error: {code: 'invalid_input'}},
  });
});
