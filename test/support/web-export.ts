import { existsSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY, runExpo } from '../../dev/expo/expo-cli';

export const WEB_EXPORT_DIRECTORY = path.join(CACHE_DIRECTORY, 'web-export');

/**
 * Exports the app for a browser, with the API on the page's own origin.
 * `REUSE_WEB_EXPORT=1` keeps the last export, for runs in which only tests have changed.
 */
export async function exportWebApp(): Promise<void> {
  const hasExport = existsSync(path.join(WEB_EXPORT_DIRECTORY, 'index.html'));
  if (hasExport && process.env.REUSE_WEB_EXPORT === '1') return;
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY], {
    cacheName: 'web-export',
    env: { EXPO_PUBLIC_WEB_API_URL: '/' },
  });
}
