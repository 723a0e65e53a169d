import { expect, test } from './support';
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

/** Crashes the page, so that the app gets no event, and opens `url` in a new one. */
async function killAndReopenApp(page, url = page.url()) {
  const context = page.context();
  const session = await context.newCDPSession(page);
  const crashEvent = page.waitForEvent('crash');
  // The command is never answered, and is rejected when the page closes.
  session.send('Page.crash').catch(() => {});
  await crashEvent;
  await page.close();
  const reopenedPage = await context.newPage();
  await reopenedPage.goto(url);
  return reopenedPage;
}

async function typeDraft(page, label, text) {
  await getField(page, label).fill(text);
  await expect(page.getByText('Draft kept')).toBeVisible();
}

let referral;

test.beforeEach(async ({ clinic }) => {
  referral = await clinic.addApprovedReferral();
});

test('a Serve draft returns after the app is killed', async ({ page, clinic }) => {
  await signInAndOpenServeForm(page, clinic);
  await typeDraft(page, 'Treatment given', 'ক্ষত পরিষ্কার করা হয়েছে');

  const reopenedPage = await killAndReopenApp(page);

  await expect(getField(reopenedPage, 'Treatment given')).toHaveValue('ক্ষত পরিষ্কার করা হয়েছে');
  await expect(reopenedPage.getByText('Draft kept')).toBeVisible();
});

test('a draft does not appear on another referral', async ({ page, clinic }) => {
  const otherReferral = await clinic.addApprovedReferral({ reason: 'Earache' });
  await signInAndOpenServeForm(page, clinic);
  await typeDraft(page, 'Complaint', 'Fever and cough');

  const reopenedPage = await killAndReopenApp(page, `/referral/${otherReferral.id}/serve`);

  await expect(getField(reopenedPage, 'Complaint')).toHaveValue('Earache');
  await expect(reopenedPage.getByText('Draft kept')).toBeHidden();
});

test('an Escalate draft returns after the app is killed', async ({ page, clinic }) => {
  await signInAndOpenReferral(page, clinic);
  await getButton(page, 'Escalate').click();
  await page.getByRole('switch', { name: 'Emergency' }).click();
  await expect(page.getByText('Draft kept')).toBeVisible();

  const reopenedPage = await killAndReopenApp(page);

  await expect(reopenedPage.getByRole('switch', { name: 'Emergency' })).toBeChecked();
});

test('a draft holds the medicine rows as they were on leaving the form', async ({
  page,
  clinic,
}) => {
  await signInAndOpenServeForm(page, clinic);
  await addMedicine(page, 'Paracetamol', '3');
  await addMedicine(page, 'Zinc', '10');
  await getButton(page, 'Remove medicine 1').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Serve').click();

  await expect(getField(page, 'Medicine name')).toHaveValue('Zinc');
  await expect(getOption(page, '1+1+1')).toBeChecked();
  await expect(getField(page, 'Days')).toHaveValue('10');
});

test("a draft's untouched age does not undo the MHV's later correction", async ({
  page,
  clinic,
}) => {
  await signInAndOpenServeForm(page, clinic);
  await fillRequiredServiceFields(page);
  await getButton(page, 'Back').click();
  await clinic.sendIntake({ patients: [{ ...referral.patient, ageYears: 31 }] });
  await expect(page.getByText('31 years').filter({ visible: true })).toBeVisible();

  await getButton(page, 'Serve').click();
  await getButton(page, 'Save service').click();

  await pollServerRecords(clinic, 'services').toHaveLength(1);
  expect(await clinic.listRecords('patients')).toMatchObject([{ ageYears: 31 }]);
});
