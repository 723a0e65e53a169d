import { sql, type Migration } from 'kysely';

export function createSqlMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}
