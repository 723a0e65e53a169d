import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { MIGRATIONS } from '../../mobile/lib/database/migrations';
import { buildRecords, buildReferrals } from '../support/record-factories';
import { createSignedInPhone } from '../support/synced-phone';

// One frozen dump for each released schema version, made by dump-database.ts.
const DUMP_DIRECTORY = new URL('dumps/', import.meta.url);
const NEXT_MIGRATION = ['alter table outbox add column priority integer'];

const RECORDS_AFTER_CHANGES = {
  patients: [{ id: 'patient-1' }],
  referrals: [{ status: 'escalated' }, { status: 'rejected' }],
  services: [{ applied: true }],
  escalations: [{ applied: true }],
  meetings: [{ status: 'approved' }],
};

describe.each(readdirSync(DUMP_DIRECTORY))('upgrading from %s', (fileName) => {
  async function createPhoneFromDump() {
    const fixture = await createSignedInPhone(buildRecords({ referrals: buildReferrals(2) }));
    fixture.phone.close();
    const file = fixture.phone.device.getSqliteFile('clinic-1');
    file.exec(readFileSync(new URL(fileName, DUMP_DIRECTORY), 'utf8'));
    return { ...fixture, file };
  }

  it('runs the new migration once', async () => {
    const { phone, file } = await createPhoneFromDump();

    await phone.restart([...MIGRATIONS, NEXT_MIGRATION]);
    await phone.restart([...MIGRATIONS, NEXT_MIGRATION]);

    expect(file.get('select * from outbox')).toHaveProperty('priority');
  });

  it('shows all records', async () => {
    const { phone } = await createPhoneFromDump();

    await phone.restart([...MIGRATIONS, NEXT_MIGRATION]);

    expect(await phone.loadRecords()).toMatchObject(RECORDS_AFTER_CHANGES);
  });

  it('sends all five queued changes', async () => {
    const { phone, server, network } = await createPhoneFromDump();

    await phone.restart([...MIGRATIONS, NEXT_MIGRATION]);
    await phone.sync('automatic');

    expect(network.pushes.flatMap(({ changes }) => changes)).toHaveLength(5);
    expect(server.records).toMatchObject(RECORDS_AFTER_CHANGES);
  });

  it('changes nothing when a migration fails halfway', async () => {
    const { phone } = await createPhoneFromDump();
    const failingMigration = ['delete from outbox', 'drop table missing'];

    await expect(phone.restart([...MIGRATIONS, failingMigration])).rejects.toThrow('missing');
    await phone.restart();

    expect(await phone.listUnsent()).toHaveLength(5);
  });
});
