/** The list with the id added, or without it if it was there. */
export const toggled = (ids: string[], id: string): string[] =>
  ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];
