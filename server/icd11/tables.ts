import type { Diagnosis } from '@shanko/domain';

export interface DiagnosisTable extends Diagnosis {
  isCommon: boolean;
  /** The title and each search term, as folded words joined by spaces. */
  phrases: string[];
  titleWordCount: number;
}

/** An inverted index, and the vocabulary against which typos are corrected. */
export interface DiagnosisWordTable {
  word: string;
  codes: string[];
}
