import type { AppDriver } from './app-driver';

export async function approveReferral(app: AppDriver, referralId: string): Promise<void> {
  await app.openPath(`/referral/${referralId}`);
  await app.pressButton('referral:actions.approve');
  await app.expectText('referral:approve.title');
  await app.pressButton('referral:approve.submit');
  await app.dismissToast('referral:approve.saved');
}

export async function approveMeeting(app: AppDriver, meetingId: string): Promise<void> {
  await app.openPath(`/meeting/${meetingId}`);
  await app.pressButton('meetings:approve.open.pending');
  await app.expectText('meetings:approve.title');
  await app.pressButton('meetings:approve.submit');
  await app.dismissToast('meetings:saved.approved');
}

export async function fillEscalateForm(app: AppDriver): Promise<void> {
  await app.getControl('switch', 'common:urgency.emergency').click();
  await app.fillField('care-forms:escalation.diagnosis', 'মারাত্মক নিউমোনিয়া');
  await app.getControl('radio', 'care-forms:escalation.yes').click();
}

export async function escalateReferral(app: AppDriver, referralId: string): Promise<void> {
  await app.openPath(`/referral/${referralId}/escalate`);
  await fillEscalateForm(app);
  await app.pressButton('care-forms:escalation.submitEmergency');
  await app.dismissToast('care-forms:escalation.saved');
}
