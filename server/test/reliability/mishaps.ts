import {readFileSync, writeFileSync} from 'node:fs';
import type {Answer} from '../../dev/meta';
import {ERRORS, MINUTE, type Rig} from '../support';

/** The same vague error, for a send that went out and for one that did not. */
export const WENT_OUT: Answer = {error: ERRORS.unknown, delivered: true};
export const WENT_NOWHERE: Answer = {error: ERRORS.unknown};

/** A look-up that does not show what was sent, or not yet. */
export const SHOWS_NOTHING: Answer = {raw: {status: 200, body: '{"data":[]}'}};

/** A comment that fires no webhook, and the time from one sweep to the next. */
export const UNANNOUNCED = {webhook: 'drop'} as const;
export const SWEEP = 5 * MINUTE;

export const THANKS = 'Sent you a message!';
export const REPLYING_PUBLICLY = {publicReply: true, publicReplyText: THANKS};

/**
 * What a kill does to a server on the test's clock: its calls under way still
 * reach Meta, and its database stays as it is at this instant.
 */
export const crash = async (rig: Rig) => {
  const files = [rig.databasePath, `${rig.databasePath}-wal`].map(
    file => [file, readFileSync(file)] as const,
  );
  await rig.stopServer();
  files.forEach(([file, bytes]) => writeFileSync(file, bytes));
};
