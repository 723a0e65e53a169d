import pg from 'pg';

import type { Database } from '../db/database';

const RECONNECT_DELAY_MS = 500;

interface ListenerOptions {
  /** A handler for each NOTIFY channel. */
  channels: Record<string, (payload: string) => void>;
  /** Called on every connection, because notifications sent before it are lost. */
  onListening(): void;
  onError(error: unknown): void;
}

interface NotificationListener {
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Holds one LISTEN connection outside the pool, and replaces it whenever it ends. */
export function createNotificationListener(
  database: Database,
  { channels, onListening, onError }: ListenerOptions,
): NotificationListener {
  let currentClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!isStopped) reconnectTimer = setTimeout(start, RECONNECT_DELAY_MS);
  }

  async function start(): Promise<void> {
    const client = new pg.Client(database.pool.options);
    currentClient = client;
    client.on('error', onError);
    client.on('end', scheduleReconnect);
    client.on('notification', ({ channel, payload = '' }) => channels[channel]?.(payload));
    try {
      await client.connect();
      for (const channel of Object.keys(channels)) await client.query(`listen ${channel}`);
      onListening();
    } catch (error) {
      onError(error);
      await client.end();
    }
  }

  async function stop(): Promise<void> {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await currentClient?.end();
  }

  return { start, stop };
}
