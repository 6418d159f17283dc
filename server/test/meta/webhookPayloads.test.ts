import {
  ACCOUNT,
  entry,
  feedComment,
  fromPerson,
  instagramComment,
  NOW,
  PERSON,
  read,
  SENT_AT,
  webhook,
} from './samples';

describe('an Instagram comment', () => {
  const expected = (changes?: object) => [
    {
      platform: 'instagram',
      externalId: ACCOUNT,
      kind: 'comment',
      comment: {
        id: '18000000000000021',
        postId: '18100000000000041',
        adCopyId: null,
        parentId: null,
        authorId: PERSON,
        authorHandle: 'mira.buys',
        isOwn: false,
        text: 'price?',
        createdAt: SENT_AT,
        ...changes,
      },
    },
  ];
  const body = webhook('instagram', {changes: [instagramComment()]});

  test.each([
    ['as usual', body],
    ['wrapped in an array', [body]],
    ['directly on the entry', webhook('instagram', instagramComment())],
    [
      'during a broadcast',
      webhook('instagram', {
        changes: [{...instagramComment(), field: 'live_comments'}],
      }),
    ],
    [
      'with its ids as bare numbers',
      JSON.stringify(body).replace(/"(\d+)"/g, '$1'),
    ],
    [
      'with a key given twice',
      `{"object":"page",${JSON.stringify(body).slice(1)}`,
    ],
  ])('is read when it comes %s', (_name, content) => {
    expect(read(content)).toEqual(expected());
  });

  test.each([
    ['`comment_id`', {id: undefined, comment_id: '5'}, {id: '5'}],
    ['a parent', {parent_id: '5'}, {parentId: '5'}],
    ['an empty parent', {parent_id: ''}, {}],
    [
      'an ad copy',
      {media: {id: '5', original_media_id: '6'}},
      {postId: '6', adCopyId: '5'},
    ],
    ['no text', {text: undefined}, {text: ''}],
    ['no author', {from: undefined}, {authorId: '', authorHandle: ''}],
    [
      "the account's id",
      {from: {id: ACCOUNT}},
      {authorId: ACCOUNT, authorHandle: '', isOwn: true},
    ],
    [
      '`self_ig_scoped_id`',
      {from: {id: PERSON, self_ig_scoped_id: PERSON}},
      {authorHandle: '', isOwn: true},
    ],
  ])('is read with %s', (_name, value, comment) => {
    const changes = [instagramComment(value)];

    expect(read(webhook('instagram', {changes}))).toEqual(expected(comment));
  });

  test.each([
    ['milliseconds', SENT_AT + 412, SENT_AT + 412],
    ['text', String(SENT_AT / 1000), SENT_AT],
    ['in the future', NOW + 1, NOW],
    ['zero', 0, NOW],
    ['missing', undefined, NOW],
  ])('is timed when the time is %s', (_name, time, createdAt) => {
    const changes = [instagramComment()];

    expect(read(webhook('instagram', {time, changes}))).toEqual(
      expected({createdAt}),
    );
  });
});

describe("a Page's feed", () => {
  const readChange = (value?: object) =>
    read(webhook('page', {changes: [feedComment(value)]}));

  test.each([
    ['at the top level', {}, {}],
    [
      'under a photo, whose parent has another prefix',
      {parent_id: '99_61'},
      {},
    ],
    ['under a comment', {parent_id: '61_70'}, {parentId: '61_70'}],
    ['with no text', {message: undefined}, {text: ''}],
    ['with no author', {from: undefined}, {authorId: '', authorHandle: ''}],
    [
      'with no time of its own',
      {created_time: undefined},
      {createdAt: SENT_AT},
    ],
    [
      'by the Page',
      {from: {id: ACCOUNT, name: 'Fern'}},
      {authorId: ACCOUNT, authorHandle: 'Fern', isOwn: true},
    ],
  ])('gives a comment %s', (_name, value, changes) => {
    const comment = {
      id: '61_71',
      postId: `${ACCOUNT}_61`,
      adCopyId: null,
      parentId: null,
      authorId: PERSON,
      authorHandle: 'Mira Holt',
      isOwn: false,
      text: 'price?',
      createdAt: SENT_AT - 4000,
      ...changes,
    };

    expect(readChange(value)).toEqual([
      {platform: 'facebook', externalId: ACCOUNT, kind: 'comment', comment},
    ]);
  });

  test.each([
    {verb: 'edited'},
    {verb: 'remove'},
    {verb: 'hide'},
    {verb: 'unhide'},
    {item: 'reaction'},
    {item: 'status'},
  ])('gives nothing for %o', value => {
    expect(readChange(value)).toEqual([]);
  });
});

describe.each([
  ['instagram', 'messaging', 'instagram'],
  ['instagram', 'standby', 'instagram'],
  ['page', 'messaging', 'facebook'],
])('an event of %s under `%s`', (object, list, platform) => {
  const readEvent = (event: object) =>
    read(webhook(object, {[list]: [fromPerson(event)]}));
  const createdAt = SENT_AT - 300;

  test.each([
    ['a button', {postback: {title: 'Done', payload: 'follow:1'}}, 'follow:1'],
    [
      'a quick reply',
      {message: {text: 'Done', quick_reply: {payload: 'follow:1'}}},
      'follow:1',
    ],
    [
      'typed text, which is not kept',
      {message: {mid: 'm1', text: 'done'}},
      null,
    ],
    ['a picture', {message: {mid: 'm1', attachments: [{type: 'image'}]}}, null],
  ])('is a tap for %s', (_name, event, payload) => {
    const tap = {personId: PERSON, payload, createdAt};

    expect(readEvent(event)).toEqual([
      {platform, externalId: ACCOUNT, kind: 'tap', tap},
    ]);
  });

  test.each(['$24', undefined])(
    "is an echo for the account's message with text %p",
    text => {
      const message = {mid: 'm_a+/=', is_echo: true, text};
      const echo = {
        id: 'm_a+/=',
        personId: PERSON,
        text: text ?? null,
        createdAt,
      };

      expect(
        readEvent({sender: {id: ACCOUNT}, recipient: {id: PERSON}, message}),
      ).toEqual([{platform, externalId: ACCOUNT, kind: 'echo', echo}]);
    },
  );

  test.each([
    {read: {mid: 'm1'}},
    {reaction: {mid: 'm1', action: 'react'}},
    {message: {mid: 'm1', is_deleted: true}},
    {message: {mid: 'm1', is_self: true}},
    {message: {mid: 'm1'}, sender: {id: ACCOUNT}},
  ])('is nothing for %j', event => {
    expect(readEvent(event)).toEqual([]);
  });
});

describe('a body', () => {
  test('keeps every good item of a batch, in order, among odd ones', () => {
    const odd = [null, 7, 'text', [], {}, {field: 'comments', value: null}];
    const entries = [
      ...odd,
      entry({
        changes: [
          instagramComment({id: '1'}),
          ...odd,
          instagramComment({id: '2'}),
        ],
      }),
      entry({changes: 'none', messaging: [...odd, fromPerson({postback: {}})]}),
      entry({id: '22', changes: [instagramComment({id: '3'})], messaging: {}}),
    ];

    expect(read({object: 'instagram', entry: entries})).toMatchObject([
      {comment: {id: '1'}},
      {comment: {id: '2'}},
      {kind: 'tap'},
      {externalId: '22', comment: {id: '3'}},
    ]);
  });

  test("gives nothing for the dashboard's test events", () => {
    const changes = [
      {field: 'comments', value: {id: '17865799348089039', text: 'An example'}},
      {
        field: 'messages',
        value: fromPerson({timestamp: '1527459824', message: {mid: 'm1'}}),
      },
    ];

    expect(read(webhook('instagram', {id: '0', changes}))).toEqual([]);
  });

  test.each([
    'null',
    '{}',
    '[]',
    '{"object":"page"}',
    '{"object":"constructor","entry":[{"id":"1"}]}',
  ])('gives nothing for %s', text => {
    expect(read(text)).toEqual([]);
  });

  test.each([
    ['empty', ''],
    ['cut short', '{"object":'],
    ['a form', 'object=page'],
    ['nested without end', '['.repeat(100_000)],
  ])('is null when it is %s', (_name, text) => {
    expect(read(text)).toBeNull();
  });
});
