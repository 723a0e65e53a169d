import assert from 'node:assert/strict';

import { revokeProviderTokens } from '../../server/auth/tokens';
import { createBackup, restoreBackup, type DatabaseBackup } from '../support/database-backup';
import { updateTestProvider } from '../support/test-clinic';
import { START_TIME_MS, type Environment } from './environment';
import type { EventCounter } from './event-counter';
import { FaultyNetwork } from './faulty-network';
import { MhvSystem } from './mhv-system';
import { actOnMeeting, actOnReferral, reviewChanges } from './provider-steps';
import { CLOCK_ERRORS_MS, selectItem, TIME_ADVANCES_MS, type Step } from './schedule';
import { assertServerConsistent, loadServerState } from './server-invariants';
import { createSimulatedPhone, type SimulatedPhone } from './simulated-phone';

// Phones keep answered changes for 30 days, so they cannot repair an older backup.
const MAX_BACKUP_AGE_MS = 29 * 24 * 60 * 60 * 1000;
const SHARED_PHONE_INDEX = 1;

/** The phones, MHVs and operator of one schedule. */
export class Simulation {
  readonly phones: SimulatedPhone[] = [];
  readonly mhvSystems: MhvSystem[];
  readonly network: FaultyNetwork;
  wasRestored = false;
  private backup: { tables: DatabaseBackup; timeMs: number };

  constructor(
    readonly environment: Environment,
    private readonly counter: EventCounter,
  ) {
    this.mhvSystems = environment.clinics.map((clinic) => new MhvSystem(environment, clinic));
    this.network = new FaultyNetwork(environment, counter, (step) => this.runStep(step));
    this.backup = { tables: environment.baseline, timeMs: START_TIME_MS };
  }

  async start(phoneCount: number): Promise<void> {
    const { environment, network, counter } = this;
    environment.clock.timeMs = START_TIME_MS;
    await restoreBackup(environment.database, environment.baseline);
    for (const mhvSystem of this.mhvSystems) {
      await mhvSystem.addReferral();
      await mhvSystem.addReferral();
      await mhvSystem.addMeeting();
    }
    const accounts = environment.clinics.flatMap((clinic) => clinic.accounts);
    for (const account of accounts.slice(0, phoneCount)) {
      this.phones.push(await createSimulatedPhone(environment, network.api, counter, account));
    }
  }

  /** Signs in again on each phone whose session has ended, enabling its provider if necessary. */
  async restoreSessions(): Promise<void> {
    for (const phone of this.phones.filter(({ app }) => !app.isSignedIn)) {
      await updateTestProvider(this.environment.database, phone.account.provider.id, {
        disabled: false,
      });
      await phone.runInApp(() => phone.signIn());
    }
  }

  async runStep(step: Step): Promise<void> {
    const phone = selectItem(this.phones, step.phoneIndex);
    const { provider } = phone.account;
    const mhvSystem = this.mhvSystems.find(({ clinic }) => clinic.id === provider.clinicId);
    assert(mhvSystem);
    const runIfSignedIn = async (task: typeof actOnReferral): Promise<void> => {
      if (phone.app.isSignedIn) await phone.runInApp(() => task(phone, step));
    };

    switch (step.type) {
      case 'act_on_referral':
        return runIfSignedIn(actOnReferral);
      case 'decide_meeting':
        return runIfSignedIn(actOnMeeting);
      case 'review_changes':
        return runIfSignedIn(reviewChanges);
      case 'sync':
        return runIfSignedIn(() => this.syncPhone(phone, step));
      case 'switch_provider':
        return this.switchProvider(step);
      case 'add_referral':
        return mhvSystem.addReferral();
      case 'add_meeting':
        return mhvSystem.addMeeting();
      case 'edit_referral':
        return mhvSystem.editReferral(step);
      case 'edit_meeting':
        return mhvSystem.editMeeting(step);
      case 'edit_patient':
        return mhvSystem.editPatient(step);
      case 'resend_records':
        return mhvSystem.resendRecords();
      case 'deliver_late_request':
        return this.network.deliverLateRequest(step.targetIndex);
      case 'schedule_kill':
        return phone.scheduleKill(step.targetIndex + step.variantIndex);
      case 'jump_clock':
        phone.app.device.clockErrorMs = selectItem(CLOCK_ERRORS_MS, step.variantIndex);
        return this.counter.add('fault', 'clock_jump');
      case 'advance_time':
        return this.advanceTime(selectItem(TIME_ADVANCES_MS, step.variantIndex));
      case 'revoke_tokens':
        await revokeProviderTokens(this.environment.database, provider.id);
        return this.counter.add('fault', 'revoked_token');
      case 'disable_provider':
        await updateTestProvider(this.environment.database, provider.id, { disabled: true });
        return this.counter.add('fault', 'disabled_provider');
      case 'back_up':
        return this.backUpServer();
      case 'restore_backup':
        return this.restoreServer();
    }
  }

  private async syncPhone({ app }: SimulatedPhone, step: Step): Promise<void> {
    this.network.plans = [...(step.requests ?? [])];
    const outcome = await app.sync(step.variantIndex % 3 === 2 ? 'automatic' : 'manual');
    this.network.plans = [];
    assert.notEqual(outcome?.error, 'unexpected', 'A sync cycle failed on the phone itself.');
  }

  /** `restoreSessions` then signs the new provider in. */
  private async switchProvider({ variantIndex }: Step): Promise<void> {
    const phone = selectItem(this.phones, SHARED_PHONE_INDEX);
    const [firstClinic, secondClinic] = this.environment.clinics;
    await phone.runInApp(async () => {
      await phone.app.signOut();
      phone.account = selectItem([...firstClinic.accounts, secondClinic.accounts[1]], variantIndex);
    });
  }

  private async advanceTime(durationMs: number): Promise<void> {
    const { clock } = this.environment;
    clock.timeMs += durationMs;
    if (clock.timeMs - this.backup.timeMs > MAX_BACKUP_AGE_MS) await this.backUpServer();
  }

  private async backUpServer(): Promise<void> {
    const { clock, database } = this.environment;
    this.backup = { tables: await createBackup(database), timeMs: clock.timeMs };
  }

  private async restoreServer(): Promise<void> {
    const { clinics, database } = this.environment;
    // The restore would erase the evidence of an illegal transition.
    for (const { id } of clinics) assertServerConsistent(await loadServerState(database, id));
    await restoreBackup(database, this.backup.tables);
    this.wasRestored = true;
    this.counter.add('fault', 'restored_backup');
  }
}
