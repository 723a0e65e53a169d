import { findById, type Source } from '@shanko/domain';
import assert from 'node:assert/strict';

import { loadDirectory } from '../../mobile/services/store/directory';
import { listRates } from '../../mobile/services/store/rates';
import { SIMULATION_RATES } from './environment';
import { sortById, type ServerState } from './server-invariants';
import type { ActionType, SimulatedPhone } from './simulated-phone';

/** The status that each action leaves. The other actions can lapse, by the 7 days or an MHV edit. */
const PREVIOUS_STATUSES: Partial<Record<ActionType, Source['status']>> = {
  approve: 'pending',
  reject: 'pending',
  serve: 'approved',
  disapprove_meeting: 'pending',
};

/** Holds after every step: no pull, answer or restart takes a saved action off the screen. */
export async function assertActionsShown(
  phone: SimulatedPhone,
  wasRestored: boolean,
): Promise<void> {
  const { referrals, meetings } = await phone.app.loadRecords();
  const refusedIds = (await phone.app.listUnsent())
    .filter(({ status }) => status === 'refused')
    .map(({ change }) => change.id);

  for (const { id, type, sourceId, resolution } of phone.listClinicActions()) {
    // After a restore, a service can be ahead of its approval in the outbox.
    if (resolution || refusedIds.includes(id) || (type === 'serve' && wasRestored)) continue;
    const source = findById<Source>([...referrals, ...meetings], sourceId);
    assert(source, `${sourceId} left the phone after ${type}.`);
    assert.notEqual(source.status, PREVIOUS_STATUSES[type], `${type} of ${sourceId} was undone.`);
  }
}

/** The phone shows exactly the server's records for its clinic, and therefore none of another's. */
export async function assertPhoneMatchesServer(
  { app }: SimulatedPhone,
  { records, directory }: ServerState,
): Promise<void> {
  const { database } = app.context;
  const { clinic, mhvs, providers } = await loadDirectory(database);
  assert.deepEqual(await app.loadRecords(), records);
  assert.deepEqual({ clinic, mhvs: sortById(mhvs), providers: sortById(providers) }, directory);
  assert.deepEqual(new Set(await listRates(database)), new Set(SIMULATION_RATES));
}
