import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { KEY_SECURITY, requireKey } from '../auth/guards';
import type { PagingContext } from '../context';
import { describeResponses } from '../http/openapi';
import { receiveIntake } from './intake';
import { intakeRequestSchema, intakeResponseSchema } from './intake-schemas';
import { outcomesQuerySchema, outcomesResponseSchema } from './outcome-schemas';
import { readOutcomes } from './outcomes';

const INTAKE_BODY_LIMIT_BYTES = 24 * 1024 * 1024;

export const intakeRoutes: FastifyPluginAsyncZod<PagingContext> = async (server, context) => {
  server.addHook('onRequest', requireKey(context));

  server.post(
    '/intake',
    {
      bodyLimit: INTAKE_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Add or edit patients, referrals and meetings',
        security: KEY_SECURITY,
        body: intakeRequestSchema,
        response: describeResponses(intakeResponseSchema),
      },
    },
    (request) => receiveIntake(context, request.body),
  );

  server.get(
    '/intake/outcomes',
    {
      schema: {
        summary: 'Read the next page of decisions, follow-up dates and income',
        security: KEY_SECURITY,
        querystring: outcomesQuerySchema,
        response: describeResponses(outcomesResponseSchema),
      },
    },
    (request) => readOutcomes(context, request.query),
  );
};
