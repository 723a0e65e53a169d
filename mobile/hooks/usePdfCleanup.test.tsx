import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createCachedPdf } from '../../test/support/cached-pdf';
import { PDF_RETENTION_MS, shareHtmlAsPdf } from '../lib/platform/print';
import { createQueryClient } from '../lib/query-client';
import { usePdfCleanup } from './usePdfCleanup';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const sharedFile = new File(Paths.cache, 'Print', 'slip.pdf');
const getLastModified = jest.spyOn(File.prototype, 'lastModified', 'get');

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startCleanup() {
  const queryClient = createQueryClient();
  renderHook(usePdfCleanup, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await advanceTime(0);
}

beforeEach(() => {
  jest.setSystemTime(Date.now() + millisecondsInDay);
  getLastModified.mockReturnValue(Date.now());
  printToFileAsync.mockImplementation(async () => createCachedPdf());
});

it.each([
  ['left by a killed app', -PDF_RETENTION_MS],
  ['made before the clock was set back', millisecondsInDay],
])('deletes at startup a PDF %s', async (_description, offsetMs) => {
  const file = createCachedPdf();
  getLastModified.mockReturnValue(Date.now() + offsetMs);

  await startCleanup();

  expect(file.exists).toBe(false);
});

it('deletes a shared PDF only after the retention time', async () => {
  await startCleanup();
  await shareHtmlAsPdf('<p>slip</p>', sharedFile.name);

  await advanceTime(PDF_RETENTION_MS - millisecondsInMinute);
  expect(sharedFile.exists).toBe(true);

  await advanceTime(2 * millisecondsInMinute);
  expect(sharedFile.exists).toBe(false);
});

it('counts the retention time from when the share sheet closes', async () => {
  const openDurationMs = 2 * PDF_RETENTION_MS;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, openDurationMs)));
  await startCleanup();

  void shareHtmlAsPdf('<p>slip</p>', sharedFile.name);
  await advanceTime(openDurationMs + 2 * millisecondsInMinute);

  expect(sharedFile.exists).toBe(true);
});
