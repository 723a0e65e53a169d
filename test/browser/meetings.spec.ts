import { addCalendarDays, getDhakaDate } from '@shanko/domain';

import { expect, test } from './support';
import { getButton, signInAndSync } from './support/account';
import { expectIncomeTotals, getIncomeRows, openTab } from './support/money-screens';

const CHANGEABLE_TEXT = 'You can change this decision until it syncs.';
const LOCKED_TEXT = 'This decision has synced and can no longer be changed.';
const REASON = 'Not held';

async function openMeetingList(page, clinic) {
  await signInAndSync(page, clinic);
  await openTab(page, 'Meetings');
}

async function openNewMeeting(page, clinic, fields = {}) {
  const meeting = await clinic.addMeeting({ topic: 'Safe water', attendees: 12, ...fields });
  await openMeetingList(page, clinic);
  await getButton(page, /Safe water/).click();
  return meeting;
}

async function approveMeeting(page, buttonName = 'Approve') {
  await getButton(page, buttonName).click();
  await getButton(page.getByRole('dialog'), 'Approve').click();
  await expect(page.getByText(/^Approved by/)).toBeVisible();
}

async function disapproveMeeting(page, buttonName = 'Disapprove') {
  await getButton(page, buttonName).click();
  await page.getByRole('radio', { name: REASON }).click();
  await getButton(page.getByRole('dialog'), 'Disapprove').click();
  await expect(page.getByText(/^Disapproved by/)).toBeVisible();
}

for (const connection of ['online', 'offline']) {
  test(
    `approving a meeting ${connection} adds approved income`,
    { tag: '@acceptance' },
    async ({ page, clinic, network }) => {
      await openNewMeeting(page, clinic);
      if (connection === 'offline') await network.goOffline();

      await approveMeeting(page);

      await getButton(page, 'Back').click();
      await openTab(page, 'Income');
      await expect(getIncomeRows(page)).toHaveText([/সালমা বেগম.*৳100.*Meeting.*Approved/]);
      await expectIncomeTotals(page, { approved: '৳100', disapproved: '৳0' });
      await network.goOnline();
      await expect
        .poll(() => clinic.listRecords('incomeEntries'))
        .toMatchObject([{ status: 'approved', amountBdt: 100 }]);
    },
  );

  test(
    `disapproving a meeting ${connection} adds disapproved income`,
    { tag: '@acceptance' },
    async ({ page, clinic, network }) => {
      await clinic.addApprovedReferral();
      await clinic.addMeeting();
      await signInAndSync(page, clinic);
      if (connection === 'offline') await network.goOffline();
      await openTab(page, 'Income');
      await expectIncomeTotals(page, { approved: '৳50', disapproved: '৳0' });

      await getIncomeRows(page).filter({ hasText: 'Meeting' }).click();
      await disapproveMeeting(page);

      await getButton(page, 'Back').click();
      await openTab(page, 'Disapproved');
      await expect(getIncomeRows(page)).toHaveText([new RegExp(`৳100.*Disapproved.*${REASON}`)]);
      await expectIncomeTotals(page, { approved: '৳50', disapproved: '৳100' });
      await network.goOnline();
      await expect
        .poll(() => clinic.listRecords('meetings'))
        .toMatchObject([{ status: 'disapproved', decisionReason: REASON }]);
    },
  );
}

test('each tab counts and lists its meetings', async ({ page, clinic }) => {
  await clinic.addMeeting();
  await clinic.addMeeting();
  const { id } = await clinic.addMeeting({
    topic: 'Nutrition',
    village: 'Charpara',
    date: '2025-03-04',
  });
  await clinic.colleague.approveMeeting(id);
  await openMeetingList(page, clinic);

  const tabs = page.getByRole('tablist', { name: 'Meeting status' }).getByRole('tab');
  await expect(tabs).toHaveText(['Pending 2', 'Approved 1', 'Disapproved 0']);
  await openTab(page, 'Approved 1');
  const rows = getButton(page, /attendees/);
  await expect(rows).toHaveCount(1);
  for (const text of ['সালমা বেগম', '4 Mar 2025', 'Charpara', 'Nutrition', '12 attendees']) {
    await expect(rows).toContainText(text);
  }
});

test('disapproving needs a reason', async ({ page, clinic }) => {
  await openNewMeeting(page, clinic);

  await getButton(page, 'Disapprove').click();
  await getButton(page.getByRole('dialog'), 'Disapprove').click();

  await expect(page.getByText('Write a reason of 5 to 300 characters.')).toBeVisible();
  expect(await clinic.listRecords('meetings')).toMatchObject([{ status: 'pending' }]);
});

test('a meeting without attendees says why it cannot be approved', async ({ page, clinic }) => {
  await openNewMeeting(page, clinic, { attendees: 0 });

  await expect(page.getByText('The report lists no attendees.')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('a future meeting says why it cannot be approved', async ({ page, clinic }) => {
  await openNewMeeting(page, clinic, { date: addCalendarDays(getDhakaDate(new Date()), 2) });

  await expect(page.getByText('Its date is in the future.')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('only the last of several unsent decisions reaches the server', async ({
  page,
  clinic,
  network,
}) => {
  const { version } = await openNewMeeting(page, clinic);
  await network.goOffline();

  await approveMeeting(page);
  await disapproveMeeting(page, 'Disapprove instead');
  await approveMeeting(page, 'Approve instead');
  await network.goOnline();

  await expect
    .poll(() => clinic.listRecords('meetings'))
    .toMatchObject([{ status: 'approved', decisionReason: null, version: version + 1 }]);
  expect(await clinic.listRecords('incomeEntries')).toMatchObject([{ status: 'approved' }]);
});

test('a decision is locked once it has synced', async ({ page, clinic, network }) => {
  await openNewMeeting(page, clinic);
  await network.goOffline();
  await approveMeeting(page);
  await expect(page.getByText(CHANGEABLE_TEXT)).toBeVisible();

  await network.goOnline();

  await expect(page.getByText(LOCKED_TEXT)).toBeVisible();
  await expect(getButton(page, /^(Approve|Disapprove)/)).toHaveCount(0);
});

test('a sync that locks the decision while a sheet is open says so', async ({
  page,
  clinic,
  network,
}) => {
  await openNewMeeting(page, clinic);
  await network.goOffline();
  await approveMeeting(page);
  await getButton(page, 'Disapprove instead').click();

  await network.goOnline();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(LOCKED_TEXT)).toBeVisible();
});

test("a colleague's decision shows its author and reason", async ({ page, clinic }) => {
  const { id } = await openNewMeeting(page, clinic);

  await clinic.colleague.disapproveMeeting(id, { decisionReason: REASON });

  await expect(page.getByText(`Disapproved by ${clinic.colleague.provider.name}`)).toBeVisible();
  await expect(page.getByText(REASON)).toBeVisible();
});
