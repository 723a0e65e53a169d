import { describe, expect, it } from 'vitest';

import { createBackup, restoreBackup } from '../support/database-backup';
import { approveReferral, saveEscalation, saveService } from '../support/phone-actions';
import { buildPatient, buildReferral } from '../support/record-factories';
import { setUpServerFixture } from '../support/server-fixture';
import { deliverRequest, loseRequest } from '../support/test-network';
import { connectPhone } from './connected-phone';

const fixture = setUpServerFixture();
const INTAKE = { patients: [buildPatient()], referrals: [buildReferral()] };

/** Runs `work` and then restores the server to its state before it. */
async function loseOnServer(work) {
  const backup = await createBackup(fixture.database);
  await work();
  await restoreBackup(fixture.database, backup);
}

async function serveAndSync(phone) {
  await approveReferral(phone);
  await saveService(phone);
  await phone.sync();
}

describe('a service that the server has lost', () => {
  it('is sent again, once', async () => {
    const clinic = await fixture.createClinic();
    const phone = await connectPhone(fixture, clinic);
    await loseOnServer(() => serveAndSync(phone));
    const { services } = await phone.loadRecords();

    await phone.sync('automatic');
    await phone.sync('automatic');

    expect(await clinic.selectRows('services')).toEqual(services);
    expect(phone.device.network.pushes).toHaveLength(2);
  });

  it('goes ahead of the changes that were still unsent', async () => {
    const clinic = await fixture.createClinic();
    const phone = await connectPhone(fixture, clinic);
    await loseOnServer(() => serveAndSync(phone));
    await saveEscalation(phone);

    await phone.sync('automatic');

    expect(await clinic.selectRows('escalations')).toMatchObject([{ applied: true }]);
  });

  it("waits for the approval on a colleague's phone", async () => {
    const clinic = await fixture.createClinic();
    const approvingPhone = await connectPhone(fixture, clinic);
    const servingPhone = await connectPhone(fixture, clinic);
    await loseOnServer(async () => {
      await approveReferral(approvingPhone);
      await approvingPhone.sync();
      await servingPhone.sync();
      await saveService(servingPhone);
      await servingPhone.sync();
    });

    await servingPhone.sync();
    expect(await servingPhone.listUnsent()).toMatchObject([{ error: 'not_yet' }]);

    await approvingPhone.sync();
    await servingPhone.sync();
    expect(await clinic.selectRows('services')).toMatchObject([{ applied: true }]);
  });
});

describe('a referral that the server has lost', () => {
  async function createPhoneWithLostReferral(work = async (_phone) => {}) {
    const clinic = await fixture.createClinic({});
    const phone = await connectPhone(fixture, clinic);
    await loseOnServer(async () => {
      await clinic.sendIntake(INTAKE);
      await phone.sync();
      await work(phone);
    });
    return { clinic, phone };
  }

  it('leaves the phone if no change needs it', async () => {
    const { phone } = await createPhoneWithLostReferral();

    await phone.sync();

    expect(Object.values(await phone.loadRecords()).flat()).toEqual([]);
  });

  it('stays on screen until the new download is complete', async () => {
    const { phone } = await createPhoneWithLostReferral();
    phone.device.network.interceptNext('pull', deliverRequest, loseRequest);

    expect(await phone.sync()).toMatchObject({ error: 'network' });

    expect((await phone.loadRecords()).referrals).toHaveLength(1);
  });

  it('stays on the phone, with its patient, while a change needs it', async () => {
    const { phone } = await createPhoneWithLostReferral(serveAndSync);

    await phone.sync();

    expect(await phone.loadRecords()).toMatchObject({
      patients: [{ id: 'patient-1' }],
      referrals: [{ status: 'served' }],
      services: [{ applied: true }],
    });
  });

  it('gets its changes back once the MHV system resends it', async () => {
    const { clinic, phone } = await createPhoneWithLostReferral(serveAndSync);
    await phone.sync();

    await clinic.sendIntake(INTAKE);
    await phone.sync('automatic');

    expect(await clinic.selectRows('referrals')).toMatchObject([{ status: 'served' }]);
    expect(await phone.listUnsent()).toEqual([]);
  });
});
