import { foldForSearch } from '@shanko/domain';

// Text is split here and not in PostgreSQL, whose idea of a letter depends on the database's locale.

const STOP_WORDS = new Set(['and', 'by', 'due', 'for', 'in', 'of', 'on', 'or', 'the', 'to']);
const LATIN_DIACRITICS = /[\u0300-\u036F]/g;
// The English plural, and the Bangla genitive and locative (পেটের, পেটে, গলায়).
const INFLECTION_SUFFIX = /(?<=.{3})(s|ের|ে|\u09AF\u09BC)$/u;

const ALTERNATIVE_SPELLING_RULES: [RegExp, string][] = [
  // From WHO's British spelling to the American one.
  [/[ao]e(?=.)/g, 'e'],
  [/(?<=.{3})our/g, 'or'],
  [/(?<=[bt])re(?=s?$)/g, 'er'],
  [/is(?=ed$|ing$|ation)/g, 'iz'],
  [/leuco/g, 'leuko'],
  [/sulph/g, 'sulf'],
  // Bangla signs that are barely pronounced and often left out: জর for জ্বর, দাত for দাঁত.
  [/\u09CD\u09AC|\u0981/g, ''],
];

// Model-written everyday equivalents of words that recur throughout the classification.
const EVERYDAY_WORDS = new Map([
  ['bitten', 'bite dog'],
  ['calculus', 'stone'],
  ['carcinoma', 'cancer'],
  ['cardiac', 'heart'],
  ['cutaneous', 'skin'],
  ['depressive', 'depression'],
  ['envenomated', 'snake bite snakebite sting'],
  ['fracture', 'broken'],
  ['gastric', 'stomach'],
  ['haemorrhage', 'bleeding'],
  ['haemorrhoids', 'piles'],
  ['hepatic', 'liver'],
  ['infarction', 'attack'],
  ['leishmaniasis', 'kala azar'],
  ['malignant', 'cancer'],
  ['myocardial', 'heart'],
  ['neonatal', 'newborn'],
  ['neoplasm', 'tumour'],
  ['neoplasms', 'tumour'],
  ['oedema', 'swelling'],
  ['oral', 'mouth'],
  ['pulmonary', 'lung'],
  ['renal', 'kidney'],
]);

/** Splits a title, a search term or a query into folded words. */
export function splitWords(text: string): string[] {
  const foldedText = foldForSearch(text.normalize('NFD').replace(LATIN_DIACRITICS, ''));
  const words = foldedText.replace(/['’]s\b/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word));
}

export function removeInflection(word: string): string {
  return word.replace(INFLECTION_SUFFIX, '');
}

function toAlternativeSpelling(word: string): string {
  return ALTERNATIVE_SPELLING_RULES.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    word,
  );
}

/** Every word under which a diagnosis is found. */
export function listIndexWords(title: string, searchTerms: string[]): string[] {
  const titleWords = splitWords(title);
  const words = [
    ...titleWords,
    ...titleWords.flatMap((word) => splitWords(EVERYDAY_WORDS.get(word) ?? '')),
    ...searchTerms.flatMap(splitWords),
    // Compounds are typed both ways: মাথা ব্যথা and মাথাব্যথা.
    ...searchTerms.map((term) => splitWords(term).join('')),
    ...(title.match(/\S+-\S+/g) ?? []).map((compound) => splitWords(compound).join('')),
  ];
  return [...new Set([...words, ...words.map(toAlternativeSpelling)])];
}
