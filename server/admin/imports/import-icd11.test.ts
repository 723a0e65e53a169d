import { describe, expect, it } from 'vitest';

import { createAdminTool } from '../../../test/support/admin-tool';
import { searchDiagnoses } from '../../icd11/search';
import { parseTabulation } from './import-icd11';

// The layout of WHO's file, with invented content. Its header has one cell more than its rows.
const HEADER = 'Foundation URI\tLinearization URI\tCode\tTitle\tVersion:2030';
const uri = 'http://example.org/mms/1';

function formatRow(code, title) {
  return `\t${uri}\t${code}\t"${title}"`;
}

function parseRows(...rows) {
  return parseTabulation([HEADER, ...rows].join('\r\n'));
}

describe('parseTabulation', () => {
  it('removes the depth dashes from a title', () => {
    expect(parseRows(formatRow('ZZ10.Z', '- - - Zorbitis - type 1'))).toEqual([
      { code: 'ZZ10.Z', title: 'Zorbitis - type 1', uri },
    ]);
  });

  it('leaves out blocks and the chapters that hold no diagnoses', () => {
    const rows = ['', 'XZ1000', 'VZ10', 'SZ10', 'ZZ10'].map((code) => formatRow(code, 'Title'));

    expect(parseRows(...rows)).toMatchObject([{ code: 'ZZ10' }]);
  });

  it('refuses a code that a spreadsheet turned into a number', () => {
    expect(() => parseRows(formatRow('1.00E+90', 'Title'))).toThrow(
      /line 2, column Code.*as downloaded/,
    );
  });

  it('refuses a file without diagnoses', () => {
    expect(() => parseRows(formatRow('', 'A chapter'))).toThrow('holds no diagnoses');
  });
});

describe('import icd11', () => {
  it('replaces the previous classification', async () => {
    const { database, importFile } = await createAdminTool();
    await importFile('icd11', [HEADER, formatRow('ZZ10', 'Zorbitis')]);

    await importFile('icd11', [HEADER, formatRow('ZZ11', 'Acute zorbitis')]);

    expect(await searchDiagnoses(database, 'zorbitis')).toMatchObject([{ code: 'ZZ11' }]);
  });

  it("gives a common diagnosis the file's title and URI, and keeps its search terms", async () => {
    const { database, importFile } = await createAdminTool();

    await importFile('icd11', [HEADER, formatRow('1A00', 'Revised title')]);

    expect(await searchDiagnoses(database, 'কলেরা')).toEqual([
      { code: '1A00', title: 'Revised title', uri },
    ]);
  });

  it('saves nothing in a dry run', async () => {
    const { database, importFile } = await createAdminTool();

    const { stdout } = await importFile(
      'icd11',
      [HEADER, formatRow('ZZ10', 'Zorbitis')],
      '--dry-run',
    );

    expect(stdout).toContain('Dry run');
    expect(await searchDiagnoses(database, 'zorbitis')).toEqual([]);
  });
});
