import { signInRequestSchema, signInResponseSchema } from '@shanko/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { describeResponses } from '../http/openapi';
import { readBearer, requireToken, TOKEN_SECURITY } from './guards';
import { signIn } from './sign-in';
import { revokeToken } from './tokens';

const signOutRoute: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
  // Clients label an empty body with various content types, and none may prevent the revocation.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);

  server.post(
    '/auth/sign-out',
    {
      onRequest: requireToken(context),
      schema: {
        summary: 'Revoke the session token',
        security: TOKEN_SECURITY,
        response: describeResponses(z.object({})),
      },
    },
    async (request) => {
      await revokeToken(context.database, readBearer(request));
      return {};
    },
  );
};

export const sessionRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
  const { database, clock } = context;

  server.post(
    '/auth/sign-in',
    {
      schema: {
        summary: 'Sign in with a phone number or e-mail address',
        body: signInRequestSchema,
        response: describeResponses(signInResponseSchema),
      },
    },
    (request) => signIn(database, request.body, clock.now()),
  );

  await server.register(signOutRoute, { database, clock });
};
