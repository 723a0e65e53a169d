import { hash } from '@node-rs/argon2';
import type { IncentiveRate } from '@shanko/domain';

import type { Database } from '../../server/db/database';
import { createBackup, type DatabaseBackup } from '../support/database-backup';
import { startCaptivePortal } from '../support/loopback-server';
import { ACTED_AT, RATES } from '../support/record-factories';
import {
  insertTestClinic,
  insertTestProvider,
  updateTestProvider,
  type TestAccount,
} from '../support/test-clinic';
import { createTestDatabase } from '../support/test-database';
import { startTestServer, type TestServer } from '../support/test-server';

export const START_TIME_MS = Date.parse(ACTED_AT);
// Smaller than most transactions, so that pages split them.
const PAGE_SIZE = 4;

/** Oldest first. The later rates come into force during a schedule. */
export const SIMULATION_RATES: IncentiveRate[] = [
  ...RATES,
  { sourceType: 'referral', amountBdt: 62.5, effectiveFrom: '2027-01-11' },
  { sourceType: 'meeting', amountBdt: 120, effectiveFrom: '2027-01-10' },
];

export interface SimulatedClinic {
  id: string;
  intakeKey: string;
  accounts: [TestAccount, TestAccount];
}

/** The real server on a database of its own. It runs one schedule at a time. */
export interface Environment {
  database: Database;
  server: TestServer;
  portalUrl: string;
  clinics: [SimulatedClinic, SimulatedClinic];
  /** The state in which every schedule starts. */
  baseline: DatabaseBackup;
  /** The true time, which is also the server's. */
  clock: { timeMs: number };
  close(): Promise<void>;
}

async function insertClinic(database: Database, id: string): Promise<SimulatedClinic> {
  const testClinic = await insertTestClinic(database, { clinic: { id }, rates: SIMULATION_RATES });
  const colleague = await insertTestProvider(database, { clinicId: id });
  for (const { provider, password } of [testClinic, colleague]) {
    // At the default cost, verifying passwords would take much of each schedule's time.
    const passwordHash = await hash(password, { memoryCost: 8, timeCost: 1 });
    await updateTestProvider(database, provider.id, { passwordHash });
  }
  return { id, intakeKey: testClinic.key, accounts: [testClinic, colleague] };
}

export async function startEnvironment(): Promise<Environment> {
  const { database, drop } = await createTestDatabase();
  const clock = { timeMs: START_TIME_MS };
  const portal = await startCaptivePortal();
  const server = await startTestServer(database, {
    clock: { now: () => new Date(clock.timeMs) },
    pageSize: PAGE_SIZE,
  });
  return {
    database,
    server,
    clock,
    portalUrl: portal.url,
    clinics: [await insertClinic(database, 'clinic-a'), await insertClinic(database, 'clinic-b')],
    baseline: await createBackup(database),
    async close() {
      portal.close();
      await server.close();
      await drop();
    },
  };
}
