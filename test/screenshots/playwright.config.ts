import { defineConfig } from '@playwright/test';

import browserTestConfig from '../../playwright.config';

export default defineConfig(browserTestConfig, {
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../browser/support/global-setup.ts',
  workers: 1,
  timeout: 300_000,
});
