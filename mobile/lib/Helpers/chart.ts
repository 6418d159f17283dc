const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];

/** The top of a count axis: round, at or above the peak, with a whole middle. */
export const axisTop = (peak: number): number => {
  const half = Math.max(peak / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const steps = ROUND_STEPS.map(step => step * magnitude);
  return 2 * Math.min(...steps.filter(step => step >= half));
};
