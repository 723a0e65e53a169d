import { buildServer } from './app';
import { systemClock } from './context';
import { connectDatabase } from './db/database';
import { describeStartupError } from './db/errors';
import { migrateDatabase } from './db/migrate';
import { isSampleDatabase } from './db/sample-marker';
import { createSenders } from './messaging/settings';
import { loadSettings } from './settings';

// A phone that lost its signal never acknowledges a close, and would delay the exit by minutes.
const SHUTDOWN_TIMEOUT_MS = 8000;

// The listeners stay: under npm, Ctrl+C arrives twice, and an unhandled signal ends the process.
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const settings = loadSettings();
  const database = connectDatabase(settings.DATABASE_URL);
  await migrateDatabase(database);
  if (await isSampleDatabase(database)) {
    throw new Error(
      'DATABASE_URL names a sample database, which holds development logins. Use another database.',
    );
  }

  const server = await buildServer({
    database,
    clock: systemClock,
    ...createSenders(settings),
    corsOrigins: settings.CORS_ORIGINS,
    trustProxy: settings.TRUST_PROXY,
    logger: { level: settings.LOG_LEVEL },
  });
  const stopSignal = waitForStopSignal();
  await server.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new Error(`Cannot listen: ${error.message}. Check HOST and PORT.`);
  });

  await stopSignal;
  server.log.info('shutting down');
  setTimeout(() => process.exit(0), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await database.destroy();
}

try {
  await runServer();
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
