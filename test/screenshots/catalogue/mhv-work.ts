import type { Meeting } from '@shanko/domain';

import type { Scenario } from './scenario';

export const visitMeetings: Scenario = async ({ app, clinic, captureScreen }) => {
  const { meetings } = await clinic.loadSample({ referralCount: 30 });
  const openMeeting = (predicate: (meeting: Meeting) => boolean) =>
    app.openPath(`/meeting/${meetings.find(predicate).id}`);
  await app.signInAndSync(clinic);

  for (const status of ['pending', 'approved', 'disapproved']) {
    await app.openPath(`/meetings?status=${status}`);
    await captureScreen(`meetings-${status}`, 'meetings:listTitle');
  }
  await openMeeting(({ status }) => status === 'pending');
  await captureScreen('meeting-pending', 'meetings:income.pending');
  await app.pressButton('meetings:approve.open.pending');
  await captureScreen('meeting-approve-sheet', 'meetings:approve.amount');
  await app.pressButton('common:close');
  await app.pressButton('meetings:disapprove.open.pending');
  await captureScreen('meeting-disapprove-sheet', 'meetings:disapprove.title');
  await app.pressButton('common:close');

  await openMeeting(({ attendees }) => attendees === 0);
  await captureScreen('meeting-no-attendees', 'meetings:blocker.title');
  for (const status of ['approved', 'disapproved']) {
    await openMeeting((meeting) => meeting.status === status);
    await captureScreen(`meeting-${status}`, `meetings:income.${status}`);
  }
};

export const visitMonthTotals: Scenario = async ({ app, clinic, captureScreen }) => {
  await clinic.loadSample();
  const { id, mhvId } = await clinic.addMeeting();
  await clinic.colleague.disapproveMeeting(id);
  await clinic.addMeeting({ date: '2019-12-15' });
  await app.signInAndSync(clinic);

  await app.openPath('/scoreboard');
  await captureScreen('scoreboard', 'scoreboard:score');
  await app.openPath('/income');
  await captureScreen('income', 'income:total.approved');
  await app.openPath('/income?status=disapproved');
  await captureScreen('income-disapproved', 'decisions:givenReason');
  await app.openPath('/income?month=2019-12');
  await captureScreen('income-rate-not-set', 'income:rateNotSet');
  await app.openPath(`/mhv/${mhvId}`);
  await captureScreen('mhv-profile', 'mhvs:disapprovals');
  await app.pressButton('mhvs:openIncome');
  await captureScreen('mhv-income', 'income:total.disapproved');
};
