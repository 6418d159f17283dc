import {listQueues, recoverClaims} from '../../Store/outbox';
import {listPacedSends} from '../../Store/pacedSends';
import type {Context} from '../context';
import {LOOK_UP_DELAY} from '../delivery/lookUp';

/** Takes up whatever the last run left, however that run ended. */
export const resumeOutbox = ({
  db,
  clock,
  logger,
  outbox,
  replyPace,
}: Context): void => {
  for (const {accountId, sentAt} of listPacedSends(db)) {
    replyPace.record(accountId, sentAt);
  }
  const interrupted = recoverClaims(db, clock.now() + LOOK_UP_DELAY);
  if (interrupted > 0) {
    logger.warn({interrupted}, 'The last run ended with calls under way');
  }
  listQueues(db).forEach(outbox.wake);
};
