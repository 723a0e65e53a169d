import {
  applyChange,
  createEmptyRecordSet,
  mergeRecords,
  RECORD_COLLECTIONS,
  type ApiErrorCode,
  type Change,
  type ChangeResult,
  type Clinic,
  type CurrentRecords,
  type Mhv,
  type Provider,
  type PullQuery,
  type PullResponse,
  type RecordSet,
  type SignInRequest,
  type SignInResponse,
  type Timestamp,
} from '@shanko/domain';
import { randomUUID } from 'node:crypto';

import type { Api } from '../../mobile/lib/http/api';
import { ApiError } from '../../mobile/lib/http/errors';
import { ACTED_AT, buildClinic, buildMhv, buildProvider, RATES } from './record-factories';

export const COLLEAGUE = buildProvider({
  id: 'provider-2',
  name: 'কামাল হোসেন',
  phone: '+8801300000002',
});

export interface MemoryServerOptions extends Partial<CurrentRecords> {
  clinic?: Clinic;
  providers?: Provider[];
  mhvs?: Mhv[];
  now?: Timestamp;
  /** The number of records in one page of a pull. */
  pageSize?: number;
}

function throwApiError(code: ApiErrorCode): never {
  throw new ApiError({ code, message: `The in-memory server answered ${code}.` });
}

/** An in-memory stand-in for one clinic's server. Put a `TestNetwork` in front for faults. */
export class MemoryServer {
  /** The password of every provider. */
  readonly password = randomUUID();
  readonly clinic: Clinic;
  readonly providers: Provider[];
  readonly mhvs: Mhv[];
  readonly disabledProviderIds = new Set<string>();
  readonly providerIdsByToken = new Map<string, string>();
  records: CurrentRecords;
  /** Stands still until a test changes it. */
  now: Timestamp;

  private readonly pageSize: number;
  private readonly resultsByChangeId = new Map<string, ChangeResult>();
  /** `collection:id` of every write, in order. A pull cursor is an index into it. */
  private readonly writeLog: string[] = [];

  readonly api: Api = {
    signIn: async ({ identifier, password }) => this.signIn(identifier, password),
    signOut: async (token) => void this.providerIdsByToken.delete(token),
    pull: async (token, query) => {
      this.authenticateToken(token);
      return this.readPage(query);
    },
    push: async (token, { changes }) => {
      const senderId = this.authenticateToken(token);
      const results = changes.map((change) => this.receiveChange(change, senderId));
      return { results, seen: String(this.writeLog.length) };
    },
    requestCode: async () => throwApiError('channel_unavailable'),
    setPassword: async () => throwApiError('invalid_code'),
    searchDiagnoses: async () => throwApiError('unavailable'),
  };

  constructor(options: MemoryServerOptions = {}) {
    this.clinic = options.clinic ?? buildClinic();
    this.providers = options.providers ?? [buildProvider(), COLLEAGUE];
    this.mhvs = options.mhvs ?? [buildMhv()];
    this.now = options.now ?? ACTED_AT;
    this.pageSize = options.pageSize ?? Number.POSITIVE_INFINITY;
    this.records = { ...createEmptyRecordSet(), incentiveRates: options.incentiveRates ?? RATES };
    this.writeRecords(options);
  }

  /** By default, those of the first provider. */
  getCredentials(provider = this.providers[0]): SignInRequest {
    return { identifier: provider?.phone ?? '', password: this.password };
  }

  advanceTime(durationMs: number): void {
    this.now = new Date(Date.parse(this.now) + durationMs).toISOString();
  }

  /** Adds or replaces records exactly as given. */
  writeRecords(writes: Partial<RecordSet>): void {
    this.records = mergeRecords(this.records, writes);
    for (const collection of RECORD_COLLECTIONS) {
      writes[collection]?.forEach(({ id }) => this.writeLog.push(`${collection}:${id}`));
    }
  }

  /** Call it directly to act as a colleague on another phone, and so to set up a conflict. */
  receiveChange(change: Change, senderId: string = COLLEAGUE.id): ChangeResult {
    const storedResult = this.resultsByChangeId.get(change.id);
    if (storedResult) return storedResult;

    const context = { authorId: change.authorId ?? senderId, receivedAt: this.now };
    const evaluation = applyChange(this.records, change, context);
    if (evaluation.outcome === 'refused') return { id: change.id, ...evaluation };

    const { writes, ...result } = { id: change.id, ...evaluation };
    this.writeRecords(writes);
    this.resultsByChangeId.set(change.id, result);
    return result;
  }

  private signIn(identifier: string, password: string): SignInResponse {
    const provider = this.providers.find(({ phone }) => phone === identifier);
    if (!provider || password !== this.password) throwApiError('invalid_credentials');
    const token = randomUUID();
    this.providerIdsByToken.set(token, provider.id);
    return { token, provider, clinic: this.clinic, mhvs: this.mhvs, serverTime: this.now };
  }

  private authenticateToken(token: string): string {
    const providerId = this.providerIdsByToken.get(token) ?? throwApiError('unauthorized');
    return this.disabledProviderIds.has(providerId) ? throwApiError('forbidden') : providerId;
  }

  private readPage({ since }: PullQuery): PullResponse {
    const startIndex = Number(since ?? 0);
    const endIndex = Math.min(startIndex + this.pageSize, this.writeLog.length);
    const pageKeys = new Set(this.writeLog.slice(startIndex, endIndex));
    const pageRecords = RECORD_COLLECTIONS.map((collection) => [
      collection,
      this.records[collection].filter(({ id }) => pageKeys.has(`${collection}:${id}`)),
    ]);
    const providers = this.providers.map(({ id, name }) => ({ id, name }));
    return {
      ...Object.fromEntries(pageRecords),
      ...(since === undefined && { clinic: this.clinic, mhvs: this.mhvs, providers }),
      incentiveRates: this.records.incentiveRates,
      since: String(endIndex),
      seen: String(this.writeLog.length),
      more: endIndex < this.writeLog.length,
      serverTime: this.now,
    };
  }
}
