import { findRateAmount, sourceTypeSchema, type IncentiveRate } from '@shanko/domain';
import { sql } from 'kysely';
import { z } from 'zod';

import { lockClinicClocks } from '../../db/clinic-transaction';
import type { DatabaseTransaction } from '../../db/database';
import type { Condition } from '../../db/expressions';
import { selectIncentiveRates } from '../../db/records';
import { amountCellSchema } from '../csv/cells';
import { dateCellSchema } from '../csv/date-cell';
import { selectClinicIds } from './clinic-membership';
import { saveInBatches, type Importer } from './importer';

// The entries to which `deriveIncomeEntry` gives the rate in force.
const FOLLOWS_RATES: Condition = sql`(entry.status = 'pending' or entry.amount_bdt is null)`;

/** Returns the number of income entries whose amount changed. */
async function repriceIncomeEntries(transaction: DatabaseTransaction): Promise<number> {
  const rates = await selectIncentiveRates(transaction);
  const sourceDates = await transaction
    .selectFrom('incomeEntries as entry')
    .select(['sourceType', 'date'])
    .distinct()
    .where(FOLLOWS_RATES)
    .execute();
  const prices = sourceDates.map(({ sourceType, date }) => ({
    type: sourceType,
    date,
    amount: findRateAmount(rates, sourceType, date),
  }));
  const { numAffectedRows } = await sql`
    update income_entries as entry set amount_bdt = price.amount
    from jsonb_to_recordset(${JSON.stringify(prices)}) as price(type text, date date, amount numeric)
    where entry.source_type = price.type and entry.date = price.date
      and ${FOLLOWS_RATES} and entry.amount_bdt is distinct from price.amount
  `.execute(transaction);
  return Number(numAffectedRows);
}

export const rateImporter: Importer<IncentiveRate> = {
  schema: z.object({
    sourceType: z
      .string()
      .toLowerCase()
      .pipe(z.enum(sourceTypeSchema.options, 'is neither referral nor meeting')),
    amountBdt: amountCellSchema,
    effectiveFrom: dateCellSchema,
  }),
  keyColumns: ['sourceType', 'effectiveFrom'],
  selectStored: selectIncentiveRates,

  async save(transaction, rates, reportProgress) {
    // Every clinic, because a concurrent write to any of them could still use the old rates.
    await lockClinicClocks(transaction, await selectClinicIds(transaction));
    await saveInBatches(rates, reportProgress, (batch) =>
      transaction
        .insertInto('incentiveRates')
        .values(batch)
        .onConflict((conflict) =>
          conflict
            .columns(['sourceType', 'effectiveFrom'])
            .doUpdateSet(({ ref }) => ({ amountBdt: ref('excluded.amountBdt') })),
        )
        .execute(),
    );
    reportProgress(
      `Changed the amount of ${await repriceIncomeEntries(transaction)} income entries`,
    );
  },
};
