import type {Database} from '../Compat/database';

export interface Link {
  code: string;
  eventSeq: number;
  url: string;
}

export const saveLink = (db: Database, link: Link): void => {
  db.run(
    'INSERT OR IGNORE INTO links (code, event_seq, url) VALUES (@code, @eventSeq, @url)',
    link,
  );
};

export const findLink = (db: Database, code: string): Link | undefined =>
  db.get(
    'SELECT code, event_seq AS eventSeq, url FROM links WHERE code = ?',
    code,
  );
