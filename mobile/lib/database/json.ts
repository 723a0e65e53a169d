import { sql, type RawBuilder } from 'kysely';

/** JSON text that remembers the type of the value it encodes. */
export type JsonText<T> = string & { readonly encodedType?: T };

export function encodeJson<T>(value: T): JsonText<T> {
  return JSON.stringify(value);
}

export function decodeJson<T>(text: JsonText<T>): T {
  return JSON.parse(text);
}

export function decodeRows<T>(rows: { data: JsonText<T> }[]): T[] {
  return rows.map((row) => decodeJson(row.data));
}

/** The right side of an `in` comparison, as one bound parameter for any number of values. */
export function toSqlList(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(select value from json_each(${encodeJson(values)}))`;
}
