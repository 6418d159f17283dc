import type {Platform} from './account';
import type {AutomationFields} from './automation';
import {defaultFollowPrompt, FOLLOW_WORDING} from './followWording';
import {LIMITS, META_LIMITS} from './limits';
import {
  fillPlaceholders,
  type Placeholder,
  placeholdersIn,
  type PlaceholderValues,
} from './placeholders';
import {isWithin, isWithinBytes} from './text';
import type {Language} from './user';

/** Whose voice a message is in. */
export interface Sender {
  platform: Platform;
  accountName: string;
  language: Language;
}

export interface Composing extends Sender {
  values: PlaceholderValues;
  textOnly: boolean;
}

export interface OutgoingMessage {
  text: string;
  /** A button without a link is the follow button. */
  button: {label: string; url: string | null} | null;
}

export type Wording = Pick<
  AutomationFields,
  | 'message'
  | 'buttonLabel'
  | 'buttonUrl'
  | 'requireFollow'
  | 'followPrompt'
  | 'followButtonLabel'
  | 'publicReply'
  | 'publicReplyText'
  | 'publicReplyVariants'
>;

/** A message as plain text, with its button's link written out. */
const writtenOut = ({text, button}: OutgoingMessage): string =>
  button?.url ? `${text}\n\n${button.label}: ${button.url}` : text;

export const fitsPlatform = (
  {text, button}: OutgoingMessage,
  platform: Platform,
): boolean =>
  (button === null || isWithin(text, META_LIMITS.buttonText)) &&
  (platform === 'instagram'
    ? isWithinBytes(text, META_LIMITS.instagramTextBytes)
    : isWithin(text, META_LIMITS.facebookText));

export const fillWithin = (
  template: string,
  values: PlaceholderValues,
  limit: number,
): string => fillPlaceholders(template, values, text => isWithin(text, limit));

const compose = (
  template: string,
  button: OutgoingMessage['button'],
  {platform, values, textOnly}: Composing,
): OutgoingMessage => {
  // Decided without the name, so that a long name never costs the button.
  const nameless = fillPlaceholders(template, values, () => false);
  const keepsButton = !textOnly && isWithin(nameless, META_LIMITS.buttonText);
  const shape = (text: string): OutgoingMessage =>
    keepsButton
      ? {text, button}
      : {text: writtenOut({text, button}), button: null};
  return shape(
    fillPlaceholders(template, values, text =>
      fitsPlatform(shape(text), platform),
    ),
  );
};

/** The message exactly as the commenter gets it: for preview, counter and sender. */
export const composeMessage = (
  {message, buttonLabel, buttonUrl}: Wording,
  composing: Composing,
): OutgoingMessage => {
  const {values} = composing;
  const button =
    buttonLabel && buttonUrl
      ? {
          label: fillWithin(buttonLabel, values, LIMITS.buttonLabel),
          url: values.link || buttonUrl,
        }
      : null;
  return compose(message, button, composing);
};

export const composePrompt = (
  {followPrompt, followButtonLabel}: Wording,
  composing: Composing,
): OutgoingMessage => {
  const {language, accountName, values, textOnly} = composing;
  const {opening, askForReply, buttonLabel} = FOLLOW_WORDING[language];
  const standard = defaultFollowPrompt(language, accountName);
  const prompt = followPrompt || standard;
  if (textOnly) {
    const asking =
      prompt === standard
        ? `${opening(accountName)} ${askForReply}`
        : `${prompt}\n\n${askForReply}`;
    return compose(asking, null, composing);
  }
  const label = fillWithin(
    followButtonLabel || buttonLabel,
    values,
    LIMITS.buttonLabel,
  );
  return compose(prompt, {label, url: null}, composing);
};

const publicWordings = (wording: Wording): string[] => [
  wording.publicReplyText ?? '',
  ...wording.publicReplyVariants,
];

/** The public reply for the automation's `turn`-th use, counted from 0. */
export const composePublicReply = (
  wording: Wording,
  values: PlaceholderValues,
  turn: number,
): string => {
  const wordings = publicWordings(wording);
  const template = wordings[turn % wordings.length] ?? '';
  return fillWithin(template, values, LIMITS.publicReply);
};

/** The details that a post needs before any of these texts can go out. */
export const neededDetails = (wording: Wording): Placeholder[] => {
  const texts = [wording.message, wording.buttonLabel];
  if (wording.requireFollow) {
    texts.push(wording.followPrompt, wording.followButtonLabel);
  }
  if (wording.publicReply) {
    texts.push(...publicWordings(wording));
  }
  const used = placeholdersIn(texts.join('\n'));
  return (['price', 'link'] as const).filter(name => used.includes(name));
};
