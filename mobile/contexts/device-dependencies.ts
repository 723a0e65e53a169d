import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createHttpApi } from '../lib/http/http-api';
import { connectSocket } from '../lib/http/realtime';
import { openClinicDatabase } from '../lib/platform/clinic-database';
import { getServerUrl } from '../lib/platform/server-url';
import { loadClock } from '../services/clock';
import type { Dependencies } from '../services/dependencies';
import { useSyncStore } from '../stores/sync-store';

export async function createDeviceDependencies(): Promise<Dependencies> {
  const serverUrl = getServerUrl();
  return {
    api: createHttpApi(serverUrl),
    clock: await loadClock(AsyncStorage, () => Date.now()),
    storage: AsyncStorage,
    openClinicDatabase,
    connectRealtime: (token) => connectSocket(serverUrl, token),
    generateId: randomUUID,
    isOnline: () => useSyncStore.getState().isOnline,
  };
}
