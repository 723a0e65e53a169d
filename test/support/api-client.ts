import {
  pullResponseSchema,
  pushResponseSchema,
  type PullQuery,
  type PullResponse,
  type PushResponse,
} from '@shanko/domain';

export interface ApiReply {
  status: number;
  headers: Headers;
  body: any;
}

export interface ApiClient {
  get(path: string, query?: Record<string, string | undefined>): Promise<ApiReply>;
  post(path: string, body?: unknown): Promise<ApiReply>;
  pull(cursor?: PullQuery): Promise<PullResponse>;
  /** Pulls until `more` is false and returns every page. */
  pullPages(cursor?: PullQuery): Promise<PullResponse[]>;
  push(changes: unknown[]): Promise<PushResponse>;
}

/** A plain HTTP client. `pull` and `push` throw unless the reply is a valid success. */
export function createApiClient(apiUrl: string, bearer?: string): ApiClient {
  async function sendRequest(method: string, path: string, body?: unknown): Promise<ApiReply> {
    const headers = new Headers();
    if (bearer) headers.set('authorization', `Bearer ${bearer}`);
    if (body !== undefined) headers.set('content-type', 'application/json');
    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  function readSuccessBody({ status, body }: ApiReply): unknown {
    if (status !== 200) throw new Error(`HTTP ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  const client: ApiClient = {
    get(path, query = {}) {
      const entries = Object.entries(query).map(([name, value = '']) => [name, value]);
      return sendRequest('GET', `${path}?${new URLSearchParams(entries)}`);
    },
    post: (path, body) => sendRequest('POST', path, body),
    async pull({ since, seen } = {}) {
      const reply = await client.get('/sync/pull', { since, seen });
      return pullResponseSchema.parse(readSuccessBody(reply));
    },
    async pullPages(cursor) {
      const page = await client.pull(cursor);
      return page.more ? [page, ...(await client.pullPages(page))] : [page];
    },
    async push(changes) {
      const reply = await client.post('/sync/push', { changes });
      return pushResponseSchema.parse(readSuccessBody(reply));
    },
  };
  return client;
}
