import {
  addCalendarDays,
  getDhakaDate,
  type CalendarDate,
  type Mhv,
  type Patient,
  type Referral,
  type Timestamp,
} from '@shanko/domain';
import { subHours } from 'date-fns/subHours';
import { sql, type RawBuilder } from 'kysely';

import { decodeJson, type JsonText } from '../../lib/database/json';
import type { ClinicContext } from '../dependencies';
import type { Page } from '../store/page';

const MAX_OVERDUE_DAYS = 7;
const UNSERVED_AFTER_HOURS = 48;
const PRIORITIES = { urgentUnserved: 0, due: 1, routineUnserved: 2, dueTomorrow: 3 };

export interface FollowUp {
  referral: Referral;
  patient: Patient;
  mhv: Mhv;
  /** Null for a patient who was approved and has not been served. */
  followUpDate: CalendarDate | null;
}

interface StoredFollowUp extends Pick<FollowUp, 'followUpDate'> {
  referral: JsonText<Referral>;
  patient: JsonText<Patient>;
  mhv: JsonText<Mhv>;
}

// The patient's latest care under any of their referrals, or '' if there was none.
const LAST_SERVED_AT = sql`(
  select coalesce(max(care.servedAt), '')
  from referrals as other cross join services as care on care.referralId = other.id
  where other.patientId = referrals.patientId
)`;
const LAST_ESCALATED_AT = sql`(
  select coalesce(max(care.data ->> 'createdAt'), '')
  from referrals as other cross join escalations as care on care.referralId = other.id
  where other.patientId = referrals.patientId
)`;

/** A later visit settles a follow-up only if it is at most about a day early. */
function buildDueQuery(today: CalendarDate): RawBuilder<unknown> {
  return sql`
    select referrals.id as referralId, patientId, followUpDate, followUpDate as dueSince,
      iif(followUpDate > ${today}, ${PRIORITIES.dueTomorrow}, ${PRIORITIES.due}) as priority
    from services cross join referrals on referrals.id = services.referralId
    where followUpDate
        between ${addCalendarDays(today, -MAX_OVERDUE_DAYS)} and ${addCalendarDays(today, 1)}
      and status != 'escalated'
      and ${LAST_ESCALATED_AT} < servedAt
      and ${LAST_SERVED_AT} <= max(servedAt, date(followUpDate, '-1 day'))
  `;
}

function buildUnservedQuery(now: Timestamp): RawBuilder<unknown> {
  const approvedAt = sql`coalesce(referrals.data ->> 'decidedAt', createdAt)`;
  return sql`
    select id, patientId, null, ${approvedAt},
      iif(urgency = 'urgent', ${PRIORITIES.urgentUnserved}, ${PRIORITIES.routineUnserved})
    from referrals
    where status = 'approved'
      and ${approvedAt} < ${subHours(now, UNSERVED_AFTER_HOURS).toISOString()}
      and max(${LAST_SERVED_AT}, ${LAST_ESCALATED_AT}) < ${approvedAt}
  `;
}

/** One row a patient. SQLite takes the other columns from the row that has the `min`. */
function buildFollowUpQuery(now: Timestamp): RawBuilder<unknown> {
  return sql`
    select referralId, followUpDate, dueSince, min(priority) as priority
    from (${buildDueQuery(getDhakaDate(now))} union all ${buildUnservedQuery(now)})
    group by patientId
  `;
}

/** The patients to call. The newest of a priority come first, so that old no-shows hide nobody. */
export async function listFollowUps(
  { database, clock }: ClinicContext,
  { limit, offset }: Page,
): Promise<FollowUp[]> {
  const { rows } = await sql<StoredFollowUp>`
    select referrals.data as referral, patients.data as patient, mhvs.data as mhv, followUpDate
    from (${buildFollowUpQuery(clock.getNow())})
    cross join referrals on referrals.id = referralId
    cross join patients on patients.id = referrals.patientId
    cross join mhvs on mhvs.id = referrals.mhvId
    order by priority, dueSince desc, referralId
    limit ${limit} offset ${offset}
  `.execute(database);

  return rows.map(({ referral, patient, mhv, followUpDate }) => ({
    referral: decodeJson(referral),
    patient: decodeJson(patient),
    mhv: decodeJson(mhv),
    followUpDate,
  }));
}

export async function countFollowUps({ database, clock }: ClinicContext): Promise<number> {
  const { rowCount } = await database
    .selectFrom(sql`(${buildFollowUpQuery(clock.getNow())})`.as('followUps'))
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}
