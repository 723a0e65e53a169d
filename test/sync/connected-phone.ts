import { onTestFinished } from 'vitest';

import { createHttpApi } from '../../mobile/lib/http/http-api';
import type { setUpServerFixture } from '../support/server-fixture';
import { getCredentials, type TestAccount } from '../support/test-clinic';
import type { TestDeviceOptions } from '../support/test-device';
import { createTestPhone, type TestPhone } from '../support/test-phone';

/** A signed-in, synced phone that reaches the fixture's server through the real HTTP client. */
export async function connectPhone(
  { testServer, clock }: ReturnType<typeof setUpServerFixture>,
  account: TestAccount,
  options: Partial<TestDeviceOptions> = {},
): Promise<TestPhone> {
  const api = createHttpApi(testServer.url);
  const phone = await createTestPhone({
    api,
    getTrueTimeMs: () => clock.now().getTime(),
    ...options,
  });
  onTestFinished(() => phone.close());
  await phone.signIn(getCredentials(account));
  await phone.sync();
  return phone;
}
