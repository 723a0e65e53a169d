import { expect, it, onTestFinished } from 'vitest';

import { createHttpApi } from '../../mobile/lib/http/http-api';
import { loadSyncState } from '../../mobile/services/sync/sync-state';
import { startCaptivePortal } from '../support/loopback-server';
import { approveReferral } from '../support/phone-actions';
import { buildRecords } from '../support/record-factories';
import { createSyncedPhone } from '../support/synced-phone';

it.each([200, 302, 401, 403])(
  'HTML with status %i keeps the outbox, cursor and session',
  async (status) => {
    const portal = await startCaptivePortal();
    onTestFinished(portal.close);
    const { phone, server } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    const syncState = await loadSyncState(phone.context.database);
    Object.assign(server.api, createHttpApi(`${portal.url}/${status}`));

    expect(await phone.sync()).toMatchObject({ error: 'network' });

    expect(phone.isSignedIn).toBe(true);
    expect(await phone.listUnsent()).toMatchObject([{ status: 'queued', attempts: 1 }]);
    expect(await loadSyncState(phone.context.database)).toEqual(syncState);
  },
);
