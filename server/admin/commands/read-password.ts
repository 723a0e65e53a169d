import { createInterface } from 'node:readline';

import type { CommandContext } from './context';

/** Reads the first line of standard input. A terminal does not echo it. */
export async function readPassword({ stdin, stderr }: CommandContext): Promise<string> {
  // In terminal mode readline echoes to its `output`, and none is given.
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY });
  if (stdin.isTTY) stderr.write('New password: ');
  const { value: line = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (stdin.isTTY) stderr.write('\n');
  return line.replace(/^\uFEFF/, '');
}
