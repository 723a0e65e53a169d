import type { ReferralStatus, Timestamp } from '@shanko/domain';

import type { ReferralDetail } from './referral-detail';

/** A step that a provider took on a referral. */
export interface TimelineEvent {
  id: string;
  status: Exclude<ReferralStatus, 'pending'>;
  time: Timestamp;
  providerId: string | null;
  /** False for care that is on record but did not move the referral. */
  applied: boolean;
}

type TimelineRecords = Pick<ReferralDetail, 'referral' | 'services' | 'escalations'>;

/** Oldest first. */
export function listTimelineEvents({
  referral,
  services,
  escalations,
}: TimelineRecords): TimelineEvent[] {
  const events: TimelineEvent[] = [];
  if (referral.decidedAt) {
    events.push({
      id: 'decision',
      status: referral.status === 'rejected' ? 'rejected' : 'approved',
      time: referral.decidedAt,
      providerId: referral.decidedBy,
      applied: true,
    });
  }
  for (const { id, servedAt, providerId, applied } of services) {
    events.push({ id, status: 'served', time: servedAt, providerId, applied });
  }
  for (const { id, createdAt, providerId, applied } of escalations) {
    events.push({ id, status: 'escalated', time: createdAt, providerId, applied });
  }
  return events.sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}
