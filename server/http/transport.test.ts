import { API_PREFIX } from '@shanko/domain';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';

import { buildApproveChange } from '../../test/support/record-factories';
import { setUpServerFixture } from '../../test/support/server-fixture';

const ORIGIN = 'https://app.example.org';
const GZIP_HEADERS = { 'content-encoding': 'gzip' };
const fixture = setUpServerFixture();

async function postPush(body, headers) {
  const { token } = await fixture.createClinic();
  const response = await fetch(`${fixture.testServer.apiUrl}/sync/push`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

describe('request bodies', () => {
  test('may be gzipped', async () => {
    const body = gzipSync(JSON.stringify({ changes: [buildApproveChange()] }));

    expect((await postPush(body, GZIP_HEADERS)).body.results).toMatchObject([
      { outcome: 'applied' },
    ]);
  });

  test.each([
    ['invalid JSON', 400, '{"changes":', {}],
    ['Latin-1 text', 400, Buffer.from('{"changes":["café"]}', 'latin1'), {}],
    ['an empty body', 400, '', {}],
    ['a __proto__ key', 400, '{"changes":[],"__proto__":{}}', {}],
    ['deep nesting', 400, '['.repeat(100_000) + ']'.repeat(100_000), {}],
    ['invalid gzip', 400, '{"changes":[]}', GZIP_HEADERS],
    ['truncated gzip', 400, gzipSync('{"changes":[]}').subarray(0, -4), GZIP_HEADERS],
    ['an unknown encoding', 415, '{"changes":[]}', { 'content-encoding': 'lzma' }],
    ['another content type', 415, '{"changes":[]}', { 'content-type': 'text/plain' }],
  ])('with %s get %i', async (_name, status, body, headers) => {
    expect(await postPush(body, headers)).toMatchObject({
      status,
      body: { error: { code: 'invalid_request' } },
    });
  });

  test('are limited after decompression', async () => {
    const body = gzipSync(Buffer.alloc(30 * 1024 * 1024, ' '));

    expect(await postPush(body, GZIP_HEADERS)).toMatchObject({
      status: 413,
      body: { error: { code: 'payload_too_large' } },
    });
  });

  test('have a small limit on routes without a credential', async () => {
    const reply = await fixture
      .createClient()
      .post('/auth/sign-in', { password: 'x'.repeat(70_000) });

    expect(reply.status).toBe(413);
  });
});

describe('responses', () => {
  test.each([
    ['gzip, deflate, br, zstd', 'br'],
    ['gzip', 'gzip'],
  ])('to Accept-Encoding "%s" use %s', async (acceptEncoding, expectedEncoding) => {
    const { token } = await fixture.createClinic();

    const { headers } = await fixture.testServer.server.inject({
      url: `${API_PREFIX}/sync/pull`,
      headers: { authorization: `Bearer ${token}`, 'accept-encoding': acceptEncoding },
    });

    expect(headers['content-encoding']).toBe(expectedEncoding);
  });

  test('must not be cached', async () => {
    const { phone } = await fixture.createClinic();

    expect((await phone.get('/sync/pull')).headers.get('cache-control')).toBe('no-store');
  });

  test.each([
    ['/unknown', 404, 'not_found'],
    ['/%E0%A6', 400, 'invalid_request'],
  ])('to the path %s have the error body', async (path, status, code) => {
    expect(await fixture.createClient().get(path)).toMatchObject({
      status,
      body: { error: { code } },
    });
  });
});

describe('CORS', () => {
  async function getPreflightHeaders(corsOrigins) {
    const { server } = await fixture.startServer({ corsOrigins });
    const { headers } = await server.inject({
      method: 'OPTIONS',
      url: `${API_PREFIX}/sync/push`,
      headers: {
        origin: ORIGIN,
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'authorization,content-encoding',
      },
    });
    return headers;
  }

  test.each([[undefined], [['https://other.example.org']]])(
    'is closed with corsOrigins %j',
    async (corsOrigins) => {
      expect(await getPreflightHeaders(corsOrigins)).not.toHaveProperty(
        'access-control-allow-origin',
      );
    },
  );

  test('lets a listed origin send a gzipped push', async () => {
    expect(await getPreflightHeaders([ORIGIN])).toMatchObject({
      'access-control-allow-origin': ORIGIN,
      'access-control-allow-headers': 'authorization,content-encoding',
      'access-control-max-age': '86400',
    });
  });
});

describe('the limit for one address', () => {
  test.each([
    ['ignores X-Forwarded-For by default', undefined, [400, 429, 429]],
    ['follows X-Forwarded-For from a trusted proxy', ['127.0.0.1'], [400, 400, 429]],
  ])('%s', async (_name, trustProxy, expectedStatuses) => {
    const { server } = await fixture.startServer({ authRequestsPerMinute: 1, trustProxy });

    const statuses = [];
    for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.2']) {
      const headers = { 'x-forwarded-for': address };
      const reply = await server.inject({
        method: 'POST',
        url: `${API_PREFIX}/auth/sign-in`,
        headers,
        body: {},
      });
      statuses.push(reply.statusCode);
    }

    expect(statuses).toEqual(expectedStatuses);
  });
});
