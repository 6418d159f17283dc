import type {Insights} from '@replywren/contract';
import type {Database} from '../Compat/database';
import {OTHERS_OF_USER} from './events';

export interface TotalsRange {
  userId: string;
  automationId: string | null;
  /** The start of the range's first day. */
  since: number;
}

const EVENTS = `${OTHERS_OF_USER}
  AND (@automationId IS NULL OR automation_id = @automationId)`;

/** One list for each field, in the same order. */
export interface SentColumns {
  seqs: number[];
  times: number[];
  postKeys: string[];
  words: string[];
}

/** Read whole and counted by the caller, since SQLite would sort them for each grouping. */
export const readSentColumns = (
  db: Database,
  range: TotalsRange,
): SentColumns =>
  JSON.parse(
    db.value(
      `SELECT json_object(
         'seqs', json_group_array(seq), 'times', json_group_array(sent_at),
         'postKeys', json_group_array(post_key), 'words', json_group_array(matched_word)
       ) FROM ${EVENTS} AND status = 'sent' AND sent_at >= @since`,
      range,
    ),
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
