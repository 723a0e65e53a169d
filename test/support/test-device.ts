import { randomUUID } from 'node:crypto';

import { openDatabase } from '../../mobile/lib/database/open-database';
import type { LocalDatabase } from '../../mobile/lib/database/schema';
import type { Api } from '../../mobile/lib/http/api';
import { loadClock } from '../../mobile/services/clock';
import type { Dependencies } from '../../mobile/services/dependencies';
import type { KeyValueStorage } from '../../mobile/services/key-value-storage';
import { createRealtimeEmitter } from './realtime-emitter';
import { loseRequest, TestNetwork } from './test-network';
import { connectSqlite, createSqliteFile, type SqliteFile } from './test-sqlite';

export interface TestDeviceOptions extends Partial<
  Pick<Dependencies, 'connectRealtime' | 'generateId'>
> {
  /** `MemoryServer.api`, or `createHttpApi(url)` for the real server. */
  api: Api;
  /** Defaults to the system time. */
  getTrueTimeMs?: () => number;
}

export class AppKilledError extends Error {
  override readonly name = 'AppKilledError';
}

/** A phone's hardware: the disk, clock and radio that outlive any one run of the app. */
export class TestDevice {
  readonly network: TestNetwork;
  readonly realtime = createRealtimeEmitter();
  /** While false, the app knows that it is offline and every request fails. */
  isOnline = true;
  /** How far the device's clock is ahead of the true time. */
  clockErrorMs = 0;
  /** Called before each SQL statement, storage write, request and response. */
  onStep: () => void = () => {};

  private readonly options: TestDeviceOptions;
  private readonly storedItems = new Map<string, string>();
  private readonly filesByClinicId = new Map<string, SqliteFile>();
  private processId = 0;

  constructor(options: TestDeviceOptions) {
    this.options = options;
    this.network = new TestNetwork(options.api);
  }

  getTimeMs(): number {
    return (this.options.getTrueTimeMs ?? Date.now)() + this.clockErrorMs;
  }

  setTime(time: string): void {
    this.clockErrorMs += Date.parse(time) - this.getTimeMs();
  }

  getSqliteFile(clinicId: string): SqliteFile {
    const file = this.filesByClinicId.get(clinicId) ?? createSqliteFile();
    this.filesByClinicId.set(clinicId, file);
    return file;
  }

  /** Rolls back open transactions. Every later step of the process throws `AppKilledError`. */
  killProcess(): void {
    this.processId += 1;
    for (const file of this.filesByClinicId.values()) {
      if (file.inTransaction) file.exec('rollback');
    }
  }

  /** Frees SQLite's memory, which the garbage collector cannot. */
  eraseFiles(): void {
    this.filesByClinicId.forEach((file) => file.close());
    this.filesByClinicId.clear();
  }

  async startProcess(migrations?: string[][]): Promise<Dependencies> {
    const { processId } = this;
    const startStep = (): void => {
      if (processId === this.processId) this.onStep();
      if (processId !== this.processId) throw new AppKilledError('The app was killed.');
    };
    const storage: KeyValueStorage = {
      getItem: async (key) => this.storedItems.get(key) ?? null,
      setItem: async (key, value) => {
        startStep();
        this.storedItems.set(key, value);
      },
    };
    const databasesByClinicId = new Map<string, Promise<LocalDatabase>>();

    return {
      api: this.createApi(startStep),
      storage,
      clock: await loadClock(storage, () => this.getTimeMs()),
      openClinicDatabase: (clinicId) => {
        const database =
          databasesByClinicId.get(clinicId) ??
          openDatabase(connectSqlite(this.getSqliteFile(clinicId), startStep), migrations);
        databasesByClinicId.set(clinicId, database);
        return database;
      },
      connectRealtime: this.options.connectRealtime ?? this.realtime.connect,
      generateId: this.options.generateId ?? randomUUID,
      isOnline: () => this.isOnline,
    };
  }

  private createApi(startStep: () => void): Api {
    const wrapMethod =
      <Arguments extends unknown[], Response>(method: (...args: Arguments) => Promise<Response>) =>
      async (...args: Arguments): Promise<Response> => {
        startStep();
        const send = (): Promise<Response> => method(...args);
        return (this.isOnline ? send() : loseRequest(send)).finally(startStep);
      };
    const { api } = this.network;
    return {
      signIn: wrapMethod(api.signIn),
      signOut: wrapMethod(api.signOut),
      requestCode: wrapMethod(api.requestCode),
      setPassword: wrapMethod(api.setPassword),
      pull: wrapMethod(api.pull),
      push: wrapMethod(api.push),
      searchDiagnoses: wrapMethod(api.searchDiagnoses),
    };
  }
}
