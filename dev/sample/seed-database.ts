import { isKeyValid } from '../../server/auth/keys';
import { hashSecret } from '../../server/auth/secrets';
import type { Database } from '../../server/db/database';
import { isSampleDatabase, markSampleDatabase } from '../../server/db/sample-marker';
import { generateSampleClinic } from './generate-clinic';
import { SAMPLE_INTAKE_KEY, SAMPLE_PASSWORD } from './logins';
import { createEmptyClinicStaff } from './staff';
import { storeClinicAccounts, storeClinicHistory } from './store-clinic';

export const SAMPLE_SEED = 7;

async function hasRealClinics(database: Database): Promise<boolean> {
  const clinic = await database.selectFrom('clinics').select('id').limit(1).executeTakeFirst();
  return clinic !== undefined && !(await isSampleDatabase(database));
}

/** Adds the sample clinics once. Returns false, and writes nothing, if there are real clinics. */
export async function seedSampleDatabase(database: Database, now: Date): Promise<boolean> {
  if (await hasRealClinics(database)) return false;
  // The key is stored last, so an interrupted run is completed by the next one.
  if (await isKeyValid(database, SAMPLE_INTAKE_KEY)) return true;

  await markSampleDatabase(database);
  const sample = generateSampleClinic({ seed: SAMPLE_SEED, now });
  await storeClinicAccounts(database, sample, SAMPLE_PASSWORD);
  await storeClinicHistory(database, sample);
  await storeClinicAccounts(database, createEmptyClinicStaff(), SAMPLE_PASSWORD);
  await database
    .insertInto('intakeKeys')
    .values({ name: 'sample', keyHash: hashSecret(SAMPLE_INTAKE_KEY) })
    .execute();
  return true;
}
