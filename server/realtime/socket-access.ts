import type { RealtimeEvent } from '@shanko/domain';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import { authenticateToken, type Session } from '../auth/sessions';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';

type EmittedEvents = Record<RealtimeEvent, () => void>;
export type RealtimeServer = Server<DefaultEventsMap, EmittedEvents, DefaultEventsMap, Session>;
export type RealtimeSocket = Socket<DefaultEventsMap, EmittedEvents, DefaultEventsMap, Session>;

/**
 * Authenticates the socket's token and stores its session in `socket.data`. If the database cannot
 * answer, it closes the transport: a client reconnects after that, but not after a denial.
 */
export async function checkSocketAccess(
  socket: RealtimeSocket,
  { database, clock }: ServerContext,
  handlers: { onGranted?(): void; onDenied(error: ApiError): void },
): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  try {
    socket.data = await authenticateToken(
      database,
      typeof token === 'string' ? token : '',
      clock.now(),
    );
    handlers.onGranted?.();
  } catch (error) {
    if (error instanceof ApiError) handlers.onDenied(error);
    else socket.conn.close();
  }
}
