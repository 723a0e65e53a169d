import rateLimit from '@fastify/rate-limit';
import { API_PREFIX } from '@shanko/domain';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';

import { scheduleExpiryCleanup } from './auth/expiry-cleanup';
import { SESSION_DECORATOR } from './auth/guards';
import { passwordRoutes } from './auth/password-routes';
import { sessionRoutes } from './auth/session-routes';
import type { ServerContext } from './context';
import { RateLimitError } from './http/api-error';
import { drainConnectionsOnClose } from './http/drain-connections';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { healthRoutes } from './http/health-routes';
import { createLogController, createLoggerOptions, type LoggerOptions } from './http/logging';
import { registerOpenApi } from './http/openapi';
import { registerTransport, type CorsOrigins } from './http/transport';
import { compileValidator } from './http/validation';
import { icd11Routes } from './icd11/icd11-routes';
import { intakeRoutes } from './intake/intake-routes';
import type { Senders } from './messaging/senders';
import { registerRealtime, type RealtimeOptions } from './realtime/realtime';
import { syncRoutes } from './sync/sync-routes';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
// Loose, because a mobile carrier puts many phones behind one address.
const DEFAULT_AUTH_REQUESTS_PER_MINUTE = 300;
// About 50 kB compressed, which a 2G link delivers in a few seconds.
const DEFAULT_PAGE_SIZE = 1000;
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

export interface ServerOptions extends ServerContext, RealtimeOptions, Senders {
  /** Browser origins that may call the API. None by default. */
  corsOrigins?: CorsOrigins;
  /** The proxies whose `X-Forwarded-For` is trusted. None by default. */
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** Nothing is logged by default. */
  logger?: LoggerOptions;
  /** The limit for one client address across the `/auth` routes. */
  authRequestsPerMinute?: number;
  /** The number of rows in one page of a pull or of outcomes. */
  pageSize?: number;
}

/** The caller migrates `options.database` first and destroys it after closing the server. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    logger: createLoggerOptions(options.logger),
    logController: createLogController(),
    trustProxy: options.trustProxy,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // Fastify's own reply while closing lacks the API's error body.
    return503OnClosing: false,
  });
  server.setValidatorCompiler(compileValidator);
  // Response schemas type and document the routes. Parsing each reply again would only cost time.
  server.setSerializerCompiler(() => JSON.stringify);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.decorateRequest(SESSION_DECORATOR, null);

  await registerTransport(server, options.corsOrigins ?? []);
  await registerOpenApi(server);

  const pageSize = options.pageSize ?? DEFAULT_PAGE_SIZE;
  const routeOptions = { ...options, pageSize, prefix: API_PREFIX };
  await server.register(healthRoutes, options);
  await server.register(async (authScope) => {
    await authScope.register(rateLimit, {
      max: options.authRequestsPerMinute ?? DEFAULT_AUTH_REQUESTS_PER_MINUTE,
      timeWindow: '1 minute',
      errorResponseBuilder: (_request, { ttl }) => new RateLimitError(ttl),
    });
    await authScope.register(sessionRoutes, routeOptions);
    await authScope.register(passwordRoutes, routeOptions);
  });
  await server.register(icd11Routes, routeOptions);
  await server.register(syncRoutes, routeOptions);
  await server.register(intakeRoutes, routeOptions);

  registerRealtime(server, options);
  scheduleExpiryCleanup(server, options);
  drainConnectionsOnClose(server);
  return server;
}
