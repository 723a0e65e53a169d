import type { Diagnosis } from '@shanko/domain';
import { sql } from 'kysely';

import { splitIntoBatches } from '../db/batches';
import type { Queryable } from '../db/database';
import { readCommonDiagnoses, type SearchableDiagnosis } from './common-diagnoses';
import type { DiagnosisTable, DiagnosisWordTable } from './tables';
import { listIndexWords, splitWords } from './words';

async function addCommonDiagnoses(classification: Diagnosis[]): Promise<SearchableDiagnosis[]> {
  const commonDiagnoses = await readCommonDiagnoses();
  const diagnosesByCode = new Map(commonDiagnoses.map((diagnosis) => [diagnosis.code, diagnosis]));
  for (const diagnosis of classification) {
    const searchTerms = diagnosesByCode.get(diagnosis.code)?.searchTerms ?? [];
    diagnosesByCode.set(diagnosis.code, { ...diagnosis, searchTerms });
  }
  return [...diagnosesByCode.values()];
}

function toDiagnosisRow({ searchTerms, ...diagnosis }: SearchableDiagnosis): DiagnosisTable {
  // "Gout, unspecified" is as good a match for "gout" as the title "Gout".
  const titleWords = splitWords(diagnosis.title.replace(/, unspecified$/, ''));
  return {
    ...diagnosis,
    isCommon: searchTerms.length > 0,
    phrases: [titleWords, ...searchTerms.map(splitWords)].map((words) => words.join(' ')),
    titleWordCount: titleWords.length,
  };
}

function buildWordIndex(diagnoses: SearchableDiagnosis[]): DiagnosisWordTable[] {
  const rowsByWord = new Map<string, DiagnosisWordTable>();
  for (const { code, title, searchTerms } of diagnoses) {
    for (const word of listIndexWords(title, searchTerms)) {
      const row = rowsByWord.get(word) ?? { word, codes: [] };
      row.codes.push(code);
      rowsByWord.set(word, row);
    }
  }
  return [...rowsByWord.values()];
}

/** Makes `classification` and the common diagnoses the only searchable diagnoses. */
export async function replaceDiagnoses(
  transaction: Queryable,
  classification: Diagnosis[],
): Promise<void> {
  const diagnoses = await addCommonDiagnoses(classification);
  await transaction.deleteFrom('diagnoses').execute();
  await transaction.deleteFrom('diagnosisWords').execute();
  for (const batch of splitIntoBatches(diagnoses.map(toDiagnosisRow))) {
    await transaction.insertInto('diagnoses').values(batch).execute();
  }
  for (const batch of splitIntoBatches(buildWordIndex(diagnoses))) {
    await transaction.insertInto('diagnosisWords').values(batch).execute();
  }
  await sql`analyze diagnoses, diagnosis_words`.execute(transaction);
}
