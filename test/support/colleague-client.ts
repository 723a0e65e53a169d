import { API_PREFIX, type Change, type Provider, type Timestamp } from '@shanko/domain';

import { createApiClient, type ApiClient } from './api-client';
import {
  buildApproveChange,
  buildEscalateChange,
  buildMeetingChange,
  buildRejectChange,
  buildServeChange,
} from './record-factories';
import type { TestAccount } from './test-clinic';

/** Payload fields, and the time of the action, which defaults to now. */
type ActionFields = { createdAt?: Timestamp } & Record<string, unknown>;

function toChangeOverrides({ createdAt = new Date().toISOString(), ...payload }: ActionFields) {
  return { createdAt, payload };
}

/** Another provider of the clinic, who acts through the push API as their own phone would. */
export class ColleagueClient {
  readonly provider: Provider;
  readonly password: string;
  readonly #api: ApiClient;

  constructor(serverUrl: string, account: TestAccount) {
    this.provider = account.provider;
    this.password = account.password;
    this.#api = createApiClient(`${serverUrl}${API_PREFIX}`, account.token);
  }

  /** Throws unless the server applies `change`. */
  async pushChange(change: Change): Promise<void> {
    const { results } = await this.#api.push([change]);
    if (results[0]?.outcome !== 'applied') {
      throw new Error(`The ${change.entity} change was not applied: ${JSON.stringify(results)}`);
    }
  }

  approveReferral(recordId: string, fields: ActionFields = {}): Promise<void> {
    return this.pushChange(buildApproveChange({ recordId, ...toChangeOverrides(fields) }));
  }

  rejectReferral(recordId: string, fields: ActionFields = {}): Promise<void> {
    return this.pushChange(buildRejectChange({ recordId, ...toChangeOverrides(fields) }));
  }

  serveReferral(referralId: string, fields: ActionFields = {}): Promise<void> {
    return this.pushChange(buildServeChange(toChangeOverrides({ referralId, ...fields })));
  }

  escalateReferral(referralId: string, fields: ActionFields = {}): Promise<void> {
    return this.pushChange(buildEscalateChange(toChangeOverrides({ referralId, ...fields })));
  }

  approveMeeting(recordId: string, fields: ActionFields = {}): Promise<void> {
    return this.pushChange(buildMeetingChange({ recordId, ...toChangeOverrides(fields) }));
  }

  disapproveMeeting(recordId: string, fields: ActionFields = {}): Promise<void> {
    const payload = { status: 'disapproved', decisionReason: 'উপস্থিতির তালিকা নেই', ...fields };
    return this.pushChange(buildMeetingChange({ recordId, ...toChangeOverrides(payload) }));
  }
}
