import {setImmediate} from 'node:timers/promises';
import type {Insights, InsightsQuery} from '@replywren/contract';
import type {Database} from '../../Compat/database';
import {DAY, MINUTE, toIso} from '../../Helpers/time';
import {
  countFailures,
  countResponses,
  countSentByDay,
  listTopPosts,
  listTopWords,
  type TotalsRange,
} from '../../Store/eventTotals';
import {ownAutomation} from '../automations/automations';
import type {Context} from '../context';

export const readInsights = async (
  context: Context,
  userId: string,
  query: InsightsQuery,
): Promise<Insights> => {
  const offset = query.utcOffset * MINUTE;
  const firstDay =
    Math.floor((context.clock.now() + offset) / DAY) - query.days + 1;
  const range = {
    userId,
    automationId: query.automationId
      ? ownAutomation(context, userId, query.automationId).id
      : null,
    since: firstDay * DAY - offset,
  };
  // Each total scans the user's log, so replies get a turn between them.
  const total = async <Value>(
    read: (db: Database, range: TotalsRange) => Value,
  ): Promise<Value> => {
    await setImmediate();
    return read(context.db, range);
  };

  const sentByDay = await total(countSentByDay);
  const {prompted, followed, ...clicks} = await total(countResponses);
  return {
    sent: sentByDay.reduce((sum, {sent}) => sum + sent, 0),
    days: Array.from({length: query.days}, (_, index) => ({
      date: toIso((firstDay + index) * DAY).slice(0, 10),
      sent: sentByDay.find(({day}) => day === index)?.sent ?? 0,
    })),
    topPosts: await total(listTopPosts),
    topWords: await total(listTopWords),
    failures: await total(countFailures),
    follows: {prompted, followed},
    clicks,
  };
};
