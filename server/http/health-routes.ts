import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { describeResponses } from './openapi';

export const healthRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, { database }) => {
  server.get(
    '/health',
    {
      schema: {
        summary: 'Check the server and its database',
        response: describeResponses(z.object({ status: z.literal('ok') })),
      },
    },
    async () => {
      await sql`select 1`.execute(database);
      return { status: 'ok' as const };
    },
  );
};
