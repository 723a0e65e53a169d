import { describe, expect, it } from 'vitest';

import {
  ACTED_AT,
  buildEscalation,
  buildReferral,
  buildService,
} from '../../../test/support/record-factories';
import { listTimelineEvents } from './timeline';

describe('listTimelineEvents', () => {
  it('has no event for a pending referral', () => {
    expect(
      listTimelineEvents({ referral: buildReferral(), services: [], escalations: [] }),
    ).toEqual([]);
  });

  it('keeps steps of the same time in the order of the status rules', () => {
    const events = listTimelineEvents({
      referral: buildReferral({ status: 'escalated', decidedAt: ACTED_AT }),
      services: [buildService()],
      escalations: [buildEscalation()],
    });

    expect(events.map((event) => event.status)).toEqual(['approved', 'served', 'escalated']);
  });

  it('puts an unapplied service before the later rejection that it lost to', () => {
    const decision = { decidedAt: '2027-01-11T05:00:00.000Z', decidedBy: 'provider-2' };

    const events = listTimelineEvents({
      referral: buildReferral({ status: 'rejected', ...decision }),
      services: [buildService({ applied: false })],
      escalations: [],
    });

    expect(events).toMatchObject([
      { status: 'served', providerId: 'provider-1', applied: false },
      { status: 'rejected', providerId: 'provider-2', applied: true },
    ]);
  });
});
