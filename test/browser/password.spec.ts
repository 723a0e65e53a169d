import { toAsciiDigits, toBanglaDigits } from '@shanko/domain';
import { randomUUID } from 'node:crypto';

import { startAppServer } from '../support/app-server';
import { expect, test } from './support';
import { expectSynced, getButton } from './support/account';

async function openPasswordForm(page, identifier, url = '/') {
  await page.goto(url);
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('textbox', { name: 'Mobile number or e-mail' }).fill(identifier);
  await getButton(page, /forgot your password/).click();
}

async function requestCode(page, identifier, url = '/') {
  await openPasswordForm(page, identifier, url);
  await getButton(page, 'Send code').click();
}

async function waitForCode(appServer, recipient, messageCount = 1) {
  const listMessages = () => appServer.sentMessages.filter(({ to }) => to === recipient);
  await expect.poll(listMessages).toHaveLength(messageCount);
  return toAsciiDigits(listMessages().at(-1).text).match(/\d{6}/)[0];
}

async function submitCode(page, code, password = randomUUID()) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill(password);
  await getButton(page, 'Save and sign in').click();
}

test.beforeEach(({ consoleErrors }) => consoleErrors.allow(/status of .*\/auth\/(code|password)/));

test('sets a first password with a mailed code and signs in', async ({
  page,
  clinic,
  appServer,
}) => {
  const { id, email } = clinic.provider;
  await clinic.database
    .updateTable('providers')
    .set({ passwordHash: null })
    .where('id', '=', id)
    .execute();
  await requestCode(page, email);

  await submitCode(page, toBanglaDigits(await waitForCode(appServer, email)));

  await expectSynced(page);
});

test('sends a new code by SMS after a minute', async ({ page, clinic, appServer }) => {
  await page.clock.install();
  await requestCode(page, clinic.provider.phone);
  await expect(page.getByText(/Ask for a new code in \d+ seconds/)).toBeVisible();

  await page.clock.fastForward('01:01');
  await getButton(page, 'Send a new code').click();
  await submitCode(page, await waitForCode(appServer, clinic.provider.phone, 2));

  await expectSynced(page);
});

test('accepts a code that was requested before a restart', async ({ page, clinic, appServer }) => {
  await requestCode(page, clinic.provider.phone);
  const code = await waitForCode(appServer, clinic.provider.phone);

  await openPasswordForm(page, clinic.provider.phone);
  await getButton(page, 'I already have a code').click();
  await submitCode(page, code);

  await expectSynced(page);
});

test('signs in on retry when the response that consumed the code was lost', async ({
  page,
  clinic,
  appServer,
}) => {
  await page.route(
    '**/auth/password',
    async (route) => {
      await route.fetch();
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );
  await requestCode(page, clinic.provider.phone);
  await submitCode(page, await waitForCode(appServer, clinic.provider.phone));
  await expect(page.getByRole('alert')).toContainText('The server did not answer');

  await getButton(page, 'Save and sign in').click();

  await expectSynced(page);
});

test('does not reveal that an account is unknown', async ({ page }) => {
  const email = `${randomUUID()}@example.org`;
  await requestCode(page, email);
  await expect(page.getByText(`If ${email} has an account`)).toBeVisible();

  await submitCode(page, '123456');

  await expect(page.getByRole('alert')).toContainText('This code does not work');
});

test('marks a short code and a short password', async ({ page, clinic }) => {
  await requestCode(page, clinic.provider.phone);

  await submitCode(page, '123', 'short');

  await expect(page.getByRole('alert')).toHaveText([
    'Enter the 6-digit code.',
    'Use 8 to 200 characters.',
  ]);
});

test('says to contact the operator when the server cannot send codes', async ({ page }) => {
  const server = await startAppServer({ mailer: undefined, smsSender: undefined });
  try {
    await requestCode(page, '01300000000', server.url);

    await expect(page.getByRole('alert')).toContainText('operator for a password');
  } finally {
    await page.close();
    await server.close();
  }
});
