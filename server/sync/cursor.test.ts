import { expect, test } from 'vitest';

import { setUpServerFixture } from '../../test/support/server-fixture';

const fixture = setUpServerFixture();

test.each([{ seen: '1' }, { seen: '9000000000000000' }, { seen: 'text' }, { since: '1' }])(
  '%o was never issued and gets server_behind',
  async (overrides) => {
    const { phone } = await fixture.createClinic();
    const { since, seen } = await phone.pull();

    const reply = await phone.get('/sync/pull', { since, seen, ...overrides });

    expect(reply).toMatchObject({ status: 409, body: { error: { code: 'server_behind' } } });
  },
);

test.each(['yesterday', '1_2', '-1', '1.', '9'.repeat(30), '\0'])(
  'the malformed since %j gets invalid_request',
  async (since) => {
    const { phone } = await fixture.createClinic();

    const reply = await phone.get('/sync/pull', { since });

    expect(reply).toMatchObject({ status: 400, body: { error: { code: 'invalid_request' } } });
  },
);
