import { API_PREFIX } from '@shanko/domain';

import { createApiClient } from '../support/api-client';
import { buildServeChange, SERVICE_FIELDS } from '../support/record-factories';
import { expect, signIn, test } from './support';
import { getPendingCard, getReferralRows } from './support/inbox';

async function openOnlyReferral(page, clinic, tabLabel) {
  await signIn(page, clinic, 'en');
  await getPendingCard(page).click();
  await page.getByRole('tab', { name: `${tabLabel} 1` }).click();
  await getReferralRows(page).click();
}

function getActions(page) {
  return page.getByRole('button', { name: /^(Approve|Reject|Serve|Escalate)$/ });
}

function getCard(page, title) {
  return page.getByRole('group', { name: title });
}

test(
  'a referral served 8 days ago has no Escalate button, and says why',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    await clinic.addServedReferral({ daysAgo: 8 });

    await openOnlyReferral(page, clinic, 'Served');

    await expect(page.getByText('Served more than 7 days ago')).toBeVisible();
    await expect(getActions(page)).toHaveCount(0);
  },
);

test('a referral served 6 days ago offers Escalate, and says until when', async ({
  page,
  clinic,
}) => {
  await clinic.addServedReferral({ daysAgo: 6 });

  await openOnlyReferral(page, clinic, 'Served');

  await expect(page.getByText(/Can be escalated until \d+ \w+ \d{4}, \d\d:\d\d/)).toBeVisible();
  await expect(getActions(page)).toHaveText(['Escalate']);
});

test('an approved referral offers Escalate and Serve', async ({ page, clinic }) => {
  await clinic.addApprovedReferral();

  await openOnlyReferral(page, clinic, 'Approved');

  await expect(getActions(page)).toHaveText([/Escalate/, /Serve/]);
});

test('a rejected referral offers no action, and says why', async ({ page, clinic }) => {
  const { id } = await clinic.addReferral();
  await clinic.colleague.rejectReferral(id, { rejectReason: 'Moved to Dhaka' });

  await openOnlyReferral(page, clinic, 'Rejected');

  await expect(page.getByText('Reason: Moved to Dhaka')).toBeVisible();
  await expect(page.getByText('A rejection is final')).toBeVisible();
  await expect(getActions(page)).toHaveCount(0);
});

test('an escalated referral offers only its slip', async ({ page, clinic }) => {
  const { id } = await clinic.addApprovedReferral();
  await clinic.colleague.escalateReferral(id);

  await openOnlyReferral(page, clinic, 'Escalated');

  await expect(getCard(page, 'Escalation')).toContainText('Emergency');
  await expect(getActions(page)).toHaveCount(0);
  await getCard(page, 'Escalation').getByRole('button', { name: 'Referral slip' }).click();
  await expect(page).toHaveURL(`/referral/${id}/slip`);
});

test("the household visit shows the MHV's notes, symptoms and vitals", async ({ page, clinic }) => {
  await clinic.addReferral({
    visitNotes: 'Eight months pregnant',
    symptoms: ['Swollen feet'],
    vitals: { tempC: 37.1, bpSys: 158, bpDia: 104, pulse: 92 },
  });

  await openOnlyReferral(page, clinic, 'Pending');

  await expect(getCard(page, 'Household visit')).toContainText(
    /Eight months pregnant.*Swollen feet.*37\.1 °C.*98\.8 °F.*158\/104.*92/,
  );
});

test('the timeline says who took each step', async ({ page, clinic }) => {
  await clinic.addServedReferral({ daysAgo: 3 });
  const { name } = clinic.colleague.provider;

  await openOnlyReferral(page, clinic, 'Served');

  await expect(getCard(page, 'Timeline').getByRole('listitem')).toContainText([
    `Referred by ${clinic.mhvs[0].name}`,
    `Approved by ${name}`,
    `Served by ${name}`,
  ]);
});

test('a service that lost a conflict is shown and explained', async ({
  page,
  clinic,
  appServer,
}) => {
  const { id } = await clinic.addReferral();
  await clinic.colleague.rejectReferral(id);
  const change = buildServeChange({
    createdAt: new Date().toISOString(),
    payload: { referralId: id },
  });
  await createApiClient(`${appServer.url}${API_PREFIX}`, clinic.token).push([change]);

  await openOnlyReferral(page, clinic, 'Rejected');

  await expect(getCard(page, 'Service given')).toContainText('did not change its status');
  await expect(getCard(page, 'Service given')).toContainText(SERVICE_FIELDS.diagnosisText);
});

test("the patient's earlier referral opens, and Back returns to the current one", async ({
  page,
  clinic,
}) => {
  const { patient } = await clinic.addServedReferral({ daysAgo: 20, reason: 'Earache' });
  await clinic.addReferral({ patient });
  await openOnlyReferral(page, clinic, 'Pending');

  await page.getByRole('button', { name: 'Earache' }).click();
  await expect(getCard(page, 'Service given')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getActions(page)).toHaveText([/Reject/, /Approve/]);
});

test('a link to an unknown referral says that it is not on this phone', async ({
  page,
  clinic,
}) => {
  await signIn(page, clinic, 'en');

  await page.goto('/referral/unknown');

  await expect(page.getByText('This referral is not on this phone')).toBeVisible();
});
