import { expect, it } from 'vitest';

import { COLLEAGUE } from '../../../test/support/memory-server';
import { buildSlip } from '../../../test/support/slip-factory';

function listValues(fields) {
  return fields.map(({ value }) => value.normalize());
}

it.each([
  [true, 'অতি জরুরি / EMERGENCY'],
  [false, null],
])('marks an escalation with emergency %s as %j', (emergency, expected) => {
  expect(buildSlip({ escalation: { emergency } }).emergencyMark).toBe(expected);
});

it('gives transport, Dhaka time, provider and phone', () => {
  expect(listValues(buildSlip().transferFields)).toEqual([
    'হ্যাঁ / Yes',
    '১০ জানুয়ারি ২০২৭, ১১:০০\n10 January 2027, 11:00',
    'নাসরিন আক্তার',
    '01300-000000',
  ]);
});

it("names the phone's owner when a colleague escalated", () => {
  const { transferFields } = buildSlip({ escalation: { providerId: COLLEAGUE.id } });
  expect(listValues(transferFields).slice(2)).toEqual([
    COLLEAGUE.name,
    '01300-000000 (নাসরিন আক্তার)',
  ]);
});

it('shows a dash for a vital sign that was not measured', () => {
  const { vitalFields } = buildSlip({ referral: { vitals: { tempC: 38.5, bpSys: 150 } } });
  expect(listValues(vitalFields).slice(0, 3)).toEqual(['38.5 °C (101.3 °F)', '150/— mmHg', '—']);
});
