import { afterAll, beforeAll, expect, it } from 'vitest';

import { startEnvironment } from './environment';
import { EventCounter } from './event-counter';
import { checkSeed } from './run-schedule';
import { NETWORK_FAULTS } from './schedule';

// Fixed seeds keep this test repeatable. `npm run soak` draws new ones.
const SEED_COUNT = 12;
const TIMEOUT_MS = 180_000;

const OTHER_FAULTS = ['late_delivery', 'app_killed', 'clock_jump', 'restored_backup'];
const REQUIRED_EVENTS = [
  ...[...NETWORK_FAULTS, ...OTHER_FAULTS].map((fault) => `fault ${fault}`),
  ...['applied', 'conflict', 'replaced'].map((outcome) => `outcome ${outcome}`),
  ...['unauthorized', 'forbidden', 'server_behind', 'partial_page'].map((name) => `sync ${name}`),
];

let environment;
beforeAll(async () => {
  environment = await startEnvironment();
});
afterAll(() => environment?.close());

it(
  'loses, duplicates and leaks nothing under every kind of fault',
  { timeout: TIMEOUT_MS },
  async () => {
    const counter = new EventCounter();

    for (let seed = 1; seed <= SEED_COUNT; seed += 1)
      await checkSeed(environment, counter, { seed });

    expect(REQUIRED_EVENTS.filter((event) => !counter.counts[event])).toEqual([]);
  },
);
