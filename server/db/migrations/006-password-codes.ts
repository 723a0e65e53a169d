import { createSqlMigration } from './sql-migration';

export const passwordCodesMigration = createSqlMigration(`
  create table password_codes (
    key_hash text primary key,
    code_hash text not null,
    attempt_count integer not null,
    expires_at instant not null
  );
  create index on password_codes (expires_at);
`);
