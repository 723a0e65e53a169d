import { addCalendarDays, getDhakaDate } from '@shanko/domain';

import { SERVICE_FIELDS } from '../support/record-factories';
import { expect, signIn, test } from './support';
import {
  addMedicine,
  fillRequiredServiceFields,
  getButton,
  getField,
  getOption,
  pollServerRecords,
  signInAndOpenReferral,
  signInAndOpenServeForm,
} from './support/care-forms';
import { openFirstPendingReferral } from './support/inbox';

test.describe('on an approved referral', () => {
  let referralId;

  test.beforeEach(async ({ page, clinic }) => {
    ({ id: referralId } = await clinic.addApprovedReferral());
    await signInAndOpenServeForm(page, clinic);
    await fillRequiredServiceFields(page);
  });

  test(
    '120 medicine days is an error, and 5 serves the patient',
    { tag: '@acceptance' },
    async ({ page, clinic }) => {
      await addMedicine(page, 'Paracetamol', '120');
      await getButton(page, 'Save service').click();

      await expect(page.getByRole('alert')).toHaveText('Enter 1 to 90 days.');
      expect(await clinic.listRecords('referrals')).toMatchObject([{ status: 'approved' }]);

      await getField(page, 'Days').fill('5');
      await getButton(page, 'Save service').click();

      await expect(page).toHaveURL(`/referral/${referralId}`);
      await expect(page.getByText('Served', { exact: true })).toBeVisible();
      await pollServerRecords(clinic, 'referrals').toMatchObject([{ status: 'served' }]);
      await pollServerRecords(clinic, 'services').toMatchObject([
        { medicines: [{ name: 'Paracetamol', dose: '1+1+1', days: 5 }] },
      ]);
    },
  );

  test('days in Bangla or mixed digits are saved as numbers', async ({ page, clinic }) => {
    await addMedicine(page, 'Paracetamol', '৫');
    await addMedicine(page, 'Zinc', '1০');
    await getButton(page, 'Save service').click();

    await pollServerRecords(clinic, 'services').toMatchObject([
      { medicines: [{ days: 5 }, { days: 10 }] },
    ]);
  });

  test('120 days in Bangla digits is the range error', async ({ page }) => {
    await addMedicine(page, 'Paracetamol', '১২০');
    await getButton(page, 'Save service').click();

    await expect(page.getByRole('alert')).toHaveText('Enter 1 to 90 days.');
  });

  test('a typed dose is saved', async ({ page, clinic }) => {
    await addMedicine(page, 'Paracetamol syrup', '3');
    await getOption(page, 'Other').click();
    await getField(page, 'Dose').clear();
    await getField(page, 'Dose').pressSequentially('1+1+1 teaspoon');
    await getButton(page, 'Save service').click();

    await pollServerRecords(clinic, 'services').toMatchObject([
      { medicines: [{ dose: '1+1+1 teaspoon' }] },
    ]);
  });

  test('a blank medicine row does not block saving', async ({ page, clinic }) => {
    await getButton(page, 'Add medicine').click();
    await getButton(page, 'Save service').click();

    await pollServerRecords(clinic, 'services').toMatchObject([{ medicines: [] }]);
  });

  test('removing a medicine keeps the others', async ({ page, clinic }) => {
    await addMedicine(page, 'Paracetamol', '3');
    await addMedicine(page, 'Zinc', '10');
    await getButton(page, 'Remove medicine 1').click();
    await getButton(page, 'Save service').click();

    await pollServerRecords(clinic, 'services').toMatchObject([
      { medicines: [{ name: 'Zinc', days: 10 }] },
    ]);
  });

  test('a failed save scrolls to the first error', async ({ page }) => {
    await getField(page, 'Age in years').fill('121');
    await addMedicine(page, 'Paracetamol', '0');
    await getOption(page, '7 days').click();
    await expect(getField(page, 'Age in years')).not.toBeInViewport();

    await getButton(page, 'Save service').click();

    await expect(page.getByText('Enter an age from 0 to 120.')).toBeInViewport({ ratio: 1 });
  });

  test('a corrected age updates the patient', async ({ page, clinic }) => {
    await getField(page, 'Age in years').fill('২৮');
    await getButton(page, 'Save service').click();

    await pollServerRecords(clinic, 'patients').toMatchObject([{ ageYears: 28 }]);
  });

  test("a follow-up chip counts from Dhaka's date", async ({ page, clinic }) => {
    await getOption(page, '7 days').click();
    await getButton(page, 'Save service').click();

    const followUpDate = addCalendarDays(getDhakaDate(new Date()), 7);
    await pollServerRecords(clinic, 'services').toMatchObject([{ followUpDate }]);
  });

  test('a follow-up today is an error', async ({ page }) => {
    await page.getByLabel('Follow-up (optional)').fill(getDhakaDate(new Date()));
    await getButton(page, 'Save service').click();

    await expect(page.getByText('Choose a date after today.')).toBeInViewport({ ratio: 1 });
  });

  test('three taps on Save before a redraw give one service', async ({ page, clinic }) => {
    await getButton(page, 'Save service').evaluate((button: HTMLElement) => {
      for (let tap = 0; tap < 3; tap++) button.click();
    });

    await expect(page).toHaveURL(`/referral/${referralId}`);
    await pollServerRecords(clinic, 'referrals').toMatchObject([{ status: 'served' }]);
    await page.goto('/');
    await expect(getButton(page, '0 Unsynced changes')).toBeVisible();
    expect(await clinic.listRecords('services')).toHaveLength(1);
  });

  test('returning to a saved form says that the patient was served', async ({ page }) => {
    await getButton(page, 'Save service').click();
    await expect(page).toHaveURL(`/referral/${referralId}`);

    await page.goForward();

    await expect(page.getByText('This patient has been served')).toBeVisible();
  });

  test("a colleague's service leaves the open form intact, and both are kept", async ({
    page,
    clinic,
  }) => {
    const pullResponse = page.waitForResponse(
      async (response) =>
        response.url().includes('/sync/pull') && (await response.text()).includes('"served"'),
    );
    await clinic.colleague.serveReferral(referralId);
    await pullResponse;
    await addMedicine(page, 'Zinc', '10');

    await getButton(page, 'Save service').click();

    await expect(page.getByText('Kept, but it needs your review')).toBeVisible();
    await pollServerRecords(clinic, 'services').toContainEqual(
      expect.objectContaining({ treatment: 'Examined', applied: false }),
    );
  });
});

test("a visit like the clinic's last one needs no typing, and no dose is prefilled", async ({
  page,
  clinic,
}) => {
  await clinic.addServedReferral({ daysAgo: 1 });
  const { id: referralId, reason } = await clinic.addApprovedReferral();
  await signInAndOpenServeForm(page, clinic);

  await getButton(page, SERVICE_FIELDS.diagnosisText).click();
  await getButton(page, SERVICE_FIELDS.treatment).click();
  await getButton(page, 'Paracetamol 500 mg').click();
  await expect(getField(page, 'Days')).toBeEmpty();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await getOption(page, '1+1+1').click();
  await getOption(page, '5').click();
  await getButton(page, 'Save service').click();

  await pollServerRecords(clinic, 'services').toContainEqual(
    expect.objectContaining({ ...SERVICE_FIELDS, referralId, complaint: reason }),
  );
});

test('a link to the form of a pending referral explains, and leads to the referral', async ({
  page,
  clinic,
}) => {
  const { id } = await clinic.addReferral();
  await signInAndOpenReferral(page, clinic, 'Pending');

  await page.goto(`/referral/${id}/serve`);

  await expect(page.getByText('Approve this referral first')).toBeVisible();
  await getButton(page, 'Open referral').click();
  await expect(getButton(page, 'Approve')).toBeVisible();
});

test('a patient approved and served offline survives a reload and reaches PostgreSQL', async ({
  page,
  clinic,
  network,
}) => {
  await clinic.addReferral();
  await signIn(page, clinic, 'en');
  await expect(page.getByText('1 pending referral')).toBeVisible();

  await network.goOffline();
  await openFirstPendingReferral(page);
  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve and serve now').click();
  await fillRequiredServiceFields(page);
  await getButton(page, 'Save service').click();
  await expect(page.getByText('Served by you')).toBeVisible();

  await network.blockApi();
  await page.reload();
  await expect(page.getByText('Served by you')).toBeVisible();
  expect(await clinic.listRecords('referrals')).toMatchObject([{ status: 'pending' }]);

  await network.goOffline();
  await network.goOnline();
  await pollServerRecords(clinic, 'referrals').toMatchObject([{ status: 'served' }]);
  await pollServerRecords(clinic, 'services').toMatchObject([
    { treatment: 'Examined', providerId: clinic.provider.id, applied: true },
  ]);
});
