import { findAppliedService } from '@shanko/domain';

import type { PagingContext } from '../context';
import { runSnapshotTransaction } from '../db/clinic-transaction';
import { EVERY_ROW, isAnyOf } from '../db/expressions';
import {
  formatPosition,
  getEndPosition,
  listPageIds,
  selectChangePage,
  START_POSITION,
} from '../db/paging';
import { selectRecords, selectRecordsById } from '../db/records';
import { parseSincePosition } from '../sync/cursor';
import { assertStampIssued, selectNewestStamp } from '../sync/stamps';
import {
  outcomesResponseSchema,
  type OutcomesQuery,
  type OutcomesResponse,
} from './outcome-schemas';
import { assertClinicExists } from './references';

/** The current state of the referrals, meetings and income entries written after `query.since`. */
export function readOutcomes(
  { database, pageSize }: PagingContext,
  query: OutcomesQuery,
): Promise<OutcomesResponse> {
  const { clinicId } = query;
  const since = query.since ? parseSincePosition(query.since) : START_POSITION;

  return runSnapshotTransaction(database, async (snapshot) => {
    await assertClinicExists(snapshot, clinicId);
    if (query.since) await assertStampIssued(snapshot, clinicId, since.stamp);

    const page = await selectChangePage(snapshot, {
      clinicId,
      filters: { referrals: EVERY_ROW, meetings: EVERY_ROW, incomeEntries: EVERY_ROW },
      since,
      newest: getEndPosition(await selectNewestStamp(snapshot, clinicId)),
      pageSize,
    });
    const referralIds = listPageIds([page], 'referrals');
    const meetingIds = listPageIds([page], 'meetings');
    const entryIds = listPageIds([page], 'incomeEntries');
    const isPageService = isAnyOf('referralId', referralIds);
    const referrals = await selectRecordsById(snapshot, 'referrals', clinicId, referralIds);
    const services = await selectRecords(snapshot, 'services', clinicId, isPageService);

    return outcomesResponseSchema.parse({
      referrals: referrals.map((referral) => ({
        ...referral,
        followUpDate: findAppliedService(referral, services)?.followUpDate,
      })),
      meetings: await selectRecordsById(snapshot, 'meetings', clinicId, meetingIds),
      incomeEntries: await selectRecordsById(snapshot, 'incomeEntries', clinicId, entryIds),
      since: formatPosition(page.end),
      more: page.nextKey !== undefined,
    });
  });
}
