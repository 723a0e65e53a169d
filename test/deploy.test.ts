import { API_PREFIX, getDhakaMonth } from '@shanko/domain';
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { parseEnv, promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';

import { parseCsv } from './support/admin-tool';
import { createApiClient } from './support/api-client';
import { buildApproveChange, buildPatient, buildReferral } from './support/record-factories';
import { POLL_OPTIONS } from './support/server-fixture';
import { startSmtpServer } from './support/smtp-server';
import { createEmptyDatabase } from './support/test-database';

const START_TIMEOUT_MS = 60_000;

vi.setConfig({ testTimeout: 240_000 });

async function runAdmin(env, command) {
  const args = ['run', '-s', 'admin', '--', ...command.split(' ')];
  return (await promisify(execFile)('npm', args, { env })).stdout;
}

async function runNpmStart(env) {
  // A process group of its own, so that cleanup also reaches the server that npm starts.
  const npm = spawn('npm', ['start'], {
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => {
    if (!npm.stdout.closed) process.kill(-npm.pid, 'SIGKILL');
  });
  let log = '';
  npm.stdout.on('data', (chunk) => (log += chunk));
  const [, url] = await vi.waitUntil(
    () => log.match(/listening at (http[^"]+)"/),
    START_TIMEOUT_MS,
  );
  return { npm, url, readLog: () => log };
}

test('docs/deploy.md leads from an empty database to an income export', async () => {
  const testDatabase = await createEmptyDatabase();
  onTestFinished(testDatabase.drop);
  const smtpServer = await startSmtpServer();
  const env = {
    ...process.env,
    ...parseEnv(readFileSync('.env.example', 'utf8')),
    DATABASE_URL: testDatabase.url,
    PORT: '0',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Shanko <shanko@example.org>',
  };

  // The operator starts the server, imports the sample files and creates a key.
  const { npm, url, readLog } = await runNpmStart(env);
  const createClient = (bearer) => createApiClient(url + API_PREFIX, bearer);
  for (const kind of ['clinics', 'providers', 'mhvs', 'rates']) {
    await runAdmin(env, `import ${kind} dev/samples/${kind}.csv`);
  }
  const key = (await runAdmin(env, 'key create mhv-system')).trimEnd();

  // The MHV system refers a patient.
  const clinicId = 'CC-1001';
  const referral = buildReferral({
    clinicId,
    mhvId: 'MHV-001',
    createdAt: '2026-08-01T03:00:00.000Z',
  });
  const records = { clinicId, patients: [buildPatient({ clinicId })], referrals: [referral] };
  expect((await createClient(key).post('/intake', records)).status).toBe(200);

  // The provider sets a first password with the code from an e-mail.
  const credentials = { identifier: 'nasrin@example.org', password: randomUUID() };
  await createClient().post('/auth/code', { identifier: credentials.identifier });
  const mail = await vi.waitUntil(() => smtpServer.messages[0], POLL_OPTIONS);
  const [code] = mail.text.match(/\d{6}/);
  expect((await createClient().post('/auth/password', { ...credentials, code })).status).toBe(200);

  // The provider signs in, receives the referral and approves it.
  const phone = createClient((await createClient().post('/auth/sign-in', credentials)).body.token);
  expect((await phone.pull()).referrals).toMatchObject([{ id: referral.id, status: 'pending' }]);
  expect((await phone.push([buildApproveChange()])).results).toMatchObject([
    { outcome: 'applied' },
  ]);

  // The operator exports the month's income and stops the server.
  const csv = await runAdmin(env, `export income --month ${getDhakaMonth(referral.createdAt)}`);
  expect(parseCsv(csv)).toMatchObject([
    { mhvName: 'সালমা খাতুন', status: 'approved', amountBdt: '62.5' },
  ]);
  npm.kill('SIGTERM');
  expect(await once(npm, 'exit')).toEqual([0, null]);
  await expect(fetch(`${url}/health`)).rejects.toThrow();
  expect(readLog()).not.toContain(credentials.password);
});
