import {
  EVENT_STATUSES,
  type EventFilters,
  type EventStatus,
  foldHandle,
  type PageQuery,
} from '@replywren/contract';
import type {EventRecord} from '../../types/records';
import type {Database} from '../Compat/database';
import {OTHERS_OF_USER, QUEUED_OF_USER, SELECT_EVENTS} from './events';

const OTHERS_OF_AUTOMATION = `events INDEXED BY events_by_automation
  WHERE automation_id = @automationId AND status != 'queued'`;

const runOf = (status: EventStatus, others: string): string => `
  SELECT seq FROM ${status === 'queued' ? QUEUED_OF_USER : `${others} AND status = '${status}'`}
    AND seq < @cursor
    AND (@automationId IS NULL OR automation_id = @automationId)
    AND (@search = '' OR instr(handle_key, @search))`;

/** Newest first. Each status is a sorted run of an index, and SQLite merges them. */
export const listEvents = (
  db: Database,
  userId: string,
  {automationId, status, search}: EventFilters,
  {cursor, limit}: PageQuery,
): EventRecord[] => {
  const statuses = status ? [status] : EVENT_STATUSES;
  const others =
    automationId && !search ? OTHERS_OF_AUTOMATION : OTHERS_OF_USER;
  const runs = statuses.map(each => runOf(each, others));
  return db.all(
    `${SELECT_EVENTS} WHERE user_id = @userId AND seq IN (
       ${runs.join(' UNION ALL ')} ORDER BY seq DESC LIMIT @limit
     ) ORDER BY seq DESC`,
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
  db.value(`SELECT count(*) FROM ${QUEUED_OF_USER}`, {userId});
