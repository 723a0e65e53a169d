import { expect, type Page } from '@playwright/test';

import type { ClinicFixture } from '../../support/clinic-fixture';

const LABELS = {
  bn: {
    language: 'বাংলা',
    identifier: 'মোবাইল নম্বর বা ই-মেইল',
    password: 'পাসওয়ার্ড',
    submit: 'সাইন ইন করুন',
  },
  en: {
    language: 'English',
    identifier: 'Mobile number or e-mail',
    password: 'Password',
    submit: 'Sign in',
  },
};

type Language = keyof typeof LABELS;
type Account = Pick<ClinicFixture, 'provider' | 'password'>;

/** Chooses the language on the open Sign-in screen, then fills in and submits its form. */
export async function submitSignInForm(
  page: Page,
  account: Account,
  language: Language = 'bn',
): Promise<void> {
  const labels = LABELS[language];
  await page.getByText(labels.language, { exact: true }).click();
  await page
    .getByRole('textbox', { name: labels.identifier, exact: true })
    .fill(account.provider.phone);
  await page.getByRole('textbox', { name: labels.password, exact: true }).fill(account.password);
  await page.getByRole('button', { name: labels.submit, exact: true }).click();
}

/** Opens the app, signs in as the clinic's provider and waits for Home. */
export async function signIn(
  page: Page,
  clinic: ClinicFixture,
  language: Language = 'bn',
): Promise<void> {
  await page.goto('/');
  await submitSignInForm(page, clinic, language);
  await expect(page.getByText(clinic.name).filter({ visible: true })).toBeVisible();
}
