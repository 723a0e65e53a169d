import { expect, it } from 'vitest';

import { buildMeeting, buildPatient, buildReferrals } from '../../../test/support/record-factories';
import { MAX_RECORDS_PER_TRANSACTION, splitPage } from './split-page';

const EMPTY_PAGE = { since: '1', seen: '1', more: false, serverTime: '2026-01-01T00:00:00.000Z' };
const LARGE_PAGE = {
  ...EMPTY_PAGE,
  patients: [buildPatient()],
  referrals: buildReferrals(MAX_RECORDS_PER_TRANSACTION * 2),
  meetings: [buildMeeting()],
};

function listRecords({ patients, referrals, meetings }) {
  return [...patients, ...referrals, ...meetings];
}

it('keeps every record once, with patients before referrals', () => {
  expect(splitPage(LARGE_PAGE).flatMap(listRecords)).toEqual(listRecords(LARGE_PAGE));
});

it('limits the number of records in a part', () => {
  const recordCounts = splitPage(LARGE_PAGE).map((part) => listRecords(part).length);

  expect(recordCounts).toEqual([MAX_RECORDS_PER_TRANSACTION, MAX_RECORDS_PER_TRANSACTION, 2]);
});

it('lets only the last part complete the pull', () => {
  expect(splitPage(LARGE_PAGE).map(({ more }) => more)).toEqual([true, true, false]);
});

it('returns one part for a page without records', () => {
  expect(splitPage(EMPTY_PAGE)).toMatchObject([EMPTY_PAGE]);
});
