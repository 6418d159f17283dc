import * as z from 'zod/mini';
import {DAY, MINUTE} from '../Helpers/time';
import {mapped, parseJson, readable, type Shape} from './graphShapes';
import type {HttpAnswer} from './graphTransport';

// Background reading stops short of the limit, and leaves the rest to replies.
const NEARLY_SPENT_PERCENT = 80;
const NEARLY_SPENT_REST = 15 * MINUTE;

const amount = z.catch(z.number(), 0);

const restAskedFor = mapped(
  z.object({
    call_count: amount,
    total_cputime: amount,
    total_time: amount,
    estimated_time_to_regain_access: amount,
  }),
  usage => {
    const percent = Math.max(
      usage.call_count,
      usage.total_cputime,
      usage.total_time,
    );
    return (
      usage.estimated_time_to_regain_access * MINUTE ||
      (percent >= NEARLY_SPENT_PERCENT ? NEARLY_SPENT_REST : 0)
    );
  },
);

const longestRestAskedFor = mapped(
  z.record(z.string(), readable(restAskedFor)),
  byBusiness => Math.max(0, ...Object.values(byBusiness).flat()),
);

const restIn = (header: unknown, shape: Shape<number>): number =>
  typeof header === 'string'
    ? (shape.safeParse(parseJson(header)).data ?? 0)
    : 0;

/** How long Meta's usage headers ask us to rest, if at all. */
export const readRestMs = (
  headers: HttpAnswer['headers'],
): number | undefined => {
  const restMs = Math.max(
    restIn(headers['x-app-usage'], restAskedFor),
    restIn(headers['x-business-use-case-usage'], longestRestAskedFor),
  );
  return restMs > 0 ? Math.min(Math.ceil(restMs), DAY) : undefined;
};
