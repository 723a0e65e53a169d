import type { ApprovalStatus, ReferralStatus } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../lib/theme/tokens';
import type { IconName } from './Icon';
import { StatusPill } from './StatusPill';

interface StatusAppearance {
  tone: Tone;
  icon: IconName;
}

export const REFERRAL_STATUS_APPEARANCE: Record<ReferralStatus, StatusAppearance> = {
  pending: { tone: 'warning', icon: 'clock' },
  approved: { tone: 'primary', icon: 'check' },
  served: { tone: 'success', icon: 'clipboard' },
  escalated: { tone: 'escalated', icon: 'arrow-up-right' },
  rejected: { tone: 'danger', icon: 'x' },
};

export const APPROVAL_STATUS_APPEARANCE: Record<ApprovalStatus, StatusAppearance> = {
  pending: { tone: 'warning', icon: 'clock' },
  approved: { tone: 'success', icon: 'check' },
  disapproved: { tone: 'danger', icon: 'x' },
};

interface RecordStatusPillProps<Status> {
  status: Status;
  isOnPage?: boolean;
}

export function ReferralStatusPill({
  status,
  isOnPage,
}: RecordStatusPillProps<ReferralStatus>): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill
      {...REFERRAL_STATUS_APPEARANCE[status]}
      label={t(`status.${status}`)}
      isOnPage={isOnPage}
    />
  );
}

/** The status of a meeting or an income entry. */
export function ApprovalStatusPill({
  status,
  isOnPage,
}: RecordStatusPillProps<ApprovalStatus>): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill
      {...APPROVAL_STATUS_APPEARANCE[status]}
      label={t(`status.${status}`)}
      isOnPage={isOnPage}
    />
  );
}
