import { getReferralNumber } from '@shanko/domain';

import { expect, signIn, test } from './support';
import { getPendingCard, getReferralRows } from './support/inbox';

async function openInbox(page, clinic) {
  await signIn(page, clinic, 'en');
  await getPendingCard(page).click();
}

test.beforeEach(async ({ clinic }) => {
  await clinic.addReferral({ patient: { name: 'Rahima Khatun' } });
  await clinic.addServedReferral({ patient: { name: 'Jalil Mia' } });
});

test('a search leads to a match under another tab', async ({ page, clinic }) => {
  await openInbox(page, clinic);

  await page.getByRole('searchbox').fill('jalil');
  await expect(page.getByRole('tab', { name: 'Pending 0' })).toBeVisible();
  await page.getByRole('button', { name: 'Served 1 match' }).click();

  await expect(getReferralRows(page)).toContainText('Jalil Mia');
});

test('a near spelling is found and marked', async ({ page, clinic }) => {
  await openInbox(page, clinic);

  await page.getByRole('searchbox').fill('rohima');

  await expect(getReferralRows(page)).toContainText(/Rahima Khatun.*Similar spelling/);
});

test('a referral is found by its number', async ({ page, clinic }) => {
  const { id } = await clinic.addReferral({ patient: { name: 'Sumon Das' } });
  await openInbox(page, clinic);

  await page.getByRole('searchbox').fill(getReferralNumber(id));

  await expect(getReferralRows(page)).toHaveText([/Sumon Das/]);
});

test('a search without a match says when the phone last synced', async ({ page, clinic }) => {
  await openInbox(page, clinic);

  await page.getByRole('searchbox').fill('Tanvir');

  await expect(page.getByRole('heading', { name: 'No match in any tab' })).toBeVisible();
  await expect(page.getByText(/Last sync at \d\d:\d\d/)).toBeVisible();
});

test('a search is kept while a result is open', async ({ page, clinic }) => {
  await openInbox(page, clinic);
  await page.getByRole('searchbox').fill('rahima');

  await getReferralRows(page).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('rahima');
});

test('an earlier search does not hide the referrals that Home counts', async ({ page, clinic }) => {
  await openInbox(page, clinic);
  await page.getByRole('searchbox').fill('Tanvir');
  await expect(page.getByText('No match in any tab')).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await getPendingCard(page).click();

  await expect(getReferralRows(page)).toContainText('Rahima Khatun');
});

test("fast typing over 5,000 patients leaves only the last query's results", async ({
  page,
  clinic,
}) => {
  // Downloading this clinic into the browser takes minutes on a busy machine.
  test.setTimeout(600_000);
  await clinic.loadSample({ patientCount: 5000, referralCount: 5000 });
  await clinic.addReferral({ patient: { name: 'মোছাঃ চন্দ্রাবতী' } });
  await openInbox(page, clinic);
  await page.getByText('Synced at').last().waitFor({ timeout: 0 });

  await page.getByRole('searchbox').pressSequentially('মোছাঃ চন্দ্রাবতী');

  await expect(page.getByRole('tab', { name: 'Served 0' })).toBeVisible();
  await expect(getReferralRows(page)).toHaveText([/মোছাঃ চন্দ্রাবতী/]);
});
