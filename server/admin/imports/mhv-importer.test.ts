import { beforeEach, describe, expect, it } from 'vitest';

import { createAdminTool } from '../../../test/support/admin-tool';
import { selectRecords } from '../../db/records';

const HEADER = 'id,name,phone,clinicId,villages';
const ROW = 'm1,Salma,1300000301,c1,Shibpur|Unail';
let database, importFile;

beforeEach(async () => {
  ({ database, importFile } = await createAdminTool());
  await importFile('clinics', ['id,name,union,upazila,uhcName', 'c1,N,U,Z,H', 'c2,N,U,Z,H']);
});

describe('import mhvs', () => {
  it('adds an active MHV with a list of villages', async () => {
    await importFile('mhvs', [HEADER, ROW]);

    expect(await selectRecords(database, 'mhvs', 'c1')).toMatchObject([
      { id: 'm1', phone: '+8801300000301', villages: ['Shibpur', 'Unail'], active: true },
    ]);
  });

  it('keeps an MHV inactive when the file has no active column', async () => {
    await importFile('mhvs', [`${HEADER},active`, `${ROW},no`]);

    await importFile('mhvs', [HEADER, ROW.replace('Salma', 'Salma Khatun')]);

    expect(await selectRecords(database, 'mhvs', 'c1')).toMatchObject([
      { name: 'Salma Khatun', active: false },
    ]);
  });

  it('refuses an unknown clinic, also in a dry run', async () => {
    const { stderr } = await importFile('mhvs', [HEADER, ROW.replace('c1', 'c9')], '--dry-run');

    expect(stderr).toContain('line 2, column clinicId: no clinic has the id "c9"');
  });

  it('reports an unknown clinic in a row that has another error', async () => {
    const { stderr } = await importFile('mhvs', [HEADER, 'm1,Salma,8.8E+12,c9,Unail']);

    expect(stderr).toMatch(/line 2, column phone: .*\nline 2, column clinicId: /);
  });

  it('refuses to move an MHV to another clinic', async () => {
    await importFile('mhvs', [HEADER, ROW]);

    const { stderr } = await importFile('mhvs', [HEADER, ROW.replace('c1', 'c2')]);

    expect(stderr).toContain('"m1" belongs to clinic "c1". Make the MHV inactive there');
  });
});
