import { getDhakaDate } from '@shanko/domain';
import { subDays } from 'date-fns/subDays';

import { expect, signIn, test } from './support';

function addUnservedPatient(clinic, patient) {
  return clinic.addApprovedReferral({ patient, createdAt: subDays(new Date(), 3).toISOString() });
}

async function addPatientDueToday(clinic, patient) {
  const { id, createdAt } = await addUnservedPatient(clinic, patient);
  await clinic.colleague.serveReferral(id, { createdAt, followUpDate: getDhakaDate(new Date()) });
  return id;
}

test('Home lists a due follow-up with a call button for the patient', async ({ page, clinic }) => {
  await addPatientDueToday(clinic, { name: 'Abdul Karim', phone: '+8801300000200' });

  await signIn(page, clinic, 'en');

  await expect(page.getByRole('button', { name: 'Abdul Karim Follow-up due today' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Abdul Karim' })).toBeVisible();
});

test('a patient without a phone is reached through the MHV', async ({ page, clinic }) => {
  await addUnservedPatient(clinic, { name: 'Shefali Rani', phone: null });

  await signIn(page, clinic, 'en');

  await expect(page.getByText('Approved 3 days ago, not yet seen')).toBeVisible();
  await expect(page.getByRole('button', { name: `Call ${clinic.mhvs[0].name}` })).toBeVisible();
});

test('the full list has the patients that Home has no room for', async ({ page, clinic }) => {
  for (const name of ['First', 'Second', 'Third']) await addUnservedPatient(clinic, { name });
  await signIn(page, clinic, 'en');

  await page.getByRole('button', { name: 'See all 3' }).click();

  await expect(page.getByRole('button', { name: 'not yet seen' })).toHaveCount(3);
});

test('a follow-up opens its referral', async ({ page, clinic }) => {
  const referralId = await addPatientDueToday(clinic, { name: 'Abdul Karim' });
  await signIn(page, clinic, 'en');

  await page.getByRole('button', { name: 'Abdul Karim' }).click();

  await expect(page).toHaveURL(`/referral/${referralId}`);
});

test('a patient leaves the list once escalated', async ({ page, clinic }) => {
  const referralId = await addPatientDueToday(clinic, { name: 'Abdul Karim' });
  await signIn(page, clinic, 'en');
  await expect(page.getByText('Abdul Karim')).toBeVisible();

  await clinic.colleague.escalateReferral(referralId, { from: 'served' });

  await expect(page.getByText('Nobody to call today')).toBeVisible();
});
