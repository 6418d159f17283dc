import {isWithin, LIMITS} from '@replywren/contract';
import {distance} from 'fastest-levenshtein';
import {withoutAddresses} from './addresses';
import {fold} from './fold';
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
        letters: fold(word),
      };
    });
  });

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

/** The phrases that begin like `wanted`, each up to about its length. */
const phrasesLike = (wanted: string, words: Span[]): Span[] => {
  const phrases: Span[] = [];
  let growing: Span[] = [];
  for (const word of words) {
    growing = growing
      .filter(({letters}) => letters.length < wanted.length)
      .map(({start, letters}) => ({
        start,
        end: word.end,
        letters: letters + word.letters,
      }));
    // Typos seldom hit the first letter, while other words often differ only there.
    if (word.letters[0] === wanted[0]) {
      growing.push(word);
    }
    phrases.push(...growing);
  }
  return phrases;
};

const nearPhrases = (
  text: string,
  words: Span[],
  {spellings}: Trigger,
): string[] => {
  const wanted = spellings.join('');
  return phrasesLike(wanted, words).flatMap(({start, end, letters}) => {
    const phrase = text.slice(start, end);
    // A space too many is already one slip, so the letters must then be right.
    const isNear =
      phrase.split(' ').length > spellings.length
        ? letters === wanted && wanted.length >= SHORTEST_WITH_A_TYPO
        : isStretched(letters, wanted) || isMistyped(letters, wanted);
    return isNear ? [phrase] : [];
  });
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
    .flatMap(trigger => nearPhrases(typed, words, trigger));

  const wouldMatch = (phrase: string): boolean => {
    const trigger = isWithin(phrase, LIMITS.word) && compileTrigger(phrase);
    return trigger ? containsTrigger(comment, trigger) : false;
  };
  return [...new Set(candidates)].find(wouldMatch) ?? null;
};
