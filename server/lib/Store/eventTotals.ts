import type {Insights} from '@replywren/contract';
import type {Database} from '../Compat/database';
import {DAY} from '../Helpers/time';
import {OTHERS_OF_USER} from './events';

export interface TotalsRange {
  userId: string;
  automationId: string | null;
  /** The start of the range's first day. */
  since: number;
}

const TOP = 5;
const EVENTS = `${OTHERS_OF_USER}
  AND (@automationId IS NULL OR automation_id = @automationId)`;
const SENT = `${EVENTS} AND status = 'sent' AND sent_at >= @since`;

/** `day` counts from 0 at the start of the range. */
export const countSentByDay = (
  db: Database,
  range: TotalsRange,
): {day: number; sent: number}[] =>
  db.all(
    `SELECT CAST((sent_at - @since) / ${DAY} AS INTEGER) AS day, count(*) AS sent
     FROM ${SENT} GROUP BY day`,
    range,
  );

export const listTopPosts = (
  db: Database,
  range: TotalsRange,
): Insights['topPosts'] =>
  db.all(
    `SELECT account_id AS accountId, post_id AS postId, sent FROM (
       SELECT max(seq) AS seq, count(*) AS sent FROM ${SENT}
       GROUP BY post_key ORDER BY sent DESC LIMIT ${TOP}
     ) JOIN events USING (seq) ORDER BY sent DESC`,
    range,
  );

export const listTopWords = (
  db: Database,
  range: TotalsRange,
): Insights['topWords'] =>
  db.all(
    `SELECT matched_word AS word, count(*) AS sent FROM ${SENT}
     GROUP BY word COLLATE NOCASE ORDER BY sent DESC LIMIT ${TOP}`,
    range,
  );

export const countFailures = (
  db: Database,
  range: TotalsRange,
): Insights['failures'] =>
  db.all(
    `SELECT failure_code AS failureCode, count(*) AS count
     FROM ${EVENTS} AND status IN ('failed', 'skipped') AND created_at >= @since
     GROUP BY failure_code ORDER BY count DESC`,
    range,
  );

export const countResponses = (
  db: Database,
  range: TotalsRange,
): Insights['follows'] & Insights['clicks'] =>
  db.one(
    `SELECT count(prompted_at) AS prompted,
       count(prompted_at) FILTER (WHERE status = 'sent') AS followed,
       count(clicks) FILTER (WHERE status = 'sent') AS messages,
       count(*) FILTER (WHERE status = 'sent' AND clicks > 0) AS opened,
       total(clicks) FILTER (WHERE status = 'sent') AS total
     FROM ${EVENTS} AND coalesce(prompted_at, clicks) IS NOT NULL
       AND coalesce(sent_at, prompted_at) >= @since`,
    range,
  );
