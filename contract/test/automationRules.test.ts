import fc from 'fast-check';
import {automationSchemaFor, composeMessage} from '..';
import {
  BUTTON,
  FACEBOOK,
  INSTAGRAM,
  SMALLEST_DRAFT,
  WRITTEN_OUT_BUTTON,
} from './drafts';

const save = (fields: object, sender = INSTAGRAM) =>
  automationSchemaFor(sender).safeParse({...SMALLEST_DRAFT, ...fields});

const problems = (fields: object, sender = INSTAGRAM) =>
  save(fields, sender).error?.issues.map(
    ({path, message}) => `${path.join('.')} ${message}`,
  ) ?? [];

const letters = (count: number) => 'a'.repeat(count);
const words = (count: number) =>
  Array.from({length: count}, (_, index) => `word${index}`);

test('an account, a word and a message are enough, with every option off', () => {
  expect(save({}).data).toMatchObject({
    scope: 'all',
    active: true,
    anyComment: false,
    buttonUrl: null,
    countClicks: false,
    requireFollow: false,
    publicReply: false,
    notify: false,
  });
});

test('texts are trimmed, blanks are unset and repeated words are dropped', () => {
  const typed = {
    message: ' Hi ',
    name: ' ',
    buttonUrl: '',
    triggerWords: ['Price', ' price ', 'link'],
  };
  expect(save(typed).data).toMatchObject({
    message: 'Hi',
    name: null,
    buttonUrl: null,
    triggerWords: ['Price', 'link'],
  });
});

test.each([
  ['name', 40],
  ['message', 1000],
  ['buttonLabel', 20],
  ['followPrompt', 640],
  ['followButtonLabel', 20],
  ['publicReplyText', 300],
])('%s holds %d characters, an emoji counting as one', (field, limit) => {
  const withLength = (length: number) =>
    problems({...BUTTON, [field]: '😍'.repeat(length)}, FACEBOOK);
  expect(withLength(limit)).toEqual([]);
  expect(withLength(limit + 1)).toEqual([`${field} too_long`]);
});

test.each([
  ['triggerWords', 10],
  ['excludedWords', 20],
  ['publicReplyVariants', 4],
])('%s holds %d items', (field, limit) => {
  expect(problems({[field]: words(limit)})).toEqual([]);
  expect(problems({[field]: words(limit + 1)})).toEqual([`${field} too_many`]);
});

test.each([
  ['message required', {message: '  '}],
  ['message required', {message: '\u200b'}],
  ['message required', {message: '{name}'}],
  ['triggerWords required', {triggerWords: []}],
  ['triggerWords.1 too_long', {triggerWords: [letters(30), letters(31)]}],
  ['postIds required', {scope: 'selected'}],
  ['postIds.0 invalid', {scope: 'selected', postIds: ['1/comments']}],
  ['buttonUrl required', {buttonLabel: 'Shop'}],
  ['buttonLabel required', {buttonUrl: 'shop.example'}],
  ['publicReplyText required', {publicReply: true}],
  [
    'postDetails.0.link invalid_link',
    {postDetails: [{postId: '1', link: 'vase'}]},
  ],
])('Save answers "%s" to %j', (problem, fields) => {
  expect(problems(fields)).toEqual([problem]);
});

test('half an emoji is dropped and a whole one is kept', () => {
  expect(save({message: '😍\ud83d'}).data?.message).toBe('😍');
});

test('a text that is too long as typed is not also filled in and measured', () => {
  const message = `{price}${' '.repeat(20_000)}!`;
  expect(problems({message})).toEqual(['message too_long']);
});

test('"any comment" needs no word', () => {
  expect(problems({anyComment: true, triggerWords: []})).toEqual([]);
});

test('only Instagram can require a follow', () => {
  expect(problems({requireFollow: true})).toEqual([]);
  expect(problems({requireFollow: true}, FACEBOOK)).toEqual([
    'requireFollow instagram_only',
  ]);
});

describe('Instagram’s 1000 bytes', () => {
  test('count UTF-8, which Facebook does not', () => {
    const message = 'я'.repeat(501);
    expect(problems({message: message.slice(1)})).toEqual([]);
    expect(problems({message})).toEqual(['message too_long_for_platform']);
    expect(problems({message}, FACEBOOK)).toEqual([]);
  });

  test('include the link written out', () => {
    const room = 1000 - WRITTEN_OUT_BUTTON.length;
    expect(problems({...BUTTON, message: letters(room)})).toEqual([]);
    expect(problems({...BUTTON, message: letters(room + 1)})).toEqual([
      'message too_long_for_platform',
    ]);
  });

  test('hold for the follow prompt while it is in use', () => {
    const followPrompt = 'я'.repeat(501);
    expect(problems({followPrompt})).toEqual([]);
    expect(problems({followPrompt, requireFollow: true})).toEqual([
      'followPrompt too_long_for_platform',
    ]);
  });

  test('hold with each post’s details, and Save names the post', () => {
    const postDetails = [
      {postId: '1', price: letters(10)},
      {postId: '2', price: letters(11)},
    ];
    expect(problems({message: `${letters(990)}{price}`, postDetails})).toEqual([
      'postDetails.1 too_long_with_details',
    ]);
  });

  test('hold for whatever Save accepts, whoever comments', () => {
    const details = {
      postId: '1',
      price: '€20',
      link: 'https://shop.example/vase',
    };
    fc.assert(
      fc.property(
        fc.integer({min: 440, max: 500}),
        fc.string({unit: 'grapheme', maxLength: 30}),
        fc.boolean(),
        (length, name, textOnly) => {
          const message = `Hi {name}, {price} ${'я'.repeat(length)}`;
          const {data} = save({...BUTTON, message, postDetails: [details]});
          fc.pre(data !== undefined);
          const {text} = composeMessage(data!, {
            ...INSTAGRAM,
            values: {...details, name},
            textOnly,
          });
          expect(Buffer.byteLength(text)).toBeLessThanOrEqual(1000);
        },
      ),
      {seed: 1},
    );
  });
});

test('a value of any type in any field is judged without throwing', () => {
  const field = fc.constantFrom(...Object.keys(save({}).data!));
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, value) => {
      expect(() => save({[name]: value})).not.toThrow();
    }),
    {
      seed: 1,
      numRuns: 2000,
      examples: [
        ['triggerWords', [1]],
        ['postDetails', [null]],
        ['message', ['a']],
      ],
    },
  );
});
