import { sql } from 'kysely';
import { z } from 'zod';

import { lockClinicClocks } from '../../db/clinic-transaction';
import type { Queryable } from '../../db/database';
import { isAnyOf } from '../../db/expressions';
import { emailCellSchema, idCellSchema, nameCellSchema, phoneCellSchema } from '../csv/cells';
import type { FileProblem } from '../csv/file-problems';
import { findClinicChanges } from './clinic-membership';
import { saveInBatches, type Importer, type ImportRow } from './importer';

const MOVE_ADVICE = 'Move a provider with the "provider transfer" command.';

const providerRowSchema = z.object({
  id: idCellSchema,
  name: nameCellSchema,
  phone: phoneCellSchema,
  clinicId: idCellSchema,
  email: emailCellSchema.optional(),
});

type ProviderRow = z.infer<typeof providerRowSchema>;

/** A phone number or e-mail address names one account, as things will stand after the import. */
async function findSharedIdentifiers(
  database: Queryable,
  rows: ImportRow<ProviderRow>[],
): Promise<FileProblem[]> {
  const importedIds = rows.map((row) => row.record.id);
  const otherProviders = await database
    .selectFrom('providers')
    .select(['id', 'phone', 'email'])
    .where(({ not }) => not(isAnyOf('id', importedIds)))
    .execute();

  const problems: FileProblem[] = [];
  for (const column of ['phone', 'email'] as const) {
    const ownerIds = new Map(otherProviders.map((provider) => [provider[column], provider.id]));
    for (const { line, record } of rows) {
      const identifier = record[column];
      if (!identifier) continue;
      const ownerId = ownerIds.get(identifier);
      if (ownerId) {
        const message = `"${identifier}" also belongs to provider "${ownerId}"`;
        problems.push({ line, column, message });
      } else {
        ownerIds.set(identifier, record.id);
      }
    }
  }
  return problems;
}

/** A new name is also written to every clinic at which the provider has worked. */
async function listAffectedClinicIds(
  database: Queryable,
  providers: ProviderRow[],
): Promise<string[]> {
  const providerIds = providers.map((provider) => provider.id);
  const colleagues = await database
    .selectFrom('colleagues')
    .select('clinicId')
    .where(isAnyOf('id', providerIds))
    .execute();
  return [...providers, ...colleagues].map((row) => row.clinicId);
}

export const providerImporter: Importer<ProviderRow> = {
  schema: providerRowSchema,
  keyColumns: ['id'],

  selectStored(transaction) {
    return transaction.selectFrom('providers').select(providerRowSchema.keyof().options).execute();
  },

  async findProblems(rows, transaction) {
    return [
      ...findClinicChanges(rows, MOVE_ADVICE),
      ...(await findSharedIdentifiers(transaction, rows)),
    ];
  },

  async save(transaction, providers, reportProgress) {
    await lockClinicClocks(transaction, await listAffectedClinicIds(transaction, providers));
    // Two providers in different batches may exchange phone numbers.
    await sql`set constraints all deferred`.execute(transaction);
    await saveInBatches(providers, reportProgress, (batch) =>
      transaction
        .insertInto('providers')
        .values(batch)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(({ ref }) => ({
            name: ref('excluded.name'),
            phone: ref('excluded.phone'),
            email: ref('excluded.email'),
          })),
        )
        .execute(),
    );
  },
};
