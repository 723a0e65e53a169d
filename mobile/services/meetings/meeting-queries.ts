import {
  deriveIncomeEntry,
  findById,
  type ApprovalStatus,
  type Meeting,
  type Mhv,
} from '@shanko/domain';

import { decodeJson } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';
import type { ClinicContext } from '../dependencies';
import { loadDirectory } from '../store/directory';
import type { Page } from '../store/page';
import { loadCurrentRecords } from '../store/records';
import { findUnsentDecision } from './meeting-actions';

export type MeetingCounts = Record<ApprovalStatus, number>;

export interface MeetingListItem extends Meeting {
  mhvName: string | null;
}

export type DecisionState =
  | 'undecided'
  /** The signed-in provider's own unsent decision. */
  | 'changeable'
  /** A colleague's unsent decision on this phone. */
  | 'held'
  | 'synced';

export interface MeetingDetail {
  meeting: Meeting;
  mhv: Mhv | undefined;
  /** Null while no rate is in force on the meeting's date. */
  amountBdt: number | null;
  deciderName: string | undefined;
  decisionState: DecisionState;
}

export async function countMeetings(database: LocalDatabase): Promise<MeetingCounts> {
  const rows = await database
    .selectFrom('meetings')
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  const counts = { pending: 0, approved: 0, disapproved: 0 };
  for (const { status, count } of rows) counts[status] = count;
  return counts;
}

/** Pending meetings are listed oldest first, and decided ones newest first. */
export async function listMeetings(
  database: LocalDatabase,
  status: ApprovalStatus,
  { offset, limit }: Page,
): Promise<MeetingListItem[]> {
  const rows = await database
    .selectFrom('meetings')
    .leftJoin('mhvs', 'mhvs.id', 'meetings.mhvId')
    .select(['meetings.data', 'mhvs.name as mhvName'])
    .where('status', '=', status)
    .orderBy('date', status === 'pending' ? 'asc' : 'desc')
    .orderBy('meetings.id')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(({ data, mhvName }) => ({ ...decodeJson(data), mhvName }));
}

async function loadDecisionState(
  { database, providerId }: ClinicContext,
  { id, status, decidedBy, decisionId }: Meeting,
): Promise<DecisionState> {
  if (status === 'pending') return 'undecided';
  const unsentDecision = decidedBy ? await findUnsentDecision(database, decidedBy, id) : undefined;
  if (unsentDecision?.id !== decisionId) return 'synced';
  return decidedBy === providerId ? 'changeable' : 'held';
}

/** Null when the meeting is not on this phone. */
export async function loadMeetingDetail(
  context: ClinicContext,
  meetingId: string,
): Promise<MeetingDetail | null> {
  const records = await loadCurrentRecords(context.database, [
    { sourceType: 'meeting', sourceId: meetingId },
  ]);
  const [meeting] = records.meetings;
  if (!meeting) return null;
  const { mhvs, providers } = await loadDirectory(context.database);
  return {
    meeting,
    mhv: findById(mhvs, meeting.mhvId),
    amountBdt: deriveIncomeEntry(meeting, records).amountBdt,
    deciderName: providers.find(({ id }) => id === meeting.decidedBy)?.name,
    decisionState: await loadDecisionState(context, meeting),
  };
}
