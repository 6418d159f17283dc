import {SEAMS} from './seams';
import {tokenise, withoutBreaks} from './tokens';
import {UNSPACED} from './unspaced';

export interface CommentText {
  readonly tokens: string;
  readonly letters: string;
}

export interface Trigger {
  /** As the seller typed it. */
  readonly word: string;
  /** The folded letters of each of its tokens. */
  readonly spellings: readonly string[];
  readonly pattern: RegExp;
}

const WORD_START = '(?<![^ >-])';
const WORD_END = '(?![^ <-])';
/** From one word to the next, past the suffixes and prefixes between them. */
const WORD_GAP = `(?:[${SEAMS}]|(?:<[^ -]{1,20})?[ -](?:[^ -]{1,20}>)??)`;

const SEAM = new RegExp(`[${SEAMS}]`, 'u');
const SEAM_WITHIN_HAN = /(?<=\p{sc=Han})-(?=\p{sc=Han})/gu;
const TWO_HAN = /\p{sc=Han}.*\p{sc=Han}/u;
const STARTS_WITH_HAN = /^\p{sc=Han}/u;
const ENDS_WITH_HAN = /\p{sc=Han}$/u;
const NEEDS_NO_SPACE = new RegExp(`^(?:${UNSPACED}|[가-힣])`, 'u');

/**
 * The comment may have a seam anywhere, and a space where the token has a seam.
 * Han characters match inside other words too, so they must stand together.
 */
const tokenPattern = (token: string): string =>
  token
    .replace(SEAM_WITHIN_HAN, '')
    .split(SEAM)
    .map(part =>
      Array.from(part, character => character.replace(/[+*.]/, '\\$&')).join(
        `[${SEAMS}]?`,
      ),
    )
    .join(`[ ${SEAMS}]?`);

const phrasePattern = (phrase: string): string => {
  const standsAnywhere = TWO_HAN.test(phrase);
  const start =
    standsAnywhere && STARTS_WITH_HAN.test(phrase) ? '' : WORD_START;
  const end = standsAnywhere && ENDS_WITH_HAN.test(phrase) ? '' : WORD_END;
  const steps = phrase.split(' ').map((token, index) => {
    const gap = NEEDS_NO_SPACE.test(token) ? `${WORD_GAP}?` : WORD_GAP;
    // A lookahead and its back-reference make an atomic group, so that a late
    // mismatch never retries the earlier words.
    return index === 0
      ? tokenPattern(token)
      : `(?=(${gap}${tokenPattern(token)}))\\${index}`;
  });
  return start + steps.join('') + end;
};

/** Null when the word has no token, and so could match nothing. */
export const compileTrigger = (word: string): Trigger | null => {
  const phrase = tokenise(word);
  return phrase === ''
    ? null
    : {
        word,
        spellings: phrase.split(' ').map(withoutBreaks),
        pattern: new RegExp(phrasePattern(phrase), 'u'),
      };
};

/** Reads a comment once, for any number of triggers. */
export const readComment = (text: string): CommentText => {
  const tokens = tokenise(text);
  return {tokens, letters: withoutBreaks(tokens)};
};

export const containsTrigger = (
  {tokens, letters}: CommentText,
  {spellings, pattern}: Trigger,
): boolean =>
  // The plain search turns most triggers away before their pattern has to run.
  spellings.every(spelling => letters.includes(spelling)) &&
  pattern.test(tokens);
