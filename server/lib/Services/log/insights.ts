import {setImmediate} from 'node:timers/promises';
import type {Insights, InsightsQuery} from '@replywren/contract';
import {countEach} from '../../Helpers/collections';
import {DAY, MINUTE, toIso} from '../../Helpers/time';
import {findEvent} from '../../Store/events';
import {
  countFailures,
  countResponses,
  readSentColumns,
  type SentColumns,
} from '../../Store/eventTotals';
import {ownAutomation} from '../automations/automations';
import type {Context} from '../context';

const commonest = (values: string[]): [string, number][] =>
  [...countEach(values)].slice(0, 5);

const topPosts = (
  {db}: Context,
  {seqs, postKeys}: SentColumns,
): Insights['topPosts'] =>
  commonest(postKeys).flatMap(([key, sent]) => {
    const latest = findEvent(db, seqs[postKeys.lastIndexOf(key)] ?? null);
    return latest
      ? {accountId: latest.accountId, postId: latest.postId, sent}
      : [];
  });

export const readInsights = async (
  context: Context,
  userId: string,
  query: InsightsQuery,
): Promise<Insights> => {
  const {db, clock} = context;
  const offset = query.utcOffset * MINUTE;
  const dayOf = (time: number): number => Math.floor((time + offset) / DAY);
  const firstDay = dayOf(clock.now()) - query.days + 1;
  const range = {
    userId,
    automationId: query.automationId
      ? ownAutomation(context, userId, query.automationId).id
      : null,
    since: firstDay * DAY - offset,
  };

  const failures = countFailures(db, range);
  const {prompted, followed, ...clicks} = countResponses(db, range);
  // A long log takes a while to scan, so replies get a turn in between.
  await setImmediate();
  const sent = readSentColumns(db, range);
  await setImmediate();

  const sentByDay = countEach(sent.times.map(dayOf));
  return {
    sent: sent.seqs.length,
    days: Array.from({length: query.days}, (_, index) => ({
      date: toIso((firstDay + index) * DAY).slice(0, 10),
      sent: sentByDay.get(firstDay + index) ?? 0,
    })),
    topPosts: topPosts(context, sent),
    topWords: commonest(sent.words.map(word => word.toLowerCase())).map(
      ([word, count]) => ({word, sent: count}),
    ),
    failures,
    follows: {prompted, followed},
    clicks,
  };
};
