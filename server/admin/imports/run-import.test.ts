import { beforeEach, describe, expect, it } from 'vitest';

import { createAdminTool } from '../../../test/support/admin-tool';

const HEADER = 'id,name,union,upazila,uhcName';
const ROW = 'c1,শিবপুর,Dhamsona,Savar,Savar UHC';
let database, importFile;

beforeEach(async () => {
  ({ database, importFile } = await createAdminTool());
});

function selectClinics() {
  return database.selectFrom('clinics').selectAll().orderBy('id').execute();
}

describe('import', () => {
  it('adds the records of a file with a byte order mark', async () => {
    const { stdout } = await importFile('clinics', [`\uFEFF${HEADER}`, ROW]);

    expect(stdout).toBe('Imported clinics: 1 added, 0 updated, 0 unchanged.\n');
    expect(await selectClinics()).toMatchObject([
      { id: 'c1', name: 'শিবপুর', union: 'Dhamsona', upazila: 'Savar', uhcName: 'Savar UHC' },
    ]);
  });

  it('writes nothing when it is repeated', async () => {
    await importFile('clinics', [HEADER, ROW]);
    const stampedRows = await selectClinics();

    const { stdout } = await importFile('clinics', [HEADER, ROW]);

    expect(stdout).toContain('0 added, 0 updated, 1 unchanged');
    expect(await selectClinics()).toEqual(stampedRows);
  });

  it('updates listed records and keeps unlisted ones', async () => {
    await importFile('clinics', [HEADER, ROW, 'c2,Old,U,Z,H']);

    const { stdout } = await importFile('clinics', [HEADER, 'c2,New,U,Z,H']);

    expect(stdout).toContain('0 added, 1 updated');
    expect(await selectClinics()).toMatchObject([{ id: 'c1' }, { id: 'c2', name: 'New' }]);
  });

  it('saves nothing in a dry run', async () => {
    const { stdout } = await importFile('clinics', [HEADER, ROW], '--dry-run');

    expect(stdout).toBe('Dry run, nothing saved: 1 added, 0 updated, 0 unchanged.\n');
    expect(await selectClinics()).toEqual([]);
  });

  it('saves nothing when one row is invalid', async () => {
    const { exitCode } = await importFile('clinics', [HEADER, ROW, 'c2,,U,Z,H']);

    expect(exitCode).toBe(1);
    expect(await selectClinics()).toEqual([]);
  });

  it('reports every error with its line and column', async () => {
    const { stderr } = await importFile('clinics', [HEADER, ',,U,Z,H', ROW, 'c3,N,U,Z\0,H']);

    expect(stderr.trim().split('\n').slice(1)).toEqual([
      'line 2, column id: must not be empty',
      'line 2, column name: must not be empty',
      'line 4, column upazila: "Z\\u0000" contains a control character. Type the cell again.',
      '3 errors. Nothing was imported.',
    ]);
  });

  it('counts identical rows once', async () => {
    expect((await importFile('clinics', [HEADER, ROW, ROW])).stdout).toContain('1 added');
  });

  it('refuses different rows with one id', async () => {
    const { stderr } = await importFile('clinics', [HEADER, ROW, 'c1,Other,U,Z,H']);

    expect(stderr).toContain('line 3, column id: repeats line 2 with different values');
  });

  it.each(['latin1', 'utf16le'])('says how to convert a %s file', async (encoding) => {
    const bytes = Buffer.from(`${HEADER}\nc1,Café,U,Z,H`, encoding);

    expect((await importFile('clinics', bytes)).stderr).toMatch(/not UTF-8.*"CSV UTF-8"/);
  });

  it('reports the progress of each batch on standard error', async () => {
    const rows = Array.from({ length: 5001 }, (_, index) => `c${index},N,U,Z,H`);

    const { stderr } = await importFile('clinics', [HEADER, ...rows]);

    expect(stderr).toContain('Wrote 5000 of 5001 rows\nWrote 5001 of 5001 rows\n');
  });
});
