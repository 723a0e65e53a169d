import type { RecordSet } from '@shanko/domain';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';

import type { IntakeRecords } from '../../dev/intake-client';
import type { Database } from '../../server/db/database';
import { selectRecords, type ClinicTable } from '../../server/db/records';
import { createApiClient } from './api-client';
import { buildRecords } from './record-factories';
import {
  assignToClinic,
  insertTestClinic,
  insertTestRecords,
  updateTestProvider,
  type TestClinicOptions,
} from './test-clinic';
import { createTestDatabase, type TestDatabase } from './test-database';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** The server's time at the start of each test: one hour after the factories' `ACTED_AT`. */
export const SERVER_TIME = '2027-01-10T06:00:00.000Z';
/** For `expect.poll`, whose default timeout is too short for a busy machine. */
export const POLL_OPTIONS = { timeout: 20_000, interval: 20 };

/** Gives a vitest file one database and one server, whose clock stands still until it is set. */
export function setUpServerFixture(options: TestServerOptions = {}) {
  let testDatabase: TestDatabase;
  let testServer: TestServer;
  let now = new Date(SERVER_TIME);
  const clock = { now: () => now };

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    testServer = await startTestServer(testDatabase.database, { clock, ...options });
  });
  beforeEach(() => {
    now = new Date(SERVER_TIME);
  });
  afterAll(async () => {
    await testServer?.close();
    await testDatabase?.drop();
  });

  return {
    clock,
    get testDatabase(): TestDatabase {
      return testDatabase;
    },
    get database(): Database {
      return testDatabase.database;
    },
    get testServer(): TestServer {
      return testServer;
    },

    advanceClock(durationMs: number) {
      now = new Date(now.getTime() + durationMs);
    },

    createClient: (bearer?: string) => createApiClient(testServer.apiUrl, bearer),

    /** Starts another server on the same database, for the current test only. */
    async startServer(serverOptions: TestServerOptions = {}) {
      const server = await startTestServer(testDatabase.database, { clock, ...serverOptions });
      onTestFinished(server.close);
      return server;
    },

    /** By default the clinic has one patient, one pending referral and one pending meeting. */
    async createClinic(
      records: Partial<RecordSet> = buildRecords(),
      clinicOptions?: TestClinicOptions,
    ) {
      const { database } = testDatabase;
      const testClinic = await insertTestClinic(database, { signedInAt: now, ...clinicOptions });
      const clinicId = testClinic.clinic.id;
      await insertTestRecords(database, clinicId, records);
      const mhvSystem = createApiClient(testServer.apiUrl, testClinic.key);
      return {
        ...testClinic,
        clinicId,
        phone: createApiClient(testServer.apiUrl, testClinic.token),
        sendIntake: (sent: IntakeRecords) =>
          mhvSystem.post('/intake', { clinicId, ...assignToClinic(sent, clinicId) }),
        getOutcomes: (since?: string) => mhvSystem.get('/intake/outcomes', { clinicId, since }),
        insertRecords: (added: Partial<RecordSet>) => insertTestRecords(database, clinicId, added),
        selectRows: <Table extends ClinicTable>(table: Table) =>
          selectRecords(database, table, clinicId),
        updateProvider: (values: object) =>
          updateTestProvider(database, testClinic.provider.id, values),
      };
    },
  };
}
