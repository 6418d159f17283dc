import type {SessionRecord} from '../../../types/records';
import {randomSecret} from '../../Compat/sealer';
import {DAY} from '../../Helpers/time';
import {
  deleteSession,
  extendSession,
  findSession,
  insertSession,
  setPushToken,
} from '../../Store/sessions';
import type {Context} from '../context';

/** Counted from the last day that the session was used. */
const SESSION_LIFETIME = 90 * DAY;

export const openSession = (
  {db, clock, sealer}: Context,
  userId: string,
): string => {
  const token = randomSecret();
  insertSession(db, {
    digest: sealer.digest(token),
    userId,
    expiresAt: clock.now() + SESSION_LIFETIME,
  });
  return token;
};

export const resumeSession = (
  {db, clock, sealer, activity}: Context,
  token: string,
): SessionRecord | undefined => {
  const session = findSession(db, sealer.digest(token), clock.now());
  const expiresAt = clock.now() + SESSION_LIFETIME;
  if (session && expiresAt - session.expiresAt > DAY) {
    activity.track(
      db.write(() => extendSession(db, session.digest, expiresAt)),
    );
  }
  return session;
};

export const registerPushToken = (
  {db}: Context,
  session: SessionRecord,
  pushToken: string | null,
): Promise<void> => db.write(() => setPushToken(db, session.digest, pushToken));

export const signOut = async (
  {db, sockets}: Context,
  {digest}: SessionRecord,
): Promise<void> => {
  await db.write(() => deleteSession(db, digest));
  sockets.closeSession(digest);
};
