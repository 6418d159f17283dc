export interface Columns {
  /** `user_id AS userId, …` */
  select: string;
  /** `(user_id, …) VALUES (@userId, …)` */
  insert: string;
  /** `user_id = @userId, …` */
  update: string;
}

const columnOf = (field: string): string =>
  field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** The SQL lists for a record's fields, named with white space between them. */
export const columns = (fieldNames: string): Columns => {
  const fields = fieldNames.trim().split(/\s+/);
  const list = (format: (field: string) => string): string =>
    fields.map(format).join(', ');
  return {
    select: list(field => `${columnOf(field)} AS ${field}`),
    insert: `(${list(columnOf)}) VALUES (${list(field => `@${field}`)})`,
    update: list(field => `${columnOf(field)} = @${field}`),
  };
};
