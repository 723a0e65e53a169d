import { expect, type Locator, type Page } from '@playwright/test';

import type { ClinicFixture } from '../../support/clinic-fixture';
import { getPendingCard, getReferralRows } from './inbox';
import { signIn } from './sign-in';

// These helpers expect the app in English.

export function getButton(page: Page | Locator, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page | Locator, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getOption(page: Page | Locator, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Signs in, then opens the first referral of an inbox tab. */
export async function signInAndOpenReferral(
  page: Page,
  clinic: ClinicFixture,
  tab = 'Approved',
): Promise<void> {
  await signIn(page, clinic, 'en');
  await expect(page.getByText(/^Synced at/)).toBeVisible();
  await getPendingCard(page).click();
  await page.getByRole('tab', { name: tab }).click();
  await getReferralRows(page).first().click();
}

export async function signInAndOpenServeForm(page: Page, clinic: ClinicFixture): Promise<void> {
  await signInAndOpenReferral(page, clinic);
  await getButton(page, 'Serve').click();
}

export async function fillRequiredServiceFields(page: Page): Promise<void> {
  await getField(page, 'Diagnosis').fill('Seasonal illness');
  await getField(page, 'Treatment given').fill('Examined');
}

export async function addMedicine(page: Page, name: string, days: string): Promise<void> {
  await getButton(page, 'Add medicine').click();
  await getField(page, 'Medicine name').last().fill(name);
  await getOption(page, '1+1+1').last().click();
  await getField(page, 'Days').last().fill(days);
}

export function pollServerRecords(
  clinic: ClinicFixture,
  table: Parameters<ClinicFixture['listRecords']>[0],
) {
  return expect.poll(() => clinic.listRecords(table));
}
