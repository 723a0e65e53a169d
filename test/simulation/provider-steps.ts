import type { ReferralStatus, SourceReference } from '@shanko/domain';
import { randomUUID } from 'node:crypto';

import type { ClinicContext } from '../../mobile/services/dependencies';
import { listConflictEntries } from '../../mobile/services/sync/outbox';
import {
  discardRefusedChange,
  markConflictsReviewed,
  releaseHeldChanges,
  retryRefusedChange,
} from '../../mobile/services/sync/outbox-review';
import { ActionBlockedError } from '../../mobile/services/sync/submit-change';
import {
  approveMeeting,
  approveReferral,
  disapproveMeeting,
  rejectReferral,
  saveEscalation,
  saveService,
} from '../support/phone-actions';
import { selectItem, type Step } from './schedule';
import type { ActionType, SavedAction, SimulatedPhone } from './simulated-phone';

type SaveAction = (phone: { context: ClinicContext }, sourceId: string) => Promise<unknown>;

const SAVE_FUNCTIONS: Record<ActionType, SaveAction> = {
  approve: approveReferral,
  reject: rejectReferral,
  serve: (phone, referralId) => saveService(phone, referralId, { ageYears: 70 }),
  escalate: saveEscalation,
  approve_meeting: approveMeeting,
  disapprove_meeting: disapproveMeeting,
};

/** Repeats make the actions that keep a referral open more likely. */
const REFERRAL_ACTIONS: Record<ReferralStatus, ActionType[]> = {
  pending: ['approve', 'approve', 'approve', 'reject'],
  approved: ['serve', 'serve', 'escalate'],
  served: ['escalate'],
  escalated: [],
  rejected: [],
};

/** Returns whether the rules allowed the action. */
async function saveAction(
  { app, counter, savedActions }: SimulatedPhone,
  type: ActionType,
  source: SourceReference,
): Promise<boolean> {
  const id = randomUUID();
  const context = { ...app.context, generateId: () => id };
  try {
    await SAVE_FUNCTIONS[type]({ context }, source.sourceId);
  } catch (error) {
    if (error instanceof ActionBlockedError) return false;
    throw error;
  }
  const { clinicId, providerId: authorId } = context;
  savedActions.push({ id, type, clinicId, authorId, ...source });
  counter.add('action', type);
  return true;
}

function resolveAction(
  { counter, savedActions }: SimulatedPhone,
  changeId: string,
  resolution: NonNullable<SavedAction['resolution']>,
): void {
  const action = savedActions.find(({ id }) => id === changeId);
  if (!action) throw new Error(`The outbox holds change ${changeId}, which was never saved.`);
  action.resolution = resolution;
  counter.add('action', resolution);
}

export async function actOnReferral(phone: SimulatedPhone, step: Step): Promise<void> {
  const { referrals } = await phone.app.loadRecords();
  const openReferrals = referrals.filter(({ status }) => REFERRAL_ACTIONS[status].length > 0);
  if (openReferrals.length === 0) return;
  const { id, status } = selectItem(openReferrals, step.targetIndex);
  const type = selectItem(REFERRAL_ACTIONS[status], step.variantIndex);
  await saveAction(phone, type, { sourceType: 'referral', sourceId: id });
}

/** Decides a pending meeting, or replaces one of the provider's unsent decisions. */
export async function actOnMeeting(phone: SimulatedPhone, step: Step): Promise<void> {
  const { providerId } = phone.app.context;
  const { meetings } = await phone.app.loadRecords();
  const entries = (await phone.app.listUnsent()).filter(({ authorId }) => authorId === providerId);
  const unsentIdsByRecordId = new Map(entries.map(({ change }) => [change.recordId, change.id]));
  const openMeetings = meetings.filter(
    ({ id, status }) => status === 'pending' || unsentIdsByRecordId.has(id),
  );
  if (openMeetings.length === 0) return;

  const { id } = selectItem(openMeetings, step.targetIndex);
  const type = step.variantIndex % 3 === 2 ? 'disapprove_meeting' : 'approve_meeting';
  const isSaved = await saveAction(phone, type, { sourceType: 'meeting', sourceId: id });
  const replacedId = unsentIdsByRecordId.get(id);
  if (isSaved && replacedId) resolveAction(phone, replacedId, 'replaced');
}

export async function releaseAllHeldChanges({ app, counter }: SimulatedPhone): Promise<void> {
  const heldEntries = (await app.listUnsent()).filter(({ status }) => status === 'held');
  for (const { change } of heldEntries) {
    await releaseHeldChanges(app.context, [change.id]);
    counter.add('action', 'released');
  }
}

export async function discardChange(phone: SimulatedPhone, changeId: string): Promise<void> {
  await discardRefusedChange(phone.app.context, changeId);
  resolveAction(phone, changeId, 'discarded');
}

/** Does everything that Sync Status asks of the provider. */
export async function reviewChanges(phone: SimulatedPhone, step: Step): Promise<void> {
  const { context } = phone.app;
  await releaseAllHeldChanges(phone);
  for (const { change } of await listConflictEntries(context.database)) {
    await markConflictsReviewed(context, [change.id]);
    resolveAction(phone, change.id, 'reviewed');
  }
  for (const { change, status } of await phone.app.listUnsent()) {
    if (status !== 'refused') continue;
    if (step.variantIndex % 2 === 0) await retryRefusedChange(context, change.id);
    else await discardChange(phone, change.id);
  }
}
