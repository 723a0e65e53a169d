import swagger from '@fastify/swagger';
import { API_PREFIX, errorResponseSchema } from '@shanko/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';

/** The `response` of a route schema: `successSchema`, or the error body. */
export function describeResponses<Schema extends z.ZodType>(
  successSchema: Schema,
): { 200: Schema; default: typeof errorResponseSchema } {
  return { 200: successSchema, default: errorResponseSchema };
}

/** Documents the routes that are registered after this call. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shanko API', version: '1' },
      components: {
        securitySchemes: {
          sessionToken: { type: 'http', scheme: 'bearer', description: 'Returned by sign-in.' },
          intakeKey: { type: 'http', scheme: 'bearer', description: 'Created by the operator.' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  server.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, async () =>
    server.swagger(),
  );
}
