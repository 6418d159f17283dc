import type {MatchingFields} from '@replywren/contract';
import {
  type CommentText,
  compileTrigger,
  containsTrigger,
  type Trigger,
} from './matching';
import {idKey} from './platformIds';

type Matchable = MatchingFields & {createdAt: number};

/** An automation, made ready to be tried against many comments. */
export interface Rule<Source extends Matchable = Matchable> {
  automation: Source;
  triggers: Trigger[];
  exclusions: Trigger[];
  postKeys: Set<string>;
}

export interface Match<Source extends Matchable = Matchable> {
  rule: Rule<Source>;
  /** Empty when "any comment" matched. */
  word: string;
}

const compileAll = (words: string[]): Trigger[] =>
  words.flatMap(word => compileTrigger(word) ?? []);

export const compileRule = <Source extends Matchable>(
  automation: Source,
): Rule<Source> => ({
  automation,
  triggers: compileAll(automation.triggerWords),
  exclusions: compileAll(automation.excludedWords),
  postKeys: new Set(automation.postIds.map(idKey)),
});

/** Until "my next post" is found, any post may turn out to be it. */
export const mayWatch = (rule: Rule, postId: string): boolean =>
  rule.automation.scope !== 'selected' || rule.postKeys.has(idKey(postId));

export const findWord = (
  text: CommentText,
  triggers: Trigger[],
): string | undefined =>
  triggers.find(trigger => containsTrigger(text, trigger))?.word;

export const matchRule = <Source extends Matchable>(
  rule: Rule<Source>,
  text: CommentText,
  isTopLevel: boolean,
): Match<Source> | undefined => {
  const word =
    findWord(text, rule.triggers) ??
    (rule.automation.anyComment && isTopLevel ? '' : undefined);
  return word === undefined || findWord(text, rule.exclusions)
    ? undefined
    : {rule, word};
};

const rank = ({rule, word}: Match): number =>
  (rule.automation.scope === 'all' ? 2 : 0) + (word === '' ? 1 : 0);

/** Chosen posts win over all posts, then a word over "any comment", then the oldest. */
export const chooseMatch = <Source extends Matchable>(
  rules: Rule<Source>[],
  text: CommentText,
  isTopLevel: boolean,
): Match<Source> | undefined =>
  rules
    .map(rule => matchRule(rule, text, isTopLevel))
    .filter(match => match !== undefined)
    .sort(
      (a, b) =>
        rank(a) - rank(b) ||
        a.rule.automation.createdAt - b.rule.automation.createdAt,
    )[0];
