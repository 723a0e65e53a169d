// Prints a phone's database with five queued changes as SQL. Run it once for each released schema:
//   npx tsx test/sync/dump-database.ts > test/sync/dumps/version-N.sql

import {
  approveMeeting,
  approveReferral,
  rejectReferral,
  saveEscalation,
  saveService,
} from '../support/phone-actions';
import { buildRecords, buildReferrals } from '../support/record-factories';
import { createSyncedPhone } from '../support/synced-phone';

const { phone } = await createSyncedPhone(buildRecords({ referrals: buildReferrals(2) }));
await approveReferral(phone);
await saveService(phone);
await saveEscalation(phone);
await rejectReferral(phone, 'referral-2');
await approveMeeting(phone);

function selectColumn(query: string): string[] {
  const rows = phone.device.getSqliteFile(phone.context.clinicId).all(query);
  return rows.map((row) => String(Object.values(row)[0]));
}

function dumpRows(table: string): string[] {
  // `table_info` omits generated columns.
  const columns = selectColumn(`select name from pragma_table_info('${table}')`);
  const literals = columns.map((column) => `quote(${column})`).join(', ');
  return selectColumn(`select concat_ws(', ', ${literals}) from ${table}`).map(
    (values) => `insert into ${table} (${columns.join(', ')}) values (${values})`,
  );
}

const APP_SCHEMA = `sqlite_schema where name not like 'sqlite_%'`;
const statements = [
  ...selectColumn(`select sql from ${APP_SCHEMA}`),
  ...selectColumn(`select name from ${APP_SCHEMA} and type = 'table'`).flatMap(dumpRows),
  `pragma user_version = ${selectColumn('pragma user_version')}`,
];
console.log(statements.map((statement) => `${statement};`).join('\n'));
