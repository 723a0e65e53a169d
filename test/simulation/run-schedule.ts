import fc from 'fast-check';
import assert from 'node:assert/strict';

import { assertNoActionDuplicated, assertNoActionLost } from './action-invariants';
import type { Environment } from './environment';
import type { EventCounter } from './event-counter';
import { assertActionsShown, assertPhoneMatchesServer } from './phone-invariants';
import { discardChange, releaseAllHeldChanges } from './provider-steps';
import { scheduleArbitrary, selectItem, type Schedule, type Step } from './schedule';
import { assertServerConsistent, loadServerState } from './server-invariants';
import type { SimulatedPhone } from './simulated-phone';
import { Simulation } from './simulation';

const STEP_DURATION_MS = 1_000;
const MAX_SYNC_ROUNDS = 10;

async function runSteps(simulation: Simulation, steps: Step[]): Promise<void> {
  for (const step of steps) {
    simulation.environment.clock.timeMs += STEP_DURATION_MS;
    await simulation.runStep(step);
    await simulation.restoreSessions();
    assert.ifError(simulation.network.unexpectedErrors[0]);
    const phone = selectItem(simulation.phones, step.phoneIndex);
    if (!phone.app.isSignedIn) continue;
    await phone.inspectApp(() => assertActionsShown(phone, simulation.wasRestored));
  }
}

function countPushes(phones: SimulatedPhone[]): number {
  return phones.reduce((count, { app }) => count + app.device.network.pushes.length, 0);
}

/** One phone's push can make another phone's refused change applicable, so this takes rounds. */
async function syncUntilIdle(phones: SimulatedPhone[]): Promise<void> {
  for (let round = 0; round < MAX_SYNC_ROUNDS; round += 1) {
    const pushCount = countPushes(phones);
    for (const { app } of phones) {
      assert.equal((await app.sync())?.error, null, 'A sync failed after the faults had stopped.');
    }
    if (countPushes(phones) === pushCount) return;
  }
  assert.fail(`The phones are still pushing after ${MAX_SYNC_ROUNDS} rounds.`);
}

/** A change behind a refusal shows on screen but not on the server. Returns whether any was. */
async function discardBlockingRefusals(phone: SimulatedPhone): Promise<boolean> {
  const entries = await phone.app.listUnsent();
  const blockedKeys = entries.flatMap((entry) =>
    entry.status === 'blocked' ? entry.sourceKey : [],
  );
  for (const { change, sourceKey, status } of entries) {
    if (status === 'refused' && blockedKeys.includes(sourceKey)) {
      await discardChange(phone, change.id);
    }
  }
  return blockedKeys.length > 0;
}

async function verifyClinic(simulation: Simulation, clinicId: string): Promise<string[]> {
  const phones = simulation.phones.filter((phone) => phone.accountsByClinicId.has(clinicId));
  for (const phone of phones) {
    await phone.signIn(phone.accountsByClinicId.get(clinicId));
    await releaseAllHeldChanges(phone);
  }
  while (true) {
    await syncUntilIdle(phones);
    const state = await loadServerState(simulation.environment.database, clinicId);
    assertServerConsistent(state);
    assertNoActionDuplicated(phones, state);
    const outcomes = await Promise.all(phones.map((phone) => assertNoActionLost(phone, state)));
    if ((await Promise.all(phones.map(discardBlockingRefusals))).includes(true)) continue;
    for (const phone of phones) await assertPhoneMatchesServer(phone, state);
    return outcomes.flat();
  }
}

async function stopFaults({ environment, mhvSystems, phones }: Simulation): Promise<void> {
  for (const phone of phones) phone.cancelKill();
  await environment.database.updateTable('providers').set({ disabled: false }).execute();
  for (const mhvSystem of mhvSystems) await mhvSystem.resendRecords();
}

async function runSchedule(
  environment: Environment,
  counter: EventCounter,
  { phoneCount, steps }: Schedule,
): Promise<void> {
  const simulation = new Simulation(environment, counter);
  try {
    await simulation.start(phoneCount);
    await runSteps(simulation, steps);
    await stopFaults(simulation);
    for (const { id } of environment.clinics) {
      for (const outcome of await verifyClinic(simulation, id)) counter.add('outcome', outcome);
    }
  } finally {
    for (const { app } of simulation.phones) app.close();
  }
}

/** Runs the one schedule that `seed` generates. With `shrink`, a failure reports a minimal one. */
export function checkSeed(
  environment: Environment,
  counter: EventCounter,
  { seed, shrink = false }: { seed: number; shrink?: boolean },
): Promise<void> {
  const property = fc.asyncProperty(scheduleArbitrary, (schedule) =>
    runSchedule(environment, counter, schedule),
  );
  return fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: !shrink });
}
