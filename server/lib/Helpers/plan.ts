import {utc} from '@date-fns/utc';
import {type Tier, TIER_LIMITS} from '@replywren/contract';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {startOfDay} from 'date-fns/startOfDay';
import type {Period, UserRecord} from '../../types/records';

export interface Plan extends Period {
  tier: Tier;
  repliesUsed: number;
  /** Infinity when the tier has no cap. */
  repliesLeft: number;
}

/** Counted from the sign-up day each time, so Jan 31 gives Feb 28, then Mar 31. */
export const periodAt = (signedUpAt: number, now: number): Period => {
  const firstDay = startOfDay(signedUpAt, {in: utc});
  const startOf = (month: number): number =>
    addMonths(firstDay, month).getTime();
  const months = differenceInCalendarMonths(now, firstDay, {in: utc});
  const month = startOf(months) > now ? months - 1 : months;
  return {periodStart: startOf(month), periodEnd: startOf(month + 1)};
};

export const planAt = (user: UserRecord, now: number): Plan => {
  const tier = now < (user.tierExpiresAt ?? Infinity) ? user.tier : 'free';
  const hasEnded = now >= user.periodEnd;
  const {periodStart, periodEnd} = hasEnded
    ? periodAt(user.createdAt, now)
    : user;
  const repliesUsed = hasEnded ? 0 : user.repliesUsed;
  const repliesLeft = Math.max(
    0,
    (TIER_LIMITS[tier] ?? Infinity) - repliesUsed,
  );
  return {tier, periodStart, periodEnd, repliesUsed, repliesLeft};
};
