import type { Locator, Page } from '@playwright/test';

// These helpers expect the app in English.

export function getPendingCard(page: Page): Locator {
  return page.getByRole('button', { name: /pending referral/i });
}

export function getReferralRows(page: Page): Locator {
  return page.getByRole('button', { name: /\b(Routine|Urgent)\b/ });
}

/** From Home. */
export async function openFirstPendingReferral(page: Page): Promise<void> {
  await getPendingCard(page).click();
  await getReferralRows(page).first().click();
}
