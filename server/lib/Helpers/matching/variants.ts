type Variant = [typed: string, plain: string];

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const ONE_TO_TEN = [...'123456789', '10'];

const paired = (typed: string, plain: string): Variant[] =>
  Array.from(typed, (letter, index) => [letter, plain.charAt(index)]);

/** A styled series that Unicode encodes in order, starting at `first`. */
const series = (first: string, plain: Iterable<string>): Variant[] =>
  Array.from(plain, (text, index) => [
    String.fromCodePoint((first.codePointAt(0) ?? 0) + index),
    text,
  ]);

const allAs = (typed: string, plain: string): Variant[] =>
  Array.from(typed, character => [character, plain]);

/** Styles and signs that Unicode normalisation misses or takes apart wrongly. */
export const SIGN_VARIANTS = new Map<string, string>([
  ...paired('ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘꞯǫʀꜱᴛᴜᴠᴡʏᴢ', 'abcdefghijklmnopqqrstuvwyz'),
  ...[...'Ⓐ⒜🄐🅐🅰'].flatMap(first => series(first, ALPHABET)),
  ...[...'⓵❶➀➊'].flatMap(first => series(first, ONE_TO_TEN)),
  ['⓿', '0'],
  ['🔟', ' 10 '],
  ['➕', '+'],
  ...allAs('’‘ʼʻ`´′׳״', "'"),
  ...allAs('‐‑־', '-'),
  // Hangul fillers count as invisible, but show as blanks.
  ...allAs('\u3164\uffa0', ' '),
]);

/** Lower-case letters that people type for one another. */
export const LETTER_VARIANTS = new Map<string, string>([
  ...paired('ıłđðøħŧə', 'ilddohte'),
  ['ß', 'ss'],
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['þ', 'th'],
  ['ς', 'σ'],
  // Ukrainian і is often typed as Latin i, and small capitals borrow Kazakh ғ.
  ...paired('іғ', 'if'),
  // Hebrew final forms
  ...paired('ךםןףץ', 'כמנפצ'),
  // Arabic, Persian and Urdu keyboards
  ...allAs('ٱ', 'ا'),
  ...allAs('ىی', 'ي'),
  ...allAs('کڪ', 'ك'),
  ...allAs('ہھە', 'ه'),
  ...allAs('ۃ', 'ة'),
  // Hindi's two nasal signs
  ['\u0901', '\u0902'],
  // Thai and Lao vowels typed as their two halves
  ['เเ', 'แ'],
  ['ເເ', 'ແ'],
  ['\u0e4d\u0e32', '\u0e33'],
  ['\u0ecd\u0eb2', '\u0eb3'],
]);
