import { createEmptyRecordSet, mergeRecords, RECORD_COLLECTIONS } from '@shanko/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createApiClient } from '../../test/support/api-client';
import {
  buildApproveChange,
  buildPatient,
  buildReferral,
  buildServeChange,
} from '../../test/support/record-factories';
import { setUpServerFixture } from '../../test/support/server-fixture';

const WRITERS_PER_KIND = 4;
const WRITES_PER_WRITER = 15;
const fixture = setUpServerFixture({ pageSize: 7 });

function runConcurrently(count, run) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

test('a paging reader misses no row of concurrent writers', async () => {
  const { phone, clinicId, sendIntake, selectRows } = await fixture.createClinic();

  async function writeThroughApi(id, ageYears) {
    const body = { patients: [buildPatient({ village: id })], referrals: [buildReferral({ id })] };
    expect((await sendIntake(body)).status).toBe(200);
    await phone.push([
      buildApproveChange({ recordId: id }),
      buildServeChange({ payload: { referralId: id, ageYears } }),
    ]);
  }
  function insertAndCommitLate(id) {
    return fixture.database.transaction().execute(async (transaction) => {
      await transaction.insertInto('referrals').values(buildReferral({ id, clinicId })).execute();
      await sql`select pg_sleep(random() / 100)`.execute(transaction);
    });
  }
  function runWriters(write) {
    return runConcurrently(WRITERS_PER_KIND, async (writerIndex) => {
      for (let index = 0; index < WRITES_PER_WRITER; index++)
        await write(`${write.name}-${writerIndex}-${index}`, index);
    });
  }

  let isWriting = true;
  const pages = [await phone.pull()];
  const writers = Promise.all([
    runWriters(writeThroughApi),
    runWriters(insertAndCommitLate),
  ]).finally(() => (isWriting = false));
  while (isWriting) pages.push(await phone.pull(pages.at(-1)));
  await writers;
  pages.push(...(await phone.pullPages(pages.at(-1))));

  const phoneRecords = pages.reduce(mergeRecords, createEmptyRecordSet());
  expect(phoneRecords.referrals).toHaveLength(2 * WRITERS_PER_KIND * WRITES_PER_WRITER + 1);
  for (const collection of RECORD_COLLECTIONS) {
    expect(new Set(phoneRecords[collection])).toEqual(new Set(await selectRows(collection)));
  }
});

test('one batch sent to two servers at once applies once', async () => {
  const { phone, token, selectRows } = await fixture.createClinic();
  const clients = [phone, createApiClient((await fixture.startServer()).apiUrl, token)];
  const changes = [buildApproveChange(), buildServeChange()];

  const replies = await runConcurrently(6, (index) => clients[index % 2].push(changes));

  expect(replies).toEqual(Array(6).fill(replies[0]));
  expect(await selectRows('services')).toMatchObject([{ applied: true }]);
});

test('of concurrent decisions on one referral exactly one applies', async () => {
  const { phone } = await fixture.createClinic();

  const replies = await runConcurrently(4, () => phone.push([buildApproveChange()]));

  const outcomes = replies.map(({ results }) => results[0].outcome).sort();
  expect(outcomes).toEqual(['applied', 'conflict', 'conflict', 'conflict']);
});
