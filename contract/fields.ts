import * as z from 'zod/mini';
import {LIMITS} from './limits';
import {placeholdersIn} from './placeholders';
import {isWithin, tidy} from './text';

// React Native's URL accepts almost anything, so the pattern is spelled out.
const HTTPS_LINK =
  /^https:\/\/(?:[\p{L}\p{M}\p{N}_-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+(?::\d{1,5})?(?:[/?#][^\s\p{Cc}]*)?$/u;
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;

/** Turns `shop.example/x` or `Https://shop.example/x` into a proper link. */
export const completeLink = (typed: string): string => {
  const link = typed.trim();
  return link === '' || SCHEME.test(link)
    ? link.replace(/^https:/i, 'https:')
    : `https://${link}`;
};

export const textField = (limit: number): z.ZodMiniString<string> =>
  z.string().check(
    z.overwrite(tidy),
    z.refine(text => isWithin(text, limit), 'too_long'),
  );

export const requiredText = (limit: number): z.ZodMiniString<string> =>
  textField(limit).check(z.minLength(1, 'required'));

export const linkField = z.string().check(
  z.overwrite(completeLink),
  z.maxLength(LIMITS.link, 'too_long'),
  z.refine(link => link === '' || HTTPS_LINK.test(link), 'invalid_link'),
  // Links are never filled in, and a placeholder must not go out as it is.
  z.refine(link => placeholdersIn(link).length === 0, 'invalid_link'),
);

export const idField = requiredText(100);

/** Meta's ids end up in request paths, so they hold nothing but id characters. */
export const platformIdField = idField.check(z.regex(/^[\w-]*$/, 'invalid'));

/** A whole number, given as a number or as query text. */
export const wholeNumber = (min: number, max: number): z.ZodMiniType<number> =>
  z.pipe(z.coerce.number(), z.int().check(z.gte(min), z.lte(max)));

/** Blank, null and absent all mean "not set". */
export const optionalText = (
  field: z.ZodMiniString<string>,
): z.ZodMiniType<string | null, string | null | undefined> =>
  z.pipe(
    z.prefault(z.nullable(field), null),
    z.transform(text => text || null),
  );

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
