import { getSourceKey, type PullResponse, type RecordSet } from '@shanko/domain';

import { encodeJson, toSqlList } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';
import type { ClinicContext } from '../dependencies';
import { updateSearchIndex } from '../search/search-index';
import { listRates, replaceRates } from '../store/rates';
import { upsertRecords, type RecordsByTable } from '../store/records';
import {
  confirmAnsweredChanges,
  expireAnsweredChanges,
  hasUnconfirmedChanges,
} from './answered-changes';
import { deleteStaleRecords, hasStaleRecords, unmarkStaleRecords } from './backup-recovery';
import { rebaseLocalChanges } from './replay';
import { loadSyncState, updateSyncState } from './sync-state';

export interface PulledPage {
  hasMore: boolean;
  hasChangedRecords: boolean;
}

/** Downloads one page and commits it together with its cursor. */
export async function pullPage(context: ClinicContext): Promise<PulledPage> {
  const { api, clinicId, clock, database, token } = context;
  const { since, seen, isHistoryComplete } = await loadSyncState(database);
  const page = await api.pull(token, { since: since ?? undefined, seen: seen ?? undefined });
  await clock.recordServerTime(page.serverTime);

  return database.transaction().execute(async (transaction) => {
    const hasChangedRecords = await storePage(transaction, page, clinicId);
    await expireAnsweredChanges(transaction, page.serverTime);
    await updateSyncState(transaction, {
      since: page.since,
      seen: page.seen,
      lastSyncAt: page.serverTime,
      isHistoryComplete: page.more ? isHistoryComplete : 1,
    });
    return { hasMore: page.more, hasChangedRecords };
  });
}

/** Returns whether it wrote anything. */
async function storePage(
  transaction: LocalDatabase,
  page: PullResponse,
  clinicId: string,
): Promise<boolean> {
  const records = selectClinicRecords(page, clinicId);
  const storedRates = await listRates(transaction);
  const rates = page.incentiveRates ?? storedRates;
  const isRecovering = await hasStaleRecords(transaction);
  const hasNewData =
    Object.values(records).some((list) => list?.length) ||
    encodeJson(rates) !== encodeJson(storedRates);
  const confirmsChanges = !page.more && (await hasUnconfirmedChanges(transaction));
  if (!hasNewData && !confirmsChanges && !isRecovering) return false;

  await rebaseLocalChanges(transaction, async () => {
    await upsertRecords(transaction, records);
    await updateSearchIndex(transaction, records);
    await replaceRates(transaction, rates);
    await requeuePrematureChanges(transaction, records);
    if (confirmsChanges) await confirmAnsweredChanges(transaction, page.serverTime);
    if (isRecovering) await unmarkStaleRecords(transaction, records);
    if (isRecovering && !page.more) await deleteStaleRecords(transaction);
  });
  return true;
}

function selectClinicRecords(
  page: PullResponse,
  clinicId: string,
): RecordsByTable & Partial<RecordSet> {
  const isOwnRecord = (record: { clinicId: string }): boolean => record.clinicId === clinicId;
  return {
    clinics: page.clinic?.id === clinicId ? [page.clinic] : [],
    providers: page.providers,
    mhvs: page.mhvs?.filter(isOwnRecord),
    patients: page.patients?.filter(isOwnRecord),
    referrals: page.referrals?.filter(isOwnRecord),
    services: page.services?.filter(isOwnRecord),
    escalations: page.escalations?.filter(isOwnRecord),
    meetings: page.meetings?.filter(isOwnRecord),
    incomeEntries: page.incomeEntries?.filter(isOwnRecord),
  };
}

/** A change refused as `not_yet` may apply now that its referral or meeting has changed. */
async function requeuePrematureChanges(
  transaction: LocalDatabase,
  { referrals = [], meetings = [] }: RecordsByTable,
): Promise<void> {
  const sourceKeys = [
    ...referrals.map(({ id }) => getSourceKey({ sourceType: 'referral', sourceId: id })),
    ...meetings.map(({ id }) => getSourceKey({ sourceType: 'meeting', sourceId: id })),
  ];
  await transaction
    .updateTable('outbox')
    .set({ state: 'queued', error: null })
    .where('state', '=', 'refused')
    .where('error', '=', 'not_yet')
    .where('sourceKey', 'in', toSqlList(sourceKeys))
    .execute();
}
