import { spawn, type ChildProcess } from 'node:child_process';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const EXPO_CLI_PATH = createRequire(`${MOBILE_DIRECTORY}/`).resolve('expo/bin/cli');

// With these, the CLI needs no internet. Without the last, `expo start` downloads a debugger.
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export interface ExpoOptions {
  /** Metro's cache holds inlined `EXPO_PUBLIC_` values, so each set of values needs its own. */
  cacheName: string;
  env?: Record<string, string>;
}

export function spawnExpo(args: string[], { cacheName, env }: ExpoOptions): ChildProcess {
  // Metro keeps its cache in the temporary directory, and does not notice a changed app.json.
  const configHash = hash('sha1', readFileSync(path.join(MOBILE_DIRECTORY, 'app.json')));
  const tempDirectory = path.join(CACHE_DIRECTORY, 'metro', cacheName, configHash.slice(0, 8));
  mkdirSync(tempDirectory, { recursive: true });
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENV, TMPDIR: tempDirectory, TEMP: tempDirectory, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Runs an Expo command to its end. */
export async function runExpo(args: string[], options: ExpoOptions): Promise<void> {
  const [exitCode, signal] = await once(spawnExpo(args, options), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with ${exitCode ?? signal}.`);
}
