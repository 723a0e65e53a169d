import { beforeEach, describe, expect, it } from 'vitest';

import { createAdminTool } from '../../../test/support/admin-tool';
import { findAccount } from '../../auth/accounts';

const HEADER = 'id,name,phone,clinicId,email';
let database, importFile;

beforeEach(async () => {
  ({ database, importFile } = await createAdminTool());
  await importFile('clinics', ['id,name,union,upazila,uhcName', 'c1,N,U,Z,H', 'c2,N,U,Z,H']);
  await importFile('providers', [
    HEADER,
    'p1,Rina,01300000001,c1,Rina@Example.org',
    'p2,Alam,01300000002,c1,',
  ]);
});

describe('import providers', () => {
  it('creates an account with no password', async () => {
    expect(await findAccount(database, 'rina@example.org')).toMatchObject({
      id: 'p1',
      phone: '+8801300000001',
      passwordHash: null,
    });
  });

  it('keeps the password and the disabled state of an updated provider', async () => {
    const access = { passwordHash: 'stored-hash', disabled: true };
    await database.updateTable('providers').set(access).execute();

    await importFile('providers', [HEADER, 'p1,Rina Akter,01300000001,c1,']);

    expect(await findAccount(database, '01300000001')).toMatchObject({
      name: 'Rina Akter',
      ...access,
    });
  });

  it('keeps the e-mail address when the file has no email column', async () => {
    await importFile('providers', ['id,name,phone,clinicId', 'p1,Rina Akter,01300000001,c1']);

    expect((await findAccount(database, 'rina@example.org')).name).toBe('Rina Akter');
  });

  it('lets two providers exchange phone numbers', async () => {
    await importFile('providers', [HEADER, 'p1,Rina,01300000002,c1,', 'p2,Alam,01300000001,c1,']);

    expect((await findAccount(database, '01300000001')).id).toBe('p2');
  });

  it("refuses a stored provider's phone number", async () => {
    const { stderr } = await importFile('providers', [HEADER, 'p3,Mita,+8801300000001,c1,']);

    expect(stderr).toContain(
      'line 2, column phone: "+8801300000001" also belongs to provider "p1"',
    );
  });

  it('refuses one e-mail address in two rows', async () => {
    const rows = ['p3,Mita,01300000003,c1,cc@example.org', 'p4,Lima,01300000004,c1,CC@example.org'];

    const { stderr } = await importFile('providers', [HEADER, ...rows]);

    expect(stderr).toContain(
      'line 3, column email: "cc@example.org" also belongs to provider "p3"',
    );
  });

  it('refuses to move a provider to another clinic', async () => {
    const { stderr } = await importFile('providers', [HEADER, 'p1,Rina,01300000001,c2,']);

    expect(stderr).toMatch(/line 2, column clinicId: .*"provider transfer"/);
  });
});
