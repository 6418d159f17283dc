import {anyOf, END, START} from './pattern';

const ARABIC = String.raw`\p{sc=Arabic}`;
const ARABIC_AND = '[وف]';
const ARABIC_PREPOSITION = '[بكل]';
const ARABIC_ARTICLE = '(?:[بكعه]?ال|لل)';
const ARABIC_POSSESSIVE = '(?:ه|ها|هم|كم|ش)';

const HEBREW = String.raw`\p{sc=Hebrew}`;
const HEBREW_ARTICLE = 'ו?ה';
const HEBREW_PREFIXES = 'ו?(?:כ?ש)?(?:[בכל]|מ?ה?)';

// Many short words are one letter away from another word, so a prefix needs
// three letters after it. Only the article is sure enough for two.
const PREFIX_END = anyOf(
  `(?=${ARABIC}{2})(?<=${START}${ARABIC_AND}?${ARABIC_ARTICLE})`,
  `(?=${ARABIC}{3})(?<!${START})(?<=${START}${ARABIC_AND}?${ARABIC_PREPOSITION}?)`,
  `(?=${HEBREW}{2})(?<=${START}${HEBREW_ARTICLE})`,
  `(?=${HEBREW}{3})(?<!${START})(?<=${START}${HEBREW_PREFIXES})`,
);

const KOREAN_PARTICLES =
  '이|가|은|는|을|를|의|에|에서|에게|한테|께|도|만|과|와|랑|로|으로|부터|까지|보다|' +
  '처럼|마다|밖에|나|라도|라고|란|들|요|용|여|욤|죠|야|예요|네요|입니다|입니까|' +
  '인가|인데|인지|해|했어|하고|하기|할게|할께|할래|합니다|했습니다|드려|드립니다';

// Requests that Korean comments often attach with no space.
const KOREAN_REQUEST = anyOf(
  '(?<=[가-힣])(?=좀|주세요|부탁|문의|얼마|궁금|알려|보내)',
);

// Unicode orders syllables by 19 initials, 21 vowels and 28 finals, none first.
const VOWEL_FINAL_SYLLABLES = Array.from({length: 19 * 21}, (_, index) =>
  String.fromCharCode('가'.charCodeAt(0) + index * 28),
).join('');

// One syllable and a particle is as likely another word (사과, 포도), so only the
// particles that are hard to mistake count there.
const KOREAN_STEM_END = [
  '(?<=[가-힣]{2})',
  '(?=[는를요]|[가-힣]{2})',
  `(?=[이은을에])(?<![${VOWEL_FINAL_SYLLABLES}])`,
].join('|');

const SUFFIX_START = anyOf(
  `(?<=[가-힣])(?:${KOREAN_STEM_END})(?=(?:${KOREAN_PARTICLES}){1,3}${END})`,
  `(?=${ARABIC_POSSESSIVE}${END})(?<=(?:>?${ARABIC}){3})`,
);

/** Marks the seams between Arabic, Hebrew or Korean words and their particles. */
export const markParticles = (text: string): string =>
  text
    .replace(KOREAN_REQUEST, '-')
    .replace(PREFIX_END, '>')
    .replace(SUFFIX_START, '<')
    // After lam the article loses its alef. Restored, a trigger may include it.
    .replaceAll('\u0644>\u0644>', '\u0644>\u0627>\u0644>')
    // Teh marbuta is often typed as heh. Folded any sooner, it would pass for
    // the possessive.
    .replaceAll('\u0629', '\u0647');
