import type {User} from '@replywren/contract';

const WARNING_SHARE = 0.8;

export type QuotaLevel = 'plenty' | 'low' | 'spent';

/** From 0 to 1. A plan with no cap is always at 0. */
export const usedShare = ({repliesUsed, repliesLimit}: User): number =>
  repliesLimit === null ? 0 : Math.min(1, repliesUsed / repliesLimit);

export const quotaLevel = (user: User): QuotaLevel => {
  const share = usedShare(user);
  if (share === 1) {
    return 'spent';
  }
  return share >= WARNING_SHARE ? 'low' : 'plenty';
};

type UsageFigures = {count: number; limit: number | null; context?: 'capped'};

/** The values for "12 of 100 replies used", or "12 replies sent" with no cap. */
export const usageFigures = ({
  repliesUsed,
  repliesLimit,
}: User): UsageFigures => ({
  count: repliesUsed,
  limit: repliesLimit,
  context: repliesLimit === null ? undefined : 'capped',
});
