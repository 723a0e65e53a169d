import {
  changeSchema,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@shanko/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { z } from 'zod';
import { getSession, readBearer, requireToken, TOKEN_SECURITY } from '../auth/guards';
import type { PagingContext } from '../context';
import { describeResponses } from '../http/openapi';
import { pullRecords } from './pull';
import { pushChanges } from './push';
import { createSyncTimeRecorder } from './sync-times';

// Fits a full batch of the largest valid changes, so that no outbox is ever too large to send.
const PUSH_BODY_LIMIT_BYTES = 24 * 1024 * 1024;

// `items` only documents a change. `pushChanges` validates each one on its own.
const pushBodySchema = pushRequestSchema.extend({
  changes: pushRequestSchema.shape.changes.meta({
    items: { oneOf: z.toJSONSchema(changeSchema, { io: 'input' }).oneOf },
  }),
});

function serializeWithoutNulls(body: unknown): string {
  return JSON.stringify(body, (_key, value: unknown) => value ?? undefined);
}

export const syncRoutes: FastifyPluginAsyncZod<PagingContext> = async (server, context) => {
  const pullContext = { ...context, recordSyncTime: createSyncTimeRecorder(server, context) };

  server.get(
    '/sync/pull',
    {
      serializerCompiler: () => serializeWithoutNulls,
      schema: {
        summary: "Read the next page of the clinic's records",
        security: TOKEN_SECURITY,
        querystring: pullQuerySchema,
        response: describeResponses(pullResponseSchema),
      },
    },
    // No guard: pullRecords authenticates in the query that reads the clinic's clock.
    (request) => pullRecords(pullContext, readBearer(request), request.query),
  );

  server.post(
    '/sync/push',
    {
      onRequest: requireToken(context),
      bodyLimit: PUSH_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Apply changes in order',
        security: TOKEN_SECURITY,
        body: pushBodySchema,
        response: describeResponses(pushResponseSchema),
      },
    },
    (request) => pushChanges(context, getSession(request), request.body),
  );
};
