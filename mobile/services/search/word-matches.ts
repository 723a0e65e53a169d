import Fuse from 'fuse.js';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { LocalDatabase } from '../../lib/database/schema';

/** Results are ordered by these values. */
export const MATCH_RANKS = { exact: 0, partial: 1, nearSpelling: 2 } as const;

const MIN_INFIX_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_TYPO = 3;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

export interface WordMatch {
  word: string;
  rank: number;
}

async function listNameWords(
  database: LocalDatabase,
  condition: RawBuilder<SqlBool>,
): Promise<string[]> {
  const rows = await database.selectFrom('nameWords').select('word').where(condition).execute();
  return rows.map((row) => row.word);
}

/** One or two characters occur inside most names, so they match only the start of a word. */
function listContainingWords(database: LocalDatabase, queryWord: string): Promise<string[]> {
  const position = sql`instr(word, ${queryWord})`;
  return listNameWords(
    database,
    queryWord.length < MIN_INFIX_LENGTH ? sql`${position} = 1` : sql`${position} > 0`,
  );
}

/** Fuse matches substrings. The spaces make it compare whole words: রহমান is not near রহিমা. */
function padWord(word: string): string {
  return ` ${word} `;
}

async function listNearSpellings(database: LocalDatabase, queryWord: string): Promise<string[]> {
  if (queryWord.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(queryWord)) return [];
  const maxTypoCount = queryWord.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  // A typo leaves one end of the word intact, which spares Fuse most of the vocabulary.
  const candidates = await listNameWords(
    database,
    sql`abs(length(word) - length(${queryWord})) <= ${maxTypoCount}
      and (instr(word, ${queryWord.slice(0, 2)}) or instr(word, ${queryWord.slice(-2)}))`,
  );
  const pattern = padWord(queryWord);
  const options = { threshold: maxTypoCount / pattern.length, ignoreLocation: true };
  return new Fuse(candidates.map(padWord), options).search(pattern).map(({ item }) => item.trim());
}

/** The words in patients' names that the folded `queryWord` can stand for. */
export async function findWordMatches(
  database: LocalDatabase,
  queryWord: string,
): Promise<WordMatch[]> {
  const containingWords = await listContainingWords(database, queryWord);
  const nearSpellings = await listNearSpellings(database, queryWord);
  return [...new Set([...containingWords, ...nearSpellings])].map((word) => ({
    word,
    rank: getWordRank(word, queryWord),
  }));
}

function getWordRank(word: string, queryWord: string): number {
  if (word === queryWord) return MATCH_RANKS.exact;
  return word.includes(queryWord) ? MATCH_RANKS.partial : MATCH_RANKS.nearSpelling;
}
