import { expect, type Locator, type Page } from '@playwright/test';

import type { ClinicFixture, ReferralWithPatient } from '../../support/clinic-fixture';
import type { NetworkControl } from './network';
import { signIn } from './sign-in';

// These steps use the English labels.

export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function expectSynced(page: Page): Promise<void> {
  await expect(getButton(page, /^Synced at/)).toBeVisible();
}

export async function signInAndSync(page: Page, clinic: ClinicFixture): Promise<void> {
  await signIn(page, clinic, 'en');
  await expectSynced(page);
}

/** From a detail screen that was opened on a tab. */
export async function returnHome(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
}

/** From Home. */
export async function openSyncStatus(page: Page): Promise<void> {
  await getButton(page, /Unsynced change/).click();
}

/** On the detail screen of a pending referral or meeting. */
export async function confirmApproval(page: Page): Promise<void> {
  await getButton(page, 'Approve').click();
  await getButton(page.getByRole('dialog'), 'Approve').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Signs in and approves a new referral offline. Ends on Home, still offline. */
export async function queueApproval(
  page: Page,
  clinic: ClinicFixture,
  network: NetworkControl,
): Promise<ReferralWithPatient> {
  const referral = await clinic.addReferral();
  await signInAndSync(page, clinic);
  await network.goOffline();
  await page.getByRole('tab', { name: 'Referrals' }).click();
  await page.getByRole('button', { name: referral.patient.name }).click();
  await confirmApproval(page);
  await returnHome(page);
  return referral;
}

/** From Home. */
export async function confirmSignOut(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();
}

export async function expectSignInScreen(page: Page): Promise<void> {
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await confirmSignOut(page);
  await expectSignInScreen(page);
}
