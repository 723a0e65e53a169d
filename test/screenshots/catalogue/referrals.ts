import type { ReferralStatus } from '@shanko/domain';

import type { Scenario } from './scenario';

export const visitReferralLists: Scenario = async ({ app, clinic, captureScreen }) => {
  await clinic.loadSample();
  await app.signInAndSync(clinic);
  await captureScreen('home', 'scoreboard:tile.leader');
  await app.pressButton('common:seeAll');
  await captureScreen('follow-ups', 'follow-ups:subtitle');

  for (const status of ['approved', 'served', 'escalated', 'rejected', 'pending']) {
    await app.openPath(`/referrals?status=${status}`);
    await captureScreen(`inbox-${status}`, 'common:timeSince.days_other');
  }
  const searchField = app.getControl('searchbox', 'inbox:search');
  await searchField.fill('খাতুন');
  await captureScreen('inbox-search', 'inbox:otherTabs.matches_other');
  await searchField.fill('P-0');
  await captureScreen('inbox-search-no-match', 'inbox:noMatch.title');
};

export const visitReferralDetails: Scenario = async ({ app, clinic, captureScreen }) => {
  const { referrals } = await clinic.loadSample({ referralCount: 30, patientCount: 20 });
  // The sample lists the same recent referrals first, whatever its size.
  const openReferral = (status: ReferralStatus, index = 0) =>
    app.openPath(`/referral/${referrals.filter((row) => row.status === status)[index].id}`);
  await app.signInAndSync(clinic);

  await openReferral('pending');
  await captureScreen('referral-pending', 'referral:timeline.waiting.pending.title');
  await app.pressButton('referral:actions.approve');
  await captureScreen('referral-approve-sheet', 'referral:approve.warning');
  await app.pressButton('common:close');
  await app.pressButton('referral:actions.reject');
  await captureScreen('referral-reject-sheet', 'referral:reject.warning');
  await app.pressButton('referral:reject.submit');
  await captureScreen('referral-reject-sheet-error', 'common:validation.reason_length');
  await app.pressButton('common:close');

  await openReferral('approved');
  await captureScreen('referral-approved', 'referral:actions.serve');
  await openReferral('served');
  await captureScreen('referral-served', 'referral:escalationWindow.open');
  await openReferral('served', 3);
  await captureScreen('referral-served-8-days-ago', 'referral:escalationWindow.closedTitle');
  await openReferral('escalated');
  await captureScreen('referral-escalated', 'referral:escalation.destination');
  await openReferral('rejected');
  await captureScreen('referral-rejected', 'referral:rejected.text');
};
