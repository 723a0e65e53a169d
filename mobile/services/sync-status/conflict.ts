import {
  findAppliedService,
  findById,
  isReferral,
  listAllowedStatuses,
  type RecordSet,
  type Source,
  type Timestamp,
} from '@shanko/domain';

import type { ConflictEntry } from '../sync/outbox';
import type { SourceStatus } from './change-summary';

/** The action that won. Author and time are null until a pull delivers its service or escalation. */
export type ServerAction = SourceStatus & {
  authorId: string | null;
  time: Timestamp | null;
  reason: string | null;
};

export interface ConflictOutcome {
  serverAction: ServerAction;
  /** An escalation came more than 7 days after the service. */
  isWindowMissed: boolean;
  canEscalateAgain: boolean;
}

function getServerAction(source: Source, records: RecordSet): ServerAction {
  const decision = { authorId: source.decidedBy, time: source.decidedAt };
  if (!isReferral(source)) {
    const { status, decisionReason } = source;
    return { sourceType: 'meeting', status, ...decision, reason: decisionReason };
  }

  const referralStatus = { sourceType: 'referral', status: source.status } as const;
  if (source.status === 'served') {
    const service = findAppliedService(source, records.services);
    return {
      ...referralStatus,
      authorId: service?.providerId ?? null,
      time: service?.servedAt ?? null,
      reason: null,
    };
  }
  if (source.status === 'escalated') {
    const escalation = records.escalations.find(
      ({ referralId, applied }) => referralId === source.id && applied,
    );
    return {
      ...referralStatus,
      authorId: escalation?.providerId ?? null,
      time: escalation?.createdAt ?? null,
      reason: escalation?.reason ?? null,
    };
  }
  return { ...referralStatus, ...decision, reason: source.rejectReason };
}

/** `entries` are the conflicts of one referral or meeting, oldest first. */
export function getConflictOutcome(
  entries: ConflictEntry[],
  records: RecordSet,
  now: Timestamp,
): ConflictOutcome {
  const { serverRecord } = entries.reduce((newest, entry) =>
    entry.serverRecord.version > newest.serverRecord.version ? entry : newest,
  );
  const escalations = entries.filter(({ change }) => change.entity === 'escalation');
  const referral = findById(records.referrals, serverRecord.id);
  const allowedStatuses = referral ? listAllowedStatuses(referral, records.services, now) : [];
  return {
    serverAction: getServerAction(serverRecord, records),
    isWindowMissed: escalations.some(
      (entry) => entry.change.payload.from === 'served' && entry.serverRecord.status === 'served',
    ),
    canEscalateAgain: escalations.length > 0 && allowedStatuses.includes('escalated'),
  };
}
