import type {Judgement, Trial, TrialResult} from '@replywren/contract';
import {
  chooseMatch,
  compileRule,
  findWord,
  matchRule,
  type Rule,
} from '../../Helpers/choosing';
import {owned} from '../../Helpers/errors';
import {findNearMiss, readComment} from '../../Helpers/matching';
import {findAccount} from '../../Store/accounts';
import type {Context} from '../context';
import {ownAutomation} from './automations';
import {activeRules} from './rules';

export const judge = (
  rule: Rule,
  comment: string,
  isTopLevel: boolean,
): Judgement => {
  const text = readComment(comment);
  const match = matchRule(rule, text, isTopLevel);
  if (match) {
    return {verdict: 'match', word: match.word || null};
  }
  const word = findWord(text, rule.exclusions)
    ? null
    : findNearMiss(comment, rule.triggers);
  return {verdict: word ? 'near_miss' : 'no_match', word};
};

/** On how many of the draft's posts the rival also watches. */
const overlap = (draft: Rule, rival: Rule): 'all' | 'some' | 'none' => {
  const {scope} = draft.automation;
  if (rival.automation.scope === 'all') {
    return 'all';
  }
  if (scope !== rival.automation.scope) {
    return scope === 'all' ? 'some' : 'none';
  }
  const shared = [...draft.postKeys].filter(key =>
    rival.postKeys.has(key),
  ).length;
  if (shared === draft.postKeys.size) {
    return 'all';
  }
  return shared > 0 ? 'some' : 'none';
};

/** Tries a typed comment against a draft, beside the account's active automations. */
export const tryComment = (
  context: Context,
  userId: string,
  trial: Trial,
): TrialResult => {
  const account = owned(findAccount(context.db, trial.draft.accountId), userId);
  const createdAt = trial.automationId
    ? ownAutomation(context, userId, trial.automationId).createdAt
    : Infinity;
  const draft = compileRule({...trial.draft, createdAt});
  const text = readComment(trial.text);
  const judgement = judge(draft, trial.text, true);

  const stronger = activeRules(context, account.id).filter(
    rival =>
      judgement.verdict === 'match' &&
      rival.automation.id !== trial.automationId &&
      overlap(draft, rival) !== 'none' &&
      chooseMatch([draft, rival], text, true)?.rule === rival,
  );
  const winner = chooseMatch(stronger, text, true)?.rule;
  return {
    ...judgement,
    excludedBy: findWord(text, draft.exclusions) ?? null,
    winner: winner
      ? {
          id: winner.automation.id,
          name: winner.automation.name,
          onSomePosts: overlap(draft, winner) === 'some',
        }
      : null,
  };
};
