import type { RealtimeEvent } from '@shanko/domain';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import { parseBearer } from '../auth/guards';
import { authenticateToken, type Session } from '../auth/sessions';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';

type EmittedEvents = Record<RealtimeEvent, () => void>;
export type RealtimeServer = Server<DefaultEventsMap, EmittedEvents, DefaultEventsMap, Session>;
export type RealtimeSocket = Socket<DefaultEventsMap, EmittedEvents, DefaultEventsMap, Session>;

function readToken({ handshake }: RealtimeSocket): string {
  const token: unknown = handshake.auth.token ?? parseBearer(handshake.headers.authorization);
  return typeof token === 'string' ? token : '';
}

/**
 * Authenticates the socket's token and stores its session in `socket.data`. If the database cannot
 * answer, it closes the transport: a client reconnects after that, but not after a denial.
 */
export async function checkSocketAccess(
  socket: RealtimeSocket,
  { database, clock }: ServerContext,
  handlers: { onGranted?(): void; onDenied(error: ApiError): void },
): Promise<void> {
  try {
    socket.data = await authenticateToken(database, readToken(socket), clock.now());
    handlers.onGranted?.();
  } catch (error) {
    if (error instanceof ApiError) handlers.onDenied(error);
    else socket.conn.close();
  }
}
