import Fuse from 'fuse.js';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { LocalDatabase } from '../../lib/database/schema';

/** Results are ordered by these values. */
export const MATCH_RANKS = { exact: 0, partial: 1, nearSpelling: 2 } as const;

const MIN_INFIX_LENGTH = 3;
const MIN_NEAR_SPELLING_LENGTH = 4;
// Allows one wrong character in a word of four, and two in a word of seven.
const FUSE_OPTIONS = { threshold: 0.3, distance: 10, shouldSort: false };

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

async function listNearSpellings(database: LocalDatabase, queryWord: string): Promise<string[]> {
  if (queryWord.length < MIN_NEAR_SPELLING_LENGTH || /\d/.test(queryWord)) return [];
  // A misspelling leaves one end of the word intact, which spares Fuse most of the vocabulary.
  const candidates = await listNameWords(
    database,
    sql`abs(length(word) - length(${queryWord})) <= 1
      and (instr(word, ${queryWord.slice(0, 2)}) or instr(word, ${queryWord.slice(-2)}))`,
  );
  return new Fuse(candidates, FUSE_OPTIONS).search(queryWord).map((result) => result.item);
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
