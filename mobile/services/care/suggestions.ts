import { foldForSearch, type Referral } from '@shanko/domain';

import { describePresentation, type CareHistoryEntry, type Term } from './care-history';

const MAX_DIAGNOSES = 3;
const MAX_SENTENCES = 2;
const MAX_MEDICINE_NAMES = 4;
const MAX_MEDICINE_OPTIONS = 2;
const WORD_SEPARATORS = /[\s,.;।]+/;

/** Removes blank and repeated terms. Of equal terms the first is kept. */
function listDistinctTerms(terms: Term[]): Term[] {
  const termsByKey = new Map<string, Term>();
  for (const term of terms) {
    if (term.key !== '' && !termsByKey.has(term.key)) termsByKey.set(term.key, term);
  }
  return [...termsByKey.values()];
}

function rankByFrequency(terms: Term[]): Term[] {
  const countsByKey = new Map<string, number>();
  const getCount = ({ key }: Term): number => countsByKey.get(key) ?? 0;
  for (const term of terms) countsByKey.set(term.key, getCount(term) + 1);
  return listDistinctTerms(terms).sort((first, second) => getCount(second) - getCount(first));
}

/** The texts that contain `typedText`. There are none once it equals one of them. */
function listCompletions(terms: Term[], typedText: string): string[] {
  const typedKey = foldForSearch(typedText);
  const matches = listDistinctTerms(terms).filter(({ key }) => key.includes(typedKey));
  return matches.some(({ key }) => key === typedKey) ? [] : matches.map(({ text }) => text);
}

function listDistinctWords(foldedText: string): string[] {
  return [...new Set(foldedText.split(WORD_SEPARATORS))].filter((word) => word.length > 1);
}

function filterByDiagnosis(history: CareHistoryEntry[], diagnosis: string): CareHistoryEntry[] {
  const diagnosisKey = foldForSearch(diagnosis);
  return history.filter((entry) => entry.diagnosis.key === diagnosisKey);
}

/** Those that followed the most similar complaint and symptoms first, then the most frequent. */
export function rankDiagnoses(
  history: CareHistoryEntry[],
  { reason, symptoms }: Pick<Referral, 'reason' | 'symptoms'>,
): Term[] {
  const words = listDistinctWords(foldForSearch(describePresentation(reason, symptoms)));
  const scoresByKey = new Map<string, number>();
  const getScore = ({ key }: Term): number => scoresByKey.get(key) ?? 0;
  for (const { presentation, diagnosis } of history) {
    const sharedWords = listDistinctWords(presentation.key).filter((word) => words.includes(word));
    scoresByKey.set(diagnosis.key, Math.max(getScore(diagnosis), sharedWords.length));
  }
  const diagnoses = rankByFrequency(history.map((entry) => entry.diagnosis));
  return diagnoses.sort((first, second) => getScore(second) - getScore(first));
}

export function suggestDiagnoses(rankedDiagnoses: Term[], typedText: string): string[] {
  return listCompletions(rankedDiagnoses, typedText).slice(0, MAX_DIAGNOSES);
}

interface SuggestionQuery {
  diagnosis: string;
  typedText: string;
}

/** A sentence is particular to its diagnosis, so those of other diagnoses only complete typing. */
export function suggestSentences(
  history: CareHistoryEntry[],
  field: 'treatment' | 'advice',
  { diagnosis, typedText }: SuggestionQuery,
): string[] {
  const terms = [filterByDiagnosis(history, diagnosis), typedText.trim() ? history : []].flatMap(
    (entries) => rankByFrequency(entries.map((entry) => entry[field])),
  );
  return listCompletions(terms, typedText).slice(0, MAX_SENTENCES);
}

/** Medicines of other diagnoses only complete typing, unless the diagnosis is new to the clinic. */
export function suggestMedicineNames(
  history: CareHistoryEntry[],
  { diagnosis, typedText, excludedNames = [] }: SuggestionQuery & { excludedNames?: string[] },
): string[] {
  const excludedKeys = excludedNames.map(foldForSearch);
  const relatedEntries = filterByDiagnosis(history, diagnosis);
  const includesOthers = typedText.trim() !== '' || relatedEntries.length === 0;
  const terms = [relatedEntries, includesOthers ? history : []]
    .map((entries) => entries.flatMap((entry) => entry.medicines))
    .flatMap((medicines) => rankByFrequency(medicines.map(({ name }) => name)))
    .filter(({ key }) => !excludedKeys.includes(key));
  return listCompletions(terms, typedText).slice(0, MAX_MEDICINE_NAMES);
}

/** The doses or day counts that this clinic recorded most often for `medicineName`. */
export function suggestMedicineOptions(
  history: CareHistoryEntry[],
  field: 'dose' | 'days',
  medicineName: string,
): string[] {
  const nameKey = foldForSearch(medicineName);
  const terms = history
    .flatMap((entry) => entry.medicines)
    .filter(({ name }) => name.key === nameKey)
    .map((medicine) => medicine[field]);
  return rankByFrequency(terms)
    .slice(0, MAX_MEDICINE_OPTIONS)
    .map(({ text }) => text);
}
