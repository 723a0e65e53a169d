import type { RealtimeEvent } from '@shanko/domain';
import { io } from 'socket.io-client';

export interface RealtimeConnection {
  on(event: RealtimeEvent | 'connect' | 'disconnect', listener: () => void): void;
  close(): void;
}

const MAX_RECONNECTION_DELAY_MS = 60_000;

export function connectSocket(serverUrl: string, token: string): RealtimeConnection {
  return io(serverUrl, {
    auth: { token },
    // Long polling costs several round trips on 2G, and the sync timer covers a blocked socket.
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}
