import {anyOf} from './pattern';
import {LETTER_VARIANTS, SIGN_VARIANTS} from './variants';

const {raw} = String;

// All of printable ASCII but the backtick, which stands in for an apostrophe.
const ALREADY_PLAIN = /^[\n -_a-~]*$/;

const SIGN = anyOf(...SIGN_VARIANTS.keys());
const LETTER = anyOf(...LETTER_VARIANTS.keys());
const KEYCAP_NUMBER = /(?:\d\ufe0f?\u20e3)+/gu;
const PERSIAN_HALF_SPACE = /(?<=\p{scx=Arabic})\u200c+/gu;

const IGNORED = anyOf(
  // Joiners and tags inside an emoji stay: they make it another emoji.
  raw`(?!\u200d\p{ExtPict}|[\u{e0020}-\u{e007f}])\p{Default_Ignorable_Code_Point}`,
  raw`\p{Emoji_Modifier}`,
  // The tatweel only stretches an Arabic word.
  raw`\u0640`,
  // Hebrew marks foreign sounds and acronyms with quotes inside the word.
  `(?<=[א-ת])(?:'|"(?=[א-ת](?![א-ת])))`,
);

// Normalising would turn ™ into letters, ㅋㅠ into a syllable, and the Thai and
// Lao vowel "am" into a spelling that their dictionaries lack.
const NORMALISABLE = /[^\p{ExtPict}ㄱ-ㅣ\u0e33\u0eb3]+/gu;

const ACCENT = anyOf(
  // й, ў, ї, ѓ, ќ, voiced kana and the keycaps # and * need their marks.
  raw`(?=\p{M})[\p{sc=Inherited}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}]` +
    raw`(?<![иу]\u0306|і\u0308|[гк]\u0301|\u3099|\u309a|[#*]\u20e3)`,
  // The nukta is optional in Hindi and Punjabi.
  raw`\u093c|\u0a3c`,
);

const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGIT = /[^\P{Nd}0-9]/gu;

/** Unicode encodes every set of digits in order, from zero to nine. */
const toAsciiDigit = (digit: string): string => {
  const codePoint = digit.codePointAt(0) ?? 0;
  let digitsBefore = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - digitsBefore - 1))) {
    digitsBefore += 1;
  }
  return String(digitsBefore % 10);
};

/** Gives one spelling to texts that differ only in how they were typed. */
export const fold = (text: string): string =>
  ALREADY_PLAIN.test(text)
    ? text.toLowerCase()
    : text
        .replace(SIGN, sign => SIGN_VARIANTS.get(sign) ?? sign)
        .replace(KEYCAP_NUMBER, '-$&-')
        .replace(PERSIAN_HALF_SPACE, '-')
        .replace(IGNORED, '')
        .replace(NORMALISABLE, run => run.normalize('NFKD'))
        .toLowerCase()
        .replace(ACCENT, '')
        .normalize('NFC')
        .replace(LETTER, letter => LETTER_VARIANTS.get(letter) ?? letter)
        .replace(FOREIGN_DIGIT, toAsciiDigit);
