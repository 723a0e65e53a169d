import { Command, CommanderError } from 'commander';

import { CommandError } from './command-error';
import type { CommandContext } from './commands/context';
import { addExportCommands } from './commands/export-commands';
import { addImportCommands } from './commands/import-commands';
import { addKeyCommands } from './commands/key-commands';
import { addProviderCommands } from './commands/provider-commands';

const HELP_FOOTER = `
DATABASE_URL names the database, which is migrated first.
npm prints its own banner to standard output. When you redirect, turn it off with -s:
  npm run -s admin -- export income --month 2027-01 > income.csv`;

function createProgram(context: CommandContext): Command {
  const program = new Command('npm run -s admin --')
    .description("Shanko's tool for operators")
    .addHelpText('after', HELP_FOOTER)
    .showHelpAfterError()
    .exitOverride()
    .configureOutput({
      writeOut: (text) => context.stdout.write(text),
      writeErr: (text) => context.stderr.write(text),
    });
  addImportCommands(program, context);
  addProviderCommands(program, context);
  addKeyCommands(program, context);
  addExportCommands(program, context);
  return program;
}

/** Runs one command and returns its exit code. */
export async function runAdmin(args: string[], context: CommandContext): Promise<number> {
  try {
    await createProgram(context).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof CommandError)) throw error;
    context.stderr.write(`${error.message}\n`);
    return 1;
  }
}
