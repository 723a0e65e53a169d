import type { EscalationForm, ServiceForm } from '@shanko/domain';

import type { LocalDatabase } from '../../lib/database/schema';
import type { ClinicContext } from '../dependencies';
import { deleteDraft } from '../store/drafts';
import { submitChange, type NewChange, type SubmitOutcome } from '../sync/submit-change';

export type ReferralDecision = { referralId: string } & (
  { status: 'approved' } | { status: 'rejected'; rejectReason: string }
);

export interface CareSubmission<Form> {
  /** The new record's id. Generate it when the form opens: saving it again then does nothing. */
  id: string;
  referralId: string;
  form: Form;
}

export interface ServiceSubmission extends CareSubmission<ServiceForm> {
  /** The age that the form was prefilled with. Only a different age is sent as a correction. */
  prefilledAgeYears: number;
}

export async function decideReferral(
  context: ClinicContext,
  { referralId, ...decision }: ReferralDecision,
): Promise<void> {
  await context.database.transaction().execute((transaction) =>
    submitChange(transaction, context, {
      id: context.generateId(),
      entity: 'referral',
      op: 'update',
      recordId: referralId,
      payload: { from: 'pending', ...decision },
    }),
  );
}

export function servePatient(
  context: ClinicContext,
  { id, referralId, form, prefilledAgeYears }: ServiceSubmission,
): Promise<SubmitOutcome> {
  const ageYears = form.ageYears === prefilledAgeYears ? undefined : form.ageYears;
  return context.database.transaction().execute((transaction) =>
    submitCare(transaction, context, {
      id,
      entity: 'service',
      op: 'create',
      recordId: id,
      payload: { ...form, from: 'approved', referralId, ageYears },
    }),
  );
}

export function escalateReferral(
  context: ClinicContext,
  { id, referralId, form }: CareSubmission<EscalationForm>,
): Promise<SubmitOutcome> {
  return context.database.transaction().execute(async (transaction) => {
    const referral = await transaction
      .selectFrom('referrals')
      .select('status')
      .where('id', '=', referralId)
      .executeTakeFirst();
    return submitCare(transaction, context, {
      id,
      entity: 'escalation',
      op: 'create',
      recordId: id,
      payload: { ...form, from: referral?.status === 'served' ? 'served' : 'approved', referralId },
    });
  });
}

async function submitCare(
  transaction: LocalDatabase,
  context: ClinicContext,
  change: Extract<NewChange, { op: 'create' }>,
): Promise<SubmitOutcome> {
  const { providerId } = context;
  const { id, entity, payload } = change;
  const duplicate = await transaction
    .selectFrom('outbox')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (duplicate) return 'applied';
  await deleteDraft(transaction, { providerId, referralId: payload.referralId, entity });
  return submitChange(transaction, context, change);
}
