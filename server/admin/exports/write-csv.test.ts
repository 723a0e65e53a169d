import { PassThrough, Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';

import { writeCsv } from './write-csv';

function createOutput() {
  const chunks = [];
  return { chunks, output: new PassThrough().on('data', (chunk) => chunks.push(chunk)) };
}

async function formatCsv(values) {
  const { chunks, output } = createOutput();
  await writeCsv(output, ['value'], Readable.from(values.map((value) => ({ value }))));
  return chunks.join('');
}

describe('writeCsv', () => {
  it('writes a byte order mark, a header and CRLF line endings', async () => {
    expect(await formatCsv(['জ্বর, কাশি', 62.5])).toBe('\uFEFFvalue\r\n"জ্বর, কাশি"\r\n62.5\r\n');
  });

  it('writes the header when there are no rows', async () => {
    expect(await formatCsv([])).toBe('\uFEFFvalue\r\n');
  });

  it.each(['=1+1', '+880', '-1', '@A1', '=1+1\nsecond line', '1E90', '007', '1234567890123456'])(
    'keeps %j as text',
    async (text) => {
      expect(await formatCsv([text])).toContain(`\r\n"'${text}"\r\n`);
    },
  );

  it('writes rows before it has read them all', async () => {
    const { chunks, output } = createOutput();
    let textBeforeEnd;
    async function* generateRows() {
      for (let value = 0; value < 2500; value++) yield { value };
      textBeforeEnd = chunks.join('');
    }

    await writeCsv(output, ['value'], generateRows());

    expect(textBeforeEnd).toContain('\r\n999\r\n');
    expect(chunks.join('').trim().split('\r\n')).toHaveLength(2501);
  });
});
