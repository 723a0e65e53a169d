import type { Command } from 'commander';
import { resolve } from 'node:path';

import type { Queryable } from '../../db/database';
import { getColumns } from '../csv/parse-records';
import { readTextFile } from '../csv/read-text-file';
import { clinicImporter } from '../imports/clinic-importer';
import { importIcd11 } from '../imports/import-icd11';
import type { Importer, ImportOptions } from '../imports/importer';
import { mhvImporter } from '../imports/mhv-importer';
import { providerImporter } from '../imports/provider-importer';
import { rateImporter } from '../imports/rate-importer';
import { runImport } from '../imports/run-import';
import type { CommandContext } from './context';

interface ImportCommand {
  description: string;
  /** Returns a summary of the changes. */
  run(database: Queryable, text: string, options: ImportOptions): Promise<string>;
}

function createCsvCommand<T>(importer: Importer<T>): ImportCommand {
  const { required, optional } = getColumns(importer.schema);
  const columns = [...required, ...optional.map((column) => `[${column}]`)];
  return {
    description: `CSV with the columns ${columns.join(', ')}`,
    async run(database, text, options) {
      const summary = await runImport(database, importer, text, options);
      const { addedCount, updatedCount, unchangedCount } = summary;
      return `${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged`;
    },
  };
}

const IMPORT_COMMANDS: Record<string, ImportCommand> = {
  clinics: createCsvCommand(clinicImporter),
  providers: createCsvCommand(providerImporter),
  mhvs: createCsvCommand(mhvImporter),
  rates: createCsvCommand(rateImporter),
  icd11: {
    description: "WHO's ICD-11 MMS Simple Tabulation text file",
    run: async (database, text, options) =>
      `${await importIcd11(database, text, options)} diagnoses`,
  },
};

export function addImportCommands(program: Command, context: CommandContext): void {
  const group = program.command('import').description('load a file, all or nothing');

  for (const [name, { description, run }] of Object.entries(IMPORT_COMMANDS)) {
    group
      .command(`${name} <file>`)
      .description(description)
      .option('--dry-run', 'check the file and count the changes without saving them')
      .action(async (path: string, { dryRun }: { dryRun?: boolean }) => {
        const text = await readTextFile(resolve(context.workingDirectory, path));
        const summary = await run(await context.openDatabase(), text, {
          dryRun,
          reportProgress: (message) => context.stderr.write(`${message}\n`),
        });
        const outcome = dryRun ? 'Dry run, nothing saved' : `Imported ${name}`;
        context.stdout.write(`${outcome}: ${summary}.\n`);
      });
  }
}
