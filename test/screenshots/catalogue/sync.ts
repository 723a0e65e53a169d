import { setProviderDisabled } from '../../../server/admin/providers';
import { approveMeeting, approveReferral, escalateReferral } from './actions';
import type { Scenario } from './scenario';

const ATTEMPTS_UNTIL_FLAGGED = 5;
const LONG_NAME_PATIENT = {
  name: 'মোছাঃ উম্মে কুলসুম জান্নাতুল ফেরদৌস চৌধুরী',
  village: 'দক্ষিণ রামচন্দ্রপুর মধ্যপাড়া',
};

export const visitOfflineWork: Scenario = async ({ page, app, clinic, network, captureScreen }) => {
  const referral = await clinic.addReferral({ urgency: 'urgent', patient: LONG_NAME_PATIENT });
  const meeting = await clinic.addMeeting();
  await app.signInAndSync(clinic);
  await network.goOffline();

  await approveReferral(app, referral.id);
  await captureScreen('referral-unsent', 'sync:marker.unsent');
  await approveMeeting(app, meeting.id);
  await captureScreen('meeting-unsent', 'meetings:decision.changeable');
  await app.openPath('/referrals');
  await captureScreen('inbox-empty-tab', 'inbox:emptyTab.pending.title');
  await app.openPath('/referrals?status=approved');
  await captureScreen('inbox-offline', 'sync:marker.unsent');
  await app.openPath('/');
  await captureScreen('home-offline', 'home:tiles.unsynced_other');
  await app.pressButton('settings:title');
  await app.pressButton('settings:signOut.action');
  await captureScreen('settings-sign-out-unsent', 'settings:signOut.unsent_other');
  await app.pressButton('common:cancel');

  await app.openPath('/sync-status');
  await captureScreen('sync-status-offline', 'sync-status:section.waiting');
  for (let attempt = 0; attempt < ATTEMPTS_UNTIL_FLAGGED; attempt++) {
    const failedPull = page.waitForEvent('requestfailed', (request) =>
      request.url().includes('/sync/pull'),
    );
    await app.pressButton('sync:syncNow');
    await failedPull;
  }
  await captureScreen('sync-status-flagged', 'sync-status:waiting.flagged');
};

export const visitConflicts: Scenario = async ({ app, clinic, network, captureScreen }) => {
  const pendingReferral = await clinic.addReferral();
  const approvedReferral = await clinic.addApprovedReferral({ patient: LONG_NAME_PATIENT });
  const meeting = await clinic.addMeeting();
  await app.signInAndSync(clinic);

  async function syncAfterOfflineWork(doWork: () => Promise<unknown>) {
    await network.goOffline();
    await doWork();
    await app.openPath('/sync-status');
    await app.expectText('sync-status:section.waiting');
    await network.goOnline();
  }

  await syncAfterOfflineWork(async () => {
    await approveReferral(app, pendingReferral.id);
    await clinic.colleague.rejectReferral(pendingReferral.id);
  });
  await captureScreen('sync-status-conflict', 'sync-status:conflict.serverReason');
  await app.pressButton('sync-status:conflict.markReviewed');
  await app.expectText('sync-status:empty.title');

  await syncAfterOfflineWork(async () => {
    await approveMeeting(app, meeting.id);
    await clinic.sendIntake({ meetings: [{ ...meeting, attendees: 0 }] });
  });
  await captureScreen('sync-status-refused', 'sync-status:refused.label');
  await app.pressButton('sync-status:refused.discard');
  await captureScreen('sync-status-discard-dialog', 'sync-status:refused.discardText');
  await app.pressButton('sync-status:refused.discard');
  await app.expectText('sync-status:empty.title');

  await syncAfterOfflineWork(async () => {
    await escalateReferral(app, approvedReferral.id);
    await clinic.colleague.serveReferral(approvedReferral.id);
  });
  await captureScreen('sync-status-care-conflict', 'sync-status:typed.escalation');
  await app.pressButton('sync-status:open.referral');
  await captureScreen('referral-conflict', 'referral:unapplied.escalation');
  await app.openPath('/');
  await captureScreen('home-conflict', 'sync:review.title_one');
};

export const visitHeldChanges: Scenario = async (context) => {
  const { app, clinic, network, consoleErrors, captureScreen } = context;
  consoleErrors.allow(/status of 403/);
  const referral = await clinic.addReferral();
  const meeting = await clinic.addMeeting();
  await app.signInAndSync(clinic);
  await network.goOffline();
  await approveReferral(app, referral.id);
  await approveMeeting(app, meeting.id);
  await setProviderDisabled(clinic.database, clinic.provider.id, true);
  await network.goOnline();

  await captureScreen('sign-in-forbidden', 'auth:signedOut.forbidden.title');
  await app.pressButton('sync:openStatus');
  await captureScreen('sync-status-signed-out', 'sync-status:signedOut.title');
  await app.pressButton('common:back');
  await app.signIn(clinic.colleague);
  await captureScreen('home-held', 'sync:held.notice_other');
  await app.getText('sync:held.review').click();
  await captureScreen('sync-status-held', 'sync-status:section.held');
};
