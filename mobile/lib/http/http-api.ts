import {
  API_PREFIX,
  diagnosisResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  signInResponseSchema,
} from '@shanko/domain';
import { gzipSync, strToU8 } from 'fflate';
import { z } from 'zod';

import type { Api } from './api';
import { sendRequest, type RequestOptions } from './send-request';

const AUTH_TIMEOUT_MS = 20_000;
const SYNC_TIMEOUT_MS = 60_000;
const DIAGNOSIS_TIMEOUT_MS = 3_000;

const emptyResponseSchema = z.object({});

function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createHttpApi(serverUrl: string): Api {
  const baseURL = `${serverUrl}${API_PREFIX}`;

  function createAuthRequest(route: string, data: object): RequestOptions {
    return { baseURL, method: 'POST', url: `/auth/${route}`, data, timeoutMs: AUTH_TIMEOUT_MS };
  }

  return {
    signIn: (request) => sendRequest(signInResponseSchema, createAuthRequest('sign-in', request)),

    async signOut(token) {
      const headers = createAuthHeaders(token);
      await sendRequest(z.unknown(), { ...createAuthRequest('sign-out', {}), headers });
    },

    async requestCode(request) {
      await sendRequest(emptyResponseSchema, createAuthRequest('code', request));
    },

    async setPassword(request) {
      await sendRequest(emptyResponseSchema, createAuthRequest('password', request));
    },

    pull: (token, query) =>
      sendRequest(pullResponseSchema, {
        baseURL,
        url: '/sync/pull',
        headers: createAuthHeaders(token),
        params: query,
        timeoutMs: SYNC_TIMEOUT_MS,
      }),

    push: (token, request) =>
      sendRequest(pushResponseSchema, {
        baseURL,
        method: 'POST',
        url: '/sync/push',
        headers: {
          ...createAuthHeaders(token),
          'Content-Type': 'application/json',
          'Content-Encoding': 'gzip',
        },
        // mtime 0 keeps the phone's clock, which can be out of range, out of the gzip header.
        data: gzipSync(strToU8(JSON.stringify(request)), { mtime: 0 }),
        timeoutMs: SYNC_TIMEOUT_MS,
      }),

    async searchDiagnoses(token, query) {
      const { results } = await sendRequest(diagnosisResponseSchema, {
        baseURL,
        url: '/icd11',
        headers: createAuthHeaders(token),
        params: { q: query },
        timeoutMs: DIAGNOSIS_TIMEOUT_MS,
      });
      return results;
    },
  };
}
