import type { Clinic } from '@shanko/domain';
import { z } from 'zod';

import { lockClinicClocks } from '../../db/clinic-transaction';
import { idCellSchema, nameCellSchema } from '../csv/cells';
import { saveInBatches, type Importer } from './importer';

const clinicRowSchema = z.object({
  id: idCellSchema,
  name: nameCellSchema,
  union: nameCellSchema,
  upazila: nameCellSchema,
  uhcName: nameCellSchema,
});

export const clinicImporter: Importer<Clinic> = {
  schema: clinicRowSchema,
  keyColumns: ['id'],

  selectStored(transaction) {
    return transaction.selectFrom('clinics').select(clinicRowSchema.keyof().options).execute();
  },

  async save(transaction, clinics, reportProgress) {
    const clinicIds = clinics.map((clinic) => clinic.id);
    await lockClinicClocks(transaction, clinicIds);
    await saveInBatches(clinics, reportProgress, (batch) =>
      transaction
        .insertInto('clinics')
        .values(batch)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(({ ref }) => ({
            name: ref('excluded.name'),
            union: ref('excluded.union'),
            upazila: ref('excluded.upazila'),
            uhcName: ref('excluded.uhcName'),
          })),
        )
        .execute(),
    );
  },
};
