import {
  changeSchema,
  getChangeSource,
  getSourceKey,
  type ChangeEvaluation,
  type RefusalCode,
} from '@shanko/domain';
import type { z } from 'zod';

import { encodeJson } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';
import type { ClinicContext } from '../dependencies';
import { loadCurrentRecords } from '../store/records';
import { evaluateEntry, writeLocalEffect } from './replay';

type OmitFromEach<T, Key extends PropertyKey> = T extends unknown ? Omit<T, Key> : never;

export type NewChange = OmitFromEach<z.input<typeof changeSchema>, 'baseVersion' | 'createdAt'>;

/** `conflict`: the care is saved and will be sent, but the referral has moved on without it. */
export type SubmitOutcome = 'applied' | 'conflict';

/** The rules do not allow the action on the records as they are now. Nothing was saved. */
export class ActionBlockedError extends Error {
  override readonly name = 'ActionBlockedError';
  readonly code: RefusalCode | 'already_decided';

  constructor(evaluation: ChangeEvaluation) {
    const refusal = evaluation.outcome === 'refused' ? evaluation.error : null;
    super(refusal?.message ?? 'The record has been decided already.');
    this.code = refusal?.code ?? 'already_decided';
  }
}

/** Queues a change and shows its effect. The caller's transaction commits both together. */
export async function submitChange(
  transaction: LocalDatabase,
  { clock, providerId }: ClinicContext,
  newChange: NewChange,
): Promise<SubmitOutcome> {
  const change = changeSchema.parse({ ...newChange, baseVersion: 0, createdAt: clock.getNow() });
  const source = getChangeSource(change);
  const records = await loadCurrentRecords(transaction, [source]);
  change.baseVersion = (records.referrals[0] ?? records.meetings[0])?.version ?? 0;

  const entry = { change, sourceKey: getSourceKey(source), authorId: providerId };
  const evaluation = evaluateEntry(records, entry);
  // Care that was given is queued even if a pull changed the status while the form was open.
  const isValidCare = change.op === 'create' && isStatusMismatch(evaluation);
  if (evaluation.outcome !== 'applied' && !isValidCare) throw new ActionBlockedError(evaluation);

  await transaction
    .insertInto('outbox')
    .values({ ...entry, id: change.id, change: encodeJson(change) })
    .execute();
  if (evaluation.outcome !== 'applied') return 'conflict';
  await writeLocalEffect(transaction, evaluation.writes);
  return 'applied';
}

function isStatusMismatch(evaluation: ChangeEvaluation): boolean {
  if (evaluation.outcome === 'refused') return evaluation.error.code === 'not_yet';
  return evaluation.outcome === 'conflict';
}
