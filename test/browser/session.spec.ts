import { getReferralNumber } from '@shanko/domain';
import { addHours } from 'date-fns/addHours';

import { setProviderDisabled, signOutProvider } from '../../server/admin/providers';
import { expect, submitSignInForm, test } from './support';
import {
  confirmSignOut,
  expectSignInScreen,
  expectSynced,
  getButton,
  getVisibleText,
  openSyncStatus,
  queueApproval,
  signInAndSync,
  signOut,
} from './support/account';

async function restartAfterDays(page, network, dayCount) {
  await network.blockApi();
  await page.clock.setSystemTime(addHours(new Date(), dayCount * 24));
  await page.goto('/');
}

function fillStorage(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
}

async function submitRenewal(page, password) {
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await getButton(page, 'Renew').click();
}

test.beforeEach(({ consoleErrors }) => consoleErrors.allow(/status of 40[13]/));

test.describe('the 30 days', () => {
  test('survive Sync Now without signal on day 29', async ({ page, clinic, network }) => {
    await queueApproval(page, clinic, network);
    await restartAfterDays(page, network, 29);

    await openSyncStatus(page);
    await getButton(page, 'Sync Now').click();

    await expect(page.getByText('The last try did not get through')).toBeVisible();
    await expect(page.getByText('Waiting to be sent (1)')).toBeVisible();
  });

  test('have ended on day 31, with unsent changes kept', async ({ page, clinic, network }) => {
    const { id } = await queueApproval(page, clinic, network);

    await restartAfterDays(page, network, 31);
    await expect(page.getByText('Your 30-day sign-in has ended')).toBeVisible();
    await network.goOnline();
    await submitSignInForm(page, clinic, 'en');

    await expect
      .poll(() => clinic.getRecord('referrals', id))
      .toMatchObject({ status: 'approved' });
  });

  test('can be renewed from the warning on day 23', async ({ page, clinic, network }) => {
    await signInAndSync(page, clinic);
    await restartAfterDays(page, network, 23);
    await expect(page.getByText('Your sign-in ends in 7 days')).toBeVisible();
    // A pull would correct the phone's clock, and with it the warning.
    await page.route('**/sync/pull*', (route) => route.abort('internetdisconnected'));
    await network.goOnline();
    const signInResponse = page.waitForResponse('**/auth/sign-in');

    await getButton(page, /Your sign-in ends/).click();
    await submitRenewal(page, clinic.password);

    await expect(page.getByText('Renewed for 30 days')).toBeVisible();
    await expect(page.getByText('Your sign-in ends')).toBeHidden();
    const { token } = await (await signInResponse).json();
    expect(await page.evaluate(() => localStorage.getItem('shanko.auth'))).toContain(token);
  });

  test('go on after a renewal with a wrong password', async ({ page, clinic }) => {
    await signInAndSync(page, clinic);
    await getButton(page, 'Settings').click();
    await getButton(page, /Renew sign-in/).click();

    await submitRenewal(page, `${clinic.password}x`);
    await expect(page.getByRole('alert')).toContainText('Check the password');
    await page.goto('/');

    await expectSynced(page);
  });
});

test.describe('a session that the server ends', () => {
  test('keeps unsent changes for the next sign-in after a 401', async ({
    page,
    clinic,
    network,
  }) => {
    const { id } = await queueApproval(page, clinic, network);
    await signOutProvider(clinic.database, clinic.provider.id);

    await network.goOnline();
    await expect(page.getByText('The server ended your sign-in')).toBeVisible();
    await expect(page.getByText('1 unsent change is safe')).toBeVisible();
    await submitSignInForm(page, clinic, 'en');

    await expect
      .poll(() => clinic.getRecord('referrals', id))
      .toMatchObject({ status: 'approved' });
  });

  test('lists held changes without patient details after a 403', async ({
    page,
    clinic,
    network,
  }) => {
    const { id, patient } = await queueApproval(page, clinic, network);
    await setProviderDisabled(clinic.database, clinic.provider.id, true);

    await network.goOnline();
    await expect(page.getByText('Your access to this clinic has ended')).toBeVisible();
    await getButton(page, 'See sync status').click();

    await expect(page.getByText(`Referral ${getReferralNumber(id)}`)).toBeVisible();
    await expect(page.getByText(/Approved · \w+, \d\d:\d\d/)).toBeVisible();
    await expect(page.getByText(patient.name)).toHaveCount(0);
  });

  test('ends even when the storage is full', async ({ page, clinic }) => {
    await signInAndSync(page, clinic);
    await fillStorage(page);

    await signOutProvider(clinic.database, clinic.provider.id);

    await expectSignInScreen(page);
  });
});

test.describe('signing out', () => {
  test('warns about unsent changes and the need for internet', async ({
    page,
    clinic,
    network,
  }) => {
    await queueApproval(page, clinic, network);

    await getButton(page, 'Settings').click();
    await getButton(page, 'Sign out').click();

    await expect(page.getByRole('alertdialog')).toContainText(
      /need internet.*1 change is not sent yet/,
    );
  });

  test('offline lasts through a reconnect and a restart', async ({ page, clinic, network }) => {
    const { id } = await queueApproval(page, clinic, network);
    await signOut(page);

    await network.goOnline();
    await page.reload();

    await expect(page.getByText('1 unsent change is safe')).toBeVisible();
    expect(await clinic.getRecord('referrals', id)).toMatchObject({ status: 'pending' });
  });

  test('says when it could not be saved', async ({ page, clinic }) => {
    await signInAndSync(page, clinic);
    await fillStorage(page);

    await confirmSignOut(page);

    await expect(page.getByText('You are still signed in')).toBeVisible();
  });
});

test.describe('on a shared phone', () => {
  test("a colleague sends held changes in their author's name", async ({
    page,
    clinic,
    network,
  }) => {
    const { id } = await queueApproval(page, clinic, network);
    await signOut(page);
    await network.goOnline();
    await submitSignInForm(page, clinic.colleague, 'en');
    await expect(getButton(page, '1 waiting to sync')).toBeVisible();

    await getButton(page, /Review and send/).click();
    await expect(getVisibleText(page, `by ${clinic.provider.name}`)).toBeVisible();
    expect(await clinic.getRecord('referrals', id)).toMatchObject({ status: 'pending' });
    await getButton(page, 'Send').click();

    await expect
      .poll(() => clinic.getRecord('referrals', id))
      .toMatchObject({ status: 'approved', decidedBy: clinic.provider.id });
  });

  test('another clinic neither sees nor sends them', async ({
    page,
    clinic,
    createClinic,
    network,
  }) => {
    const otherClinic = await createClinic();
    const { id } = await queueApproval(page, clinic, network);
    await signOut(page);
    await network.goOnline();

    await submitSignInForm(page, otherClinic, 'en');
    await expectSynced(page);
    await openSyncStatus(page);
    await expect(page.getByText('Everything is sent')).toBeVisible();
    expect(await clinic.getRecord('referrals', id)).toMatchObject({ status: 'pending' });

    await getButton(page, 'Back').click();
    await signOut(page);
    await submitSignInForm(page, clinic, 'en');
    await expect
      .poll(() => clinic.getRecord('referrals', id))
      .toMatchObject({ status: 'approved' });
  });
});
