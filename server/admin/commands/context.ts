import type { Readable, Writable } from 'node:stream';

import type { Queryable } from '../../db/database';

/** What a command uses of its process. Results go to `stdout` and all else to `stderr`. */
export interface CommandContext {
  /** Connects and migrates. Commands call it late, so that `--help` needs no database. */
  openDatabase(): Promise<Queryable>;
  workingDirectory: string;
  stdin: Readable & { isTTY?: boolean };
  stdout: Writable;
  stderr: Writable;
}
