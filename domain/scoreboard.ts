import type { ApprovalStatus, Mhv, ReferralStatus } from './entities';
import { REFERRAL_APPROVAL_STATUSES } from './income';
import { foldForSearch } from './text';

export const POINTS_PER_REFERRAL = 2;
export const POINTS_PER_MEETING = 3;

/** The number of one MHV's records that have one status. */
export interface ActivityCount<Status> {
  mhvId: string;
  status: Status;
  count: number;
}

export interface MonthActivity {
  referralCounts: ActivityCount<ReferralStatus>[];
  meetingCounts: ActivityCount<ApprovalStatus>[];
}

export interface MhvScore {
  referralsSent: number;
  referralsApproved: number;
  meetingsApproved: number;
  referralPoints: number;
  meetingPoints: number;
  score: number;
}

export interface ScoreboardRow extends MhvScore {
  mhv: Mhv;
  /** From 1. No two rows share a rank. */
  rank: number;
}

export function sumCounts(groups: { count: number }[]): number {
  return groups.reduce((total, { count }) => total + count, 0);
}

export function calculateScore(activity: MonthActivity, mhvId: string): MhvScore {
  const referralCounts = activity.referralCounts.filter((group) => group.mhvId === mhvId);
  const meetingCounts = activity.meetingCounts.filter((group) => group.mhvId === mhvId);
  const referralsApproved = sumCounts(
    referralCounts.filter(({ status }) => REFERRAL_APPROVAL_STATUSES[status] === 'approved'),
  );
  const meetingsApproved = sumCounts(meetingCounts.filter(({ status }) => status === 'approved'));
  const referralPoints = referralsApproved * POINTS_PER_REFERRAL;
  const meetingPoints = meetingsApproved * POINTS_PER_MEETING;
  return {
    referralsSent: sumCounts(referralCounts),
    referralsApproved,
    meetingsApproved,
    referralPoints,
    meetingPoints,
    score: referralPoints + meetingPoints,
  };
}

// Code point order follows the Bangla alphabet and, unlike localeCompare, is the same on every phone.
function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Empty when the month has no activity. An inactive MHV is listed only if they have some. */
export function rankMhvs(mhvs: Mhv[], activity: MonthActivity): ScoreboardRow[] {
  const groups = [...activity.referralCounts, ...activity.meetingCounts];
  if (groups.length === 0) return [];
  return mhvs
    .filter((mhv) => mhv.active || groups.some((group) => group.mhvId === mhv.id))
    .map((mhv) => ({ mhv, ...calculateScore(activity, mhv.id) }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        second.referralsSent - first.referralsSent ||
        compareText(foldForSearch(first.mhv.name), foldForSearch(second.mhv.name)) ||
        compareText(first.mhv.id, second.mhv.id),
    )
    .map((row, index) => ({ ...row, rank: index + 1 }));
}
