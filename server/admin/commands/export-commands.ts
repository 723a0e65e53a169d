import {
  calendarDateSchema,
  getFirstDateOfMonth,
  toAsciiDigits,
  type CalendarMonth,
} from '@shanko/domain';
import { InvalidArgumentError, type Command } from 'commander';

import type { ExportFilter } from '../exports/export-filter';
import { exportIncome } from '../exports/export-income';
import { exportReferrals } from '../exports/export-referrals';
import type { CommandContext } from './context';

const EXPORT_COMMANDS = {
  referrals: { description: 'referrals, with patients and outcomes', run: exportReferrals },
  income: { description: 'income entries, without patient details', run: exportIncome },
};

function parseMonth(text: string): CalendarMonth {
  const month = toAsciiDigits(text);
  if (calendarDateSchema.safeParse(getFirstDateOfMonth(month)).success) return month;
  throw new InvalidArgumentError('Write the month as YYYY-MM.');
}

export function addExportCommands(program: Command, context: CommandContext): void {
  const group = program.command('export').description('write a month as CSV to standard output');

  for (const [name, { description, run }] of Object.entries(EXPORT_COMMANDS)) {
    group
      .command(name)
      .description(description)
      .requiredOption('--month <YYYY-MM>', 'the month, in Dhaka time', parseMonth)
      .option('--upazila <name>', 'only the clinics of this upazila')
      .action(async (filter: ExportFilter) => {
        await run(await context.openDatabase(), filter, context.stdout);
      });
  }
}
