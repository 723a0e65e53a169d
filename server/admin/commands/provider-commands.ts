import { Argument, type Command } from 'commander';

import type { Account } from '../../auth/accounts';
import { normalizeNumericText } from '../csv/cells';
import { formatDhakaTime } from '../format-time';
import {
  setProviderDisabled,
  setProviderPassword,
  signOutProvider,
  transferProvider,
} from '../providers';
import type { CommandContext } from './context';
import { readPassword } from './read-password';

// Normalized as an import does, so that an id copied from the imported file is found.
const PROVIDER_ID_ARGUMENT = new Argument('<id>', "the provider's id").argParser(
  normalizeNumericText,
);

function describeLastSync({ lastSyncAt, clinicId }: Account): string {
  const time = lastSyncAt ? `${formatDhakaTime(lastSyncAt)} (Dhaka)` : 'never';
  return (
    `Last sync: ${time}. Unsent work stays on the phone of clinic ${clinicId}, ` +
    'where a colleague can review and send it.'
  );
}

export function addProviderCommands(program: Command, context: CommandContext): void {
  const { openDatabase, stdout } = context;
  const group = program.command('provider').description("manage a provider's account");

  group
    .command('set-password')
    .description('set the password from standard input, and revoke every session')
    .addArgument(PROVIDER_ID_ARGUMENT)
    .action(async (id: string) => {
      await setProviderPassword(await openDatabase(), id, await readPassword(context));
      stdout.write(`Set the password of ${id} and revoked their sessions.\n`);
    });

  group
    .command('disable')
    .description('block sign-in and sync at once')
    .addArgument(PROVIDER_ID_ARGUMENT)
    .action(async (id: string) => {
      const account = await setProviderDisabled(await openDatabase(), id, true);
      stdout.write(`Disabled ${id} (${account.name}).\n${describeLastSync(account)}\n`);
    });

  group
    .command('enable')
    .description('let a disabled provider sign in again')
    .addArgument(PROVIDER_ID_ARGUMENT)
    .action(async (id: string) => {
      const account = await setProviderDisabled(await openDatabase(), id, false);
      stdout.write(`Enabled ${id} (${account.name}).\n`);
    });

  group
    .command('transfer')
    .description('move the provider to another clinic')
    .addArgument(PROVIDER_ID_ARGUMENT)
    .argument('<clinic>', "the new clinic's id", normalizeNumericText)
    .action(async (id: string, clinicId: string) => {
      const account = await transferProvider(await openDatabase(), id, clinicId);
      stdout.write(`Transferred ${id} (${account.name}) to clinic ${clinicId}.\n`);
      stdout.write(`${describeLastSync(account)}\n`);
    });

  group
    .command('sign-out')
    .description('revoke every session, as for a lost phone')
    .addArgument(PROVIDER_ID_ARGUMENT)
    .action(async (id: string) => {
      const sessionCount = await signOutProvider(await openDatabase(), id);
      stdout.write(`Signed out ${id}. Sessions revoked: ${sessionCount}.\n`);
    });
}
