import type { Page } from '@playwright/test';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../../mobile/i18n/languages';
import { expect, test } from '../../browser/support';
import { PHONE_CONTEXT_OPTIONS } from '../../support/chromium';
import { resizeViewport, waitForStableDom } from '../viewport';
import { visitSettings, visitSignIn, visitWarnings } from './account';
import { AppDriver } from './app-driver';
import { visitCareForms } from './care-forms';
import { visitClinicWithoutMhvs, visitEmptyClinic, visitFirstDownload } from './missing-data';
import { visitMeetings, visitMonthTotals } from './mhv-work';
import { visitReferralDetails, visitReferralLists } from './referrals';
import type { Scenario } from './scenario';
import { visitConflicts, visitHeldChanges, visitOfflineWork } from './sync';

const SCENARIOS: Record<string, Scenario> = {
  'sign-in and passwords': visitSignIn,
  settings: visitSettings,
  'warnings and errors': visitWarnings,
  'referral lists': visitReferralLists,
  'referral details': visitReferralDetails,
  'care forms': visitCareForms,
  meetings: visitMeetings,
  'month totals': visitMonthTotals,
  'an empty clinic': visitEmptyClinic,
  'a clinic without MHVs': visitClinicWithoutMhvs,
  'the first download': visitFirstDownload,
  'offline work': visitOfflineWork,
  'conflicts and a refusal': visitConflicts,
  'held changes': visitHeldChanges,
};

export interface OpenScreen {
  page: Page;
  language: Language;
  screenName: string;
}

/** Defines a test for each scenario and language, which calls `inspectScreen` on each screen. */
export function defineCatalogueTests(inspectScreen: (screen: OpenScreen) => Promise<void>): void {
  for (const language of LANGUAGES) {
    for (const [title, runScenario] of Object.entries(SCENARIOS)) {
      test(`${title} (${language})`, async ({
        page,
        clinic,
        createClinic,
        network,
        consoleErrors,
      }) => {
        const app = new AppDriver(page, language);

        async function captureScreen(screenName: string, expectedKey: string, target = app) {
          await target.expectText(expectedKey);
          await expect(target.getControl('progressbar', 'common:loading')).toBeHidden();
          await target.page.mouse.move(0, 0); // A phone shows no hover state.
          await waitForStableDom(target.page);
          await inspectScreen({ page: target.page, language, screenName });
          await resizeViewport(target.page, PHONE_CONTEXT_OPTIONS.viewport);
        }

        await page.goto('/');
        await page.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
        await runScenario({
          page,
          app,
          clinic,
          createClinic,
          network,
          consoleErrors,
          captureScreen,
        });
      });
    }
  }
}
