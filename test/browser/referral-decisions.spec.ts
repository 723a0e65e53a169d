import { expect, signIn, startTapCounter, test } from './support';
import { getReferralRows, openFirstPendingReferral } from './support/inbox';

let referralId;

async function openSheet(page, action) {
  await openFirstPendingReferral(page);
  await page.getByRole('button', { name: action, exact: true }).click();
}

function getSheetButton(page, name) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

function getReasonField(page) {
  return page.getByRole('textbox', { name: 'Reason' });
}

function pollServerReferral(clinic) {
  return expect.poll(() => clinic.getRecord('referrals', referralId));
}

// The network fixture must exist before the app loads.
test.beforeEach(async ({ page, clinic, network }) => {
  await network.goOnline();
  ({ id: referralId } = await clinic.addReferral());
  await signIn(page, clinic, 'en');
  await expect(page.getByText('1 pending referral')).toBeVisible();
});

test(
  'an offline approval counts as unsynced, and syncs once back online',
  { tag: '@acceptance' },
  async ({ page, clinic, network }) => {
    await network.goOffline();

    await openSheet(page, 'Approve');
    await getSheetButton(page, 'Approve').click();

    await expect(page.getByText('Approved', { exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(page.getByRole('button', { name: '1 Unsynced change' })).toBeVisible();
    expect(await clinic.getRecord('referrals', referralId)).toMatchObject({ status: 'pending' });

    await network.goOnline();

    await expect(page.getByRole('button', { name: '0 Unsynced changes' })).toBeVisible();
    await pollServerReferral(clinic).toMatchObject({
      status: 'approved',
      decidedBy: clinic.provider.id,
    });
  },
);

test('the row of an unsent approval is marked', async ({ page, network }) => {
  await network.goOffline();
  await openSheet(page, 'Approve');
  await getSheetButton(page, 'Approve').click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Approved 1' }).click();

  await expect(getReferralRows(page)).toContainText('Saved on this phone');
});

test(
  'rejecting without a reason shows an error and changes nothing',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    await openSheet(page, 'Reject');

    await getSheetButton(page, 'Reject').click();

    await expect(page.getByRole('alert')).toHaveText('Write a reason of 5 to 300 characters.');
    await getSheetButton(page, 'Close').click();
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
    expect(await clinic.getRecord('referrals', referralId)).toMatchObject({ status: 'pending' });
  },
);

test('approving takes 4 taps from Home', async ({ page, clinic }) => {
  const getTapCount = await startTapCounter(page);

  await openSheet(page, 'Approve');
  await getSheetButton(page, 'Approve').click();

  await expect(page.getByText('Referral approved')).toBeVisible();
  await pollServerReferral(clinic).toMatchObject({ status: 'approved' });
  expect(await getTapCount()).toBe(4);
});

test('rejecting for a common reason takes 5 taps from Home', async ({ page, clinic }) => {
  const getTapCount = await startTapCounter(page);

  await openSheet(page, 'Reject');
  await page.getByRole('radio', { name: 'Sent twice' }).click();
  await getSheetButton(page, 'Reject').click();

  await expect(page.getByText('Referral rejected')).toBeVisible();
  await pollServerReferral(clinic).toMatchObject({
    status: 'rejected',
    rejectReason: 'Sent twice',
  });
  expect(await getTapCount()).toBe(5);
});

for (const [label, route] of [
  ['Approve and serve now', 'serve'],
  ['Approve and escalate', 'escalate'],
]) {
  test(`"${label}" approves the referral and opens its form`, async ({ page, clinic }) => {
    await openSheet(page, 'Approve');

    await getSheetButton(page, label).click();

    await expect(page).toHaveURL(`/referral/${referralId}/${route}`);
    await pollServerReferral(clinic).toMatchObject({ status: 'approved' });
  });
}

test('a typed reason survives closing the sheet', async ({ page }) => {
  await openSheet(page, 'Reject');
  await getReasonField(page).fill('রোগী ঢাকায় চলে গেছেন');

  await getSheetButton(page, 'Close').click();
  await page.getByRole('button', { name: 'Reject' }).click();

  await expect(getReasonField(page)).toHaveValue('রোগী ঢাকায় চলে গেছেন');
});

test('a common reason is added to typed text', async ({ page }) => {
  await openSheet(page, 'Reject');
  await getReasonField(page).fill('Seen on Monday');

  await page.getByRole('radio', { name: 'Sent twice' }).click();

  await expect(getReasonField(page)).toHaveValue('Seen on Monday; Sent twice');
});

test("the Approve sheet closes when a colleague's rejection arrives", async ({ page, clinic }) => {
  await openSheet(page, 'Approve');

  await clinic.colleague.rejectReferral(referralId);

  await expect(page.getByText(`Rejected by ${clinic.colleague.provider.name}`)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
