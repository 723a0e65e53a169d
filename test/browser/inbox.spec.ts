import { subDays } from 'date-fns/subDays';

import { expect, signIn, test } from './support';
import { getPendingCard, getReferralRows } from './support/inbox';

const EMPTY_TEXT = 'No referrals yet. New referrals from your MHVs appear here after sync.';

const REFERRAL_SOURCES = {
  'the intake API': (clinic) => clinic.addReferral(),
  'a plain SQL insert': (clinic) => clinic.insertReferralBySql(),
};

/** FlashList recycles its rows, so their order in the DOM is not their order on screen. */
function listRowNamesFromTop(page) {
  return getReferralRows(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.innerText.split('\n')[0]),
  );
}

for (const [source, addReferral] of Object.entries(REFERRAL_SOURCES)) {
  test(
    `a referral from ${source} appears under Pending and on Home`,
    { tag: '@acceptance' },
    async ({ page, clinic }) => {
      await signIn(page, clinic, 'en');
      await expect(getPendingCard(page)).toContainText('0 pending referrals');

      const { patient } = await addReferral(clinic);

      await expect(getPendingCard(page)).toContainText('1 pending referral');
      await getPendingCard(page).click();
      await expect(page.getByRole('tab', { name: 'Pending 1', selected: true })).toBeVisible();
      await expect(getReferralRows(page)).toContainText([patient.name]);
    },
  );
}

test('a clinic without referrals shows the empty state', async ({ page, clinic }) => {
  await signIn(page, clinic, 'en');

  await getPendingCard(page).click();

  await expect(page.getByText(EMPTY_TEXT, { exact: true })).toBeVisible();
});

test('no count reads 0 before the first download', async ({ page, clinic }) => {
  await page.route('**/sync/pull*', (route) => route.abort('internetdisconnected'));

  await signIn(page, clinic, 'en');

  await expect(getPendingCard(page)).toHaveAccessibleName('Pending referrals Not downloaded yet');
  await expect(page.getByRole('button', { name: 'Waiting to be served' })).not.toContainText('0');
  await expect(page.getByRole('button', { name: 'Pending meetings' })).not.toContainText('0');
  await getPendingCard(page).click();
  await expect(page.getByText('Connect to the internet and sync')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Pending', exact: true })).toBeVisible();
});

test('a row shows the patient, the MHV, the reason, the urgency and the time since', async ({
  page,
  clinic,
}) => {
  const { reason } = await clinic.addReferral({
    urgency: 'urgent',
    createdAt: subDays(new Date(), 3).toISOString(),
    patient: { name: 'Jalil Mia', ageYears: 58, sex: 'male', village: 'Charpara' },
  });
  await signIn(page, clinic, 'en');

  await getPendingCard(page).click();

  await expect(getReferralRows(page)).toHaveAccessibleName(
    `Jalil Mia Urgent 58 years · Male · Charpara ${reason} ${clinic.mhvs[0].name} 3 days ago`,
  );
});

test('a new urgent referral goes above the oldest routine one', async ({ page, clinic }) => {
  await clinic.addReferral({ patient: { name: 'Newer' } });
  await clinic.addReferral({
    patient: { name: 'Older' },
    createdAt: subDays(new Date(), 2).toISOString(),
  });
  await signIn(page, clinic, 'en');
  await getPendingCard(page).click();
  await expect(getReferralRows(page)).toHaveCount(2);

  await clinic.addReferral({ patient: { name: 'Newest' }, urgency: 'urgent' });

  await expect.poll(() => listRowNamesFromTop(page)).toEqual(['Newest', 'Older', 'Newer']);
});

test("each tab counts the sample clinic's referrals of its status", async ({ page, clinic }) => {
  const { referrals } = await clinic.loadSample();
  await signIn(page, clinic, 'en');

  await getPendingCard(page).click();

  const expectedLabels = ['Pending', 'Approved', 'Served', 'Escalated', 'Rejected'].map(
    (label) =>
      `${label} ${referrals.filter(({ status }) => status === label.toLowerCase()).length}`,
  );
  const tabs = page.getByRole('tablist', { name: 'Referral status' }).getByRole('tab');
  await expect(tabs).toHaveText(expectedLabels);
});

test('scrolling loads the rows after the first page', async ({ page, clinic }) => {
  for (let index = 1; index <= 35; index++) {
    await clinic.addReferral({ patient: { name: `Patient ${index}` } });
  }
  await signIn(page, clinic, 'en');
  await getPendingCard(page).click();
  await getReferralRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Patient 35')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("Home's tile opens the Approved tab, whichever tab was open last", async ({
  page,
  clinic,
}) => {
  await clinic.addApprovedReferral();
  await signIn(page, clinic, 'en');
  const tile = page.getByRole('button', { name: '1 Waiting to be served' });
  await tile.click();
  await page.getByRole('tab', { name: 'Served 0' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await tile.click();

  await expect(page.getByRole('tab', { name: 'Approved 1', selected: true })).toBeVisible();
  await expect(getReferralRows(page)).toHaveCount(1);
});
