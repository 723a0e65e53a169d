import { expect, it } from 'vitest';

import { loadSyncSummary } from '../../mobile/services/sync/sync-summary';
import { approveReferral, saveService } from '../support/phone-actions';
import { buildRecords } from '../support/record-factories';
import { createSyncedPhone } from '../support/synced-phone';

/** Returns false once `killedStepIndex` is beyond the cycle's last step. */
async function killDuringSync(phone, killedStepIndex) {
  let stepIndex = 0;
  phone.device.onStep = () => {
    if (stepIndex === killedStepIndex) phone.kill();
    stepIndex += 1;
  };
  await phone.sync();
  phone.device.onStep = () => {};
  return stepIndex > killedStepIndex;
}

it('a sync that is killed before any one statement or message completes after a restart', async () => {
  let wasKilled = true;
  for (let stepIndex = 0; wasKilled; stepIndex += 1) {
    const { phone, server } = await createSyncedPhone({ ...buildRecords(), pageSize: 3 });
    await approveReferral(phone);
    await saveService(phone);

    wasKilled = await killDuringSync(phone, stepIndex);
    await phone.restart();
    expect((await phone.loadRecords()).referrals).toMatchObject([{ status: 'served' }]);
    await phone.sync();

    expect(server.records.services).toHaveLength(1);
    expect(server.records).toMatchObject(await phone.loadRecords());
    expect(await loadSyncSummary(phone.context)).toMatchObject({ unsentCount: 0, reviewCount: 0 });
    phone.close();
  }
});
