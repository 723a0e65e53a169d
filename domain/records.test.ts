import { describe, expect, test } from 'vitest';

import { buildRecords, buildReferral } from '../test/support/record-factories';
import { mergeRecords } from './records';

describe('mergeRecords', () => {
  test('replaces the record with the same id and keeps all others', () => {
    const referrals = [buildReferral({ status: 'approved' })];
    expect(mergeRecords(buildRecords(), { referrals })).toEqual(buildRecords({ referrals }));
  });

  test('adds a record with a new id', () => {
    const newReferral = buildReferral({ id: 'referral-2' });
    const { referrals } = mergeRecords(buildRecords(), { referrals: [newReferral] });
    expect(referrals).toEqual([buildReferral(), newReferral]);
  });

  test('does not mutate its input', () => {
    const records = buildRecords();
    mergeRecords(records, { referrals: [buildReferral({ status: 'approved' })] });
    expect(records).toEqual(buildRecords());
  });
});
