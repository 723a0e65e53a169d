import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createDatabaseWithOptions, createTestDatabase } from '../../test/support/test-database';
import { migrateDatabase } from '../db/migrate';
import { readCommonDiagnoses } from './common-diagnoses';
import { replaceDiagnoses } from './replace-diagnoses';
import { searchDiagnoses } from './search';

let testDatabase;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
afterAll(() => testDatabase.drop());

async function searchCodes(query, database = testDatabase.database) {
  const results = await searchDiagnoses(database, query);
  return results.map((result) => result.code);
}

describe('searchDiagnoses before any import', () => {
  it.each([
    ['a code', 'CA40.Z', 'CA40.Z'],
    ['a code in lower case without its dot', 'ca40z', 'CA40.Z'],
    ['a code in Bangla digits', '১A০০', '1A00'],
    ['a code prefix', '1g0', '1G04'],
    ['title words in any order', 'infection urinary', 'GC08.Z'],
    ['prefixes', 'ess hyp', 'BA00.Z'],
    ['a plural', 'headaches', 'MB4D'],
    ['a missing letter', 'astma', 'CA23'],
    ['transposed letters', 'cuogh', 'MD12'],
    ['a phonetic spelling', 'tifoid', '1A07.Z'],
    ['an American spelling', 'ischemic hemorrh', '8B20'],
    ['everyday English', 'loose motion', 'ME05.1'],
    ['a name within a longer query', 'severe fever 3 days', 'MG26'],
    ['Bangla', 'জ্বর', 'MG26'],
    ['a Bangla prefix', 'নিউমো', 'CA40.Z'],
    ['a Bangla typo', 'মাথা ব্যাথা', 'MB4D'],
    ['a Bangla compound without its space', 'মাথাব্যথা', 'MB4D'],
    ['a Bangla compound with an extra space', 'শ্বাস কষ্ট', 'MD11.5'],
    ['Bangla without a silent letter', 'জর', 'MG26'],
    ['a simplified Bangla conjunct', 'যক্ষা', '1B1Z'],
    ['a Bangla case ending', 'গলায় ব্যথা', 'CA02.Z'],
    ['a precomposed Bangla letter', 'ডা\u09DFরি\u09DFা', 'ME05.1'],
  ])('finds by %s', async (_description, query, expected) => {
    expect((await searchCodes(query))[0]).toBe(expected);
  });

  it('ranks every common diagnosis first for its title and each of its search terms', async () => {
    for (const { code, title, searchTerms } of await readCommonDiagnoses()) {
      for (const query of [title, ...searchTerms]) {
        expect((await searchCodes(query))[0], query).toBe(code);
      }
    }
  });

  it("returns WHO's title and not the search term", async () => {
    expect(await searchDiagnoses(testDatabase.database, 'chickenpox')).toEqual([
      { code: '1E90', title: 'Varicella', uri: null },
    ]);
  });

  it('finds both conditions that a query names', async () => {
    expect((await searchCodes('fever and cough')).sort()).toEqual(['MD12', 'MG26']);
  });

  it('does not correct a known word into its opposite', async () => {
    expect(await searchCodes('hypotension')).toEqual(['BA2Z']);
  });

  it.each(['', ' ', '%', '_', "'; --", '\\', '{"', 'liver', 'x'.repeat(200), 'ঞ'.repeat(200)])(
    'finds nothing for query %#',
    async (query) => {
      expect(await searchCodes(query)).toEqual([]);
    },
  );

  it('corrects Bangla in a database with the C locale', async () => {
    const { database, drop } = await createDatabaseWithOptions(
      sql`template template0 encoding 'UTF8' locale 'C'`,
    );
    onTestFinished(drop);
    await migrateDatabase(database);

    expect(await searchCodes('কোমর ব্যাথা', database)).toEqual(['ME84.2']);
  });
});

describe('searchDiagnoses with a classification', () => {
  const inventedTitles = [
    'Zorb fever',
    'Chronic zorbitis of left ear',
    'Zorbitis, unspecified',
    'Zorbitisoid rash',
    "Émile's syndrome",
    'Malignant neoplasms of zorb gland',
    'Joint',
    ...Array.from({ length: 30 }, (_, index) => `Quillosis type ${index}`),
  ];

  beforeAll(() => {
    const classification = inventedTitles.map((title, index) => ({
      code: `ZZ${10 + index}`,
      title,
      uri: null,
    }));
    return testDatabase.database
      .transaction()
      .execute((transaction) => replaceDiagnoses(transaction, classification));
  });

  it('ranks common diagnoses before shorter titles', async () => {
    expect((await searchCodes('fever')).at(-1)).toBe('ZZ10');
  });

  it('ranks an exact title before a common diagnosis that only contains it', async () => {
    expect(await searchCodes('joint')).toEqual(['ZZ16', 'ME82']);
  });

  it('ranks the general title, then longer titles, then completions', async () => {
    expect(await searchCodes('zorbitis')).toEqual(['ZZ12', 'ZZ11', 'ZZ13']);
  });

  it('ignores accents and possessives', async () => {
    expect(await searchCodes('emile syndrome')).toEqual(['ZZ14']);
  });

  it('finds a technical title by its everyday word', async () => {
    expect(await searchCodes('zorb cancer')).toEqual(['ZZ15']);
  });

  it('returns at most 20 results', async () => {
    expect(await searchCodes('quillosis')).toHaveLength(20);
  });
});
