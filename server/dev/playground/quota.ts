import {type Tier, TIER_LIMITS} from '@replywren/contract';
import Sqlite from 'better-sqlite3';
import type {Account} from '../meta';

/** Writes to the server's file directly, so the product needs no route for it. */
export const spendQuota = (databasePath: string, account: Account): void => {
  const db = new Sqlite(databasePath, {fileMustExist: true});
  try {
    const seller = db
      .prepare<[string], {id: string; tier: Tier}>(
        `SELECT users.id, tier FROM users JOIN accounts ON user_id = users.id
         WHERE external_id = ? AND status != 'disconnected'`,
      )
      .get(account.id);
    if (!seller) {
      throw new Error(`Connect ${account.name} first.`);
    }
    const limit = TIER_LIMITS[seller.tier];
    if (limit === null) {
      throw new Error('The Unlimited plan has no quota.');
    }
    db.prepare('UPDATE users SET replies_used = ? WHERE id = ?').run(
      limit,
      seller.id,
    );
  } finally {
    db.close();
  }
};
