import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { isKeyValid } from './keys';
import { authenticateToken, type Session } from './sessions';

/** An `onRequest` hook, so that no body is read for an unauthenticated request. */
type Guard = (request: FastifyRequest) => Promise<void>;

export const SESSION_DECORATOR = 'session';

/** Values for a route schema's `security`, which only documents the route's guard. */
export const TOKEN_SECURITY = [{ sessionToken: [] }];
export const KEY_SECURITY = [{ intakeKey: [] }];

export function parseBearer(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function readBearer(request: FastifyRequest): string {
  const bearer = parseBearer(request.headers.authorization);
  if (!bearer) throw new ApiError('unauthorized', 'Authorization must be "Bearer <credential>".');
  return bearer;
}

export function requireToken({ database, clock }: ServerContext): Guard {
  return async (request) => {
    const session = await authenticateToken(database, readBearer(request), clock.now());
    request.setDecorator(SESSION_DECORATOR, session);
  };
}

/** The session of a request that has passed `requireToken`. */
export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>(SESSION_DECORATOR);
}

export function requireKey({ database }: ServerContext): Guard {
  return async (request) => {
    if (!(await isKeyValid(database, readBearer(request)))) {
      throw new ApiError('unauthorized', 'The intake key is unknown or revoked.');
    }
  };
}
