import type { Route } from '@playwright/test';

import type { Scenario } from './scenario';

const EMPTY_SCREENS = [
  ['home-empty', '/', 'follow-ups:empty.title'],
  ['inbox-empty', '/referrals', 'inbox:empty'],
  ['follow-ups-empty', '/follow-ups', 'follow-ups:subtitle'],
  ['meetings-empty', '/meetings', 'meetings:empty.pending.title'],
  ['scoreboard-empty', '/scoreboard', 'scoreboard:empty.title'],
  ['income-empty', '/income', 'income:empty.title'],
  ['mhv-profile-empty', '/mhv/mhv-1', 'mhvs:history.title'],
  ['sync-status-empty', '/sync-status', 'sync-status:empty.title'],
  ['referral-not-found', '/referral/unknown', 'sync:notFound.referral'],
  ['slip-not-found', '/referral/unknown/slip', 'slip:empty.title'],
  ['meeting-not-found', '/meeting/unknown', 'sync:notFound.meeting'],
  ['mhv-not-found', '/mhv/unknown', 'sync:notFound.mhv'],
];

export const visitEmptyClinic: Scenario = async ({ app, clinic, captureScreen }) => {
  await app.signInAndSync(clinic);
  for (const [screenName, appPath, expectedKey] of EMPTY_SCREENS) {
    await app.openPath(appPath);
    await captureScreen(screenName, expectedKey);
  }
};

export const visitClinicWithoutMhvs: Scenario = async ({ app, createClinic, captureScreen }) => {
  await app.signInAndSync(await createClinic({ mhvs: [] }));
  await app.openPath('/scoreboard');
  await captureScreen('scoreboard-no-mhvs', 'scoreboard:noMhvs.title');
};

export const visitFirstDownload: Scenario = async (context) => {
  const { page, app, clinic, network, captureScreen } = context;
  const openTab = (name: string) => app.getControl('tab', `shell:tabs.${name}`).click();
  await clinic.loadSample({ referralCount: 30 });
  // Later pulls stay unanswered.
  const firstPull = new Promise<Route>((resolve) => page.route('**/sync/pull*', resolve));

  await app.signIn(clinic);
  await captureScreen('home-first-download', 'sync:badge.syncing');
  await openTab('referrals');
  await captureScreen('inbox-first-download', 'sync:downloading.title');
  await openTab('meetings');
  await captureScreen('meetings-first-download', 'sync:downloading.title');

  await (await firstPull).continue();
  await openTab('home');
  await captureScreen('home-history-downloading', 'home:pending.count_other');
  await openTab('scoreboard');
  await captureScreen('scoreboard-history-downloading', 'sync:history.downloading.totals');
  await network.goOffline();
  await openTab('income');
  await captureScreen('income-history-paused', 'sync:history.paused.totals');
  await app.openPath('/referrals?status=served');
  await captureScreen('inbox-not-downloaded', 'sync:notDownloaded.text');
};
