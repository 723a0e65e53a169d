import { sql, type Expression, type SqlBool } from 'kysely';

export type Condition = Expression<SqlBool>;

/** Like `in`, but binds one parameter and accepts an empty list. */
export function isAnyOf(column: string, values: readonly string[]): Condition {
  return sql`${sql.ref(column)} = any(${values})`;
}

export const EVERY_ROW: Condition = sql.lit(true);
