import { diagnosisQuerySchema, diagnosisResponseSchema } from '@shanko/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { requireToken, TOKEN_SECURITY } from '../auth/guards';
import type { ServerContext } from '../context';
import { describeResponses } from '../http/openapi';
import { searchDiagnoses } from './search';

export const icd11Routes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
  server.get(
    '/icd11',
    {
      onRequest: requireToken(context),
      schema: {
        summary: 'Search ICD-11 by code, title or everyday words',
        security: TOKEN_SECURITY,
        querystring: diagnosisQuerySchema,
        response: describeResponses(diagnosisResponseSchema),
      },
    },
    async ({ query }) => ({ results: await searchDiagnoses(context.database, query.q ?? '') }),
  );
};
