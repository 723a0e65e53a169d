import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../database/open-database';
import type { LocalDatabase } from '../database/schema';
import { cacheStatements } from '../database/statement-cache';

// One connection for each file, so that every statement passes through the same queue.
const databasesByClinicId = new Map<string, Promise<LocalDatabase>>();

async function openClinicFile(clinicId: string): Promise<LocalDatabase> {
  // A clinic id can hold characters that a file name cannot.
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, clinicId);
  const file = await openDatabaseAsync(`clinic-${digest.slice(0, 32)}.db`);
  return openDatabase(cacheStatements(file));
}

export async function openClinicDatabase(clinicId: string): Promise<LocalDatabase> {
  const database = databasesByClinicId.get(clinicId) ?? openClinicFile(clinicId);
  databasesByClinicId.set(clinicId, database);
  try {
    return await database;
  } catch (error) {
    databasesByClinicId.delete(clinicId);
    throw error;
  }
}
