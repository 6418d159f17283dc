import type {AutomationRecord} from '../../types/records';
import type {Database} from '../Compat/database';
import {columns} from './columns';

type Row = Record<string, unknown>;

const LISTS = [
  'triggerWords',
  'excludedWords',
  'postIds',
  'postDetails',
  'publicReplyVariants',
];
const FLAGS = [
  'anyComment',
  'countClicks',
  'requireFollow',
  'publicReply',
  'notify',
  'active',
  'pausedByDisconnect',
];
const CHANGING = `
  accountId name scope message buttonLabel buttonUrl followPrompt followButtonLabel
  publicReplyText watchingSince scopeSince updatedAt ${[...LISTS, ...FLAGS].join(' ')}
`;
const AUTOMATION = columns(`id userId createdAt ${CHANGING}`);
const SAVE = `INSERT INTO automations ${AUTOMATION.insert}
  ON CONFLICT (id) DO UPDATE SET ${columns(CHANGING).update}`;

const fromRow = (row: Row): AutomationRecord => {
  LISTS.forEach(field => (row[field] = JSON.parse(String(row[field]))));
  FLAGS.forEach(field => (row[field] = Boolean(row[field])));
  return row as unknown as AutomationRecord;
};

const toRow = (automation: AutomationRecord): Row => {
  const row: Row = {...automation};
  LISTS.forEach(field => (row[field] = JSON.stringify(row[field])));
  FLAGS.forEach(field => (row[field] = Number(row[field])));
  return row;
};

const where = (db: Database, column: string, id: string): AutomationRecord[] =>
  db
    .all<Row>(
      `SELECT ${AUTOMATION.select} FROM automations WHERE ${column} = ? ORDER BY rowid`,
      id,
    )
    .map(fromRow);

export const findAutomation = (
  db: Database,
  id: string,
): AutomationRecord | undefined =>
  db.cached(`automation:${id}`, () => where(db, 'id', id)[0]);

export const listUserAutomations = (
  db: Database,
  userId: string,
): AutomationRecord[] => where(db, 'user_id', userId);

export const listAccountAutomations = (
  db: Database,
  accountId: string,
): AutomationRecord[] =>
  db.cached(`automations:${accountId}`, () =>
    where(db, 'account_id', accountId),
  );

export const measureUserAutomations = (
  db: Database,
  userId: string,
): {count: number; postListBytes: number} =>
  db.one(
    `SELECT count(*) AS count,
       total(octet_length(post_ids) + octet_length(post_details)) AS postListBytes
     FROM automations WHERE user_id = ?`,
    userId,
  );

export const saveAutomation = (
  db: Database,
  automation: AutomationRecord,
): void => {
  db.run(SAVE, toRow(automation));
  db.dropCache();
};

export const deleteAutomation = (db: Database, id: string): void => {
  db.run('DELETE FROM automations WHERE id = ?', id);
  db.dropCache();
};
