import type { Api } from '../../mobile/lib/http/api';
import { ApiError } from '../../mobile/lib/http/errors';
import { createHttpApi } from '../../mobile/lib/http/http-api';
import { loseRequest, loseResponse, respondWithServerError } from '../support/test-network';
import type { Environment } from './environment';
import type { EventCounter } from './event-counter';
import type { NetworkFault, RequestPlan, Step } from './schedule';

type ApiCall<Response> = (api: Api) => Promise<Response>;

const EXPECTED_ERROR_CODES = ['unauthorized', 'forbidden', 'server_behind'];

/** The real HTTP client behind a network that follows `plans`, one plan for each pull or push. */
export class FaultyNetwork {
  readonly api: Api;
  /** Failures of the real server that no fault explains. */
  readonly unexpectedErrors: unknown[] = [];
  plans: RequestPlan[] = [];

  private readonly serverApi: Api;
  private readonly lateCalls: ApiCall<unknown>[] = [];

  constructor(
    private readonly environment: Environment,
    private readonly counter: EventCounter,
    private readonly runStep: (step: Step) => Promise<void>,
  ) {
    this.serverApi = createHttpApi(environment.server.url);
    this.api = {
      ...this.serverApi,
      push: (token, request) => this.followPlan((api) => api.push(token, request)),
      pull: async (token, query) => {
        const page = await this.followPlan((api) => api.pull(token, query));
        counter.add('sync', page.more ? 'partial_page' : 'last_page');
        return page;
      },
    };
  }

  /** Delivers a request that its sender has long stopped waiting for. */
  async deliverLateRequest(index: number): Promise<void> {
    const [call] = this.lateCalls.splice(index % this.lateCalls.length, 1);
    if (!call) return;
    this.counter.add('fault', 'late_delivery');
    await Promise.allSettled([this.callServer(call)]);
  }

  private async callServer<Response>(call: ApiCall<Response>): Promise<Response> {
    try {
      return await call(this.serverApi);
    } catch (error) {
      if (error instanceof ApiError && EXPECTED_ERROR_CODES.includes(error.code)) {
        this.counter.add('sync', error.code);
      } else {
        this.unexpectedErrors.push(error);
      }
      throw error;
    }
  }

  private async followPlan<Response>(call: ApiCall<Response>): Promise<Response> {
    const { fault, concurrentStep } = this.plans.shift() ?? {};
    try {
      return await (fault ? this.injectFault(fault, call) : this.callServer(call));
    } finally {
      // The sync engine would swallow an error that is thrown from here.
      if (concurrentStep) {
        await this.runStep(concurrentStep).catch((error) => this.unexpectedErrors.push(error));
      }
    }
  }

  private async injectFault<Response>(
    fault: NetworkFault,
    call: ApiCall<Response>,
  ): Promise<Response> {
    this.counter.add('fault', fault);
    const send = (): Promise<Response> => this.callServer(call);
    switch (fault) {
      case 'lost_request':
        return loseRequest(send);
      case 'lost_response':
        return loseResponse(send);
      case 'repeat':
        return send().then(send);
      case 'late_request':
        this.lateCalls.push(call);
        return loseRequest(send);
      case 'late_repeat':
        this.lateCalls.push(call);
        return send();
      case 'server_error':
        return respondWithServerError(send);
      case 'server_error_after_commit':
        await send();
        return respondWithServerError(send);
      case 'html_200':
      case 'html_401':
      case 'html_403':
        return call(createHttpApi(`${this.environment.portalUrl}/${fault.replace('html_', '')}`));
    }
  }
}
