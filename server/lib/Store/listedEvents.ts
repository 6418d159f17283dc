import type {PageQuery} from '@replywren/contract';
import type {EventRecord} from '../../types/records';
import type {Database} from '../Compat/database';
import {SELECT_EVENTS} from './events';

const LISTED = 'listed_until > @now AND listed_from <= @now';

/** A user's waiting list, oldest first. */
export const listListedEvents = (
  db: Database,
  userId: string,
  now: number,
  {cursor = 0, limit}: PageQuery,
): EventRecord[] =>
  db.all(
    `${SELECT_EVENTS} INDEXED BY events_listed
     WHERE user_id = @userId AND seq > @cursor AND ${LISTED}
       AND automation_id IN (SELECT id FROM automations WHERE user_id = @userId)
     ORDER BY seq LIMIT @limit`,
    {userId, now, cursor, limit},
  );

export const countListedByPost = (
  db: Database,
  automationId: string,
  now: number,
): {postKey: string; count: number}[] =>
  db.all(
    `SELECT post_key AS postKey, count(*) AS count FROM events INDEXED BY events_listed_by_post
     WHERE automation_id = @automationId AND ${LISTED} GROUP BY post_key`,
    {automationId, now},
  );

export const unlistSomeExpired = (
  db: Database,
  now: number,
  limit: number,
): number =>
  db.run(
    `UPDATE events SET listed_until = NULL WHERE seq IN (
       SELECT seq FROM events INDEXED BY events_listed WHERE listed_until <= ? LIMIT ?
     )`,
    now,
    limit,
  ).changes;
