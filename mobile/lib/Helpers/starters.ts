import type {TFunction} from 'i18next';
import type {Draft} from './draft';
import {addWords} from './words';

export const STARTERS = ['price', 'link', 'freebie'] as const;
export type Starter = (typeof STARTERS)[number];

const wordsFor = (starter: Starter, t: TFunction<'editor'>): string[] =>
  addWords([], t(`starters.${starter}.words`));

/** The starter whose message the draft has, word for word. */
export const starterIn = (
  draft: Draft,
  t: TFunction<'editor'>,
): Starter | undefined =>
  STARTERS.find(starter => draft.message === t(`starters.${starter}.message`));

/**
 * A starter's message, words and button, sparing what the seller has written.
 * The button's one link serves every post, and Save asks for it.
 */
export const startFrom = (
  starter: Starter,
  draft: Draft,
  t: TFunction<'editor'>,
): Partial<Draft> => {
  const previous = starterIn(draft, t);
  const suggested = previous ? wordsFor(previous, t) : [];
  const hasOwnWords =
    draft.typed.triggerWords !== '' ||
    draft.triggerWords.some(word => !suggested.includes(word));
  const hasOwnLabel =
    draft.buttonLabel &&
    !STARTERS.some(
      other => draft.buttonLabel === t(`starters.${other}.button`),
    );
  return {
    message: t(`starters.${starter}.message`),
    triggerWords: hasOwnWords ? draft.triggerWords : wordsFor(starter, t),
    hasButton: true,
    buttonLabel: hasOwnLabel
      ? draft.buttonLabel
      : t(`starters.${starter}.button`),
  };
};
