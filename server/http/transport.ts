import compress from '@fastify/compress';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { isUtf8 } from 'node:buffer';
import { constants } from 'node:zlib';

import { ApiError } from './api-error';

// Higher qualities take several times longer and save only a few percent.
const BROTLI_QUALITY = 5;
const PREFLIGHT_MAX_AGE_SECONDS = 24 * 60 * 60;

// Only the headers that matter to a JSON API: each one is paid for on every pull.
const SECURITY_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export type CorsOrigins = (string | RegExp)[];

/** Fastify's own parser replaces bytes that are not UTF-8, which would store damaged names. */
function acceptOnlyUtf8Json(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (isUtf8(body)) void parseJson(request, body.toString(), done);
      else done(new ApiError('invalid_request', 'The body is not UTF-8 text.'));
    },
  );
}

/** Registers security headers, CORS, compression and the body parser. */
export async function registerTransport(
  server: FastifyInstance,
  corsOrigins: CorsOrigins,
): Promise<void> {
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers(SECURITY_HEADERS);
  });
  if (corsOrigins.length > 0) {
    await server.register(cors, {
      origin: corsOrigins,
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      strictPreflight: false,
    });
  }
  await server.register(compress, {
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip', 'identity'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } },
    onInvalidRequestPayload: (encoding) =>
      new ApiError('invalid_request', `The body is not valid ${encoding} data.`),
  });
  acceptOnlyUtf8Json(server);
}
