import type { EscalationForm, ServiceForm } from '@shanko/domain';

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
  return submitCare(context, {
    id,
    entity: 'service',
    op: 'create',
    recordId: id,
    payload: { ...form, from: 'approved', referralId, ageYears },
  });
}

export async function escalateReferral(
  context: ClinicContext,
  { id, referralId, form }: CareSubmission<EscalationForm>,
): Promise<SubmitOutcome> {
  const referral = await context.database
    .selectFrom('referrals')
    .select('status')
    .where('id', '=', referralId)
    .executeTakeFirst();
  return submitCare(context, {
    id,
    entity: 'escalation',
    op: 'create',
    recordId: id,
    payload: { ...form, from: referral?.status === 'served' ? 'served' : 'approved', referralId },
  });
}

function submitCare(
  context: ClinicContext,
  change: Extract<NewChange, { op: 'create' }>,
): Promise<SubmitOutcome> {
  const { database, providerId } = context;
  const { id, entity, payload } = change;
  return database.transaction().execute(async (transaction) => {
    const duplicate = await transaction
      .selectFrom('outbox')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst();
    if (duplicate) return 'applied';
    await deleteDraft(transaction, { providerId, referralId: payload.referralId, entity });
    return submitChange(transaction, context, change);
  });
}
