import {
  getChangeSource,
  listSourceIds,
  type Change,
  type ChangeResult,
  type Colleague,
  type CurrentRecords,
} from '@shanko/domain';
import { sql } from 'kysely';

import type { Queryable } from '../db/database';
import { isAnyOf } from '../db/expressions';
import { selectIncentiveRates, selectRecords, selectRecordsById } from '../db/records';
import type { ParsedChange } from './parse-change';
import { selectRelatedRecords } from './source-records';

/** Everything that a batch of changes is evaluated against. */
export interface PushState {
  records: CurrentRecords;
  colleagues: Colleague[];
  /** By change id. */
  storedResults: Map<string, ChangeResult>;
}

function listRecordIds(changes: Change[], entity: Change['entity']): string[] {
  return changes.filter((change) => change.entity === entity).map((change) => change.recordId);
}

async function selectCurrentRecords(
  transaction: Queryable,
  clinicId: string,
  changes: Change[],
): Promise<CurrentRecords> {
  const sourceReferences = changes.map(getChangeSource);
  const referralIds = listSourceIds(sourceReferences, 'referral');
  const meetingIds = listSourceIds(sourceReferences, 'meeting');
  const escalationIds = listRecordIds(changes, 'escalation');
  const isServiceNeeded = sql<boolean>`
    ${isAnyOf('referralId', referralIds)} or ${isAnyOf('id', listRecordIds(changes, 'service'))}`;

  const sources = {
    referrals: await selectRecordsById(transaction, 'referrals', clinicId, referralIds),
    meetings: await selectRecordsById(transaction, 'meetings', clinicId, meetingIds),
  };
  return {
    ...sources,
    ...(await selectRelatedRecords(transaction, clinicId, sources)),
    services: await selectRecords(transaction, 'services', clinicId, isServiceNeeded),
    escalations: await selectRecordsById(transaction, 'escalations', clinicId, escalationIds),
    incentiveRates: await selectIncentiveRates(transaction),
  };
}

export async function selectPushState(
  transaction: Queryable,
  clinicId: string,
  batch: ParsedChange[],
): Promise<PushState> {
  const changeIds = batch.flatMap(({ id }) => id ?? []);
  const changes = batch.flatMap((parsed) => ('change' in parsed ? parsed.change : []));
  const outcomes = await transaction
    .selectFrom('changeOutcomes')
    .select(['changeId', 'result'])
    .where('clinicId', '=', clinicId)
    .where(isAnyOf('changeId', changeIds))
    .execute();
  return {
    records: await selectCurrentRecords(transaction, clinicId, changes),
    colleagues: await selectRecords(transaction, 'colleagues', clinicId),
    storedResults: new Map(outcomes.map(({ changeId, result }) => [changeId, result])),
  };
}
