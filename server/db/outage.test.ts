import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';

import { buildApproveChange, buildReferral } from '../../test/support/record-factories';
import { POLL_OPTIONS, setUpServerFixture } from '../../test/support/server-fixture';
import { blockTableWrites } from '../../test/support/table-lock';
import { runMaintenanceStatement } from '../../test/support/test-database';
import { connectSocket, openSocket } from '../../test/support/test-socket';

const UNAVAILABLE_REPLY = { status: 503, body: { error: { code: 'unavailable' } } };
const fixture = setUpServerFixture();

function dropConnections() {
  return runMaintenanceStatement(sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = ${fixture.testDatabase.name} and backend_type = 'client backend'`);
}

function setConnectionsAllowed(isAllowed) {
  return runMaintenanceStatement(
    sql`alter database ${sql.id(fixture.testDatabase.name)} allow_connections ${sql.lit(isAllowed)}`,
  );
}

async function startOutage() {
  await setConnectionsAllowed(false);
  await dropConnections();
}

afterEach(() => setConnectionsAllowed(true));

test('a push whose connection drops gets 503 and applies when it is sent again', async () => {
  const { phone } = await fixture.createClinic();
  const changes = [buildApproveChange()];
  const lock = await blockTableWrites(fixture.database, 'change_outcomes');
  const reply = phone.post('/sync/push', { changes });

  await runMaintenanceStatement(
    sql`select pg_terminate_backend(${await lock.waitForBlockedWriter()})`,
  );

  expect(await reply).toMatchObject(UNAVAILABLE_REPLY);
  await lock.release();
  expect((await phone.push(changes)).results).toMatchObject([{ outcome: 'applied' }]);
});

test('a dropped LISTEN connection is replaced, prompts a pull and relays events again', async () => {
  const { token, sendIntake } = await fixture.createClinic();
  const { events } = await connectSocket((await fixture.startServer()).url, token);

  await dropConnections();
  await expect.poll(() => events, POLL_OPTIONS).toEqual(['changed']);
  await sendIntake({ referrals: [buildReferral({ id: 'referral-2' })] });

  await expect.poll(() => events, POLL_OPTIONS).toContain('referral:new');
});

test('requests get 503 during an outage and succeed after it', async () => {
  const { phone } = await fixture.createClinic();

  await startOutage();
  expect(await phone.get('/sync/pull')).toMatchObject(UNAVAILABLE_REPLY);

  await setConnectionsAllowed(true);
  expect((await phone.get('/sync/pull')).status).toBe(200);
});

test('the health check fails during an outage', async () => {
  await startOutage();

  expect((await fetch(`${fixture.testServer.url}/health`)).status).toBe(503);
});

test('the LISTEN connection is retried until an outage ends', async () => {
  const { token } = await fixture.createClinic();
  const logLines = [];
  const { url } = await fixture.startServer({
    logger: { stream: { write: (line) => logLines.push(line) } },
  });
  const { events } = await connectSocket(url, token);
  await startOutage();
  await expect.poll(() => logLines.join(), POLL_OPTIONS).toContain('"code":"55000"');

  await setConnectionsAllowed(true);

  await expect.poll(() => events, POLL_OPTIONS).toEqual(['changed']);
});

test('a socket that connects during an outage is not denied, and connects after it', async () => {
  const { token } = await fixture.createClinic();
  await startOutage();
  const { socket } = openSocket(fixture.testServer.url, token);
  await new Promise((resolve) => socket.io.once('close', resolve));

  await setConnectionsAllowed(true);

  await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(true);
});
