import { foldForSearch } from '@shanko/domain';

const HONORIFICS = new Set(
  [
    'md mohammad mohammed muhammad mst most mosammat mr mrs ms miss dr sri sree srimati haji alhaj',
    'মো মোহাম্মদ মুহাম্মদ মোছা মোসা মোছাম্মৎ মোসাম্মৎ মোছাম্মত মোসাম্মত ডা শ্রী শ্রীমতি শ্রীমতী জনাব হাজী আলহাজ্ব',
  ].flatMap((words) => words.split(' ')),
);

// An abbreviation ends in a period, a colon or a visarga, often with no space after it.
const WORD_SEPARATOR = /[\s.:ঃ()"]+/;
// A Bangla letter, any consonants joined to it by a virama, and their vowel sign.
const BANGLA_CLUSTER = /^[\u0985-\u09B9]\u09BC?(?:\u09CD[\u0995-\u09B9]\u09BC?)*[\u09BE-\u09CC]?/;

/** One syllable for a Bangla name, since two would read as a word; otherwise up to two letters. */
export function getInitials(name: string): string {
  const words = foldForSearch(name).split(WORD_SEPARATOR).filter(Boolean);
  const nameWords = words.filter((word) => !HONORIFICS.has(word));
  const [firstWord = '', ...otherWords] = nameWords.length > 0 ? nameWords : words;

  const banglaSyllable = BANGLA_CLUSTER.exec(firstWord)?.[0];
  if (banglaSyllable) return banglaSyllable;

  const [firstInitial = ''] = firstWord;
  const [lastInitial = ''] = otherWords.at(-1) ?? '';
  return (firstInitial + lastInitial).toUpperCase();
}
