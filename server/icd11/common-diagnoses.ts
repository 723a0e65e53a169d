import type { Diagnosis } from '@shanko/domain';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

export interface SearchableDiagnosis extends Diagnosis {
  /** Everyday English and Bangla names. They are search aids, never shown as titles. */
  searchTerms: string[];
}

type CommonDiagnosisRow = Record<'code' | 'title' | 'englishTerms' | 'banglaTerms', string>;

/** The conditions that a community clinic sees most. They are searchable before any import. */
export async function readCommonDiagnoses(): Promise<SearchableDiagnosis[]> {
  const text = await readFile(new URL('common-diagnoses.tsv', import.meta.url), 'utf8');
  const { data } = Papa.parse<CommonDiagnosisRow>(text, {
    delimiter: '\t',
    header: true,
    comments: '#',
    skipEmptyLines: true,
  });
  return data.map(({ code, title, englishTerms, banglaTerms }) => ({
    code,
    title,
    uri: null,
    searchTerms: [...englishTerms.split('|'), ...banglaTerms.split('|')],
  }));
}
