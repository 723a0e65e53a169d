import type { EscalationFormInput, ServiceFormInput } from '@shanko/domain';
import { sql } from 'kysely';

import { decodeJson, encodeJson } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';

export interface DraftValues {
  service: ServiceFormInput & { prefilledAgeYears: number };
  escalation: EscalationFormInput;
}

export type DraftEntity = keyof DraftValues;

export interface DraftKey<Entity extends DraftEntity = DraftEntity> {
  providerId: string;
  referralId: string;
  entity: Entity;
}

export async function loadDraft<Entity extends DraftEntity>(
  database: LocalDatabase,
  key: DraftKey<Entity>,
): Promise<DraftValues[Entity] | null> {
  const row = await database
    .selectFrom('drafts')
    .select('data')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return row ? decodeJson<DraftValues[Entity]>(row.data) : null;
}

/** Does nothing once the form has been saved as `changeId`, which deletes the draft. */
export async function saveDraft<Entity extends DraftEntity>(
  database: LocalDatabase,
  key: DraftKey<Entity>,
  values: DraftValues[Entity],
  changeId: string,
): Promise<void> {
  await sql`
    replace into drafts (providerId, referralId, entity, data)
    select ${key.providerId}, ${key.referralId}, ${key.entity}, ${encodeJson(values)}
    where not exists (select 1 from outbox where id = ${changeId})
  `.execute(database);
}

export async function deleteDraft(database: LocalDatabase, key: DraftKey): Promise<void> {
  await database
    .deleteFrom('drafts')
    .where((builder) => builder.and(key))
    .execute();
}
