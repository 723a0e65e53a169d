import { once } from 'node:events';

import { buildServer } from '../server/app';
import { systemClock } from '../server/context';
import { isDatabaseUnavailable } from '../server/db/errors';
import { API_PORT, BROWSER_ORIGINS, EXPO_PORT, findLanHost, LOCAL_API_URL } from './addresses';
import { openDevDatabase } from './dev-database';
import { exitWithError, subscribeToTermination } from './exit';
import { spawnExpo } from './expo/expo-cli';
import { seedSampleDatabase } from './sample/seed-database';
import { formatStartupMessage } from './startup-message';
import { terminalSenders } from './terminal-senders';

const EXAMPLE_DATABASE_URL = 'postgres://user:password@localhost:5432/shanko_dev';

function handleDatabaseError(error: NodeJS.ErrnoException): never {
  if (!isDatabaseUnavailable(error)) throw error;
  exitWithError(
    `Cannot connect to PostgreSQL: ${error.message || error.code}`,
    `Start it, or set DATABASE_URL, for example ${EXAMPLE_DATABASE_URL}`,
  );
}

const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost/shanko_dev';
if (!URL.canParse(databaseUrl)) {
  exitWithError(`DATABASE_URL must be a URL such as ${EXAMPLE_DATABASE_URL}`);
}
const database = await openDevDatabase(databaseUrl).catch(handleDatabaseError);
const hasSampleClinics = await seedSampleDatabase(database, systemClock.now());

const server = await buildServer({
  database,
  clock: systemClock,
  ...terminalSenders,
  corsOrigins: BROWSER_ORIGINS,
  logger: { level: 'warn' },
});
await server
  .listen({ host: '0.0.0.0', port: API_PORT })
  .catch((error: Error) => exitWithError(`Cannot start the API: ${error.message}`));

const lanHost = findLanHost();
console.log(formatStartupMessage(lanHost, hasSampleClinics));

const expo = spawnExpo(['start', '--port', String(EXPO_PORT)], {
  cacheName: 'dev',
  env: {
    REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    EXPO_PUBLIC_API_URL: `http://${lanHost}:${API_PORT}`,
    EXPO_PUBLIC_WEB_API_URL: LOCAL_API_URL,
  },
});
subscribeToTermination(() => expo.kill());

await once(expo, 'exit');
await server.close();
await database.destroy();
process.exitCode = expo.exitCode ?? 0;
