import { expect, it } from 'vitest';

import { ACTED_AT } from '../../../test/support/record-factories';
import { getSyncPhase } from './sync-phase';

const IDLE_ACTIVITY = { isOnline: true, isSyncing: false, error: null };
const SYNCED_SUMMARY = {
  lastSyncAt: ACTED_AT,
  isHistoryComplete: true,
  unsentCount: 0,
  heldCount: 0,
  reviewCount: 0,
  markersBySourceKey: {},
};

it.each([
  ['synced', {}, {}],
  ['never', {}, { lastSyncAt: null }],
  ['failed', { error: 'server' }, {}],
  ['waiting', {}, { unsentCount: 1 }],
  ['review', {}, { reviewCount: 1, unsentCount: 1 }],
  ['syncing', { isSyncing: true }, { unsentCount: 1 }],
  ['offline', { isOnline: false, error: 'network' }, { unsentCount: 1 }],
])('is %s for activity %o and summary %o', (expectedPhase, activity, summary) => {
  expect(getSyncPhase({ ...IDLE_ACTIVITY, ...activity }, { ...SYNCED_SUMMARY, ...summary })).toBe(
    expectedPhase,
  );
});
