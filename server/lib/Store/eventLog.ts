import {
  EVENT_STATUSES,
  type EventFilters,
  foldHandle,
  type PageQuery,
} from '@replywren/contract';
import type {EventRecord} from '../../types/records';
import type {Database} from '../Compat/database';
import {SELECT_EVENTS} from './events';

const OF_USER = `
  SELECT seq FROM events INDEXED BY events_by_user
  WHERE user_id = @userId AND status = ? AND seq < @cursor AND instr(handle_key, @search)
    AND automation_id = coalesce(@automationId, automation_id)`;

const OF_AUTOMATION = `
  SELECT seq FROM events INDEXED BY events_by_automation
  WHERE automation_id = @automationId AND status = ? AND seq < @cursor`;

/** Newest first. Each status is a sorted run of an index, and SQLite merges them. */
export const listEvents = (
  db: Database,
  userId: string,
  {automationId, status, search}: EventFilters,
  {cursor, limit}: PageQuery,
): EventRecord[] => {
  const statuses = status ? [status] : EVENT_STATUSES;
  const run = automationId && !search ? OF_AUTOMATION : OF_USER;
  return db.all(
    `${SELECT_EVENTS} WHERE +user_id = @userId AND seq IN (
       ${statuses.map(() => run).join(' UNION ALL ')} ORDER BY seq DESC LIMIT @limit
     ) ORDER BY seq DESC`,
    ...statuses,
    {
      userId,
      automationId: automationId ?? null,
      search: foldHandle(search ?? ''),
      cursor: cursor ?? Number.MAX_SAFE_INTEGER,
      limit,
    },
  );
};

export const countQueuedEvents = (db: Database, userId: string): number =>
  db.value(
    "SELECT count(*) FROM events WHERE user_id = ? AND status = 'queued'",
    userId,
  );
