import { expect, it, onTestFinished, vi } from 'vitest';

import { connectSocket } from '../../mobile/lib/http/realtime';
import { approveMeeting, approveReferral, saveService } from '../support/phone-actions';
import { buildMeeting, buildPatient, buildReferral } from '../support/record-factories';
import { POLL_OPTIONS, setUpServerFixture } from '../support/server-fixture';
import { connectPhone } from './connected-phone';

const fixture = setUpServerFixture();

it('a follow-up date keeps its day when the server moves from UTC to Dhaka', async () => {
  onTestFinished(() => void vi.unstubAllEnvs());
  const clinic = await fixture.createClinic();
  const phone = await connectPhone(fixture, clinic);
  await approveReferral(phone);
  await saveService(phone, 'referral-1', { followUpDate: '2027-03-01' });

  for (const timeZone of ['UTC', 'Asia/Dhaka']) {
    vi.stubEnv('TZ', timeZone);
    await phone.sync();
    const newPhone = await connectPhone(fixture, clinic);
    const { services } = await newPhone.loadRecords();
    expect(services).toMatchObject([{ followUpDate: '2027-03-01' }]);
    expect((await phone.loadRecords()).services).toEqual(services);
  }
});

it('an approved meeting has one income entry after the push and the pull', async () => {
  const clinic = await fixture.createClinic({});
  await clinic.sendIntake({ meetings: [buildMeeting()] });
  const phone = await connectPhone(fixture, clinic);

  await approveMeeting(phone);
  await phone.sync();

  const { incomeEntries } = await phone.loadRecords();
  expect(incomeEntries).toMatchObject([{ status: 'approved', amountBdt: 100 }]);
  expect(await clinic.selectRows('incomeEntries')).toEqual(incomeEntries);
});

it("a new referral reaches the phone through the app's socket client", async () => {
  const clinic = await fixture.createClinic({});
  const connectRealtime = (token) => connectSocket(fixture.testServer.url, token);
  const phone = await connectPhone(fixture, clinic, { connectRealtime });
  // Connecting triggers a pull of its own, which must not be the one that finds the referral.
  await expect.poll(() => phone.device.network.pulls, POLL_OPTIONS).toHaveLength(2);
  await phone.sync();

  await clinic.sendIntake({ patients: [buildPatient()], referrals: [buildReferral()] });

  await expect
    .poll(async () => (await phone.loadRecords()).referrals, POLL_OPTIONS)
    .toHaveLength(1);
});
