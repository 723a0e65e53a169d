import { API_PREFIX } from '@shanko/domain';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const PROJECT_DIRECTORY = new URL('../..', import.meta.url);

export interface ServerProcess {
  url: string;
  apiUrl: string;
  /** Sends `signal` and returns the exit code, which is null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Runs the production entry point on a free loopback port. Rejects with the process's standard
 * error if it exits before it listens.
 */
export async function startServerProcess(
  databaseUrl: string,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const settings = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...settings, ...environment },
  });
  const standardError = text(child.stderr);
  const exitCode = once(child, 'exit').then(() => child.exitCode);

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const listeningUrl = /listening at (http[^"]+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    exitCode.then(
      async (code) => reject(new Error(`Server exited with code ${code}: ${await standardError}`)),
      reject,
    );
  });

  function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }
  return { url, apiUrl: `${url}${API_PREFIX}`, stop };
}
