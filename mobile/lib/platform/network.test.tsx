import { NativeModules } from 'react-native';

import { refreshNetworkState, subscribeToNetwork } from './network';

const SERVER_URL = 'https://shanko.example';
const UNVALIDATED_NETWORK = { type: 'cellular', isConnected: true, isInternetReachable: false };
const VALIDATED_NETWORK = { ...UNVALIDATED_NETWORK, isInternetReachable: true };

let unsubscribe;

async function subscribeOnNetwork(nativeState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  unsubscribe = subscribeToNetwork(SERVER_URL, listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn().mockResolvedValue({ status: 200 });
});

afterEach(() => {
  unsubscribe();
  jest.clearAllTimers();
  jest.useRealTimers();
});

test("probes only the server's health route", async () => {
  await subscribeOnNetwork(VALIDATED_NETWORK);

  const probedUrls = new Set(globalThis.fetch.mock.calls.map(([url]) => url));
  expect([...probedUrls]).toEqual([`${SERVER_URL}/health`]);
});

test('stays online after a refresh on a network that Android has not validated', async () => {
  const listener = await subscribeOnNetwork(UNVALIDATED_NETWORK);

  refreshNetworkState();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('is offline on a connection that does not reach the server', async () => {
  globalThis.fetch.mockRejectedValue(new TypeError('Network request failed'));

  const listener = await subscribeOnNetwork(VALIDATED_NETWORK);

  expect(listener).toHaveBeenLastCalledWith(false);
});
