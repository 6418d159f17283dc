import {isWithin, LIMITS} from '@replywren/contract';
import {distance} from 'fastest-levenshtein';
import {withoutAddresses} from './addresses';
import {anyOf} from './pattern';
import {
  compileTrigger,
  containsTrigger,
  readComment,
  type Trigger,
} from './trigger';
import {splitUnspaced, UNSPACED} from './unspaced';

/** A stretch of the comment as it was typed, and its folded letters. */
interface Span {
  start: number;
  end: number;
  letters: string;
}

const SHORTEST_WITH_A_TYPO = 4;
const SHORTEST_WITH_TWO_TYPOS = 9;

const TYPED_WORD = anyOf(
  `(${UNSPACED}+)`,
  String.raw`(?:(?!${UNSPACED})[\p{Alphabetic}\p{N}][\p{M}\p{Cf}]*)+`,
);
const STRETCH = /(\p{L})\1\1|..(\p{L})\2$/u;
const REPEAT = /(\p{L})\1+/gu;
const LETTERS = /[\p{L}\p{M}]+/gu;

const wordsOf = (text: string): Span[] =>
  Array.from(text.matchAll(TYPED_WORD)).flatMap(match => {
    const [run, unspaced] = match;
    let end = match.index;
    return (unspaced ? splitUnspaced(run) : [run]).map(word => {
      end += word.length;
      return {
        start: end - word.length,
        end,
        letters: readComment(word).letters,
      };
    });
  });

/** Every run of `size` words. */
const phrasesOf = (words: Span[], size: number): Span[] =>
  words.slice(size - 1).map((_, index) =>
    words.slice(index, index + size).reduce((phrase, word) => ({
      start: phrase.start,
      end: word.end,
      letters: phrase.letters + word.letters,
    })),
  );

const isStretched = (typed: string, wanted: string): boolean =>
  STRETCH.test(typed) &&
  typed.replace(REPEAT, '$1') === wanted.replace(REPEAT, '$1');

const swapsNeighbours = (typed: string, wanted: string): boolean => {
  const at = typed.split('').findIndex((unit, index) => unit !== wanted[index]);
  const swapped = typed.charAt(at + 1) + typed.charAt(at);
  return typed.slice(0, at) + swapped + typed.slice(at + 2) === wanted;
};

const isMistyped = (typed: string, wanted: string): boolean => {
  const typos = wanted.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2;
  return (
    wanted.length >= SHORTEST_WITH_A_TYPO &&
    Math.abs(typed.length - wanted.length) <= typos &&
    (distance(typed, wanted) <= typos || swapsNeighbours(typed, wanted)) &&
    // Another number or emoji is another choice, not a slip.
    typed.replace(LETTERS, '') === wanted.replace(LETTERS, '')
  );
};

// Typos seldom hit the first letter, while other words often differ only there.
const isNear = (typed: string, wanted: string): boolean =>
  typed[0] === wanted[0] &&
  wanted.length > 1 &&
  (typed === wanted || isStretched(typed, wanted) || isMistyped(typed, wanted));

/** The trigger misspelt, or spelt right with a space too few or too many. */
const nearPhrases = (words: Span[], {spellings}: Trigger): Span[] => {
  const wanted = spellings.join('');
  const size = spellings.length;
  return [
    ...[...new Set([size, Math.max(size - 1, 1), 1])]
      .flatMap(count => phrasesOf(words, count))
      .filter(({letters}) => isNear(letters, wanted)),
    ...phrasesOf(words, size + 1).filter(
      ({letters}) =>
        letters === wanted && wanted.length >= SHORTEST_WITH_A_TYPO,
    ),
  ];
};

/**
 * The commenter's own spelling of a trigger that the comment only just misses.
 * Added as a trigger, it matches this comment.
 */
export const findNearMiss = (
  text: string,
  triggers: Trigger[],
): string | null => {
  const comment = readComment(text);
  const typed = withoutAddresses(text.toLowerCase()).replace(/\s+/g, ' ');
  const words = wordsOf(typed);
  const candidates = triggers
    .filter(trigger => !containsTrigger(comment, trigger))
    .flatMap(trigger => nearPhrases(words, trigger))
    .map(({start, end}) => typed.slice(start, end));

  const wouldMatch = (phrase: string): boolean => {
    const trigger = isWithin(phrase, LIMITS.word) && compileTrigger(phrase);
    return trigger ? containsTrigger(comment, trigger) : false;
  };
  return [...new Set(candidates)].find(wouldMatch) ?? null;
};
