import { io, type ManagerOptions } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Opens a socket as the phone does, for the current test only. `events` is what it received. */
export function openSocket(url: string, token: unknown, options?: Partial<ManagerOptions>) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const events: unknown[] = [];
  socket.onAny((...nameAndData) => events.push(...nameAndData));
  return { socket, events };
}

/** Like `openSocket`, but waits for the connection and rejects if the server denies it. */
export async function connectSocket(
  url: string,
  token: unknown,
  options?: Partial<ManagerOptions>,
) {
  const { socket, events } = openSocket(url, token, options);
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return { socket, events };
}
