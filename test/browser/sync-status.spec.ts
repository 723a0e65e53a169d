import { expect, test } from './support';
import {
  confirmApproval,
  expectSynced,
  getButton,
  getVisibleText,
  openSyncStatus,
  queueApproval,
  returnHome,
  signInAndSync,
} from './support/account';

/** Approves a meeting offline while its MHV corrects the attendees to 0. Ends on Sync Status. */
async function provokeRefusal(page, clinic, network) {
  const meeting = await clinic.addMeeting();
  await signInAndSync(page, clinic);
  await network.goOffline();
  await page.getByRole('tab', { name: 'Meetings' }).click();
  await page.getByRole('button', { name: meeting.topic }).click();
  await confirmApproval(page);
  await returnHome(page);
  await openSyncStatus(page);
  await clinic.sendIntake({ meetings: [{ ...meeting, attendees: 0 }] });
  await network.goOnline();
  await expect(page.getByText('The report now shows no attendees')).toBeVisible();
  return meeting;
}

/** Escalates offline while a colleague serves the patient. Ends on Sync Status. */
async function loseEscalation(page, clinic, network) {
  const referral = await clinic.addApprovedReferral();
  await signInAndSync(page, clinic);
  await network.blockApi();
  await page.goto(`/referral/${referral.id}/escalate`);
  await page.getByRole('textbox', { name: 'Provisional diagnosis' }).fill('Severe pneumonia');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await getButton(page, 'Save escalation').click();
  await expect(page.getByText('Escalation saved')).toBeVisible();
  await clinic.colleague.serveReferral(referral.id);
  await network.goOnline();
  await page.goto('/sync-status');
  await expect(page.getByText('Severe pneumonia')).toBeVisible();
  return referral;
}

test(
  'an offline approval that the server has rejected is listed as a conflict',
  { tag: '@acceptance' },
  async ({ page, clinic, network }) => {
    const { id, patient } = await queueApproval(page, clinic, network);
    await clinic.colleague.rejectReferral(id, { rejectReason: 'Referred twice this week' });
    await openSyncStatus(page);

    await network.goOnline();

    const card = page.getByRole('group', { name: patient.name });
    await expect(card.getByRole('group', { name: 'On this phone' })).toContainText(
      /Approved.*by you.*\d\d:\d\d/,
    );
    await expect(card.getByRole('group', { name: 'On the server' })).toContainText(
      new RegExp(`Rejected.*by ${clinic.colleague.provider.name}`),
    );
    await expect(card).toContainText('Referred twice this week');
    await getButton(card, 'Open referral').click();
    await expect(
      getVisibleText(page, `Rejected by ${clinic.colleague.provider.name}`),
    ).toBeVisible();
    expect(await clinic.getRecord('referrals', id)).toMatchObject({ status: 'rejected' });
  },
);

test('lists a change until it is sent', async ({ page, clinic, network }) => {
  const { patient } = await queueApproval(page, clinic, network);
  await openSyncStatus(page);
  await expect(page.getByRole('button', { name: patient.name })).toContainText('Approved');

  await network.goOnline();

  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('flags a change after five failures, and Sync Now still sends it', async ({
  page,
  clinic,
  network,
}) => {
  await queueApproval(page, clinic, network);
  await openSyncStatus(page);
  for (let attempt = 0; attempt < 5; attempt++) {
    const failedPull = page.waitForEvent('requestfailed', (request) =>
      request.url().includes('/sync/pull'),
    );
    await getButton(page, 'Sync Now').click();
    await failedPull;
  }
  await expect(page.getByText('Not sent after 5 tries')).toBeVisible();

  await network.blockApi();
  await page.route('**/sync/*', (route) => route.continue());
  await getButton(page, 'Sync Now').click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('sends a refused change again after Retry', async ({ page, clinic, network }) => {
  const meeting = await provokeRefusal(page, clinic, network);
  await clinic.sendIntake({ meetings: [meeting] });

  await getButton(page, 'Retry').click();

  await expect
    .poll(() => clinic.getRecord('meetings', meeting.id))
    .toMatchObject({ status: 'approved' });
});

test('discards a refused change only after a confirmation', async ({ page, clinic, network }) => {
  await provokeRefusal(page, clinic, network);
  await getButton(page, 'Discard').click();
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('alertdialog'), 'Discard').click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  await getButton(page, 'Back').click();
  await expectSynced(page);
});

test('repeats an escalation that lost, with what was typed', async ({ page, clinic, network }) => {
  const { id } = await loseEscalation(page, clinic, network);

  await getButton(page, 'Escalate again').click();
  await expect(page.getByRole('textbox', { name: 'Provisional diagnosis' })).toHaveValue(
    'Severe pneumonia',
  );
  await getButton(page, 'Save escalation').click();

  await expect.poll(() => clinic.getRecord('referrals', id)).toMatchObject({ status: 'escalated' });
});

test('keeps the care record when its conflict is reviewed', async ({ page, clinic, network }) => {
  const { id } = await loseEscalation(page, clinic, network);

  await getButton(page, 'Mark as reviewed').click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await page.goto(`/referral/${id}`);

  await expect(page.getByText('Severe pneumonia')).toBeVisible();
});
