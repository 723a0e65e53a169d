import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import {
  buildApproveChange,
  buildIntake,
  buildPatient,
  buildServeChange,
} from '../../test/support/record-factories';
import { setUpServerFixture } from '../../test/support/server-fixture';

const PRIVATE_TEXT = 'confidential';

let logText = '';
const fixture = setUpServerFixture({
  logger: { level: 'debug', stream: { write: (line) => (logText += line) } },
});

beforeEach(() => {
  logText = '';
});

test('holds no credentials', async () => {
  const { provider, password, key, sendIntake } = await fixture.createClinic();

  const { body } = await fixture
    .createClient()
    .post('/auth/sign-in', { identifier: provider.phone, password });
  await fixture.createClient(body.token).pull();
  await sendIntake({});

  expect(logText).toContain('/auth/sign-in');
  for (const secret of [provider.phone, password, body.token, key])
    expect(logText).not.toContain(secret);
});

test('holds no patient data', async () => {
  const { phone, sendIntake } = await fixture.createClinic({});

  await sendIntake(buildIntake({ patients: [buildPatient({ name: PRIVATE_TEXT })] }));
  await phone.push([
    buildApproveChange(),
    buildServeChange({ payload: { diagnosisText: PRIVATE_TEXT } }),
  ]);
  await phone.pullPages();

  expect(logText).toContain('/sync/push');
  expect(logText).not.toContain(PRIVATE_TEXT);
});

test.each(['/icd11', '/unknown', '/%E0%A6'])('holds no query string of %s', async (path) => {
  const { phone } = await fixture.createClinic();

  await phone.get(path, { q: PRIVATE_TEXT });

  expect(logText).toContain('incoming request');
  expect(logText).not.toContain(PRIVATE_TEXT);
});

test.each([
  ['detail', `name <> '${PRIVATE_TEXT}'`],
  ['message', 'name::integer > 0'],
])('holds no row value from the %s of a PostgreSQL error', async (_field, condition) => {
  const { sendIntake } = await fixture.createClinic({});
  await sql`alter table patients add constraint failing check (${sql.raw(condition)}) not valid`.execute(
    fixture.database,
  );

  await sendIntake({ patients: [buildPatient({ name: PRIVATE_TEXT })] });
  await sql`alter table patients drop constraint failing`.execute(fixture.database);

  expect(logText).toContain('query failed');
  expect(logText).not.toContain(PRIVATE_TEXT);
});
