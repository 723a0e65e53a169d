import { expect, test } from 'vitest';

import {
  buildMeeting,
  buildPatient,
  buildProvider,
  buildReferral,
  buildService,
} from '../test/support/record-factories';
import {
  meetingSchema,
  patientSchema,
  providerSchema,
  referralSchema,
  serviceSchema,
} from './entities';

test.each([
  ['provider', providerSchema, buildProvider()],
  ['patient', patientSchema, buildPatient()],
  ['referral', referralSchema, buildReferral()],
  ['service', serviceSchema, buildService()],
  ['meeting', meetingSchema, buildMeeting()],
])('the omitted null fields of a %s are restored', (_name, schema, record) => {
  const presentFields = Object.entries(record).filter(([, value]) => value !== null);
  expect(schema.parse(Object.fromEntries(presentFields))).toStrictEqual(record);
});

test('a stored record is not held to the limits on input', () => {
  const referral = buildReferral({ reason: '', visitNotes: 'ক'.repeat(5000) });
  expect(referralSchema.parse(referral)).toEqual(referral);
});

test.each(['2027-01-10T03:00:00Z', '2027-01-10T09:00:00.000+06:00'])(
  'timestamp %s is rejected because it would not sort as a string',
  (createdAt) => {
    expect(referralSchema.safeParse(buildReferral({ createdAt })).success).toBe(false);
  },
);
