import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

/** Creates a file where expo-print would, in the in-memory file system that jest-expo provides. */
export function createCachedPdf(): File {
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  return file;
}
