import { addHours } from 'date-fns/addHours';

import { expect, signIn, test } from './support';
import {
  confirmApproval,
  expectSynced,
  getButton,
  openSyncStatus,
  queueApproval,
  signInAndSync,
} from './support/account';

function failPushes(page, consoleErrors) {
  consoleErrors.allow(/status of 500/);
  const json = { error: { code: 'internal_error', message: 'The request failed.' } };
  return page.route('**/sync/push', (route) => route.fulfill({ status: 500, json }));
}

function getNotice(page, text) {
  return page.getByRole('status').filter({ hasText: text });
}

test.describe('the sync badge', () => {
  test('goes from Offline through Syncing to Synced', async ({ page, clinic, network }) => {
    await queueApproval(page, clinic, network);
    await expect(getButton(page, /^Offline Last sync \d\d:\d\d$/)).toBeVisible();
    const pushRoute = new Promise((resolve) => page.route('**/sync/push', resolve));

    await network.goOnline();
    await expect(getButton(page, 'Syncing')).toBeVisible();
    await (await pushRoute).continue();

    await expect(getButton(page, /^Synced at \d\d:\d\d$/)).toBeVisible();
  });

  test('names the day of a sync that was not today', async ({ page, clinic, network }) => {
    await signInAndSync(page, clinic);
    await network.blockApi();

    await page.clock.setSystemTime(addHours(new Date(), 48));
    await page.reload();

    await expect(getButton(page, /Last sync \d+ \w{3}$/)).toBeVisible();
  });

  test('opens Sync Status', async ({ page, clinic }) => {
    await signIn(page, clinic, 'en');

    await getButton(page, /^Synced at/).click();

    await expect(page.getByRole('heading', { name: 'Sync status' })).toBeVisible();
  });
});

test('each tab says Offline exactly once', async ({ page, clinic, network }) => {
  await signInAndSync(page, clinic);
  await network.goOffline();

  for (const name of ['Referrals', 'Meetings', 'Scoreboard', 'Income', 'Home']) {
    await page.getByRole('tab', { name }).click();
    await expect
      .poll(async () => (await page.getByRole('main').ariaSnapshot()).match(/^.*Offline/gm))
      .toHaveLength(1);
  }
});

test.describe('a sync error', () => {
  test('shows a banner on Home and blocks no work', async ({
    page,
    clinic,
    network,
    consoleErrors,
  }) => {
    const { patient } = await clinic.addReferral({ patient: { name: 'Abdul Karim' } });
    await queueApproval(page, clinic, network);
    await failPushes(page, consoleErrors);
    await network.goOnline();
    await expect(getNotice(page, 'The server has a problem')).toBeVisible();

    await page.getByRole('tab', { name: 'Referrals' }).click();
    await page.getByRole('button', { name: patient.name }).click();
    await confirmApproval(page);
    await getButton(page, 'Back').click();

    await expect(getButton(page, '2 waiting to sync')).toBeVisible();
  });

  test('shows a toast on another screen', async ({ page, clinic, network, consoleErrors }) => {
    await queueApproval(page, clinic, network);
    await failPushes(page, consoleErrors);
    await getButton(page, 'Settings').click();

    await network.goOnline();

    await expect(getNotice(page, 'The server has a problem')).toBeVisible();
  });

  test('is not reported while the phone is offline', async ({ page, clinic, network }) => {
    await queueApproval(page, clinic, network);
    await openSyncStatus(page);
    await getButton(page, 'Sync Now').click();
    await expect(page.getByText('The last try did not get through')).toBeVisible();

    await getButton(page, 'Back').click();

    await expect(page.getByText('Could not reach the server')).toHaveCount(0);
  });
});

test('a new conflict shows a toast that opens Sync Status', async ({ page, clinic, network }) => {
  const { id } = await queueApproval(page, clinic, network);
  await clinic.colleague.rejectReferral(id);
  await page.getByRole('tab', { name: 'Referrals' }).click();

  await network.goOnline();
  await expect(getButton(page, '1 to review')).toBeVisible();
  await getNotice(page, '1 record needs your review').click();

  await expect(page.getByRole('heading', { name: 'Needs your review (1)' })).toBeVisible();
});

test('warns about a wrong clock', async ({ page, clinic }) => {
  await page.clock.setSystemTime('2010-01-01');

  await signIn(page, clinic, 'en');

  await expectSynced(page);
  await expect(getNotice(page, "This phone's date or time is wrong")).toBeVisible();
});
