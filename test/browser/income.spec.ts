import { expect, signIn, test } from './support';
import { getButton } from './support/account';
import {
  expectIncomeTotals,
  getIncomeRows,
  getScoreboardRows,
  openTab,
} from './support/money-screens';

async function openIncome(page, clinic) {
  await signIn(page, clinic, 'en');
  await openTab(page, 'Income');
}

test('the MHV filter narrows the rows and the totals', async ({ page, clinic }) => {
  await clinic.addApprovedReferral({ mhvId: 'mhv-1' });
  await clinic.addApprovedReferral({ mhvId: 'mhv-2' });
  await openIncome(page, clinic);
  const mhvPicker = page.getByRole('combobox', { name: 'MHV' });

  await mhvPicker.selectOption('mhv-2');
  await expect(getIncomeRows(page)).toHaveText([/রফিকুল ইসলাম/]);
  await expectIncomeTotals(page, { approved: '৳50', disapproved: '৳0' });

  await mhvPicker.selectOption({ label: 'All MHVs' });
  await expectIncomeTotals(page, { approved: '৳100', disapproved: '৳0' });
});

test("Home's tile opens the total that it shows, whatever was filtered before", async ({
  page,
  clinic,
}) => {
  await clinic.addApprovedReferral({ mhvId: 'mhv-1' });
  await clinic.addMeeting({ mhvId: 'mhv-2', date: '2025-03-04' });
  await openIncome(page, clinic);
  await page.getByRole('combobox', { name: 'Month' }).selectOption('2025-03');
  await page.getByRole('combobox', { name: 'MHV' }).selectOption('mhv-2');
  await expectIncomeTotals(page, { approved: '৳0', disapproved: '৳0' });

  await openTab(page, 'Home');
  await getButton(page, 'Income ৳50 approved').click();

  await expectIncomeTotals(page, { approved: '৳50', disapproved: '৳0' });
});

test('a row opens its referral', async ({ page, clinic }) => {
  const referral = await clinic.addReferral();
  await openIncome(page, clinic);

  await getIncomeRows(page).click();

  await expect(page.getByText(referral.reason)).toBeVisible();
});

test('an entry without a rate is marked and left out of the totals', async ({ page, clinic }) => {
  const meeting = await clinic.addMeeting({ date: '2019-12-31' });
  await clinic.colleague.approveMeeting(meeting.id);
  await openIncome(page, clinic);

  await page.getByRole('combobox', { name: 'Month' }).selectOption('2019-12');

  await expect(getIncomeRows(page)).toHaveText([/Rate not set/]);
  await expect(page.getByText('Totals leave out 1 entry whose rate is not set.')).toBeVisible();
});

test('totals say that they are incomplete until the history has downloaded', async ({
  page,
  clinic,
}) => {
  await clinic.addApprovedReferral();
  await clinic.addServedReferral();
  await page.route(/sync\/pull\?.*since=/, (route) => route.abort('internetdisconnected'));
  const notice = page.getByRole('status').filter({ hasText: /incomplete/ });

  await openIncome(page, clinic);
  await expect(notice).toBeVisible();
  await openTab(page, 'Scoreboard');
  await expect(notice).toBeVisible();
  await getScoreboardRows(page).first().click();
  await expect(getButton(page, 'See income entries')).toBeVisible();
  await expect(notice).toBeVisible();
});
