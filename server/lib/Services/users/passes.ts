import type {EventFilters, Platform} from '@replywren/contract';
import type {GrantedAccount} from '../../../types/platform';
import {randomSecret} from '../../Compat/sealer';
import {MINUTE} from '../../Helpers/time';
import {deletePass, findPass, insertPass} from '../../Store/passes';
import type {Context} from '../context';

const PASS_LIFETIME = 10 * MINUTE;

/** A pass is a secret that travels in a link and works once. These are its uses. */
interface Contents {
  login: {platform: Platform};
  ticket: {platform: Platform; granted: GrantedAccount[]};
  export: EventFilters;
}
type Purpose = keyof Contents;

export interface Pass<For extends Purpose> {
  userId: string;
  content: Contents[For];
}

export const issuePass = async <For extends Purpose>(
  {db, clock, sealer}: Context,
  purpose: For,
  {userId, content}: Pass<For>,
): Promise<string> => {
  const secret = randomSecret();
  await db.write(() =>
    insertPass(db, {
      digest: sealer.digest(secret),
      purpose,
      userId,
      sealedContent: sealer.seal(content),
      expiresAt: clock.now() + PASS_LIFETIME,
    }),
  );
  return secret;
};

export const readPass = <For extends Purpose>(
  {db, clock, sealer}: Context,
  purpose: For,
  secret: string,
): Pass<For> | undefined => {
  const pass = findPass(db, sealer.digest(secret), clock.now());
  return pass?.purpose === purpose
    ? {userId: pass.userId, content: sealer.unseal(pass.sealedContent)}
    : undefined;
};

export const spendPass = <For extends Purpose>(
  context: Context,
  purpose: For,
  secret: string,
): Pass<For> | undefined => {
  const pass = readPass(context, purpose, secret);
  if (pass) {
    deletePass(context.db, context.sealer.digest(secret));
  }
  return pass;
};
