/** A global Unicode pattern that matches any of the alternatives. */
export const anyOf = (...alternatives: string[]): RegExp =>
  new RegExp(alternatives.join('|'), 'gu');

/** The edges of a word in tokenised text. */
export const START = '(?:^|[ -])';
export const END = '(?:$|[ -])';
