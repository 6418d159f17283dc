/**
 * A seam is a place inside a token where a word may, but need not, begin or
 * end. Each is written into the text as one character:
 *
 *     -   a word may end and another begin    e-book   ขอ-link
 *     >   a word may begin after a prefix     l>info
 *     <   a word may end before a suffix      price<s  가격<이
 *     '   neither                             won't
 */
import {anyOf} from './pattern';
import {splitUnspaced, UNSPACED} from './unspaced';

const {raw} = String;

export const SEAMS = raw`\-><'`;

const START = '(?:^|[ -])';
const END = '(?:$|[ -])';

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

// Many short words are one letter away from another word, so a one-letter
// prefix needs three letters after it. Only the article is sure enough for two.
const PREFIX_END = anyOf(
  `(?=[ء-ي]{2})(?<=${START}[وف]?(?:[بكعه]?ال|لل))`,
  `(?=[ء-ي]{3})(?<=${START}(?:[وف]|[وف]?[بكل]))`,
  `(?=[א-ת]{2})(?<=${START}ו?ה)`,
  `(?=[א-ת]{3})(?<=[א-ת])(?<=${START}ו?(?:כ?ש)?(?:[בכל]|מ?ה?))`,
);

const KOREAN_PARTICLES =
  '이|가|은|는|을|를|의|에|에서|에게|한테|께|도|만|과|와|랑|로|으로|부터|까지|보다|' +
  '처럼|마다|밖에|나|라도|라고|란|들|요|용|여|욤|죠|야|예요|에요|네요|입니다|입니까|' +
  '인가|인데|인지|해|했어|하고|하기|할게|할께|할래|합니다|했습니다|드려|드립니다';

// Requests that Korean comments often attach with no space.
const KOREAN_REQUEST = anyOf(
  '(?<=[가-힣])(?=좀|주세요|부탁|문의|얼마|궁금|알려|보내)',
);

const VOWEL_FINAL_SYLLABLES = Array.from({length: 19 * 21}, (_, index) =>
  String.fromCharCode('가'.charCodeAt(0) + index * 28),
).join('');

// After one syllable most particles would as likely be the rest of a word
// (사과, 포도), so only the unmistakable ones count there.
const KOREAN_STEM = `(?<=[가-힣])(?:(?<=[가-힣]{2})|(?=[는를]|[가-힣]{2})|(?=[이은을에])(?<![${VOWEL_FINAL_SYLLABLES}]))`;

const SUFFIX_START = anyOf(
  `${KOREAN_STEM}(?=(?:${KOREAN_PARTICLES}){1,3}${END})`,
  // Arabic and Persian possessives: "its price" is one token.
  `(?=(?:ه|ها|هم|كم|ش)${END})(?<=(?:[ء-ي]>?){3})(?<!>)`,
);

const markCaselessScripts = (text: string): string =>
  text
    .replace(CHANGE_OF_SCRIPT, '-')
    .replace(UNSPACED_RUN, run => splitUnspaced(run).join('-'))
    .replace(KOREAN_REQUEST, '-')
    .replace(PREFIX_END, '>')
    .replace(SUFFIX_START, '<')
    // Teh marbuta is often typed as heh. Folded any sooner, it would pass for
    // the possessive.
    .replaceAll('ة', 'ه');

/** Writes the seams into folded tokens that are separated by spaces. */
export const markSeams = (tokens: string): string => {
  const marked = tokens.includes("'") ? markApostrophes(tokens) : tokens;
  return CASELESS_LETTER.test(marked) ? markCaselessScripts(marked) : marked;
};
