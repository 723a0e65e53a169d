import { SERVICE_FIELDS } from '../support/record-factories';
import { expect, signIn, startTapCounter, test } from './support';
import {
  getButton,
  getField,
  getOption,
  pollServerRecords,
  signInAndOpenReferral,
} from './support/care-forms';
import { openFirstPendingReferral } from './support/inbox';

async function submitEmergency(page) {
  await page.getByRole('switch', { name: 'Emergency' }).click();
  await getOption(page, 'Yes').click();
  await getField(page, 'Provisional diagnosis').click();
  await getField(page, 'Provisional diagnosis').fill('Eclampsia');
  await getButton(page, 'Save emergency escalation').click();
}

test(
  'an emergency escalation is recorded, and leaves no further action',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    const { reason } = await clinic.addApprovedReferral();
    await signInAndOpenReferral(page, clinic);
    await getButton(page, 'Escalate').click();

    await submitEmergency(page);

    await expect(page.getByText('Escalated', { exact: true })).toBeVisible();
    await expect(
      page.getByRole('button', { name: /^(Approve|Reject|Serve|Escalate)$/ }),
    ).toHaveCount(0);
    await pollServerRecords(clinic, 'referrals').toMatchObject([{ status: 'escalated' }]);
    await pollServerRecords(clinic, 'escalations').toMatchObject([
      { emergency: true, reason, provisionalDiagnosis: 'Eclampsia', transportArranged: true },
    ]);
  },
);

test('an emergency escalation of a pending referral takes 8 taps from Home', async ({
  page,
  clinic,
}) => {
  await clinic.addReferral({ urgency: 'urgent' });
  await signIn(page, clinic, 'en');
  const getTapCount = await startTapCounter(page);

  await openFirstPendingReferral(page);
  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve and escalate').click();
  await submitEmergency(page);

  await pollServerRecords(clinic, 'escalations').toMatchObject([
    { emergency: true, applied: true },
  ]);
  expect(await getTapCount()).toBe(8);
});

test('a served patient is escalated with what the service recorded', async ({ page, clinic }) => {
  await clinic.addServedReferral({ daysAgo: 6 });
  await signInAndOpenReferral(page, clinic, 'Served');
  await getButton(page, 'Escalate').click();

  await getButton(page, 'Save escalation').click();

  await pollServerRecords(clinic, 'escalations').toMatchObject([
    { emergency: false, provisionalDiagnosis: SERVICE_FIELDS.diagnosisText, applied: true },
  ]);
});

test('a missing provisional diagnosis is an error in view', async ({ page, clinic }) => {
  await clinic.addApprovedReferral();
  await signInAndOpenReferral(page, clinic);
  await getButton(page, 'Escalate').click();

  await getButton(page, 'Save escalation').click();

  await expect(getField(page, 'Provisional diagnosis')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByText('Fill this in.')).toBeInViewport({ ratio: 1 });
});
