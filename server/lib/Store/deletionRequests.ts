import type {Database} from '../Compat/database';

export interface DeletionRequest {
  completedAt: number | null;
}

export const saveDeletionRequest = (
  db: Database,
  code: string,
  completedAt: number | null,
): void => {
  db.run(
    'REPLACE INTO deletion_requests (code, completed_at) VALUES (?, ?)',
    code,
    completedAt,
  );
};

export const findDeletionRequest = (
  db: Database,
  code: string,
): DeletionRequest | undefined =>
  db.get(
    'SELECT completed_at AS completedAt FROM deletion_requests WHERE code = ?',
    code,
  );

export const listOpenDeletionCodes = (db: Database): string[] =>
  db.column('SELECT code FROM deletion_requests WHERE completed_at IS NULL');
