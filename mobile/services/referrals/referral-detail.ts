import type { Escalation, Mhv, Patient, Referral, Service } from '@shanko/domain';

import { decodeJson, decodeRows } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';

export interface ReferralDetail {
  referral: Referral;
  patient: Patient;
  mhv: Mhv;
  /** Care with `applied: false` is included, here and in `escalations`. */
  services: Service[];
  escalations: Escalation[];
}

/** Returns null when this phone does not have the referral. */
export async function loadReferralDetail(
  database: LocalDatabase,
  referralId: string,
): Promise<ReferralDetail | null> {
  const [row, serviceRows, escalationRows] = await Promise.all([
    database
      .selectFrom('referrals')
      .innerJoin('patients', 'patients.id', 'referrals.patientId')
      .innerJoin('mhvs', 'mhvs.id', 'referrals.mhvId')
      .select(['referrals.data as referral', 'patients.data as patient', 'mhvs.data as mhv'])
      .where('referrals.id', '=', referralId)
      .executeTakeFirst(),
    database.selectFrom('services').select('data').where('referralId', '=', referralId).execute(),
    database
      .selectFrom('escalations')
      .select('data')
      .where('referralId', '=', referralId)
      .execute(),
  ]);
  if (!row) return null;
  return {
    referral: decodeJson(row.referral),
    patient: decodeJson(row.patient),
    mhv: decodeJson(row.mhv),
    services: decodeRows(serviceRows),
    escalations: decodeRows(escalationRows),
  };
}
