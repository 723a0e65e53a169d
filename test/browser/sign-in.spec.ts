import { toBanglaDigits } from '@shanko/domain';

import { setProviderDisabled } from '../../server/admin/providers';
import { SIGN_IN_THROTTLE } from '../../server/auth/throttle';
import { expect, submitSignInForm, test } from './support';
import { expectSynced, getButton } from './support/account';

test.beforeEach(({ page }) => page.goto('/'));

test('starts in Bangla and remembers a switch to English', async ({ page }) => {
  await expect(page.getByRole('radio', { name: 'বাংলা' })).toBeChecked();

  await page.getByRole('radio', { name: 'English' }).click();
  await page.reload();

  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('signs in with Bangla digits, using only the keyboard', async ({ page, clinic }) => {
  await page
    .getByRole('textbox', { name: 'মোবাইল নম্বর বা ই-মেইল' })
    .fill(toBanglaDigits(clinic.provider.phone));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'পাসওয়ার্ড' })).toBeFocused();
  await page.keyboard.insertText(clinic.password);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: clinic.name })).toBeVisible();
});

test('marks both empty fields', async ({ page }) => {
  await getButton(page, 'সাইন ইন করুন').click();

  await expect(page.getByText('এই ঘরটি পূরণ করুন।')).toHaveCount(2);
});

test('explains a wrong password', async ({ page, clinic, consoleErrors }) => {
  consoleErrors.allow(/status of 401/);

  await submitSignInForm(page, { ...clinic, password: `${clinic.password}x` }, 'en');

  await expect(page.getByRole('alert')).toContainText('These details do not match');
});

test('says how long to wait after too many tries', async ({
  page,
  clinic,
  request,
  consoleErrors,
}) => {
  consoleErrors.allow(/status of 429/);
  const data = { identifier: clinic.provider.phone, password: `${clinic.password}x` };
  for (let attempt = 0; attempt < SIGN_IN_THROTTLE.maxAttempts; attempt++) {
    await request.post('/api/v1/auth/sign-in', { data });
  }

  await submitSignInForm(page, clinic, 'en');

  await expect(page.getByRole('alert')).toContainText(
    `Wait ${SIGN_IN_THROTTLE.windowMs / 60_000} minutes`,
  );
});

test('explains a disabled account', async ({ page, clinic, consoleErrors }) => {
  consoleErrors.allow(/status of 403/);
  await setProviderDisabled(clinic.database, clinic.provider.id, true);

  await submitSignInForm(page, clinic, 'en');

  await expect(page.getByRole('alert')).toContainText('This account is turned off');
});

test('retries an unreachable server with what was typed', async ({ page, clinic, network }) => {
  await network.blockApi();
  await submitSignInForm(page, clinic, 'en');
  await expect(page.getByRole('alert')).toContainText('The server did not answer');

  await network.goOnline();
  await getButton(page, 'Try again').click();

  await expectSynced(page);
});

test('gives up on a server that does not answer', async ({ page, clinic }) => {
  await page.clock.install();
  await page.route('**/auth/sign-in', () => {});
  const signInRequest = page.waitForRequest('**/auth/sign-in');
  await submitSignInForm(page, clinic, 'en');
  await signInRequest;

  await page.clock.fastForward('00:30');

  await expect(page.getByRole('alert')).toContainText('The internet is off or too slow');
});
