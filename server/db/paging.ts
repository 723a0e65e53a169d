import { sql } from 'kysely';

import type { Queryable } from './database';
import type { Condition } from './expressions';
import type { ClinicTable } from './records';

/** A point in the order of a clinic's writes. */
export interface Position {
  stamp: number;
  ordinal: number;
}

interface RowKey extends Position {
  table: ClinicTable;
  id: string;
}

export interface Page {
  keys: RowKey[];
  /** The first row that did not fit, if any. */
  nextKey?: RowKey;
}

interface PageQuery {
  clinicId: string;
  /** The tables to read, each with its own filter. */
  filters: Partial<Record<ClinicTable, Condition>>;
  range: Condition;
  direction: 'asc' | 'desc';
  pageSize: number;
}

const MAX_ORDINAL = Number.MAX_SAFE_INTEGER;

/** The position after every row that has `stamp`. */
export function getEndPosition(stamp: number): Position {
  return { stamp, ordinal: MAX_ORDINAL };
}

export const START_POSITION = getEndPosition(0);

export function formatPosition({ stamp, ordinal }: Position): string {
  return ordinal === MAX_ORDINAL ? `${stamp}` : `${stamp}.${ordinal}`;
}

/** Returns null unless `text` is a result of `formatPosition`. */
export function parsePosition(text: string): Position | null {
  if (!/^\d{1,16}(\.\d{1,16})?$/.test(text)) return null;
  const [stamp = 0, ordinal = MAX_ORDINAL] = text.split('.').map(Number);
  return { stamp, ordinal };
}

export function isAfter({ stamp, ordinal }: Position): Condition {
  return sql`(stamp, ordinal) > (${stamp}, ${ordinal})`;
}

export function isAtOrBefore({ stamp, ordinal }: Position): Condition {
  return sql`(stamp, ordinal) <= (${stamp}, ${ordinal})`;
}

/**
 * Selects the keys of the next rows across several tables. A page ends between two stamps, and so
 * holds whole transactions, unless one stamp alone has more rows than `pageSize`.
 */
export async function selectPage(
  snapshot: Queryable,
  { clinicId, filters, range, direction, pageSize }: PageQuery,
): Promise<Page> {
  const order = sql.raw(`order by stamp ${direction}, ordinal ${direction}`);
  const tableQueries = Object.entries(filters).map(
    ([table, filter]) => sql`(
      select ${sql.lit(table)} as "table", id::text, stamp, ordinal from ${sql.table(table)}
      where clinic_id = ${clinicId} and stamp > 0 and ${range} and (${filter})
      ${order} limit ${pageSize + 1}
    )`,
  );
  const { rows } = await sql<RowKey>`
    select * from (${sql.join(tableQueries, sql` union all `)}) as row_keys
    ${order} limit ${pageSize + 1}
  `.execute(snapshot);

  const overflowKey = rows[pageSize];
  if (!overflowKey) return { keys: rows };
  const stampStartIndex = rows.findIndex((key) => key.stamp === overflowKey.stamp);
  const keyCount = stampStartIndex > 0 ? stampStartIndex : pageSize;
  return { keys: rows.slice(0, keyCount), nextKey: rows[keyCount] };
}

export function listPageIds(pages: Page[], table: ClinicTable): string[] {
  return pages
    .flatMap((page) => page.keys)
    .filter((key) => key.table === table)
    .map((key) => key.id);
}

interface ChangePageQuery extends Omit<PageQuery, 'range' | 'direction'> {
  since: Position;
  /** The end of the clinic's writes in the snapshot. */
  newest: Position;
}

/** Selects the rows written after `since`, oldest first. `end` is the next page's `since`. */
export async function selectChangePage(
  snapshot: Queryable,
  { since, newest, ...query }: ChangePageQuery,
): Promise<Page & { end: Position }> {
  const page = await selectPage(snapshot, { ...query, range: isAfter(since), direction: 'asc' });
  const lastKey = page.keys.at(-1);
  return { ...page, end: page.nextKey && lastKey ? lastKey : newest };
}
