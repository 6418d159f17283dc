/**
 * A seam is a place inside a token where a word may, but need not, begin or
 * end. Each is written into the text as one character:
 *
 *     -   a word may end and another begin    e-book   ขอ-link
 *     >   a word may begin after a prefix     l>info
 *     <   a word may end before a suffix      price<s  가격<이
 *     '   neither                             won't
 */
import {markParticles} from './particles';
import {anyOf, END, START} from './pattern';
import {splitUnspaced, UNSPACED} from './unspaced';

const {raw} = String;

export const SEAMS = raw`\-><'`;

const ENGLISH_ENDING = anyOf(`'(?=(?:s|m|d|ll|re|ve)${END})`);
const ELISION = anyOf(raw`(?<=${START}\p{L})'`);
const OTHER_APOSTROPHE = anyOf(`'(?!(?<=n')t${END})`);

const markApostrophes = (text: string): string =>
  text
    .replace(ENGLISH_ENDING, '<')
    .replace(ELISION, '>')
    .replace(OTHER_APOSTROPHE, '-');

const CASELESS_LETTER = /\p{Lo}/u;
const UNSPACED_RUN = anyOf(`${UNSPACED}{2,}`);

const CHANGE_OF_SCRIPT = anyOf(
  raw`(?=[\p{LC}\d])(?<=[\p{Lo}\p{Lm}]\p{M}*)`,
  raw`(?<=[\p{LC}\d])(?=[\p{Lo}\p{Lm}])`,
  // Lone Korean letters are emoticons, and ๆ repeats the word before it.
  '(?<=[가-힣])(?=[ㄱ-ㅣ])|(?<=[ㄱ-ㅣ])(?=[가-힣])',
  raw`(?=[ๆໆៗ])(?<=[\p{Lo}\p{M}])`,
);

const markCaselessScripts = (text: string): string =>
  markParticles(
    text
      .replace(CHANGE_OF_SCRIPT, '-')
      .replace(UNSPACED_RUN, run => splitUnspaced(run).join('-')),
  );

/** Writes the seams into folded tokens that are separated by spaces. */
export const markSeams = (tokens: string): string => {
  const marked = tokens.includes("'") ? markApostrophes(tokens) : tokens;
  return CASELESS_LETTER.test(marked) ? markCaselessScripts(marked) : marked;
};
