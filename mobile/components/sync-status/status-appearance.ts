import type { Tone } from '../../lib/theme/tokens';
import type { SourceStatus } from '../../services/sync-status/change-summary';
import { APPROVAL_STATUS_APPEARANCE, REFERRAL_STATUS_APPEARANCE, type IconName } from '../ui';

export function getStatusAppearance({ sourceType, status }: SourceStatus): {
  tone: Tone;
  icon: IconName;
} {
  return sourceType === 'meeting'
    ? APPROVAL_STATUS_APPEARANCE[status]
    : REFERRAL_STATUS_APPEARANCE[status];
}
