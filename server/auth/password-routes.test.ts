import { toBanglaDigits } from '@shanko/domain';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createApiClient } from '../../test/support/api-client';
import { POLL_OPTIONS, setUpServerFixture } from '../../test/support/server-fixture';

const password = randomUUID();
const fixture = setUpServerFixture();
let provider, unknownIdentifier;

beforeEach(async () => {
  ({ provider } = await fixture.createClinic());
  unknownIdentifier = `${randomUUID()}@example.org`;
});

async function startServer(options = {}) {
  const send = vi.fn();
  const logLines = [];
  const { apiUrl, close } = await fixture.startServer({
    mailer: { sendMail: send },
    smsSender: { sendSms: send },
    logger: { level: 'error', stream: { write: (line) => logLines.push(JSON.parse(line)) } },
    ...options,
  });

  async function post(path, payload) {
    const { status, body } = await createApiClient(apiUrl).post(path, payload);
    return { status, body };
  }
  const waitForMessage = () => vi.waitUntil(() => send.mock.lastCall?.[0], POLL_OPTIONS);
  return { post, send, waitForMessage, logLines, close };
}

describe('POST /auth/code', () => {
  it.each(['phone', 'email'])('sends the code to the %s that was typed', async (field) => {
    const { post, waitForMessage } = await startServer();

    await post('/auth/code', { identifier: provider[field] });

    expect((await waitForMessage()).to).toBe(provider[field]);
  });

  it('answers and throttles an unknown identifier like a known one', async () => {
    const { post } = await startServer();

    for (const expectedStatus of [200, 200, 200, 429]) {
      const response = await post('/auth/code', { identifier: provider.email });

      expect(response.status).toBe(expectedStatus);
      expect(await post('/auth/code', { identifier: unknownIdentifier })).toEqual(response);
    }
  });

  it('sends nothing for an unknown identifier', async () => {
    const { post, send, close } = await startServer();

    await post('/auth/code', { identifier: unknownIdentifier });
    await close();

    expect(send).not.toHaveBeenCalled();
  });

  it('answers without waiting for the delivery', async () => {
    const { post, send } = await startServer();
    let finishDelivery;
    send.mockReturnValue(new Promise((resolve) => (finishDelivery = resolve)));

    const response = await post('/auth/code', { identifier: provider.phone });
    finishDelivery();

    expect(response).toEqual({ status: 200, body: {} });
  });

  it('finishes a delivery before the server closes', async () => {
    const { post, send, close } = await startServer();
    send.mockImplementation(() => setTimeout(200));

    await post('/auth/code', { identifier: provider.phone });
    await close();

    expect(send).toHaveResolved();
  });

  it('logs a failed delivery without the code', async () => {
    const { post, send, waitForMessage, logLines, close } = await startServer();
    send.mockImplementation(({ text }) => Promise.reject(new Error(`Refused: ${text}`)));

    await post('/auth/code', { identifier: provider.phone });
    const [code] = (await waitForMessage()).text.match(/\d{6}/);
    await close();

    expect(logLines).toMatchObject([{ msg: 'code delivery failed', providerId: provider.id }]);
    expect(JSON.stringify(logLines[0].err)).not.toContain(code);
  });

  it('answers 503 when no channel is configured', async () => {
    const { post } = await startServer({ mailer: undefined, smsSender: undefined });

    const { status, body } = await post('/auth/code', { identifier: provider.phone });

    expect([status, body.error.code]).toEqual([503, 'channel_unavailable']);
  });
});

describe('POST /auth/password', () => {
  it('accepts the code in Bangla digits', async () => {
    const { post, waitForMessage } = await startServer();
    await post('/auth/code', { identifier: provider.phone });
    const code = toBanglaDigits((await waitForMessage()).text.match(/\d{6}/)[0]);

    const response = await post('/auth/password', { identifier: provider.phone, code, password });

    expect(response).toEqual({ status: 200, body: {} });
  });

  it('answers 400 invalid_code alike for a known and an unknown identifier', async () => {
    const { post } = await startServer();
    const submitCode = (identifier) =>
      post('/auth/password', { identifier, code: '123456', password });

    const response = await submitCode(provider.email);

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_code' } } });
    expect(await submitCode(unknownIdentifier)).toEqual(response);
  });
});
