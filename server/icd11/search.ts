import { foldForSearch, type Diagnosis } from '@shanko/domain';
import { sql } from 'kysely';

import type { Queryable } from '../db/database';
import { matchWord, type WordMatch } from './match-word';
import { splitWords } from './words';

const MAX_RESULT_COUNT = 20;
const MAX_QUERY_WORD_COUNT = 12;
// A code's second character is a letter and its third a digit: 1A00, CA40.Z.
const CODE_PREFIX = /^(\d[A-Z]|[A-Z]{2}\d)[A-Z\d]*$/;

async function searchByCode(database: Queryable, query: string): Promise<Diagnosis[]> {
  const codePrefix = foldForSearch(query).toUpperCase().replace(/[. ]/g, '');
  if (!CODE_PREFIX.test(codePrefix)) return [];
  return database
    .selectFrom('diagnoses')
    .select(['code', 'title', 'uri'])
    .where(sql`replace(code, '.', '')`, '^@', codePrefix)
    .orderBy(sql`replace(code, '.', '') = ${codePrefix}`, 'desc')
    .orderBy('isCommon', 'desc')
    .orderBy('code')
    .limit(MAX_RESULT_COUNT)
    .execute();
}

/**
 * Finds the diagnoses that match every query word, then the common ones that are named within a
 * longer query, such as "fever 3 days".
 */
async function searchByWords(database: Queryable, queryWords: string[]): Promise<Diagnosis[]> {
  const matches: WordMatch[] = [];
  for (const word of queryWords) matches.push(await matchWord(database, word));

  const hitsByQueryWord = matches.map(
    ({ wholeWords, completions }) => sql`
      select code collate "C", bool_or(word = any(${wholeWords})) as is_whole_word
      from diagnosis_words, unnest(codes) as code
      where word = any(${[...wholeWords, ...completions]})
      group by 1`,
  );
  const allWholeWords = matches.flatMap((match) => match.wholeWords);
  const longestNamedPhrase = sql`(
    select max(cardinality(phrase_words))
    from unnest(phrases) as phrase, string_to_array(phrase, ' ') as phrase_words
    where phrase_words <@ ${allWholeWords}
  )`;

  const { rows } = await sql<Diagnosis>`
    with full_matches as (
      select code, count(*) filter (where is_whole_word) as whole_word_count
      from (${sql.join(hitsByQueryWord, sql` union all `)}) as hits
      group by code
      having count(*) = ${queryWords.length}
    ), named_matches as (
      select code, ${longestNamedPhrase} as phrase_length
      from diagnoses
      where is_common and ${longestNamedPhrase} > 0
    )
    select code, title, uri
    from full_matches full join named_matches using (code) join diagnoses using (code)
    order by
      whole_word_count is null,
      -- Before is_common, so that "eclampsia" does not offer pre-eclampsia first.
      ${queryWords.join(' ')} = any(phrases) desc,
      is_common desc,
      whole_word_count desc,
      phrase_length desc nulls last,
      title_word_count,
      code
    limit ${MAX_RESULT_COUNT}
  `.execute(database);
  return rows;
}

export async function searchDiagnoses(database: Queryable, query: string): Promise<Diagnosis[]> {
  const codeMatches = await searchByCode(database, query);
  if (codeMatches.length > 0) return codeMatches;
  const queryWords = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  return queryWords.length > 0 ? searchByWords(database, queryWords) : [];
}
