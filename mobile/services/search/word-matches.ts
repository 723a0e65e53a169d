import Fuse from 'fuse.js';
import { sql, type SqlBool } from 'kysely';

import type { LocalDatabase } from '../../lib/database/schema';

/** Results are ordered by these values. */
export const MATCH_RANKS = { exact: 0, partial: 1, nearSpelling: 2 } as const;

// A shorter query word is inside or near most names, so it matches only the start of a word.
const MIN_FUZZY_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

export interface WordMatch {
  word: string;
  rank: number;
}

function getMaxTypoCount(queryWord: string): number {
  if (queryWord.length < MIN_FUZZY_LENGTH || /\d/.test(queryWord)) return 0;
  return queryWord.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

/** A near spelling must share one end of `queryWord`, which spares Fuse most of the vocabulary. */
async function listCandidateWords(database: LocalDatabase, queryWord: string): Promise<string[]> {
  const startsWithQuery = sql<SqlBool>`instr(word, ${queryWord}) = 1`;
  const resemblesQuery = sql<SqlBool>`
    instr(word, ${queryWord}) or (
      abs(length(word) - length(${queryWord})) <= ${getMaxTypoCount(queryWord)}
      and (instr(word, ${queryWord.slice(0, 2)}) or instr(word, ${queryWord.slice(-2)}))
    )
  `;
  const rows = await database
    .selectFrom('nameWords')
    .select('word')
    .where(queryWord.length < MIN_FUZZY_LENGTH ? startsWithQuery : resemblesQuery)
    .execute();
  return rows.map((row) => row.word);
}

/** Fuse matches substrings. The spaces make it compare whole words: রহমান is not near রহিমা. */
function padWord(word: string): string {
  return ` ${word} `;
}

function filterNearSpellings(words: string[], queryWord: string): string[] {
  const pattern = padWord(queryWord);
  const options = { threshold: getMaxTypoCount(queryWord) / pattern.length, ignoreLocation: true };
  return new Fuse(words.map(padWord), options).search(pattern).map(({ item }) => item.trim());
}

function getWordRank(word: string, queryWord: string): number {
  if (word === queryWord) return MATCH_RANKS.exact;
  return word.includes(queryWord) ? MATCH_RANKS.partial : MATCH_RANKS.nearSpelling;
}

/** The words in patients' names that the folded `queryWord` can stand for. */
export async function findWordMatches(
  database: LocalDatabase,
  queryWord: string,
): Promise<WordMatch[]> {
  const candidates = await listCandidateWords(database, queryWord);
  const words = new Set([
    ...candidates.filter((word) => word.includes(queryWord)),
    ...filterNearSpellings(candidates, queryWord),
  ]);
  return [...words].map((word) => ({ word, rank: getWordRank(word, queryWord) }));
}
