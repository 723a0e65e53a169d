import type { ClinicContext } from '../../mobile/services/dependencies';
import { MemoryServer, type MemoryServerOptions } from './memory-server';
import type { TestNetwork } from './test-network';
import { createTestPhone, type TestPhone } from './test-phone';

export interface PhoneFixture {
  phone: TestPhone;
  server: MemoryServer;
  network: TestNetwork;
}

/** A phone on which the first provider of a `MemoryServer` has signed in but not yet synced. */
export async function createSignedInPhone(options?: MemoryServerOptions): Promise<PhoneFixture> {
  const server = new MemoryServer(options);
  const getTrueTimeMs = (): number => Date.parse(server.now);
  const phone = await createTestPhone({ api: server.api, getTrueTimeMs });
  await phone.signIn(server.getCredentials());
  return { phone, server, network: phone.device.network };
}

/** A signed-in phone that has downloaded exactly the records in `options`. */
export async function createSyncedPhone(options?: MemoryServerOptions): Promise<PhoneFixture> {
  const fixture = await createSignedInPhone(options);
  const outcome = await fixture.phone.sync();
  if (outcome?.error !== null) throw new Error(`The first sync failed: ${outcome?.error}.`);
  return fixture;
}

/** The context of `provider-1` at `clinic-1`. Its clock reads `options.now`, or else ACTED_AT. */
export async function createTestContext(options?: MemoryServerOptions): Promise<ClinicContext> {
  return (await createSyncedPhone(options)).phone.context;
}
