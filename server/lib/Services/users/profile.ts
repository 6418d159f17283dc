import {
  type Entitlement,
  type Language,
  TIER_LIMITS,
  TIERS,
  type User,
} from '@replywren/contract';
import {ApiError} from '../../Helpers/errors';
import {planAt} from '../../Helpers/plan';
import {toIso} from '../../Helpers/time';
import {listPushTokens} from '../../Store/sessions';
import {getUser, setLanguage, setTier} from '../../Store/users';
import type {Context} from '../context';

export const readUser = ({db, clock}: Context, userId: string): User => {
  const user = getUser(db, userId);
  const plan = planAt(user, clock.now());
  return {
    id: user.id,
    authSubject: `email:${user.email}`,
    email: user.email,
    language: user.language,
    createdAt: toIso(user.createdAt),
    tier: plan.tier,
    periodStart: toIso(plan.periodStart),
    periodEnd: toIso(plan.periodEnd),
    repliesUsed: plan.repliesUsed,
    repliesLimit: TIER_LIMITS[plan.tier],
    pushToken: listPushTokens(db, userId, clock.now())[0] ?? null,
  };
};

export const changeLanguage = (
  context: Context,
  userId: string,
  language: Language,
): Promise<User> =>
  context.db.write(() => {
    setLanguage(context.db, userId, language);
    return readUser(context, userId);
  });

/** Sets the tier that the store confirms, and returns what the user then holds. */
export const redeemReceipt = async (
  {db, clock, receiptVerifier}: Context,
  userId: string,
  receipt: string,
): Promise<Entitlement> => {
  if (!receiptVerifier) {
    throw new ApiError('billing_unavailable');
  }
  const bought = await receiptVerifier.verify(receipt, userId);
  const tierExpiresAt = bought?.expiresAt ? Date.parse(bought.expiresAt) : null;
  if (!bought || (tierExpiresAt ?? Infinity) <= clock.now()) {
    throw new ApiError('receipt_refused');
  }
  return db.write(() => {
    const user = getUser(db, userId);
    const {tier} = planAt(user, clock.now());
    // Restoring an old purchase must not take away what an operator granted.
    if (
      user.tierSource !== bought.source &&
      TIERS.indexOf(tier) > TIERS.indexOf(bought.tier)
    ) {
      return {
        tier,
        expiresAt: user.tierExpiresAt ? toIso(user.tierExpiresAt) : null,
        source: user.tierSource,
      };
    }
    setTier(db, userId, {
      tier: bought.tier,
      tierExpiresAt,
      tierSource: bought.source,
    });
    return bought;
  });
};
