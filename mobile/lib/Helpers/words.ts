import {isWithin, type Judgement, LIMITS} from '@replywren/contract';

// Commas and semicolons as Latin, Arabic and East Asian keyboards type them.
const SEPARATOR = /[,;،؛，、；\n\r\t]/;

export interface WordEntry {
  words: string[];
  /** What is in the box and has not become a chip yet. */
  typed: string;
}

/** Adds each word of a typed or pasted list, unless it is already there. */
export const addWords = (words: string[], list: string): string[] => {
  const known = new Set(words.map(word => word.toLowerCase()));
  const added: string[] = [];
  for (const part of list.split(SEPARATOR)) {
    const word = part.trim().replace(/\s+/g, ' ');
    if (word !== '' && !known.has(word.toLowerCase())) {
      known.add(word.toLowerCase());
      added.push(word);
    }
  }
  return [...words, ...added];
};

/** Makes chips of everything before the last separator. */
export const takeFinishedWords = ({words, typed}: WordEntry): WordEntry => {
  const parts = typed.split(SEPARATOR);
  const unfinished = parts.pop() ?? '';
  return {
    words: addWords(words, parts.join(',')),
    typed: unfinished.trimStart(),
  };
};

/** A near miss as the commenter typed it, if it can join these trigger words. */
export const wordToAdd = (
  {verdict, word}: Judgement,
  triggerWords: string[],
): string | null =>
  verdict === 'near_miss' &&
  word !== null &&
  isWithin(word, LIMITS.word) &&
  triggerWords.length < LIMITS.triggerWords
    ? word
    : null;
