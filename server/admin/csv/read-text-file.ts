import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import { CommandError } from '../command-error';

export async function readTextFile(path: string): Promise<string> {
  const bytes = await readFile(path).catch((error: Error) => {
    throw new CommandError(`Cannot read the file: ${error.message}`);
  });
  if (!isUtf8(bytes)) {
    throw new CommandError(
      `${path} is not UTF-8 text. Open it in a spreadsheet and save it as "CSV UTF-8".`,
    );
  }
  // Unlike Buffer's toString, TextDecoder removes a byte order mark.
  return new TextDecoder().decode(bytes);
}
