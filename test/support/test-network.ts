import type { PullQuery, PushRequest } from '@shanko/domain';

import type { Api, SyncApi } from '../../mobile/lib/http/api';
import { ApiError, NetworkError } from '../../mobile/lib/http/errors';

type Route = keyof SyncApi;

/** Runs in place of a request. `send` delivers the request to the server. */
export type Interceptor = <Response>(send: () => Promise<Response>) => Promise<Response>;

export const deliverRequest: Interceptor = (send) => send();

export const loseRequest: Interceptor = async () => {
  throw new NetworkError('The request was lost.');
};

export const loseResponse: Interceptor = async (send) => {
  await send();
  throw new NetworkError('The response was lost.');
};

export const respondWithServerError: Interceptor = async () => {
  throw new ApiError({ code: 'internal_error', message: 'The server failed.' });
};

/** Lets the server handle the request, and holds its response until `action` has finished. */
export function delayResponse(action: () => Promise<unknown>): Interceptor {
  return async (send) => {
    const response = await send();
    await action();
    return response;
  };
}

/** Sits between a phone and any server. It records pulls and pushes, and can delay or fail them. */
export class TestNetwork {
  readonly api: Api;
  readonly pulls: PullQuery[] = [];
  readonly pushes: PushRequest[] = [];
  private readonly defaultInterceptors = { pull: deliverRequest, push: deliverRequest };
  private readonly queuedInterceptors: Record<Route, Interceptor[]> = { pull: [], push: [] };

  constructor(serverApi: Api) {
    this.api = {
      ...serverApi,
      pull: (token, query) => {
        this.pulls.push(query);
        return this.takeInterceptor('pull')(() => serverApi.pull(token, query));
      },
      push: (token, request) => {
        this.pushes.push(request);
        return this.takeInterceptor('push')(() => serverApi.push(token, request));
      },
    };
  }

  interceptAll(route: Route, interceptor: Interceptor): void {
    this.defaultInterceptors[route] = interceptor;
  }

  /** Uses each interceptor for one request, in order. */
  interceptNext(route: Route, ...interceptors: Interceptor[]): void {
    this.queuedInterceptors[route].push(...interceptors);
  }

  private takeInterceptor(route: Route): Interceptor {
    return this.queuedInterceptors[route].shift() ?? this.defaultInterceptors[route];
  }
}
