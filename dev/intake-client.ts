import { API_PREFIX, type RecordSet } from '@shanko/domain';

export type IntakeRecords = Partial<Pick<RecordSet, 'patients' | 'referrals' | 'meetings'>>;

/** Sends records as the MHV system does. The server ignores their statuses and decisions. */
export async function sendIntake(
  { serverUrl, key, clinicId }: { serverUrl: string; key: string; clinicId: string },
  records: IntakeRecords,
): Promise<void> {
  const response = await fetch(`${serverUrl}${API_PREFIX}/intake`, {
    method: 'POST',
    headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
    body: JSON.stringify({ clinicId, ...records }),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`POST /intake returned ${response.status}: ${body}`);
}
