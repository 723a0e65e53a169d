import NetInfo from '@react-native-community/netinfo';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { subscribeToForeground } from './foreground';

/** Calls `listener` with whether the server may be reachable. Returns the unsubscribe function. */
export function subscribeToNetwork(
  serverUrl: string,
  listener: (isOnline: boolean) => void,
): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    // Any response proves that there is a signal. The sync cycle reports a server error itself.
    async reachabilityTest() {
      // NetInfo emits only a changed result, and until then repeats Android's own verdict, which is
      // false on any network that Android has not validated.
      listener(true);
      return true;
    },
    reachabilityLongTimeout: minutesToMilliseconds(5),
    reachabilityRequestTimeout: 30_000,
    useNativeReachability: false,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false && state.isInternetReachable !== false),
  );
  // On Android, NetInfo misses changes that happen while the app is in the background.
  const unsubscribeFromForeground = subscribeToForeground(refreshNetworkState);
  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromForeground();
  };
}

export function refreshNetworkState(): void {
  void NetInfo.refresh();
}
