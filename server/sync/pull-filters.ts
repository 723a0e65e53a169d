import { sql } from 'kysely';

import { EVERY_ROW, type Condition } from '../db/expressions';
import { isAfter, isAtOrBefore, START_POSITION } from '../db/paging';
import type { ClinicTable } from '../db/records';
import type { HistoryCursor, PullCursor } from './cursor';

// The server keeps no state for a phone. These filters derive what it holds from its cursor.

export const IS_OPEN_REFERRAL: Condition = sql`status in ('pending', 'approved')`;
export const IS_OPEN_MEETING: Condition = sql`status = 'pending'`;

export const CHANGE_FILTERS: Record<ClinicTable, Condition> = {
  colleagues: EVERY_ROW,
  mhvs: EVERY_ROW,
  patients: EVERY_ROW,
  referrals: EVERY_ROW,
  services: EVERY_ROW,
  escalations: EVERY_ROW,
  meetings: EVERY_ROW,
  incomeEntries: EVERY_ROW,
};

function wasInEarlierPage({ changes, history }: PullCursor): Condition {
  return sql`(${isAfter(history?.next ?? START_POSITION)} and ${isAtOrBefore(changes)})`;
}

/** A row that is open now and unchanged since the first pull was delivered by that pull. */
function wasInFirstPull(isOpen: Condition, history: HistoryCursor | undefined): Condition {
  return sql`(${isOpen} and ${isAtOrBefore(history?.firstPull ?? START_POSITION)})`;
}

/** For `patients`: delivered neither as a row of a page nor along with a referral. */
export function isPatientUndelivered(cursor: PullCursor): Condition {
  return sql`not ${wasInEarlierPage(cursor)} and not exists (
    select from referrals
    where clinic_id = patients.clinic_id and patient_id = patients.id
      and (${wasInEarlierPage(cursor)} or ${wasInFirstPull(IS_OPEN_REFERRAL, cursor.history)})
  )`;
}

/** History leaves out what the first pull or a referral has already delivered. */
export function createHistoryFilters(cursor: PullCursor): Partial<Record<ClinicTable, Condition>> {
  const wasReferralDelivered = wasInFirstPull(IS_OPEN_REFERRAL, cursor.history);
  const wasMeetingDelivered = wasInFirstPull(IS_OPEN_MEETING, cursor.history);
  const isSource = sql`clinic_id = income_entries.clinic_id and id = source_id`;
  return {
    patients: isPatientUndelivered(cursor),
    referrals: sql`not ${wasReferralDelivered}`,
    services: EVERY_ROW,
    escalations: EVERY_ROW,
    meetings: sql`not ${wasMeetingDelivered}`,
    incomeEntries: sql`not exists (
      select from referrals where source_type = 'referral' and ${isSource} and ${wasReferralDelivered}
    ) and not exists (
      select from meetings where source_type = 'meeting' and ${isSource} and ${wasMeetingDelivered}
    )`,
  };
}
