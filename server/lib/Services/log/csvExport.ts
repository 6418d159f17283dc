import {setImmediate} from 'node:timers/promises';
import {
  type EventFilters,
  type Language,
  OUTCOME_WORDING,
  type ReplyEvent,
} from '@replywren/contract';
import {stringify} from 'csv-stringify/sync';
import {TEXTS} from '../../../locales';
import {getUser} from '../../Store/users';
import type {Context} from '../context';
import {issuePass, type Pass, spendPass} from '../users/passes';
import {readLog} from './eventLog';

export const EXPORT_PATH = '/exports';

const ROWS_PER_TURN = 100;

/** A spreadsheet would run it as a formula, or turn it into a number or a date. */
const NOT_READ_AS_TEXT =
  /^[\t\r]|^\s*[=+\-@＝＋－＠]|^[\s$(.]*\d[\d\s.,:/%e)-]*$/i;

const asText = (text: string): string =>
  NOT_READ_AS_TEXT.test(text) ? `'${text}` : text;

/** The form of a time that spreadsheets take for one. */
const asTime = (iso: string | null): string =>
  iso?.slice(0, 19).replace('T', ' ') ?? '';

const toRow = (
  event: ReplyEvent,
  language: Language,
): Record<keyof typeof TEXTS.en.csvHeaders, string> => {
  const {statuses, failures} = OUTCOME_WORDING[language];
  return {
    createdAt: asTime(event.createdAt),
    platform: event.platform,
    automation: asText(event.automationName),
    commenter: asText(event.commenterHandle),
    comment: asText(event.commentText),
    word: asText(event.matchedWord),
    status: statuses[event.status],
    reason: event.failureCode ? failures[event.failureCode] : '',
    message: asText(event.messageSent),
    sentAt: asTime(event.sentAt),
    publicReply:
      event.publicReplyStatus === 'none'
        ? ''
        : statuses[event.publicReplyStatus],
    postId: asText(event.postId),
  };
};

/** The log as CSV, in pieces, with a turn for other work between them. */
export async function* writeCsv(
  context: Context,
  userId: string,
  filters: EventFilters,
): AsyncGenerator<string> {
  const {language} = getUser(context.db, userId);
  const format = {
    columns: TEXTS[language].csvHeaders,
    record_delimiter: '\r\n',
    quoted_match: /[\r\n;]/,
  };
  // Excel needs the byte order mark to read UTF-8.
  yield `\ufeff${stringify([], {...format, header: true})}`;

  let cursor: number | undefined;
  do {
    const {items, nextCursor} = readLog(context, userId, filters, {
      cursor,
      limit: ROWS_PER_TURN,
    });
    yield stringify(
      items.map(event => toRow(event, language)),
      format,
    );
    cursor = Number(nextCursor);
    await setImmediate();
  } while (cursor);
}

/** A phone saves a file through its browser, which has no session, so a link stands in. */
export const issueExportLink = async (
  context: Context,
  userId: string,
  filters: EventFilters,
): Promise<string> => {
  const secret = await issuePass(context, 'export', {userId, content: filters});
  return `${context.settings.publicUrl}${EXPORT_PATH}/${secret}`;
};

export const spendExportLink = (
  context: Context,
  secret: string,
): Promise<Pass<'export'> | undefined> =>
  context.db.write(() => spendPass(context, 'export', secret));
