import {
  getChangeSource,
  getDhakaDate,
  getTargetStatus,
  type Change,
  type ChangeResult,
  type IncomeEntry,
  type Meeting,
  type RecordSet,
  type Referral,
  type ReferralStatus,
} from '@shanko/domain';
import assert from 'node:assert/strict';

import type { Directory } from '../../mobile/services/store/directory';
import type { Database } from '../../server/db/database';
import {
  selectClinic,
  selectRecords,
  type ClinicTable,
  type Entity,
} from '../../server/db/records';
import { SIMULATION_RATES } from './environment';

// The rules are restated here on purpose: the domain's own functions could not expose their bugs.

const ESCALATION_WINDOW_MS = 168 * 60 * 60 * 1000;

/** Every legal sequence of transitions that ends in each status. */
const LEGAL_HISTORIES: Record<ReferralStatus, string[][]> = {
  pending: [[]],
  rejected: [['pending>rejected']],
  approved: [['pending>approved']],
  served: [['pending>approved', 'approved>served']],
  escalated: [
    ['pending>approved', 'approved>escalated'],
    ['pending>approved', 'approved>served', 'served>escalated'],
  ],
};

const INCOME_STATUSES = {
  pending: 'pending',
  rejected: 'disapproved',
  approved: 'approved',
  served: 'approved',
  escalated: 'approved',
} as const;

/** One clinic's rows on the server. Records are ordered by id. */
export interface ServerState {
  records: RecordSet;
  directory: Directory;
  outcomes: { changeId: string; authorId: string; change: Change; result: ChangeResult }[];
}

export function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => (first.id < second.id ? -1 : 1));
}

export async function loadServerState(database: Database, clinicId: string): Promise<ServerState> {
  async function loadTable<Table extends ClinicTable>(table: Table): Promise<Entity<Table>[]> {
    return sortById(await selectRecords(database, table, clinicId));
  }
  return {
    records: {
      patients: await loadTable('patients'),
      referrals: await loadTable('referrals'),
      services: await loadTable('services'),
      escalations: await loadTable('escalations'),
      meetings: await loadTable('meetings'),
      incomeEntries: await loadTable('incomeEntries'),
    },
    directory: {
      clinic: await selectClinic(database, clinicId),
      mhvs: await loadTable('mhvs'),
      providers: await loadTable('colleagues'),
    },
    outcomes: await database
      .selectFrom('changeOutcomes')
      .select(['changeId', 'authorId', 'change', 'result'])
      .where('clinicId', '=', clinicId)
      .execute(),
  };
}

function listAppliedChanges({ outcomes }: ServerState, sourceId: string): Change[] {
  return outcomes
    .filter(({ result }) => result.outcome === 'applied')
    .map(({ change }) => change)
    .filter((change) => getChangeSource(change).sourceId === sourceId);
}

function assertReferralLegal(state: ServerState, { id, status }: Referral): void {
  const transitions = listAppliedChanges(state, id)
    .filter((change) => change.entity !== 'meeting')
    .map((change) => `${change.payload.from}>${getTargetStatus(change)}`);
  const isLegal = LEGAL_HISTORIES[status].some(
    (history) => history.toSorted().join() === transitions.toSorted().join(),
  );
  assert(isLegal, `${id} reached ${status} through [${transitions}].`);

  const isApplied = (care: { referralId: string; applied: boolean }): boolean =>
    care.referralId === id && care.applied;
  const service = state.records.services.find(isApplied);
  const escalation = state.records.escalations.find(isApplied);
  if (!service || !escalation) return;
  const delayMs = Date.parse(escalation.createdAt) - Date.parse(service.servedAt);
  assert(delayMs >= 0 && delayMs <= ESCALATION_WINDOW_MS, `${id} escalated after ${delayMs} ms.`);
}

function assertMeetingLegal(state: ServerState, { id, status, decisionId }: Meeting): void {
  const decisions = listAppliedChanges(state, id).filter((change) => change.entity === 'meeting');
  const latest = decisions.find((decision) => decision.id === decisionId);
  assert.equal(status, latest?.payload.status ?? 'pending', `${id} disagrees with its decision.`);
  for (const decision of decisions.filter((other) => other !== latest)) {
    assert(latest?.payload.replaces?.includes(decision.id), `${id} was decided twice.`);
  }
}

function buildExpectedIncome(
  { id, clinicId, mhvId }: Referral | Meeting,
  terms: Pick<IncomeEntry, 'sourceType' | 'status' | 'date'>,
): IncomeEntry {
  const { sourceType, date } = terms;
  const rate = SIMULATION_RATES.findLast(
    (candidate) => candidate.sourceType === sourceType && candidate.effectiveFrom <= date,
  );
  const amountBdt = rate?.amountBdt ?? null;
  return { id: `${sourceType}:${id}`, sourceId: id, clinicId, mhvId, amountBdt, ...terms };
}

/** No status moved illegally, and every source has one income entry, which agrees with it. */
export function assertServerConsistent(state: ServerState): void {
  const { referrals, meetings, incomeEntries } = state.records;
  for (const referral of referrals) assertReferralLegal(state, referral);
  for (const meeting of meetings) assertMeetingLegal(state, meeting);

  const referralIncome = referrals.map((referral) =>
    buildExpectedIncome(referral, {
      sourceType: 'referral',
      status: INCOME_STATUSES[referral.status],
      date: getDhakaDate(referral.createdAt),
    }),
  );
  const meetingIncome = meetings.map((meeting) => {
    const { status, date } = meeting;
    return buildExpectedIncome(meeting, { sourceType: 'meeting', status, date });
  });
  assert.deepEqual(incomeEntries, sortById([...referralIncome, ...meetingIncome]));
}
