import type { Page } from '@playwright/test';

import type { ConsoleErrors } from '../../browser/support/console-errors';
import type { NetworkControl } from '../../browser/support/network';
import type { ClinicFixture } from '../../support/clinic-fixture';
import type { TestClinicOptions } from '../../support/test-clinic';
import type { AppDriver } from './app-driver';

export interface ScenarioContext {
  page: Page;
  app: AppDriver;
  clinic: ClinicFixture;
  createClinic(options: TestClinicOptions): Promise<ClinicFixture>;
  network: NetworkControl;
  consoleErrors: ConsoleErrors;
  /** Waits for the message `expectedKey`, then runs the checks or saves the screenshots. */
  captureScreen(screenName: string, expectedKey: string, app?: AppDriver): Promise<void>;
}

/** Starts on Sign-in, and goes through several screens that share one setup. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
