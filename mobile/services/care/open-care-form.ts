import { listAllowedStatuses, type Clinic, type ReferralStatus } from '@shanko/domain';

import type { LocalDatabase } from '../../lib/database/schema';
import type { ClinicContext } from '../dependencies';
import { loadReferralDetail, type ReferralDetail } from '../referrals/referral-detail';
import { loadDirectory } from '../store/directory';
import { loadDraft, type DraftEntity, type DraftKey, type DraftValues } from '../store/drafts';
import { loadEscalationHistory, loadServiceHistory, type CareHistoryEntry } from './care-history';
import { prefillEscalation, prefillService } from './prefill';

interface FormDefinition<Entity extends DraftEntity> {
  targetStatus: ReferralStatus;
  prefillValues(detail: ReferralDetail): DraftValues[Entity];
  loadHistory(database: LocalDatabase): Promise<CareHistoryEntry[]>;
}

const FORM_DEFINITIONS: { [Entity in DraftEntity]: FormDefinition<Entity> } = {
  service: {
    targetStatus: 'served',
    prefillValues: prefillService,
    loadHistory: loadServiceHistory,
  },
  escalation: {
    targetStatus: 'escalated',
    prefillValues: prefillEscalation,
    loadHistory: loadEscalationHistory,
  },
};

export type BlockReason = Exclude<ReferralStatus, 'approved'> | 'missing' | 'windowClosed';

/** Everything that a form starts with. */
export interface CareFormSetup<Entity extends DraftEntity> {
  /** The id of the record that the form will save, and of its change. */
  recordId: string;
  draftKey: DraftKey<Entity>;
  hasDraft: boolean;
  initialValues: DraftValues[Entity];
  detail: ReferralDetail;
  clinic: Clinic;
  history: CareHistoryEntry[];
}

export type OpenFormResult<Entity extends DraftEntity> =
  { setup: CareFormSetup<Entity> } | { blockReason: BlockReason };

export async function openCareForm<Entity extends DraftEntity>(
  { database, clock, providerId, generateId }: ClinicContext,
  entity: Entity,
  referralId: string,
): Promise<OpenFormResult<Entity>> {
  const { targetStatus, prefillValues, loadHistory } = FORM_DEFINITIONS[entity];
  const detail = await loadReferralDetail(database, referralId);
  if (!detail) return { blockReason: 'missing' };

  const { status } = detail.referral;
  const allowedStatuses = listAllowedStatuses(detail.referral, detail.services, clock.getNow());
  if (status !== 'approved' && !allowedStatuses.includes(targetStatus)) {
    return {
      blockReason: status === 'served' && entity === 'escalation' ? 'windowClosed' : status,
    };
  }

  const draftKey = { providerId, referralId, entity };
  const [draft, history, { clinic }] = await Promise.all([
    loadDraft(database, draftKey),
    loadHistory(database),
    loadDirectory(database),
  ]);
  return {
    setup: {
      recordId: generateId(),
      draftKey,
      hasDraft: draft !== null,
      initialValues: draft ?? prefillValues(detail),
      detail,
      clinic,
      history,
    },
  };
}
