import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqliteValue } from './sqlite-driver';

/**
 * Prepares each SQL text once. expo-sqlite's own `getAllAsync` prepares and finalizes on every call,
 * which is two more round trips to its thread. Values are always bound, so the texts are few.
 */
export function cacheStatements(database: SQLiteDatabase): SqliteConnection {
  const statementsByText = new Map<string, SQLiteStatement>();
  return {
    async getAllAsync<Row>(text: string, parameters: SqliteValue[]): Promise<Row[]> {
      const statement = statementsByText.get(text) ?? (await database.prepareAsync(text));
      statementsByText.set(text, statement);
      try {
        const result = await statement.executeAsync<Row>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // A failed statement can hold locks. Finalizing releases them and repeats the error.
        statementsByText.delete(text);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    isInTransactionAsync: () => database.isInTransactionAsync(),
    closeAsync: () => database.closeAsync(),
  };
}
