import { sql } from 'kysely';

import type { Queryable } from '../db/database';
import { removeInflection } from './words';

const MIN_CORRECTED_WORD_LENGTH = 4;
const MIN_SUFFIX_LENGTH = 4;

export interface WordMatch {
  /** Index words that the query word stands for. */
  wholeWords: string[];
  /** Index words that it only begins or ends, as "sinusitis" ends "rhinosinusitis". */
  completions: string[];
}

function listTranspositions(word: string): string[] {
  const letters = Array.from(word);
  return letters.slice(1).map((_letter, index) => {
    const swappedPair = letters.slice(index, index + 2).reverse();
    return letters.toSpliced(index, 2, ...swappedPair).join('');
  });
}

/** The index words nearest to a misspelled word. One that sounds the same may differ more. */
async function findCorrections(database: Queryable, queryWord: string): Promise<string[]> {
  // One Bangla conjunct or dotted letter takes two code points.
  const minLengthForTwoEdits = /\p{Script=Bengali}/u.test(queryWord) ? 5 : 8;
  const maxEditCount = queryWord.length < minLengthForTwoEdits ? 1 : 2;
  const maxHomophoneEditCount = queryWord.length < 6 ? maxEditCount : 3;
  const { rows } = await sql<{ word: string }>`
    select word
    from diagnosis_words, lateral (
      select case when word = any(${listTranspositions(queryWord)}) then 1
        else levenshtein_less_equal(word, ${queryWord}, ${maxHomophoneEditCount}) end as edit_count
      offset 0 -- Keeps the planner from inlining the expression and computing it repeatedly.
    ) as distance
    where edit_count <= ${maxEditCount} or (
      edit_count <= ${maxHomophoneEditCount}
      and dmetaphone(word) = nullif(dmetaphone(${queryWord}), '')
    )
    order by edit_count
    fetch first row with ties
  `.execute(database);
  return rows.map((row) => row.word);
}

/** Only a word that matches nothing is corrected, so "hypotension" never finds hypertension. */
export async function matchWord(database: Queryable, queryWord: string): Promise<WordMatch> {
  const stem = removeInflection(queryWord);
  // A word holds only letters and digits, so it needs no escaping.
  const patterns = [`${queryWord}%`];
  if (queryWord.length >= MIN_SUFFIX_LENGTH) patterns.push(`%${queryWord}`);
  const rows = await database
    .selectFrom('diagnosisWords')
    .select('word')
    .where((where) =>
      where.or([
        where('word', '=', stem),
        ...patterns.map((pattern) => where('word', 'like', pattern)),
      ]),
    )
    .execute();
  if (rows.length === 0 && queryWord.length >= MIN_CORRECTED_WORD_LENGTH) {
    return { wholeWords: await findCorrections(database, queryWord), completions: [] };
  }
  const words = rows.map((row) => row.word);
  const wholeWords = words.filter((word) => word === stem || removeInflection(word) === stem);
  return { wholeWords, completions: words.filter((word) => !wholeWords.includes(word)) };
}
