import { addHours } from 'date-fns/addHours';

import type { CalendarDate, Timestamp } from './calendar';
import type { Referral, ReferralStatus, Service } from './entities';

const ESCALATION_WINDOW_HOURS = 7 * 24;

const NEXT_STATUSES: Record<ReferralStatus, ReferralStatus[]> = {
  pending: ['approved', 'rejected'],
  approved: ['served', 'escalated'],
  served: ['escalated'],
  escalated: [],
  rejected: [],
};

/** Whether the patient is still waiting for a decision or for care. */
export function isOpenStatus(status: ReferralStatus): status is 'pending' | 'approved' {
  return status === 'pending' || status === 'approved';
}

export function isLegalTransition(from: ReferralStatus, to: ReferralStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** Whether one or more legal transitions lead from `from` to `to`. */
export function canReachStatus(from: ReferralStatus, to: ReferralStatus): boolean {
  return NEXT_STATUSES[from].some((next) => next === to || canReachStatus(next, to));
}

export function findAppliedService(referral: Referral, services: Service[]): Service | undefined {
  return services.find((service) => service.referralId === referral.id && service.applied);
}

/** When a pending, approved or served referral entered its status. */
export function getPreviousStepTime(referral: Referral, services: Service[]): Timestamp {
  if (referral.status === 'served') {
    // A phone can hold a served referral before it has downloaded the service.
    return findAppliedService(referral, services)?.servedAt ?? referral.updatedAt;
  }
  return referral.decidedAt ?? referral.createdAt;
}

export function getEscalationDeadline(servedReferral: Referral, services: Service[]): Timestamp {
  const servedAt = getPreviousStepTime(servedReferral, services);
  return addHours(servedAt, ESCALATION_WINDOW_HOURS).toISOString();
}

/** The statuses that the referral may move to at `time`. */
export function listAllowedStatuses(
  referral: Referral,
  services: Service[],
  time: Timestamp,
): ReferralStatus[] {
  const isWindowClosed =
    referral.status === 'served' && time > getEscalationDeadline(referral, services);
  return isWindowClosed ? [] : NEXT_STATUSES[referral.status];
}

export function isFollowUpDateValid(
  followUpDate: CalendarDate | null,
  serviceDate: CalendarDate,
): boolean {
  return followUpDate === null || followUpDate > serviceDate;
}

/** The last 8 characters of the id, grouped for reading aloud: `7K4M-92QD`. */
export function getReferralNumber(referralId: string): string {
  return referralId
    .slice(-8)
    .toUpperCase()
    .replace(/^-+/, '')
    .replace(/^([A-Z0-9]{4})([A-Z0-9]{4})$/, '$1-$2');
}
