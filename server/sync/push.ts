import type { pushRequestSchema, PushResponse } from '@shanko/domain';
import type { z } from 'zod';

import type { Session } from '../auth/sessions';
import type { ServerContext } from '../context';
import { runClinicTransaction } from '../db/clinic-transaction';
import { upsertRecords } from '../db/records';
import { evaluateBatch } from './evaluate-batch';
import { parseChange } from './parse-change';
import { selectPushState } from './push-state';
import { assertSeenIssued, selectNewestStamp } from './stamps';

/** Applies a batch and stores its outcomes in one transaction. */
export function pushChanges(
  { database, clock }: ServerContext,
  { clinicId, providerId }: Session,
  request: z.infer<typeof pushRequestSchema>,
): Promise<PushResponse> {
  const batch = request.changes.map(parseChange);

  return runClinicTransaction(database, clinicId, async (transaction) => {
    await assertSeenIssued(transaction, clinicId, request.seen);
    const state = await selectPushState(transaction, clinicId, batch);

    const delivery = { senderId: providerId, receivedAt: clock.now().toISOString() };
    const { results, writes, newOutcomes } = evaluateBatch(batch, state, delivery);

    await upsertRecords(transaction, writes);
    if (newOutcomes.length > 0) {
      await transaction
        .insertInto('changeOutcomes')
        .values(newOutcomes.map((outcome) => ({ clinicId, ...delivery, ...outcome })))
        .execute();
    }
    return { results, seen: String(await selectNewestStamp(transaction, clinicId)) };
  });
}
