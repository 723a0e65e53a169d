import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { i18n } from '../../i18n';
import { Text } from '../ui';
import { RecoveryScreen } from './RecoveryScreen';

function BrokenScreen() {
  throw new Error('The screen failed to render.');
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderRouter({
    _layout: { default: () => <Stack />, ErrorBoundary: RecoveryScreen },
    index: () => <Text>home</Text>,
    broken: BrokenScreen,
  });
  await act(async () => router.push('/broken'));
});

afterEach(() => jest.restoreAllMocks());

it('replaces a screen that throws while rendering', async () => {
  expect(await screen.findByText(i18n.t('shell:recovery.title'))).toBeOnTheScreen();
});

it('returns to the first screen, since the broken one would throw again', async () => {
  const retryButton = await screen.findByText(i18n.t('retry'));

  await act(async () => fireEvent.press(retryButton));

  expect(await screen.findByText('home')).toBeOnTheScreen();
});
