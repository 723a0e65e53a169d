import { isOpenStatus, REFERRAL_STATUSES } from '@shanko/domain';
import { sql } from 'kysely';

import { EVERY_ROW, isAnyOf, type Condition } from '../db/expressions';
import { isAfter, isAtOrBefore, START_POSITION } from '../db/paging';
import type { ClinicTable } from '../db/records';
import type { PullCursor } from './cursor';

// The server keeps no state for a phone. These filters derive what it holds from its cursor.

export const IS_OPEN_REFERRAL = isAnyOf('status', REFERRAL_STATUSES.filter(isOpenStatus));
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
function wasInFirstPull(isOpen: Condition, { history }: PullCursor): Condition {
  return sql`(${isOpen} and ${isAtOrBefore(history?.firstPull ?? START_POSITION)})`;
}

// OFFSET 0 keeps this an index lookup for each row. As a join it can be planned as a quadratic
// loop, because the planner underestimates a position range within one stamp.
function hasNoRow(table: ClinicTable, condition: Condition): Condition {
  return sql`not exists (select from ${sql.table(table)} where ${condition} offset 0)`;
}

/** For `patients`: delivered neither as a row of a page nor along with a referral. */
export function isPatientUndelivered(cursor: PullCursor): Condition {
  const isDeliveredReferral = sql<boolean>`
    clinic_id = patients.clinic_id and patient_id = patients.id
    and (${wasInEarlierPage(cursor)} or ${wasInFirstPull(IS_OPEN_REFERRAL, cursor)})`;
  return sql`not ${wasInEarlierPage(cursor)} and ${hasNoRow('referrals', isDeliveredReferral)}`;
}

function isIncomeEntryUndelivered(cursor: PullCursor): Condition {
  function isDeliveredSource(isOpen: Condition): Condition {
    return sql`
      clinic_id = income_entries.clinic_id and id = income_entries.source_id
      and ${wasInFirstPull(isOpen, cursor)}`;
  }
  return sql`case source_type
    when 'referral' then ${hasNoRow('referrals', isDeliveredSource(IS_OPEN_REFERRAL))}
    else ${hasNoRow('meetings', isDeliveredSource(IS_OPEN_MEETING))}
  end`;
}

/** History leaves out what the first pull or a referral has already delivered. */
export function createHistoryFilters(cursor: PullCursor): Partial<Record<ClinicTable, Condition>> {
  return {
    patients: isPatientUndelivered(cursor),
    referrals: sql`not ${wasInFirstPull(IS_OPEN_REFERRAL, cursor)}`,
    services: EVERY_ROW,
    escalations: EVERY_ROW,
    meetings: sql`not ${wasInFirstPull(IS_OPEN_MEETING, cursor)}`,
    incomeEntries: isIncomeEntryUndelivered(cursor),
  };
}
