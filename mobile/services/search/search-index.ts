import type { Patient, RecordSet, Referral } from '@shanko/domain';
import { sql } from 'kysely';

import { encodeJson, toSqlList } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';
import { listIdTerms, listReferralTerms, splitIntoWords } from './search-terms';

/**
 * Indexes pulled records. Local changes never edit a name or an id, and the terms of a deleted
 * record match nothing, so neither needs an update.
 */
export async function updateSearchIndex(
  transaction: LocalDatabase,
  { patients, referrals }: Partial<RecordSet>,
): Promise<void> {
  if (patients?.length) await indexPatients(transaction, patients);
  if (referrals?.length) await indexReferrals(transaction, referrals);
}

async function indexPatients(transaction: LocalDatabase, patients: Patient[]): Promise<void> {
  const nameRows = patients.flatMap(({ id, name }) =>
    splitIntoWords(name).map((term) => ({ kind: 'name', term, id })),
  );
  const idRows = patients.flatMap(({ id, householdId }) =>
    [id, householdId].flatMap(listIdTerms).map((term) => ({ kind: 'id', term, id })),
  );

  await transaction
    .deleteFrom('patientTerms')
    .where('patientId', 'in', toSqlList(patients.map((patient) => patient.id)))
    .execute();
  await sql`
    insert or ignore into patientTerms (kind, term, patientId)
    select value ->> 'kind', value ->> 'term', value ->> 'id'
    from json_each(${encodeJson([...nameRows, ...idRows])})
  `.execute(transaction);
  await sql`
    insert or ignore into nameWords (word)
    select value from ${toSqlList(nameRows.map((row) => row.term))}
  `.execute(transaction);
}

async function indexReferrals(transaction: LocalDatabase, referrals: Referral[]): Promise<void> {
  const rows = referrals.flatMap(({ id }) => listReferralTerms(id).map((term) => ({ term, id })));
  await sql`
    insert or ignore into referralTerms (term, referralId)
    select value ->> 'term', value ->> 'id' from json_each(${encodeJson(rows)})
  `.execute(transaction);
}
