import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createCachedPdf } from '../../../test/support/cached-pdf';
import { renderInAppFrame } from '../../../test/support/render-in-app-frame';
import { buildSlip } from '../../../test/support/slip-factory';
import { SlipActions } from './SlipActions';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FONT_CONTENT = 'font bytes';
const EXPECTED_PRINT_OPTIONS = {
  html: expect.stringContaining(`data:font/ttf;base64,${btoa(FONT_CONTENT)}`),
  width: 595,
  height: 842,
  textZoom: 100,
};

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  const fontFile = new File(Paths.cache, 'font.ttf');
  fontFile.write(FONT_CONTENT);
  const fontAsset = {
    downloaded: true,
    localUri: fontFile.uri,
    downloadAsync: async () => fontAsset,
  };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(fontAsset);
  printAsync.mockReset();
  shareAsync.mockReset();
  printToFileAsync.mockReset().mockImplementation(async () => createCachedPdf());

  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  await renderInAppFrame(
    <QueryClientProvider client={queryClient}>
      <SlipActions slip={buildSlip({ referral: { id: '2027/041' } })} />
    </QueryClientProvider>,
  );
});

it('prints an A4 page with the font embedded', async () => {
  pressButton('প্রিন্ট');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith(EXPECTED_PRINT_OPTIONS));
});

it('makes the shared PDF from the same page', async () => {
  pressButton('শেয়ার');
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalledWith(EXPECTED_PRINT_OPTIONS));
});

it('names the shared PDF after the referral number, without its slash', async () => {
  pressButton('শেয়ার');
  const { uri } = new File(Paths.cache, 'Print', 'referral-slip-2027-041.pdf');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      uri,
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
});

it('starts no other job while one is running', async () => {
  printAsync.mockReturnValue(new Promise(() => {}));

  await act(async () => ['প্রিন্ট', 'প্রিন্ট', 'শেয়ার'].forEach(pressButton));

  await screen.findByRole('button', { busy: true });
  expect(printAsync).toHaveBeenCalledTimes(1);
  expect(printToFileAsync).not.toHaveBeenCalled();
});

it('shows a failure, and prints on the next press', async () => {
  printAsync.mockRejectedValueOnce(new Error('No print service'));
  pressButton('প্রিন্ট');
  await screen.findByText('স্লিপটি প্রিন্ট করা যায়নি');

  pressButton('প্রিন্ট');

  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(2));
});
