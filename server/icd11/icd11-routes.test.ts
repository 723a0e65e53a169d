import { describe, expect, it } from 'vitest';

import { setUpServerFixture } from '../../test/support/server-fixture';

const fixture = setUpServerFixture();

async function requestSearch(queryString) {
  const { token } = await fixture.createClinic();
  const headers = { authorization: `Bearer ${token}` };
  return fetch(`${fixture.testServer.apiUrl}/icd11${queryString}`, { headers });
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
});
