import { addDays } from 'date-fns/addDays';

import { failNextLanguageChange } from '../../browser/support/render-error';
import { AppDriver } from './app-driver';
import type { Scenario } from './scenario';

export const visitSignIn: Scenario = async ({ app, clinic, consoleErrors, captureScreen }) => {
  consoleErrors.allow(/status of 401/);
  await captureScreen('sign-in', 'auth:tagline');
  await app.pressButton('auth:signIn');
  await captureScreen('sign-in-errors', 'common:validation.required');
  await app.fillField('auth:identifier', clinic.provider.phone);
  await app.fillField('auth:password', `${clinic.password}x`);
  await app.pressButton('auth:signIn');
  await captureScreen('sign-in-refused', 'auth:error.invalid_credentials.title');

  await app.pressButton('auth:needPassword');
  await captureScreen('password-request-code', 'auth:requestCode.intro');
  await app.pressButton('auth:requestCode.submit');
  await captureScreen('password-set', 'auth:setPassword.intro');
  await app.pressButton('auth:setPassword.submit');
  await captureScreen('password-set-errors', 'common:validation.code_format');

  await app.openPath('/no-such-page');
  await captureScreen('not-found', 'shell:notFound.title');
};

export const visitSettings: Scenario = async (context) => {
  const { page, app, clinic, consoleErrors, captureScreen } = context;
  await app.signInAndSync(clinic);
  await app.pressButton('settings:title');
  await captureScreen('settings', 'settings:version');
  await app.getText('auth:renew.title').click();
  await captureScreen('settings-renew-sheet', 'auth:renew.intro');
  await app.pressButton('common:close');
  await app.pressButton('settings:signOut.action');
  await captureScreen('settings-sign-out-dialog', 'settings:signOut.text');
  await app.pressButton('common:cancel');

  const otherLanguage = page.getByRole('radio', { checked: false });
  await otherLanguage.click();
  await failNextLanguageChange(page, consoleErrors);
  await otherLanguage.click();
  await captureScreen('render-error', 'shell:recovery.title');
};

export const visitWarnings: Scenario = async (context) => {
  const { page, app, clinic, network, consoleErrors, captureScreen } = context;
  await page.clock.setSystemTime(addDays(new Date(), 1));
  await app.signInAndSync(clinic);
  await captureScreen('home-wrong-clock', 'sync:wrongClock');

  const secondTab = new AppDriver(await page.context().newPage(), app.language);
  await secondTab.page.goto('/');
  await captureScreen('second-tab', 'shell:otherTab.title', secondTab);
  await secondTab.page.close();

  consoleErrors.allow(/status of 500/);
  const json = { error: { code: 'internal_error', message: 'The request failed.' } };
  await page.route('**/sync/pull*', (route) => route.fulfill({ status: 500, json }));
  await page.reload();
  await captureScreen('home-sync-error', 'sync:error.server.title');

  await network.blockApi();
  await page.clock.setSystemTime(addDays(new Date(), 26));
  await page.reload();
  await captureScreen('home-session-expiry', 'auth:expiry.title_other');
  await page.clock.setSystemTime(addDays(new Date(), 32));
  await page.reload();
  await captureScreen('sign-in-expired', 'auth:signedOut.expired.title');
};
