import { startAppServer } from '../support/app-server';
import { test as baseTest, expect, submitSignInForm } from './support';
import { getScoreboardRows, openTab } from './support/money-screens';

const JANUARY_31 = new Date('2026-01-31T17:00:00+06:00');
// Still 31 January in UTC and in the browser's time zone.
const FEBRUARY_1 = new Date('2026-02-01T05:00:00+06:00');

const test = baseTest.extend({
  appServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const appServer = await startAppServer({ clock: { now: () => JANUARY_31 } });
      await provide(appServer);
      await appServer.close();
    },
    { scope: 'worker' },
  ],
});

test('resuming on 1 February opens February and leaves January intact', async ({
  page,
  clinic,
  network,
}) => {
  await clinic.addApprovedReferral({ createdAt: JANUARY_31.toISOString() });
  // The app loads first, because Playwright's fake Date cannot be subclassed as date-fns needs.
  await page.goto('/');
  await page.clock.setSystemTime(JANUARY_31);
  await submitSignInForm(page, clinic, 'en');
  await openTab(page, 'Scoreboard');
  const januaryRows = [/\D2Score/, /\D0Score/];
  await expect(getScoreboardRows(page)).toHaveText(januaryRows);
  await network.goOffline();

  await page.clock.setSystemTime(FEBRUARY_1);
  await page.locator('body').dispatchEvent('visibilitychange');

  await expect(page.getByRole('heading', { name: 'No activity in February 2026' })).toBeVisible();
  await page.getByRole('combobox', { name: 'Month' }).selectOption({ label: 'January 2026' });
  await expect(getScoreboardRows(page)).toHaveText(januaryRows);
});
