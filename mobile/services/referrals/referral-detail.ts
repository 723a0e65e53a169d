import type { Escalation, Mhv, Patient, Referral, Service } from '@shanko/domain';
import { sql } from 'kysely';

import type { LocalDatabase } from '../../lib/database/schema';
import { selectLists } from '../../lib/database/select-lists';

export interface ReferralDetail {
  referral: Referral;
  patient: Patient;
  mhv: Mhv;
  /** Care with `applied: false` is included, here and in `escalations`. */
  services: Service[];
  escalations: Escalation[];
}

interface DetailLists extends Pick<ReferralDetail, 'services' | 'escalations'> {
  referrals: Referral[];
  patients: Patient[];
  mhvs: Mhv[];
}

/** Returns null when this phone does not have the referral. */
export async function loadReferralDetail(
  database: LocalDatabase,
  referralId: string,
): Promise<ReferralDetail | null> {
  const fromReferral = sql`from referrals where id = ${referralId}`;
  const {
    referrals: [referral],
    patients: [patient],
    mhvs: [mhv],
    ...care
  } = await selectLists<DetailLists>(database, {
    referrals: sql`select data ${fromReferral}`,
    patients: sql`select data from patients where id = (select patientId ${fromReferral})`,
    mhvs: sql`select data from mhvs where id = (select mhvId ${fromReferral})`,
    services: sql`select data from services where referralId = ${referralId}`,
    escalations: sql`select data from escalations where referralId = ${referralId}`,
  });
  return referral && patient && mhv ? { referral, patient, mhv, ...care } : null;
}
