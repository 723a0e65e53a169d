import {
  getChangeSource,
  getTargetStatus,
  type ApprovalStatus,
  type Change,
  type ReferralStatus,
  type SourceReference,
  type Timestamp,
} from '@shanko/domain';

import type { LocalDatabase } from '../../lib/database/schema';
import { listUnsentEntries } from '../sync/outbox';

/** A status together with the type of record that it belongs to. */
export type SourceStatus =
  | { sourceType: 'referral'; status: ReferralStatus }
  | { sourceType: 'meeting'; status: ApprovalStatus };

/** A change without patient details or typed text, so that it is safe to show to anyone. */
export type ChangeSummary = SourceReference & SourceStatus & { id: string; createdAt: Timestamp };

export function summarizeChange(change: Change): ChangeSummary {
  const { id, createdAt } = change;
  const { sourceId } = getChangeSource(change);
  return change.entity === 'meeting'
    ? { id, createdAt, sourceId, sourceType: 'meeting', status: change.payload.status }
    : { id, createdAt, sourceId, sourceType: 'referral', status: getTargetStatus(change) };
}

/** Every unsent change, oldest first. */
export async function listChangeSummaries(database: LocalDatabase): Promise<ChangeSummary[]> {
  const entries = await listUnsentEntries(database, null);
  return entries.map((entry) => summarizeChange(entry.change));
}
