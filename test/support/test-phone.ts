import type { RecordSet, SignInRequest } from '@shanko/domain';

import { decodeRows } from '../../mobile/lib/database/json';
import type { ClinicContext, Dependencies } from '../../mobile/services/dependencies';
import {
  createClinicContext,
  isSessionExpired,
  loadAuthState,
  signIn,
  signOut,
  type AuthState,
  type SignOutReason,
} from '../../mobile/services/session';
import { listUnsentEntries, type UnsentEntry } from '../../mobile/services/sync/outbox';
import {
  startSyncEngine,
  type SyncEngine,
  type SyncOutcome,
  type SyncTrigger,
} from '../../mobile/services/sync/sync-engine';
import { TestDevice, type TestDeviceOptions } from './test-device';

/** The app without its screens: the real services, wired together as the React contexts do. */
export class TestPhone {
  readonly device: TestDevice;
  dependencies: Dependencies;
  authState: AuthState = { session: null, lastSignOut: null };

  private services: { context: ClinicContext; engine: SyncEngine } | null = null;
  private lastOutcome: SyncOutcome | null = null;
  private sessionEndReason: SignOutReason | null = null;

  constructor(device: TestDevice, dependencies: Dependencies) {
    this.device = device;
    this.dependencies = dependencies;
  }

  /** Changes with every sign-in and restart. */
  get context(): ClinicContext {
    if (!this.services) throw new Error('No provider is signed in on this TestPhone.');
    return this.services.context;
  }

  get isSignedIn(): boolean {
    const { session } = this.authState;
    return session !== null && !isSessionExpired(session, this.dependencies.clock.getNow());
  }

  /** Does not sync. */
  async signIn(credentials: SignInRequest): Promise<void> {
    await this.applyAuthState(await signIn(this.dependencies, credentials));
  }

  async signOut(reason: SignOutReason = 'requested'): Promise<void> {
    const { session } = this.authState;
    if (session) await this.applyAuthState(await signOut(this.dependencies, session, reason));
  }

  /** Resolves to null when no cycle ran to its end: offline, signed out or killed. */
  async sync(trigger: SyncTrigger = 'manual'): Promise<SyncOutcome | null> {
    this.lastOutcome = null;
    if (this.isSignedIn) await this.services?.engine.requestSync(trigger);
    if (this.sessionEndReason) await this.signOut(this.sessionEndReason);
    return this.lastOutcome;
  }

  /** Kills the app and opens it again. Pass `migrations` to open it as a newer version. */
  async restart(migrations?: string[][]): Promise<void> {
    this.kill();
    this.dependencies = await this.device.startProcess(migrations);
    await this.applyAuthState(await loadAuthState(this.dependencies.storage));
  }

  kill(): void {
    this.stopServices();
    this.device.killProcess();
  }

  close(): void {
    this.kill();
    this.device.eraseFiles();
  }

  listUnsent(): Promise<UnsentEntry[]> {
    return listUnsentEntries(this.context.database, this.context.providerId);
  }

  /** Every record that the screens can show, ordered by id. */
  async loadRecords(): Promise<RecordSet> {
    const { database } = this.context;
    const loadTable = async <Table extends keyof RecordSet>(
      table: Table,
    ): Promise<RecordSet[Table]> => {
      const query = database.selectFrom<keyof RecordSet>(table).select('data').orderBy('id');
      return decodeRows<unknown>(await query.execute()) as RecordSet[Table];
    };
    return {
      patients: await loadTable('patients'),
      referrals: await loadTable('referrals'),
      services: await loadTable('services'),
      escalations: await loadTable('escalations'),
      meetings: await loadTable('meetings'),
      incomeEntries: await loadTable('incomeEntries'),
    };
  }

  private stopServices(): void {
    this.services?.engine.stop();
    this.services = null;
    this.sessionEndReason = null;
  }

  private async applyAuthState(authState: AuthState): Promise<void> {
    this.stopServices();
    this.authState = authState;
    if (!authState.session) return;

    const database = await this.dependencies.openClinicDatabase(authState.session.clinic.id);
    const context = createClinicContext(this.dependencies, authState.session, database);
    const engine = startSyncEngine(context, {
      onSyncStart() {},
      onDataChange() {},
      onSyncEnd: (outcome) => (this.lastOutcome = outcome),
      onSessionEnd: (reason) => (this.sessionEndReason = reason),
    });
    this.services = { context, engine };
  }
}

/** A newly installed app with nobody signed in. */
export async function createTestPhone(options: TestDeviceOptions): Promise<TestPhone> {
  const device = new TestDevice(options);
  return new TestPhone(device, await device.startProcess());
}
