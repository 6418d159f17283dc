/**
 * The comparable part of a post or comment id. Facebook varies what stands
 * before the last underscore; Instagram's ids have none.
 */
export const idKey = (id: string): string => id.slice(id.lastIndexOf('_') + 1);
