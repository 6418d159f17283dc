const encoder = new TextEncoder();
const VISIBLE = /[^\s\p{Cf}\p{Cc}\p{Cs}]/u;
const LONE_SURROGATE = /\p{Cs}/gu;

/** Trims a text and drops any half emoji. A text that shows nothing becomes empty. */
export const tidy = (text: string): string =>
  VISIBLE.test(text) ? text.replace(LONE_SURROGATE, '').trim() : '';

export const countCharacters = (text: string): number =>
  Array.from(text).length;

export const countBytes = (text: string): number => encoder.encode(text).length;

export const isWithin = (text: string, characters: number): boolean =>
  text.length <= characters ||
  (text.length <= 2 * characters && countCharacters(text) <= characters);

/** One UTF-16 unit is at most three bytes, so short texts need no encoding. */
export const isWithinBytes = (text: string, bytes: number): boolean =>
  text.length * 3 <= bytes || countBytes(text) <= bytes;
