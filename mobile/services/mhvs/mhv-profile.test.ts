import { describe, expect, it } from 'vitest';

import {
  DECISION_REASON,
  disapproveMeeting,
  rejectReferral,
} from '../../../test/support/phone-actions';
import { buildMeeting, buildPatient, buildRecords } from '../../../test/support/record-factories';
import { createSyncedPhone, createTestContext } from '../../../test/support/synced-phone';
import { listHistoryMonths, loadMhvProfile } from './mhv-profile';

describe('loadMhvProfile', () => {
  it('returns null for an unknown id', async () => {
    const { database } = await createTestContext();
    expect(await loadMhvProfile(database, 'unknown', '2027-01')).toBeNull();
  });

  it('names the source and the reason of each disapproval', async () => {
    const { phone } = await createSyncedPhone(buildRecords());
    await rejectReferral(phone);
    await disapproveMeeting(phone);

    const profile = await loadMhvProfile(phone.context.database, 'mhv-1', '2027-01');

    expect(profile?.disapprovedEntries).toMatchObject([
      { sourceTitle: buildPatient().name, disapprovalReason: DECISION_REASON },
      { sourceTitle: buildMeeting().topic, disapprovalReason: DECISION_REASON },
    ]);
  });
});

describe('listHistoryMonths', () => {
  it('ends at the current month when the selected month is among the last six', () => {
    const expectedMonths = ['2026-08', '2026-09', '2026-10', '2026-11', '2026-12', '2027-01'];
    expect(listHistoryMonths('2026-08', '2027-01')).toEqual(expectedMonths);
  });

  it('ends at an older selected month', () => {
    expect(listHistoryMonths('2026-07', '2027-01').at(-1)).toBe('2026-07');
  });
});
