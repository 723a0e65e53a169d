import type { Escalation, Service, Timestamp } from '@shanko/domain';

function getCareTime(record: Service | Escalation): Timestamp {
  return 'servedAt' in record ? record.servedAt : record.createdAt;
}

/** The record that moved the referral or, without one, the latest that lost a conflict. */
export function findCurrentCare<Care extends Service | Escalation>(
  records: Care[],
): Care | undefined {
  const newestFirst = [...records].sort(
    (first, second) => Date.parse(getCareTime(second)) - Date.parse(getCareTime(first)),
  );
  return newestFirst.find((record) => record.applied) ?? newestFirst[0];
}
