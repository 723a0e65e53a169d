import { EventEmitter } from 'node:events';

import type { RealtimeConnection } from '../../mobile/lib/http/realtime';

type EventName = Parameters<RealtimeConnection['on']>[0];

export interface RealtimeEmitter {
  connect(): RealtimeConnection;
  /** Delivers `event` to every open connection. */
  emit(event: EventName): void;
}

/** Stands in for Socket.IO. */
export function createRealtimeEmitter(): RealtimeEmitter {
  const connections = new Set<EventEmitter>();
  return {
    connect() {
      const connection = new EventEmitter();
      connections.add(connection);
      return {
        on: (event, listener) => connection.on(event, listener),
        close: () => connections.delete(connection),
      };
    },
    emit: (event) => connections.forEach((connection) => connection.emit(event)),
  };
}
