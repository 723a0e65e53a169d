import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { insertTestClinic } from '../../test/support/test-clinic';
import { createTestDatabase } from '../../test/support/test-database';
import { startTestServer } from '../../test/support/test-server';

let testDatabase, testServer, clinic;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  testServer = await startTestServer(testDatabase.database);
  clinic = await insertTestClinic(testDatabase.database);
});
afterAll(async () => {
  await testServer.close();
  await testDatabase.drop();
});

function requestSearch(queryString, bearer = clinic.token) {
  const headers = { authorization: `Bearer ${bearer}` };
  return fetch(`${testServer.apiUrl}/icd11${queryString}`, { headers });
}

describe('GET /icd11', () => {
  it('answers with codes and titles', async () => {
    const response = await requestSearch('?q=কলেরা');

    expect(await response.json()).toEqual({
      results: [{ code: '1A00', title: 'Cholera', uri: null }],
    });
  });

  it.each(['', '?q='])('answers "%s" with no results', async (queryString) => {
    expect(await (await requestSearch(queryString)).json()).toEqual({ results: [] });
  });

  it.each([
    ['NUL', '?q=%00'],
    ['a repeated parameter', '?q=a&q=b'],
    ['over 200 characters', `?q=${'a'.repeat(201)}`],
  ])('refuses %s', async (_description, queryString) => {
    expect((await requestSearch(queryString)).status).toBe(400);
  });

  it('refuses an intake key', async () => {
    expect((await requestSearch('?q=fever', clinic.key)).status).toBe(401);
  });
});
