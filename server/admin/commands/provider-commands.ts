import type { Command } from 'commander';

import type { Account } from '../../auth/accounts';
import { formatDhakaTime } from '../format-time';
import {
  setProviderDisabled,
  setProviderPassword,
  signOutProvider,
  transferProvider,
} from '../providers';
import type { CommandContext } from './context';
import { readPassword } from './read-password';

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
    .command('set-password <id>')
    .description('set the password from standard input, and revoke every session')
    .action(async (id: string) => {
      await setProviderPassword(await openDatabase(), id, await readPassword(context));
      stdout.write(`Set the password of ${id} and revoked their sessions.\n`);
    });

  group
    .command('disable <id>')
    .description('block sign-in and sync at once')
    .action(async (id: string) => {
      const account = await setProviderDisabled(await openDatabase(), id, true);
      stdout.write(`Disabled ${id} (${account.name}).\n${describeLastSync(account)}\n`);
    });

  group
    .command('enable <id>')
    .description('let a disabled provider sign in again')
    .action(async (id: string) => {
      const account = await setProviderDisabled(await openDatabase(), id, false);
      stdout.write(`Enabled ${id} (${account.name}).\n`);
    });

  group
    .command('transfer <id> <clinic>')
    .description('move the provider to the clinic with this id')
    .action(async (id: string, clinicId: string) => {
      const account = await transferProvider(await openDatabase(), id, clinicId);
      stdout.write(`Transferred ${id} (${account.name}) to clinic ${clinicId}.\n`);
      stdout.write(`${describeLastSync(account)}\n`);
    });

  group
    .command('sign-out <id>')
    .description('revoke every session, as for a lost phone')
    .action(async (id: string) => {
      const sessionCount = await signOutProvider(await openDatabase(), id);
      stdout.write(`Signed out ${id}. Sessions revoked: ${sessionCount}.\n`);
    });
}
