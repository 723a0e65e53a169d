import { expect, test } from './support';
import { expectSynced, getButton, getVisibleText, signInAndSync } from './support/account';
import { failNextLanguageChange } from './support/render-error';

test('the page title and language follow the chosen language', async ({ page }) => {
  await page.goto('/');
  await expect(page).toHaveTitle('সাঁকো');

  await page.getByRole('radio', { name: 'English' }).click();

  await expect(page).toHaveTitle('Shanko');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('an unknown address leads back to Home', async ({ page, clinic }) => {
  await signInAndSync(page, clinic);
  await page.goto('/no-such-page');

  await getButton(page, 'Go to the start').click();

  await expectSynced(page);
});

test('the sitemap address is unknown, and leads to Sign-in', async ({ page }) => {
  await page.goto('/_sitemap');

  await getButton(page, 'শুরুতে ফিরে যান').click();

  await expect(getButton(page, 'সাইন ইন করুন')).toBeVisible();
});

test("a clinic's address leads to Sign-in while signed out", async ({ page }) => {
  await page.goto('/sync-status');

  await expect(getButton(page, 'সাইন ইন করুন')).toBeVisible();
});

test('a second tab opens after the first has closed', async ({ page, clinic, context }) => {
  await signInAndSync(page, clinic);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Is Shanko open in another tab?')).toBeVisible();

  await page.close();
  await getButton(secondPage, 'Reload').click();

  await expectSynced(secondPage);
});

test('the session survives a recovery from an error', async ({ page, clinic, consoleErrors }) => {
  await signInAndSync(page, clinic);
  await getButton(page, 'Settings').click();
  await failNextLanguageChange(page, consoleErrors);
  await page.getByRole('radio', { name: 'বাংলা' }).click();

  await getButton(page, 'আবার চেষ্টা করুন').click();

  await expect(getVisibleText(page, clinic.name)).toBeVisible();
});
