import { sql, type RawBuilder } from 'kysely';

import { encodeJson } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';
import { foldId, splitIntoWords } from './search-terms';
import { findWordMatches, MATCH_RANKS, type WordMatch } from './word-matches';

// `cross join` fixes SQLite's join order, so that each query here starts from the search index and
// reads only the rows that match.

const MAX_QUERY_WORD_COUNT = 8;
const MAX_CODE_POINT = '\u{10FFFF}';
// A shorter prefix, such as `p` or `hh0`, is shared by almost every id.
const SELECTIVE_ID_PREFIX = /\d{2}|.{4}/;

function buildIdCondition(foldedId: string): RawBuilder<unknown> {
  const lastTerm = SELECTIVE_ID_PREFIX.test(foldedId) ? foldedId + MAX_CODE_POINT : foldedId;
  return sql`term between ${foldedId} and ${lastTerm}`;
}

function buildIdRank(foldedId: string): RawBuilder<number> {
  return sql`iif(term = ${foldedId}, ${MATCH_RANKS.exact}, ${MATCH_RANKS.partial})`;
}

/** A name matches if every query word does, and takes the rank of its worst word. */
function buildPatientQuery(foldedId: string, matchesByWord: WordMatch[][]): RawBuilder<unknown> {
  const wordMatches = matchesByWord.flatMap((matches, wordIndex) =>
    matches.map((match) => ({ ...match, wordIndex })),
  );
  const wordRanks = matchesByWord.map(
    (_, wordIndex) => sql`min(termRank) filter (where wordIndex = ${wordIndex})`,
  );
  // The scalar `max` is null if any argument is null.
  const nameRank = sql`max(${MATCH_RANKS.exact}, ${sql.join(wordRanks)})`;
  return sql`
    with wordMatches as materialized (
      select value ->> 'word' as word, value ->> 'wordIndex' as wordIndex, value ->> 'rank' as termRank
      from json_each(${encodeJson(wordMatches)})
    )
    select patientId, coalesce(min(termRank) filter (where wordIndex is null), ${nameRank}) as rank
    from (
      select patientId, wordIndex, termRank
      from wordMatches cross join patientTerms on kind = 'name' and term = word
      union all
      select patientId, null, ${buildIdRank(foldedId)}
      from patientTerms where kind = 'id' and ${buildIdCondition(foldedId)}
    )
    group by patientId
    having rank is not null
  `;
}

/**
 * Returns a subquery with the `referralRowid`, `status`, `urgency`, `createdAt` and `rank` of each
 * referral that `searchText` matches, or null if `searchText` has nothing to search for.
 */
export async function buildMatchQuery(
  database: LocalDatabase,
  searchText: string,
): Promise<RawBuilder<unknown> | null> {
  const words = splitIntoWords(searchText).slice(0, MAX_QUERY_WORD_COUNT);
  if (words.length === 0) return null;
  const foldedId = foldId(searchText);
  const matchesByWord = await Promise.all(words.map((word) => findWordMatches(database, word)));

  return sql`
    with numberMatches as materialized (
      select referrals.rowid as referralRowid, status, urgency, createdAt,
        min(${buildIdRank(foldedId)}) as rank
      from referralTerms cross join referrals on referrals.id = referralId
      where ${buildIdCondition(foldedId)}
      group by referralId
    )
    select * from numberMatches
    union all
    select referrals.rowid, status, urgency, createdAt, rank
    from (${buildPatientQuery(foldedId, matchesByWord)}) cross join referrals using (patientId)
    where referrals.rowid not in (select referralRowid from numberMatches)
  `;
}
