/** A character of a script that is written without spaces between words. */
export const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;

const WINDOW = 256;
const LOOKAHEAD = 32;

const segmenter = new Intl.Segmenter('und', {granularity: 'word'});

/**
 * Splits by dictionary. `Intl.Segmenter` takes quadratic time on one long
 * string, so it gets a window at a time. Words near the window's end may be cut
 * short, and are left for the next one.
 */
export const splitUnspaced = (run: string): string[] => {
  const words: string[] = [];
  let position = 0;
  while (position < run.length) {
    const window = run.slice(position, position + WINDOW + LOOKAHEAD);
    for (const {segment, index} of segmenter.segment(window)) {
      if (index >= WINDOW) {
        break;
      }
      words.push(segment);
      position += segment.length;
    }
  }
  return words;
};
