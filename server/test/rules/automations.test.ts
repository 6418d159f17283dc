import {MESSAGE, MINUTE, ok, openShop, toIso} from '../support';

const long = (length: number) => 'a'.repeat(length);
const LINK = 'https://shop.example';

const BAD_FIELDS: [fields: object, field: string, problem: string][] = [
  [{message: ''}, 'message', 'required'],
  [{message: ' \n '}, 'message', 'required'],
  [{message: long(1001)}, 'message', 'too_long'],
  [{message: 24}, 'message', 'invalid'],
  [{name: long(41)}, 'name', 'too_long'],
  [{triggerWords: []}, 'triggerWords', 'required'],
  [{triggerWords: 'price'}, 'triggerWords', 'invalid'],
  [{triggerWords: [long(31)]}, 'triggerWords', 'too_long'],
  [{triggerWords: [...'abcdefghijk']}, 'triggerWords', 'too_many'],
  [{triggerWords: ['?!']}, 'triggerWords', 'no_token'],
  [{excludedWords: ['...']}, 'excludedWords', 'no_token'],
  [{scope: 'some'}, 'scope', 'invalid'],
  [{scope: 'selected'}, 'postIds', 'required'],
  [{buttonLabel: 'Shop'}, 'buttonUrl', 'required'],
  [{buttonUrl: LINK}, 'buttonLabel', 'required'],
  [{buttonLabel: long(21), buttonUrl: LINK}, 'buttonLabel', 'too_long'],
  [
    {buttonLabel: 'Shop', buttonUrl: 'http://shop.example'},
    'buttonUrl',
    'invalid_link',
  ],
  [{requireFollow: true}, 'requireFollow', 'instagram_only'],
  [{followPrompt: long(641)}, 'followPrompt', 'too_long'],
  [{publicReply: true}, 'publicReplyText', 'required'],
  [{publicReplyText: long(301)}, 'publicReplyText', 'too_long'],
  [{publicReplyVariants: [...'abcde']}, 'publicReplyVariants', 'too_many'],
  [{active: 'yes'}, 'active', 'invalid'],
];

test('three fields make an active automation for all posts, named after its first word', async () => {
  const {clock, seller, shop} = await openShop('instagram');

  const {status, body} = await seller.post(
    '/automations',
    shop.draft({triggerWords: ['price', 'cost']}),
  );

  expect(status).toBe(201);
  expect(body).toMatchObject({
    userId: seller.user.id,
    accountId: shop.id,
    name: 'price',
    message: MESSAGE,
    scope: 'all',
    active: true,
    buttonUrl: null,
    requireFollow: false,
    publicReply: false,
    notify: false,
    anyComment: false,
    countClicks: false,
    repliesThisMonth: 0,
    createdAt: toIso(clock.now()),
  });
  expect(await seller.automations()).toEqual([body]);
  expect(await ok(seller.get(`/automations/${body.id}`))).toEqual(body);
});

test('every field is accepted at its limit', async () => {
  const {shop} = await openShop('facebook');
  const fields = {
    name: long(40),
    triggerWords: [...'abcdefghij'].map(letter => letter.repeat(30)),
    message: long(1000),
    buttonLabel: '🛒'.repeat(20),
    buttonUrl: LINK,
    publicReply: true,
    publicReplyText: long(300),
  };

  expect(await shop.automate(fields)).toMatchObject(fields);
});

test('an edit changes the fields given, and none that the server owns', async () => {
  const {clock, seller, shop} = await openShop('instagram');
  const automation = await shop.automate({
    name: 'Mugs',
    notify: true,
    excludedWords: ['scam'],
  });
  await clock.advance(MINUTE);

  const edited = await ok(
    seller.patch(`/automations/${automation.id}`, {
      active: false,
      id: 'mine',
      userId: 'other',
      repliesThisMonth: 9,
    }),
  );

  expect(edited).toEqual({
    ...automation,
    active: false,
    updatedAt: toIso(clock.now()),
  });
});

test('a deleted automation is gone, and answers nobody', async () => {
  const {seller, shop} = await openShop('instagram');
  const path = `/automations/${(await shop.automate()).id}`;

  expect((await seller.delete(path)).status).toBe(204);

  expect((await seller.get(path)).status).toBe(404);
  expect(await seller.automations()).toEqual([]);
  expect(await (await shop.comment()).event()).toBeUndefined();
});

test('a bad field gets a 400 that names it, and nothing is saved', async () => {
  const {seller, shop} = await openShop('facebook');
  const saved = await shop.automate();

  for (const [fields, field, problem] of BAD_FIELDS) {
    for (const {status, body} of [
      await seller.post('/automations', shop.draft(fields)),
      await seller.patch(`/automations/${saved.id}`, fields),
    ]) {
      expect([status, body.error?.fields]).toEqual([400, {[field]: problem}]);
    }
  }

  expect(await seller.automations()).toEqual([saved]);
});

test('a body that is no automation at all gets a 400', async () => {
  const {seller} = await openShop('instagram');

  for (const content of [undefined, '{"message":', 'null', [], {}]) {
    const {status, body} = await seller.post('/automations', content);
    expect([status, body.error.code]).toEqual([400, 'invalid_input']);
  }
});
