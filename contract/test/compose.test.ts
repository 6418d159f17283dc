import {
  composeMessage,
  composePrompt,
  composePublicReply,
  FOLLOW_WORDING,
  LANGUAGES,
  neededDetails,
} from '..';
import {
  automation,
  BUTTON,
  FACEBOOK,
  INSTAGRAM,
  WRITTEN_OUT_BUTTON,
} from './drafts';

const PLAIN = {...INSTAGRAM, values: {}, textOnly: false};

describe('the message', () => {
  const compose = (fields = {}, composing = {}) =>
    composeMessage(automation(fields), {...PLAIN, ...composing});
  const button = {label: 'Shop', url: 'https://shop.example'};

  test('is only its text when it has no button', () => {
    expect(compose()).toEqual({text: 'It is $20', button: null});
  });

  test('keeps its button up to 640 characters, an emoji counting as one', () => {
    const message = '😍'.repeat(640);
    expect(compose({...BUTTON, message}, FACEBOOK)).toEqual({
      text: message,
      button,
    });
  });

  test('has its link written out, and is not cut, past 640 characters', () => {
    const message = 'a'.repeat(641);
    expect(compose({...BUTTON, message})).toEqual({
      text: message + WRITTEN_OUT_BUTTON,
      button: null,
    });
  });

  test('has its link written out on a text-only account', () => {
    expect(compose(BUTTON, {textOnly: true})).toEqual({
      text: `It is $20${WRITTEN_OUT_BUTTON}`,
      button: null,
    });
  });

  test('takes the post’s price and link into its button', () => {
    const values = {price: '$35', link: 'https://shop.example/vase'};
    expect(
      compose({...BUTTON, buttonLabel: 'Buy for {price}'}, {values}).button,
    ).toEqual({label: 'Buy for $35', url: values.link});
  });

  test('drops the name rather than the button', () => {
    const rest = 'a'.repeat(630);
    expect(
      compose(
        {...BUTTON, message: `Hi {name}, ${rest}`},
        {values: {name: 'Maximiliana'}},
      ),
    ).toEqual({text: `Hi, ${rest}`, button});
  });

  test('drops a name that would pass 1000 bytes, on Instagram only', () => {
    const rest = 'я'.repeat(495);
    const fields = {message: `Hi {name}, ${rest}`};
    const values = {name: 'Мария'};
    expect(compose(fields, {values}).text).toBe(`Hi, ${rest}`);
    expect(compose(fields, {...FACEBOOK, values}).text).toBe(
      `Hi Мария, ${rest}`,
    );
  });
});

describe('the follow prompt', () => {
  const compose = (fields = {}, composing = {}) =>
    composePrompt(automation(fields), {...PLAIN, ...composing});

  test.each(LANGUAGES)('names the handle and has a button in %s', language => {
    const {askForTap, buttonLabel} = FOLLOW_WORDING[language];
    const {text, button} = compose({}, {language});
    expect(text).toContain('@mira.makes');
    expect(text).toContain(askForTap);
    expect(button).toEqual({label: buttonLabel, url: null});
  });

  test('speaks of no button on a text-only account', () => {
    const {text, button} = compose({}, {textOnly: true});
    expect(text).toContain('reply');
    expect(text).not.toContain('button');
    expect(button).toBeNull();
  });

  test('uses the seller’s own wording and label', () => {
    const fields = {
      followPrompt: 'Follow first, {name}',
      followButtonLabel: 'Done',
    };
    expect(compose(fields, {values: {name: 'Ana'}})).toEqual({
      text: 'Follow first, Ana',
      button: {label: 'Done', url: null},
    });
  });

  test('adds how to answer to the seller’s wording when it goes as text', () => {
    expect(compose({followPrompt: 'Follow first'}, {textOnly: true}).text).toBe(
      `Follow first\n\n${FOLLOW_WORDING.en.askForReply}`,
    );
  });
});

test('the public reply rotates through its wordings', () => {
  const wording = automation({
    publicReplyText: 'Sent, {name}!',
    publicReplyVariants: ['On its way', 'See your inbox'],
  });
  expect(
    [0, 1, 2, 3].map(turn => composePublicReply(wording, {name: 'Ana'}, turn)),
  ).toEqual(['Sent, Ana!', 'On its way', 'See your inbox', 'Sent, Ana!']);
});

test.each([
  [{message: 'Hi {name}'}, []],
  [{message: '{link} {Price} {price}'}, ['price', 'link']],
  [{...BUTTON, buttonLabel: '{price}'}, ['price']],
  [{followPrompt: '{price}', publicReplyText: '{link}'}, []],
  [{requireFollow: true, followPrompt: '{price}'}, ['price']],
  [{publicReply: true, publicReplyVariants: ['{link}']}, ['link']],
])('only texts in use need details: %j needs %j', (fields, details) => {
  expect(neededDetails(automation(fields))).toEqual(details);
});
