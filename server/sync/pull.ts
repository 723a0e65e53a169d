import type { IncentiveRate, PullQuery, PullResponse } from '@shanko/domain';

import { authenticateToken, SESSION_QUERY, type Session } from '../auth/sessions';
import type { PagingContext } from '../context';
import { runSnapshotTransaction } from '../db/clinic-transaction';
import { getEndPosition } from '../db/paging';
import { formatPullCursor, parsePullCursor } from './cursor';
import { readFirstPage, readNextPage } from './pull-pages';
import { assertSeenIssued, assertStampIssued, selectNewestStamp } from './stamps';
import type { SyncTimeRecorder } from './sync-times';

interface PullContext extends PagingContext {
  recordSyncTime: SyncTimeRecorder;
}

interface PullSession extends Session {
  newestStamp: string;
  incentiveRates: IncentiveRate[];
}

// Most pulls find nothing new. This one prepared statement authenticates and answers them.
const PULL_SESSION_QUERY = `
  select session.*, clock.stamp::text as "newestStamp", (
    select coalesce(json_agg(json_build_object(
      'sourceType', source_type, 'amountBdt', amount_bdt, 'effectiveFrom', effective_from
    )), '[]')
    from incentive_rates
  ) as "incentiveRates"
  from (${SESSION_QUERY}) as session
  join clinic_clocks as clock on clock.clinic_id = session."clinicId"`;

function readPage(
  { database, pageSize }: PagingContext,
  clinicId: string,
  query: PullQuery,
): Promise<Omit<PullResponse, 'serverTime'>> {
  const cursor = query.since ? parsePullCursor(query.since) : undefined;
  return runSnapshotTransaction(database, async (snapshot) => {
    await assertSeenIssued(snapshot, clinicId, query.seen);
    if (cursor) await assertStampIssued(snapshot, clinicId, cursor.changes.stamp);

    const newestStamp = await selectNewestStamp(snapshot, clinicId);
    const scope = { snapshot, clinicId, newest: getEndPosition(newestStamp), pageSize };
    const page = await (cursor ? readNextPage(scope, cursor) : readFirstPage(scope));
    return {
      ...omitEmptyLists(page.records),
      since: formatPullCursor(page.cursor),
      seen: String(newestStamp),
      more: page.more,
    };
  });
}

function omitEmptyLists(records: Partial<PullResponse>): Partial<PullResponse> {
  return Object.fromEntries(
    Object.entries(records).filter(([, value]) => !Array.isArray(value) || value.length > 0),
  );
}

export async function pullRecords(
  context: PullContext,
  token: string,
  query: PullQuery,
): Promise<PullResponse> {
  const now = context.clock.now();
  const session = await authenticateToken<PullSession>(context.database, token, now, {
    name: 'select-pull-session',
    text: PULL_SESSION_QUERY,
  });
  const { clinicId, newestStamp, incentiveRates } = session;

  const isUpToDate = query.since === newestStamp && (!query.seen || query.seen === newestStamp);
  const page = isUpToDate
    ? { since: newestStamp, seen: newestStamp, more: false }
    : await readPage(context, clinicId, query);

  context.recordSyncTime(session);
  return { ...page, incentiveRates, serverTime: now.toISOString() };
}
