import type { Database } from './db/database';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What every route plugin receives as its options. */
export interface ServerContext {
  database: Database;
  clock: Clock;
}

export interface PagingContext extends ServerContext {
  pageSize: number;
}
