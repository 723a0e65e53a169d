import { sql, type Migration } from 'kysely';

import { replaceDiagnoses } from '../../icd11/replace-diagnoses';

export const diagnosesMigration: Migration = {
  async up(database) {
    await sql`
      -- A trusted extension: the database's owner can create it without being a superuser.
      create extension if not exists fuzzystrmatch;

      create table diagnoses (
        code text collate "C" primary key,
        title text not null,
        uri text,
        is_common boolean not null,
        phrases text[] not null,
        title_word_count integer not null
      );
      create index on diagnoses (replace(code, '.', ''));
      create index on diagnoses (code) where is_common;

      create table diagnosis_words (word text collate "C" primary key, codes text[] not null);
    `.execute(database);
    await replaceDiagnoses(database, []);
  },
};
