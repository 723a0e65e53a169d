import { getEscalationDeadline, listAllowedStatuses } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { ReferralDetail } from '../../services/referrals/referral-detail';
import { useTimeStore } from '../../stores/time-store';
import { Notice } from '../ui';

/** Says why a rejected or served referral offers no action, or until when it can be escalated. */
export function StatusNotice({
  referral,
  services,
}: Pick<ReferralDetail, 'referral' | 'services'>): ReactElement | null {
  const { t } = useTranslation(['referral', 'decisions']);
  const { formatDateAndTime } = useFormat();
  const now = useTimeStore((state) => state.now);

  if (referral.status === 'rejected') {
    const reason = referral.rejectReason;
    const title = reason ? t('decisions:givenReason', { reason }) : undefined;
    return <Notice tone="neutral" icon="x-circle" title={title} text={t('rejected.text')} />;
  }
  if (referral.status !== 'served') return null;

  const deadline = formatDateAndTime(getEscalationDeadline(referral, services));
  return listAllowedStatuses(referral, services, now).includes('escalated') ? (
    <Notice tone="primary" icon="clock" text={t('escalationWindow.open', { deadline })} />
  ) : (
    <Notice
      tone="neutral"
      icon="lock"
      title={t('escalationWindow.closedTitle')}
      text={t('escalationWindow.closed', { deadline })}
    />
  );
}
