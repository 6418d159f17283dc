import {withoutAddresses} from './addresses';
import {fold} from './fold';
import {anyOf} from './pattern';
import {markSeams, SEAMS} from './seams';

const {raw} = String;

// Unicode counts the emoji ℹ as a letter.
const LETTER = raw`(?!ℹ)[\p{L}\p{N}]`;
const INSIDE_NUMBER = raw`(?<=\d)(?:\.\d|,\d\d)`;

const TOKEN = anyOf(
  raw`${LETTER}(?:['-]?${LETTER}|\p{M}|${INSIDE_NUMBER})*`,
  raw`\+(?:-?\d+(?:${INSIDE_NUMBER}\d*)*)?`,
  raw`\p{ExtPict}(?:\u200d\p{ExtPict}|[\u{e0020}-\u{e007f}])*`,
  raw`\p{Regional_Indicator}{1,2}`,
  raw`[#*]\u20e3`,
);

const BREAK = anyOf(`[ ${SEAMS}]`);

/** A text's folded tokens, with a space between them and their seams marked. */
export const tokenise = (text: string): string =>
  markSeams(withoutAddresses(fold(text)).match(TOKEN)?.join(' ') ?? '');

export const withoutBreaks = (tokens: string): string =>
  tokens.replace(BREAK, '');
