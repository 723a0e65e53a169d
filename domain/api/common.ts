import { z } from 'zod';

export const API_PREFIX = '/api/v1';

export type ApiErrorCode =
  | 'invalid_request'
  | 'invalid_credentials'
  | 'invalid_code'
  | 'channel_unavailable'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'unknown_reference'
  | 'server_behind'
  | 'payload_too_large'
  | 'rate_limited'
  | 'unavailable'
  | 'internal_error';

// `code` is any string, so that an installed app can read the errors of a newer server.
export const errorDetailSchema = z.object({ code: z.string(), message: z.string() });
export const errorResponseSchema = z.object({ error: errorDetailSchema });

export type ErrorDetail = z.infer<typeof errorDetailSchema>;
