import { expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../test/support/api-client';
import {
  buildApproveChange,
  buildRecords,
  buildServeChange,
} from '../test/support/record-factories';
import { POLL_OPTIONS } from '../test/support/server-fixture';
import { startServerProcess } from '../test/support/server-process';
import { blockTableWrites } from '../test/support/table-lock';
import { insertTestClinic, insertTestRecords } from '../test/support/test-clinic';
import { createEmptyDatabase, getDatabaseUrl } from '../test/support/test-database';
import { connectSocket } from '../test/support/test-socket';
import { migrateDatabase } from './db/migrate';
import { markSampleDatabase } from './db/sample-marker';

async function setUpDeployment() {
  const { database, url, name, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  return {
    database,
    name,
    async startProcess() {
      const server = await startServerProcess(url);
      onTestFinished(async () => void (await server.stop('SIGKILL')));
      return server;
    },
    async insertClinic() {
      const testClinic = await insertTestClinic(database);
      await insertTestRecords(database, testClinic.clinic.id, buildRecords());
      return testClinic;
    },
  };
}

test('migrates an empty database and reports its health', async () => {
  const { url } = await (await setUpDeployment()).startProcess();

  expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
});

test('refuses a sample database', async () => {
  const { database, startProcess } = await setUpDeployment();
  await migrateDatabase(database);
  await markSampleDatabase(database);

  await expect(startProcess()).rejects.toThrow('code 1: DATABASE_URL names a sample database');
});

test('names the setting to check when the database does not exist', async () => {
  const { name } = await setUpDeployment();

  await expect(startServerProcess(getDatabaseUrl(`${name}_missing`))).rejects.toThrow(
    /Cannot use PostgreSQL: .*Check DATABASE_URL/,
  );
});

test('names the settings to check when the port is in use', async () => {
  const { name, startProcess } = await setUpDeployment();
  const { port } = new URL((await startProcess()).url);
  await expect(startServerProcess(getDatabaseUrl(name), { PORT: port })).rejects.toThrow(
    /EADDRINUSE.*Check HOST and PORT/,
  );
});

/** Returns once `signal` has closed the sockets. The push runs until `lock` is released. */
async function signalDuringPush(signal) {
  const { database, startProcess, insertClinic } = await setUpDeployment();
  const server = await startProcess();
  const { token } = await insertClinic();
  const { socket } = await connectSocket(server.url, token);
  const lock = await blockTableWrites(database, 'change_outcomes');
  const push = createApiClient(server.apiUrl, token).push([buildApproveChange()]);
  await lock.waitForBlockedWriter();

  const exitCode = server.stop(signal);
  await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
  return { server, lock, push, exitCode };
}

test('on SIGTERM finishes a running push before it exits', async () => {
  const { lock, push, exitCode } = await signalDuringPush('SIGTERM');

  await lock.release();

  expect((await push).results).toMatchObject([{ outcome: 'applied' }]);
  expect(await exitCode).toBe(0);
});

test.each(['SIGTERM', 'SIGINT'])('a second %s does not cut the shutdown short', async (signal) => {
  const { server, lock, push } = await signalDuringPush(signal);

  const exitCode = server.stop(signal);
  await lock.release();

  expect((await push).results).toMatchObject([{ outcome: 'applied' }]);
  expect(await exitCode).toBe(0);
});

test('a push interrupted by SIGKILL applies once when it is sent again', async () => {
  const { database, startProcess, insertClinic } = await setUpDeployment();
  const [killedServer, otherServer] = await Promise.all([startProcess(), startProcess()]);
  const { token } = await insertClinic();
  const changes = [buildApproveChange(), buildServeChange()];
  // Outcomes are written last, so the push is blocked after it has written its records.
  const lock = await blockTableWrites(database, 'change_outcomes');
  const interruptedPush = createApiClient(killedServer.apiUrl, token).push(changes);
  await lock.waitForBlockedWriter();
  await Promise.all([killedServer.stop('SIGKILL'), expect(interruptedPush).rejects.toThrow()]);
  await lock.release();

  const { results } = await createApiClient(otherServer.apiUrl, token).push(changes);

  expect(results).toMatchObject([{ outcome: 'applied' }, { outcome: 'applied' }]);
  expect(await database.selectFrom('services').select('applied').execute()).toEqual([
    { applied: true },
  ]);
});

test('a push to one process reaches a socket on another', async () => {
  const { startProcess, insertClinic } = await setUpDeployment();
  const [pushServer, socketServer] = await Promise.all([startProcess(), startProcess()]);
  const { token } = await insertClinic();
  const { events } = await connectSocket(socketServer.url, token);

  await createApiClient(pushServer.apiUrl, token).push([buildApproveChange()]);

  await expect.poll(() => events, POLL_OPTIONS).toContain('changed');
});
