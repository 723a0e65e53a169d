import { errorResponseSchema } from '@shanko/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { ApiError, NetworkError } from './errors';

export interface RequestOptions extends AxiosRequestConfig {
  timeoutMs: number;
}

async function fetchResponse({
  timeoutMs,
  ...config
}: RequestOptions): Promise<AxiosResponse<unknown>> {
  // axios's own `timeout` does not always fire on Android.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await axios.request({
      ...config,
      // Expo's fetch accepts Brotli. Android's XMLHttpRequest accepts only gzip.
      adapter: 'fetch',
      signal: controller.signal,
      validateStatus: null,
    });
  } catch (error) {
    throw new NetworkError(`The request to ${config.url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

/** Trusts a status code only when the body fits the API's schema, since portals send any status. */
export async function sendRequest<Body>(
  responseSchema: z.ZodType<Body>,
  options: RequestOptions,
): Promise<Body> {
  const { status, data } = await fetchResponse(options);
  if (status >= 400) {
    const failure = errorResponseSchema.safeParse(data);
    if (failure.success) throw new ApiError(failure.data.error);
  } else {
    const body = responseSchema.safeParse(data);
    if (body.success) return body.data;
  }
  throw new NetworkError(`The ${status} response from ${options.url} does not fit the schema.`);
}
