import { describeIssue, requiredShortTextSchema } from '@shanko/domain';
import { InvalidArgumentError, type Command } from 'commander';

import { createKey, listKeys, revokeKey } from '../../auth/keys';
import { CommandError } from '../command-error';
import { formatDhakaTime } from '../format-time';
import type { CommandContext } from './context';

function parseKeyName(text: string): string {
  const { data: name, error } = requiredShortTextSchema.safeParse(text);
  if (error) throw new InvalidArgumentError(`It ${error.issues.map(describeIssue).join(' and ')}.`);
  return name;
}

export function addKeyCommands(program: Command, { openDatabase, stdout }: CommandContext): void {
  const group = program.command('key').description("manage the MHV system's intake keys");

  group
    .command('create')
    .description('create a key and print it; it cannot be shown again')
    .argument('<name>', 'a name for the key', parseKeyName)
    .action(async (name: string) => {
      const key = await createKey(await openDatabase(), name);
      if (key === null) throw new CommandError(`A key named "${name}" already exists.`);
      stdout.write(`${key}\n`);
    });

  group
    .command('list')
    .description("print each key's name and creation time in Dhaka")
    .action(async () => {
      for (const { name, createdAt } of await listKeys(await openDatabase())) {
        stdout.write(`${name}\t${formatDhakaTime(createdAt)}\n`);
      }
    });

  group
    .command('revoke')
    .description('make a key invalid at once')
    .argument('<name>', "the key's name", parseKeyName)
    .action(async (name: string) => {
      const wasRevoked = await revokeKey(await openDatabase(), name);
      if (!wasRevoked) throw new CommandError(`No key is named "${name}".`);
      stdout.write(`Revoked key "${name}".\n`);
    });
}
