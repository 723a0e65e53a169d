import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { startEnvironment } from './environment';
import { EventCounter } from './event-counter';
import { checkSeed } from './run-schedule';

// Each worker has its own database, so one runs while another waits for PostgreSQL.
const WORKER_COUNT = 3;
const PROGRESS_INTERVAL = 100;

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '2000' },
    seed: { type: 'string', default: String(randomInt(2 ** 30)) },
    shrink: { type: 'boolean', default: false },
  },
});
const { runs: runCount, seed: firstSeed } = z
  .object({ runs: z.coerce.number().int().positive(), seed: z.coerce.number().int() })
  .parse(values);

const counter = new EventCounter();
const pendingSeeds = Array.from({ length: runCount }, (_, index) => firstSeed + index).values();
let passedCount = 0;

function formatProgress(): string {
  return `${passedCount} of ${runCount} schedules passed in ${Math.round(process.uptime())} s.`;
}

async function runWorker(): Promise<void> {
  const environment = await startEnvironment();
  for (const seed of pendingSeeds) {
    if (process.exitCode) break;
    try {
      await checkSeed(environment, counter, { seed, shrink: values.shrink });
      passedCount += 1;
      if (passedCount % PROGRESS_INTERVAL === 0) console.log(formatProgress());
    } catch (error) {
      process.exitCode = 1;
      console.error(error);
      console.error(`Seed ${seed} failed. Run: npm run soak -- --seed ${seed} --runs 1 --shrink`);
    }
  }
  await environment.close();
}

// Lets the workers drop their databases after Ctrl+C.
process.on('SIGINT', () => (process.exitCode = 130));

console.log(`Running ${runCount} schedules from seed ${firstSeed}.`);
await Promise.all(Array.from({ length: Math.min(WORKER_COUNT, runCount) }, runWorker));
console.log(`\n${counter.format()}\n\n${formatProgress()}`);
