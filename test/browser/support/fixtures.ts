import { test as baseTest, expect } from '@playwright/test';

import { startAppServer, type AppServer } from '../../support/app-server';
import { createClinicFixture, type ClinicFixture } from '../../support/clinic-fixture';
import type { TestClinicOptions } from '../../support/test-clinic';
import { collectConsoleErrors, type ConsoleErrors } from './console-errors';
import { createNetworkControl, type NetworkControl } from './network';

interface TestFixtures {
  /** A new clinic with no referrals or meetings. */
  clinic: ClinicFixture;
  /** For a second clinic, or one with other MHVs. */
  createClinic(options?: TestClinicOptions): Promise<ClinicFixture>;
  network: NetworkControl;
  consoleErrors: ConsoleErrors;
}

interface WorkerFixtures {
  appServer: AppServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  appServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const appServer = await startAppServer({ logger: { level: 'error' } });
      await provide(appServer);
      await appServer.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appServer }, provide) => provide(appServer.url),
  createClinic: ({ appServer }, provide) =>
    provide((options) => createClinicFixture(appServer, options)),
  clinic: async ({ createClinic }, provide) => provide(await createClinic()),
  network: async ({ context }, provide) => provide(await createNetworkControl(context)),
  consoleErrors: [
    async ({ context }, provide) => {
      const consoleErrors = collectConsoleErrors(context);
      await provide(consoleErrors);
      expect(consoleErrors.listUnexpected(), 'console errors and page errors').toEqual([]);
    },
    { auto: true },
  ],
});
