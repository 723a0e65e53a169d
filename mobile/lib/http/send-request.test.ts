import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';

import { startLoopbackServer } from '../../../test/support/loopback-server';
import { NetworkError } from './errors';
import { sendRequest } from './send-request';

async function requestFrom(listener, timeoutMs = 30_000) {
  const server = await startLoopbackServer(listener);
  onTestFinished(server.close);
  return sendRequest(z.object({ count: z.number() }), { url: server.url, timeoutMs });
}

function respondWithJson(status, body) {
  return (_request, response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

it('returns a body that fits the schema', async () => {
  expect(await requestFrom(respondWithJson(200, { count: 1 }))).toEqual({ count: 1 });
});

it("throws an ApiError with the code of the server's error body", async () => {
  const error = { code: 'forbidden', message: 'The provider is disabled.' };

  const request = requestFrom(respondWithJson(403, { error }));

  await expect(request).rejects.toMatchObject({ name: 'ApiError', ...error });
});

describe('throws a NetworkError', () => {
  it.each([200, 401, 403, 502])("for another service's JSON with status %i", async (status) => {
    const request = requestFrom(respondWithJson(status, { error: 'Recharge your balance' }));

    await expect(request).rejects.toThrow(NetworkError);
  });

  it('for a dropped connection', async () => {
    await expect(requestFrom((request) => request.destroy())).rejects.toThrow(NetworkError);
  });

  it('at the timeout when no response starts', async () => {
    await expect(requestFrom(() => {}, 100)).rejects.toThrow(NetworkError);
  });

  it('at the timeout when the body stalls', async () => {
    const request = requestFrom((_request, response) => response.write('{"count":'), 300);

    await expect(request).rejects.toThrow(NetworkError);
  });
});
