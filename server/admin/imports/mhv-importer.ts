import { z } from 'zod';

import { lockClinicClocks } from '../../db/clinic-transaction';
import {
  booleanCellSchema,
  idCellSchema,
  nameCellSchema,
  nameListCellSchema,
  phoneCellSchema,
} from '../csv/cells';
import { findClinicChanges } from './clinic-membership';
import { saveInBatches, type Importer } from './importer';

const MOVE_ADVICE = 'Make the MHV inactive there, and add a row with a new id for the new clinic.';

const mhvRowSchema = z.object({
  id: idCellSchema,
  name: nameCellSchema,
  phone: phoneCellSchema,
  clinicId: idCellSchema,
  villages: nameListCellSchema,
  active: booleanCellSchema.optional(),
});

export const mhvImporter: Importer<z.infer<typeof mhvRowSchema>> = {
  schema: mhvRowSchema,
  keyColumns: ['id'],

  selectStored(transaction) {
    return transaction.selectFrom('mhvs').select(mhvRowSchema.keyof().options).execute();
  },

  async findProblems(rows) {
    return findClinicChanges(rows, MOVE_ADVICE);
  },

  async save(transaction, mhvs, reportProgress) {
    await lockClinicClocks(transaction, [...new Set(mhvs.map((mhv) => mhv.clinicId))]);
    await saveInBatches(mhvs, reportProgress, (batch) =>
      transaction
        .insertInto('mhvs')
        .values(batch)
        .onConflict((conflict) =>
          conflict.columns(['clinicId', 'id']).doUpdateSet(({ ref }) => ({
            name: ref('excluded.name'),
            phone: ref('excluded.phone'),
            villages: ref('excluded.villages'),
            active: ref('excluded.active'),
          })),
        )
        .execute(),
    );
  },
};
