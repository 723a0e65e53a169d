import type { RealtimeEvent } from '@shanko/domain';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';

import type { ServerContext } from '../context';
import { createNotificationListener } from './notification-listener';
import { checkSocketAccess, type RealtimeServer, type RealtimeSocket } from './socket-access';

// A client sends nothing but its token.
const MAX_MESSAGE_BYTES = 4096;
const DEFAULT_HEARTBEAT_INTERVAL_MS = 25_000;

export interface RealtimeOptions extends ServerContext {
  /** How often a socket is pinged and its token checked for expiry. */
  heartbeatIntervalMs?: number;
}

function getClinicRoom(clinicId: string): string {
  return `clinic:${clinicId}`;
}

/** A transaction's notifications arrive together. Emitting one event for them saves a pull. */
function createEventQueue(io: RealtimeServer): (clinicId: string, event: RealtimeEvent) => void {
  const queuedEvents = new Map<string, RealtimeEvent>();

  function flushEvents(): void {
    for (const [clinicId, event] of queuedEvents) io.to(getClinicRoom(clinicId)).emit(event);
    queuedEvents.clear();
  }

  return (clinicId, event) => {
    if (queuedEvents.size === 0) setImmediate(flushEvents);
    if (queuedEvents.get(clinicId) !== 'referral:new') queuedEvents.set(clinicId, event);
  };
}

/** Serves Socket.IO on the server's port and relays the database's notifications to it. */
export function registerRealtime(server: FastifyInstance, context: RealtimeOptions): void {
  const io: RealtimeServer = new Server(server.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: context.heartbeatIntervalMs ?? DEFAULT_HEARTBEAT_INTERVAL_MS,
  });
  const queueEvent = createEventQueue(io);

  function recheckAccess(socket: RealtimeSocket, onGranted?: () => void): void {
    void checkSocketAccess(socket, context, { onGranted, onDenied: () => socket.disconnect(true) });
  }

  io.use((socket, next) => {
    void checkSocketAccess(socket, context, {
      onGranted: next,
      onDenied: (error) => next(new Error(error.code)),
    });
  });

  io.on('connection', (socket) => {
    void socket.join(getClinicRoom(socket.data.clinicId));
    // A revocation during the handshake was notified before this socket could be found.
    recheckAccess(socket);
    socket.conn.on('heartbeat', () => {
      if (socket.data.expiresAt <= context.clock.now().toISOString()) recheckAccess(socket);
    });
  });

  const listener = createNotificationListener(context.database, {
    channels: {
      clinic_changed: (clinicId) => queueEvent(clinicId, 'changed'),
      referral_added: (clinicId) => queueEvent(clinicId, 'referral:new'),
      access_changed: (providerId) => {
        for (const socket of io.sockets.sockets.values()) {
          if (socket.data.providerId === providerId) recheckAccess(socket);
        }
      },
    },
    onListening: () => {
      for (const socket of io.sockets.sockets.values()) {
        recheckAccess(socket, () => socket.emit('changed'));
      }
    },
    onError: (error) => server.log.warn({ err: error }, 'LISTEN connection failed'),
  });

  server.addHook('onReady', listener.start);
  server.addHook('preClose', async () => {
    io.engine.close();
    await listener.stop();
  });
}
