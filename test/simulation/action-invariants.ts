import { canReachStatus, findById, getChangeSource } from '@shanko/domain';
import assert from 'node:assert/strict';

import { listConflictEntries, type UnsentEntry } from '../../mobile/services/sync/outbox';
import { ESCALATION_FIELDS, SERVICE_FIELDS } from '../support/record-factories';
import type { ServerState } from './server-invariants';
import type { SavedAction, SimulatedPhone } from './simulated-phone';

const MEETING_REFUSAL_CODES = ['meeting_has_no_attendees', 'meeting_in_future'];

function describeAction({ type, clinicId, sourceId }: SavedAction): string {
  return `${type} of ${clinicId}/${sourceId}`;
}

function assertFields(action: SavedAction, record: object | undefined, fields: object): void {
  assert(record, `The server has no record for ${describeAction(action)}.`);
  assert.deepEqual(record, { ...record, ...fields });
}

/** A decision leaves a trace only if it applied. Care is stored either way. */
function assertEffectStored({ records }: ServerState, action: SavedAction, applied: boolean): void {
  const { id, type, sourceId, authorId } = action;
  const careFields = { referralId: sourceId, providerId: authorId, applied };
  if (type === 'serve') {
    assertFields(action, findById(records.services, id), { ...careFields, ...SERVICE_FIELDS });
  } else if (type === 'escalate') {
    assertFields(action, findById(records.escalations, id), {
      ...careFields,
      ...ESCALATION_FIELDS,
    });
  } else if (applied && action.sourceType === 'meeting') {
    const status = type === 'approve_meeting' ? 'approved' : 'disapproved';
    const fields = { status, decisionId: id, decidedBy: authorId };
    assertFields(action, findById(records.meetings, sourceId), fields);
  } else if (applied) {
    const referral = findById(records.referrals, sourceId);
    assertFields(action, referral, { decidedBy: authorId });
    assert.equal(referral?.status === 'rejected', type === 'reject');
  }
}

/** Once the faults have stopped, only the rules themselves may keep a change unsent. */
function assertRefusalJustified({ records }: ServerState, entry: UnsentEntry): void {
  const { change, status, error } = entry;
  if (status === 'blocked') return;
  const referral = findById(records.referrals, getChangeSource(change).sourceId);
  const isJustified =
    change.entity === 'meeting'
      ? MEETING_REFUSAL_CODES.includes(error ?? '')
      : error === 'not_yet' && referral && canReachStatus(referral.status, change.payload.from);
  assert(isJustified, `A ${change.entity} change of ${entry.sourceKey} is ${status} (${error}).`);
}

/**
 * Every action of the signed-in clinic is on the server or is listed on Sync Status.
 * Returns the outcome of each.
 */
export async function assertNoActionLost(
  phone: SimulatedPhone,
  state: ServerState,
): Promise<string[]> {
  const unsentEntries = await phone.app.listUnsent();
  const conflictEntries = await listConflictEntries(phone.app.context.database);

  return phone.listClinicActions().map((action) => {
    const { id, resolution } = action;
    if (resolution === 'replaced' || resolution === 'discarded') return resolution;

    const unsentEntry = unsentEntries.find(({ change }) => change.id === id);
    if (unsentEntry) {
      assertRefusalJustified(state, unsentEntry);
      return unsentEntry.status;
    }

    const storedOutcome = state.outcomes.find(({ changeId }) => changeId === id);
    const isApplied = storedOutcome?.result.outcome === 'applied';
    const isListed = conflictEntries.some(({ change }) => change.id === id);
    if (isApplied) assert(!isListed, `${describeAction(action)} conflicts with itself.`);
    else assert(isListed || resolution === 'reviewed', `${describeAction(action)} was lost.`);
    assertEffectStored(state, action, isApplied);
    return isApplied ? 'applied' : 'conflict';
  });
}

/** Ids are primary keys, so a duplicate would be a row with the id of no action of this clinic. */
export function assertNoActionDuplicated(phones: SimulatedPhone[], state: ServerState): void {
  const { records, outcomes, directory } = state;
  const actions = phones
    .flatMap((phone) => phone.savedActions)
    .filter(({ clinicId }) => clinicId === directory.clinic.id);
  const storedIds = [
    ...outcomes.map(({ changeId }) => changeId),
    ...[...records.services, ...records.escalations].map(({ id }) => id),
  ];
  for (const id of storedIds) assert(findById(actions, id), `No provider saved change ${id}.`);
}
