import type { SourceType } from '@shanko/domain';

import type { Api } from '../../mobile/lib/http/api';
import { getCredentials, type TestAccount } from '../support/test-clinic';
import { AppKilledError } from '../support/test-device';
import { createTestPhone, type TestPhone } from '../support/test-phone';
import type { Environment } from './environment';
import type { EventCounter } from './event-counter';

export type ActionType =
  'approve' | 'reject' | 'serve' | 'escalate' | 'approve_meeting' | 'disapprove_meeting';

/** An action that the app reported as saved. Kept outside the app, so that a loss shows. */
export interface SavedAction {
  id: string;
  type: ActionType;
  clinicId: string;
  authorId: string;
  sourceType: SourceType;
  sourceId: string;
  /** What a provider later did with it, if anything. */
  resolution?: 'replaced' | 'discarded' | 'reviewed';
}

/** A phone, the provider who is holding it, and everything that was saved on it. */
export class SimulatedPhone {
  readonly savedActions: SavedAction[] = [];
  /** The latest account of each clinic that has signed in. */
  readonly accountsByClinicId = new Map<string, TestAccount>();
  private isKilled = false;

  constructor(
    readonly app: TestPhone,
    readonly counter: EventCounter,
    public account: TestAccount,
  ) {}

  async signIn(account: TestAccount = this.account): Promise<void> {
    this.account = account;
    this.accountsByClinicId.set(account.provider.clinicId, account);
    await this.app.signIn(getCredentials(account));
  }

  /** Kills the app just before its `stepCount`-th next SQL statement, storage write or message. */
  scheduleKill(stepCount: number): void {
    let remainingStepCount = stepCount;
    this.app.device.onStep = () => {
      remainingStepCount -= 1;
      if (remainingStepCount > 0) return;
      this.counter.add('fault', 'app_killed');
      this.cancelKill();
      this.isKilled = true;
      this.app.kill();
    };
  }

  cancelKill(): void {
    this.app.device.onStep = () => {};
  }

  /** Runs `task`, and opens the app again if it was killed meanwhile. */
  async runInApp(task: () => Promise<unknown>): Promise<void> {
    try {
      await task();
    } catch (error) {
      if (!(error instanceof AppKilledError)) throw error;
    }
    if (!this.isKilled) return;
    this.isKilled = false;
    await this.app.restart();
  }

  /** Runs `read` without counting its statements toward a scheduled kill. */
  async inspectApp(read: () => Promise<void>): Promise<void> {
    const { onStep } = this.app.device;
    this.cancelKill();
    await read();
    this.app.device.onStep = onStep;
  }

  /** The actions of the clinic that is signed in. */
  listClinicActions(): SavedAction[] {
    return this.savedActions.filter(({ clinicId }) => clinicId === this.app.context.clinicId);
  }
}

export async function createSimulatedPhone(
  { clock }: Environment,
  api: Api,
  counter: EventCounter,
  account: TestAccount,
): Promise<SimulatedPhone> {
  const app = await createTestPhone({ api, getTrueTimeMs: () => clock.timeMs });
  const phone = new SimulatedPhone(app, counter, account);
  await phone.signIn();
  await app.sync();
  return phone;
}
