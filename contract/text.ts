const encoder = new TextEncoder();

export const countCharacters = (text: string): number =>
  Array.from(text).length;

export const countBytes = (text: string): number => encoder.encode(text).length;

export const isWithin = (text: string, characters: number): boolean =>
  text.length <= characters || countCharacters(text) <= characters;

/** One UTF-16 unit is at most three bytes, so short texts need no encoding. */
export const isWithinBytes = (text: string, bytes: number): boolean =>
  text.length * 3 <= bytes || countBytes(text) <= bytes;
