import type { Referral } from '@shanko/domain';

import { decodeRows } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';

/** The same patient's referrals from before `referral`, newest first. */
export async function listEarlierReferrals(
  database: LocalDatabase,
  { patientId, createdAt }: Referral,
): Promise<Referral[]> {
  const rows = await database
    .selectFrom('referrals')
    .select('data')
    .where('patientId', '=', patientId)
    .where('createdAt', '<', createdAt)
    .orderBy('createdAt', 'desc')
    .execute();
  return decodeRows(rows);
}
