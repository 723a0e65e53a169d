import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './account';

// Steps and locators of Meetings, Scoreboard, Income and MHV Profile, in English.

export function openTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function getScoreboardRows(page: Page): Locator {
  return getButton(page, /^Rank \d/);
}

export function getIncomeRows(page: Page): Locator {
  return getButton(page, /(Referral|Meeting) · /);
}

export async function expectIncomeTotals(
  page: Page,
  totals: { approved: string; disapproved: string },
): Promise<void> {
  for (const [status, amount] of Object.entries(totals)) {
    const name = `Total ${status}`;
    await expect(page.getByRole('group', { name, exact: true })).toHaveText(name + amount);
  }
}
