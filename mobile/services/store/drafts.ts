import type { EscalationFormInput, ServiceFormInput } from '@shanko/domain';

import { decodeJson, encodeJson } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';

export interface DraftValues {
  service: ServiceFormInput;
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

export async function saveDraft<Entity extends DraftEntity>(
  database: LocalDatabase,
  key: DraftKey<Entity>,
  values: DraftValues[Entity],
): Promise<void> {
  await database
    .replaceInto('drafts')
    .values({ ...key, data: encodeJson(values) })
    .execute();
}

export async function deleteDraft(database: LocalDatabase, key: DraftKey): Promise<void> {
  await database
    .deleteFrom('drafts')
    .where((builder) => builder.and(key))
    .execute();
}
