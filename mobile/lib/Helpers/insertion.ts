export interface Selection {
  start: number;
  end: number;
}

/** Puts a word in the selection's place, spaced from the words around it. */
export const insertWord = (
  text: string,
  {start, end}: Selection,
  word: string,
): {text: string; caret: number} => {
  const before = text.slice(0, start);
  const after = text.slice(end);
  const head = before + (/[\p{L}\p{N},.:;!?]$/u.test(before) ? ' ' : '') + word;
  const gap = /^[\p{L}\p{N}]/u.test(after) ? ' ' : '';
  return {text: head + gap + after, caret: head.length};
};
