import type {Page} from '@replywren/contract';
import * as z from 'zod/mini';
import {SECOND} from '../Helpers/time';

/** Reads one of Meta's wire forms into a value of ours. */
export type Shape<Value> = z.ZodMiniType<Value>;

const STRING_OR_LONG_INTEGER =
  /"[^"\\]*(?:\\.[^"\\]*)*"?|(?<![\d.e+-])(\d{16,})(?![\d.e])/gi;

/** Some ids are bare numbers past 2^53, which JSON.parse would round. */
const quoteLongIntegers = (json: string): string =>
  json.replace(STRING_OR_LONG_INTEGER, (token, digits) =>
    digits ? `"${digits}"` : token,
  );

/** Undefined when the bytes are not JSON. */
export const parseJson = (bytes: Buffer | string): unknown => {
  try {
    return JSON.parse(quoteLongIntegers(bytes.toString()));
  } catch {
    return undefined;
  }
};

export const mapped = <From, To>(
  shape: Shape<From>,
  map: (from: From) => To,
): Shape<To> => z.pipe(shape, z.transform(map));

/** Null when the field is absent or not of its usual form. */
export const maybe = <Value>(shape: Shape<Value>): Shape<Value | null> =>
  z.catch(z.prefault(z.nullable(shape), null), null);

/** The readable items of a list, so that one odd item never costs the rest. */
export const readable = <Item>(item: Shape<Item>): Shape<Item[]> =>
  mapped(z.array(maybe(item)), items => items.filter(one => one !== null));

export const metaId: Shape<string> = z.union([
  z.string().check(z.regex(/^[!-~]+$/)),
  mapped(z.int(), number => String(number)),
]);

export const withId = z.object({id: metaId});

export const filledText = z.string().check(z.minLength(1));

export const maybeText = maybe(filledText);

/** `2027-01-07T18:00:00+0000`, as milliseconds. */
export const graphTime: Shape<number> = z.pipe(
  mapped(z.string(), text => Date.parse(text)),
  z.number(),
);

/** Webhooks mix seconds and milliseconds. 1e11 seconds is the year 5138. */
export const epochTime = mapped(
  z.pipe(
    z.union([z.number(), mapped(z.string(), text => Number(text))]),
    z.number().check(z.positive()),
  ),
  time => Math.floor(time > 1e11 ? time : time * SECOND),
);

// A list goes on for as long as it has `next`, and an empty page may lack
// `cursors`. Only the cursor is kept, because `next` can hold the token.
const nextCursor = mapped(
  z.object({next: filledText, cursors: maybe(z.object({after: filledText}))}),
  ({next, cursors}) =>
    cursors?.after ?? new URLSearchParams(next.split('?')[1]).get('after'),
);

export const pageOf = <Item>(item: Shape<Item>): Shape<Page<Item>> =>
  mapped(
    z.object({data: readable(item), paging: maybe(nextCursor)}),
    ({data, paging}) => ({items: data, nextCursor: paging}),
  );

/** Meta's pages print success in three ways. */
export const success: Shape<void> = mapped(
  z.union([z.literal(true), z.object({success: z.literal([true, 'true'])})]),
  () => undefined,
);
