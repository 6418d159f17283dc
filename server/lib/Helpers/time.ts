export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (time: number): string => new Date(time).toISOString();

/** Meta's times have no fractions, so ours drop theirs before a comparison. */
export const toWholeSecond = (time: number): number => time - (time % SECOND);
