import { afterEach, expect, test, vi } from 'vitest';

import { createApiClient } from '../../test/support/api-client';
import {
  ACTED_AT,
  buildApproveChange,
  buildServeChange,
} from '../../test/support/record-factories';
import { setUpServerFixture } from '../../test/support/server-fixture';
import { startTestServer } from '../../test/support/test-server';
import { connectDatabase } from '../db/database';

const fixture = setUpServerFixture();

afterEach(() => void vi.unstubAllEnvs());

/** Calls `run` with a client of a server whose process and database sessions use `timeZone`. */
async function runInTimeZone(timeZone, token, run) {
  vi.stubEnv('TZ', timeZone);
  vi.stubEnv('PGOPTIONS', `-c TimeZone=${timeZone}`);
  const database = connectDatabase(fixture.testDatabase.url);
  const server = await startTestServer(database, { clock: fixture.clock });
  try {
    expect((await database.pool.query('show TimeZone')).rows).toEqual([{ TimeZone: timeZone }]);
    return await run(createApiClient(server.apiUrl, token));
  } finally {
    await server.close();
    await database.destroy();
  }
}

test.each([
  ['UTC', 'Asia/Dhaka'],
  ['Asia/Dhaka', 'UTC'],
])(
  'a follow-up date pushed in %s is the same day when pulled in %s',
  async (pushZone, pullZone) => {
    const { token } = await fixture.createClinic();
    const changes = [
      buildApproveChange(),
      buildServeChange({ payload: { followUpDate: '2027-03-01' } }),
    ];
    await runInTimeZone(pushZone, token, (phone) => phone.push(changes));

    const pages = await runInTimeZone(pullZone, token, (phone) => phone.pullPages());

    expect(pages.at(-1).services).toMatchObject([
      { followUpDate: '2027-03-01', servedAt: ACTED_AT },
    ]);
  },
);
