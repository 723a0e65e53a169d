import type { MeetingChange } from '@shanko/domain';

import type { LocalDatabase } from '../../lib/database/schema';
import type { ClinicContext } from '../dependencies';
import { listUnsentEntries } from '../sync/outbox';
import { submitChange } from '../sync/submit-change';

export type MeetingDecision = { meetingId: string } & (
  { status: 'approved' } | { status: 'disapproved'; decisionReason: string }
);

/** The provider's own decision on the meeting that the server has not stored yet, if any. */
export async function findUnsentDecision(
  database: LocalDatabase,
  providerId: string,
  meetingId: string,
): Promise<MeetingChange | undefined> {
  const entries = await listUnsentEntries(database, providerId);
  return entries
    .filter((entry) => entry.authorId === providerId)
    .map((entry) => entry.change)
    .filter((change) => change.entity === 'meeting')
    .find((change) => change.recordId === meetingId);
}

/** Decides a pending meeting, or replaces the provider's own unsent decision. */
export async function decideMeeting(
  context: ClinicContext,
  { meetingId, ...decision }: MeetingDecision,
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const previous = await findUnsentDecision(transaction, context.providerId, meetingId);
    if (previous) await transaction.deleteFrom('outbox').where('id', '=', previous.id).execute();
    // Any superseded decision may have reached the server with its response lost.
    const replaces = previous && [...(previous.payload.replaces ?? []), previous.id];
    await submitChange(transaction, context, {
      id: context.generateId(),
      entity: 'meeting',
      op: 'update',
      recordId: meetingId,
      payload: { from: 'pending', replaces, ...decision },
    });
  });
}
