import { expect, it } from 'vitest';

import { releaseHeldChanges } from '../../mobile/services/sync/outbox-review';
import { approveReferral } from '../support/phone-actions';
import { setUpServerFixture } from '../support/server-fixture';
import { getCredentials, insertTestProvider } from '../support/test-clinic';
import { connectPhone } from './connected-phone';

const fixture = setUpServerFixture();

it('every usual form of a phone number signs in to one account', async () => {
  const clinic = await fixture.createClinic({}, { provider: { phone: '+8801300000000' } });
  const phone = await connectPhone(fixture, clinic);

  for (const identifier of ['01300000000', '+880 1300-000000', '০১৩০০০০০০০০']) {
    await phone.signOut();
    await phone.signIn({ identifier, password: clinic.password });
    expect(phone.context.providerId).toBe(clinic.provider.id);
  }
});

it("unsent changes are hidden, kept and not sent while another clinic's provider is signed in", async () => {
  const clinic = await fixture.createClinic();
  const otherClinic = await fixture.createClinic({});
  const phone = await connectPhone(fixture, clinic);
  await approveReferral(phone);
  await phone.signOut();

  await phone.signIn(getCredentials(otherClinic));
  await phone.sync();
  expect(await phone.listUnsent()).toEqual([]);
  expect((await phone.loadRecords()).referrals).toEqual([]);
  expect(phone.device.network.pushes).toEqual([]);

  await phone.signIn(getCredentials(clinic));
  expect(await phone.listUnsent()).toMatchObject([{ status: 'queued' }]);
});

it("a colleague can send a transferred provider's changes under that provider's name", async () => {
  const clinic = await fixture.createClinic();
  const colleague = await insertTestProvider(fixture.database, { clinicId: clinic.clinicId });
  const phone = await connectPhone(fixture, clinic);
  await approveReferral(phone);
  await clinic.updateProvider({ clinicId: (await fixture.createClinic()).clinicId });
  await phone.sync();
  expect(phone.authState.lastSignOut).toMatchObject({ reason: 'forbidden' });

  await phone.signIn(getCredentials(colleague));
  const [{ change }] = await phone.listUnsent();
  await releaseHeldChanges(phone.context, [change.id]);
  await phone.sync();

  expect(await clinic.selectRows('referrals')).toMatchObject([{ decidedBy: clinic.provider.id }]);
});
