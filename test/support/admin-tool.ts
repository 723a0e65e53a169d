import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import Papa from 'papaparse';
import { onTestFinished } from 'vitest';

import { runAdmin } from '../../server/admin/run-admin';
import { createTestDatabase } from './test-database';

export function parseCsv(csv: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

/** Runs the operator's tool in this process, on a database that lasts for the current test. */
export async function createAdminTool() {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  const workingDirectory = await mkdtemp(join(tmpdir(), 'shanko-admin-'));
  onTestFinished(() => rm(workingDirectory, { recursive: true }));

  async function runCommand(args: string[], input = '') {
    const [stdout, stderr] = [new PassThrough(), new PassThrough()];
    // `text` would remove the byte order mark.
    const outputs = Promise.all([buffer(stdout), text(stderr)]);
    const exitCode = await runAdmin(args, {
      openDatabase: async () => database,
      workingDirectory,
      stdin: Readable.from(input),
      stdout,
      stderr,
    });
    stdout.end();
    stderr.end();
    const [stdoutBytes, stderrText] = await outputs;
    return { exitCode, stdout: stdoutBytes.toString(), stderr: stderrText };
  }

  async function importFile(kind: string, content: string[] | Buffer, ...flags: string[]) {
    const bytes = Array.isArray(content) ? content.join('\n') : content;
    await writeFile(join(workingDirectory, 'input.csv'), bytes);
    return runCommand(['import', kind, 'input.csv', ...flags]);
  }

  return { database, runCommand, importFile };
}
