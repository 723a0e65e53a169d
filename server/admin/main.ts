import { connectDatabase, type Database } from '../db/database';
import { describeStartupError } from '../db/errors';
import { migrateDatabase } from '../db/migrate';
import { loadSettings } from '../settings';
import { runAdmin } from './run-admin';

let database: Database | undefined;

async function openDatabase(): Promise<Database> {
  database = connectDatabase(loadSettings().DATABASE_URL);
  await migrateDatabase(database);
  return database;
}

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // EPIPE only means that a reader such as `head` has read all that it needs.
  if (error.code === 'EPIPE') process.exit(0);
  console.error(`Cannot write to standard output: ${error.message}`);
  process.exit(1);
});

try {
  process.exitCode = await runAdmin(process.argv.slice(2), {
    openDatabase,
    // npm runs scripts in the project's root, and sets INIT_CWD to where it was invoked.
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
    stdin: process.stdin,
    stdout: process.stdout,
    stderr: process.stderr,
  });
} catch (error) {
  console.error(describeStartupError(error));
  process.exitCode = 1;
} finally {
  await database?.destroy();
}
