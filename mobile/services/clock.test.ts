import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { expect, it } from 'vitest';

import { approveReferral, saveService } from '../../test/support/phone-actions';
import { ACTED_AT, buildRecords } from '../../test/support/record-factories';
import { createSignedInPhone } from '../../test/support/synced-phone';

const YEAR_MS = 365 * 24 * millisecondsInHour;

async function createPhoneWithClockError(clockErrorMs) {
  const fixture = await createSignedInPhone(buildRecords());
  fixture.phone.device.clockErrorMs = clockErrorMs;
  await fixture.phone.signIn(fixture.server.getCredentials());
  await fixture.phone.sync();
  return fixture;
}

it.each([-YEAR_MS, YEAR_MS])('corrects an error of %i ms, across a restart', async (errorMs) => {
  const { phone, server } = await createPhoneWithClockError(errorMs);
  server.advanceTime(millisecondsInHour);

  await phone.restart();

  expect(phone.context.clock.getNow()).toBe(server.now);
});

it.each([
  { errorMinutes: 10, isWrong: false },
  { errorMinutes: 11, isWrong: true },
  { errorMinutes: -11, isWrong: true },
])('warns of an error of $errorMinutes minutes: $isWrong', async ({ errorMinutes, isWrong }) => {
  const { phone } = await createPhoneWithClockError(errorMinutes * millisecondsInMinute);

  expect(phone.context.clock.isDeviceClockWrong()).toBe(isWrong);
});

it.each([-YEAR_MS, YEAR_MS])(
  'keeps the session when an error of %i ms is set right offline',
  async (errorMs) => {
    const { phone, server } = await createPhoneWithClockError(errorMs);
    server.advanceTime(millisecondsInHour);

    phone.device.clockErrorMs = 0;

    expect(phone.isSignedIn).toBe(true);
    expect(phone.context.clock.getNow()).toBe(server.now);
  },
);

it('never returns a time before the last server time', async () => {
  const { phone } = await createPhoneWithClockError(0);

  phone.device.setTime('2010-01-01T00:00:00Z');

  expect(phone.context.clock.getNow()).toBe(ACTED_AT);
});

it('warns, and applies both in order, when it resets to 2010 between Approve and Serve', async () => {
  const { phone, server } = await createPhoneWithClockError(0);
  server.advanceTime(millisecondsInHour);
  await approveReferral(phone);

  phone.device.setTime('2010-01-01T00:00:00Z');
  expect(phone.context.clock.isDeviceClockWrong()).toBe(true);
  await saveService(phone);
  await phone.sync();

  expect(server.records).toMatchObject({
    referrals: [{ status: 'served', decidedAt: server.now }],
    services: [{ applied: true, servedAt: server.now }],
  });
});
