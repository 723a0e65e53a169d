import { expect, signIn, test } from './support';
import { getButton } from './support/account';
import {
  expectIncomeTotals,
  getIncomeRows,
  getScoreboardRows,
  openTab,
} from './support/money-screens';

/** The first MHV gets 2 approved referrals and 1 approved meeting, the second 3 approved referrals. */
async function addApprovedWork(clinic) {
  for (const mhvId of ['mhv-1', 'mhv-1', 'mhv-2', 'mhv-2', 'mhv-2']) {
    await clinic.addApprovedReferral({ mhvId });
  }
  const meeting = await clinic.addMeeting({ mhvId: 'mhv-1' });
  await clinic.colleague.approveMeeting(meeting.id);
}

async function openScoreboard(page, clinic) {
  await signIn(page, clinic, 'en');
  await openTab(page, 'Scoreboard');
}

test(
  'two referrals and a meeting rank above three referrals',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    await addApprovedWork(clinic);

    await openScoreboard(page, clinic);

    await expect(getScoreboardRows(page)).toHaveText([/^1সালমা বেগম7Score/, /^2রফিকুল ইসলাম6Score/]);
  },
);

test(
  'a clinic without activity shows the empty state',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    await openScoreboard(page, clinic);

    await expect(page.getByRole('heading', { name: /^No activity in/ })).toBeVisible();
  },
);

test('a clinic without MHVs says so', async ({ page, createClinic }) => {
  await openScoreboard(page, await createClinic({ mhvs: [] }));

  await expect(page.getByRole('heading', { name: 'No MHVs yet' })).toBeVisible();
});

test("a profile explains the MHV's income", async ({ page, clinic }) => {
  await addApprovedWork(clinic);
  const referral = await clinic.addReferral();
  await clinic.colleague.rejectReferral(referral.id, { rejectReason: 'Referred twice' });
  await openScoreboard(page, clinic);

  await getButton(page, /^Rank 1: সালমা/).click();

  await expect(page.getByRole('group', { name: 'How the income adds up' })).toHaveText(
    /2 referrals × ৳50৳100.*1 meeting × ৳100৳100.*Total approved৳200.*৳50.Disapproved \(1\)/,
  );
  await expect(getIncomeRows(page)).toHaveText([/Reason: Referred twice/]);
});

test("income opens with the profile's MHV and month every time", async ({ page, clinic }) => {
  await addApprovedWork(clinic);
  await clinic.addApprovedReferral({ mhvId: 'mhv-2', createdAt: '2025-03-04T06:00:00.000Z' });
  await openScoreboard(page, clinic);
  const monthPicker = page.getByRole('combobox', { name: 'Month' });
  await monthPicker.selectOption('2025-03');
  await getButton(page, /^Rank 1: রফিকুল/).click();

  await getButton(page, 'See income entries').click();
  await expectIncomeTotals(page, { approved: '৳50', disapproved: '৳0' });
  await monthPicker.selectOption({ index: 0 });
  await expectIncomeTotals(page, { approved: '৳150', disapproved: '৳0' });
  await getButton(page, 'Back').click();
  await getButton(page, 'See income entries').click();

  await expect(monthPicker).toHaveValue('2025-03');
  await expectIncomeTotals(page, { approved: '৳50', disapproved: '৳0' });
});

test('scores, totals and the sync time use Bangla digits throughout', async ({ page, clinic }) => {
  async function expectBanglaDigits(expectedText: RegExp) {
    const body = page.locator('body');
    await expect(body).toContainText(expectedText, { useInnerText: true });
    await expect(body).not.toContainText(/[0-9]/, { useInnerText: true });
  }
  await addApprovedWork(clinic);
  await clinic.addMeeting();

  await signIn(page, clinic);
  await expectBanglaDigits(/[০-৯]{2}:[০-৯]{2}[^]*৳৩৫০ অনুমোদিত/);
  await openTab(page, 'বৈঠক');
  await expectBanglaDigits(/১২ জন/);
  await getButton(page, /১২ জন/).click();
  await expectBanglaDigits(/৪৫ মিনিট/);
  await getButton(page, 'ফিরে যান').click();
  await openTab(page, 'আয়');
  await expectBanglaDigits(/৳১০০[^]*মোট অনুমোদিত\s+৳৩৫০/);
  await openTab(page, 'স্কোরবোর্ড');
  await expectBanglaDigits(/৭\s+স্কোর/);
  await getButton(page, /^অবস্থান ১/).click();
  await expect(page.getByRole('radio', { name: /স্কোর ৭/ })).toBeChecked();
  await expectBanglaDigits(/০১৩০০-০০০১০১/);
});
