import { REFERRAL_STATUSES, type ReferralStatus } from '@shanko/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxCounts } from '../../services/referrals/inbox';
import { PillTabs } from '../ui';

interface InboxTabsProps {
  status: ReferralStatus;
  counts?: InboxCounts | null;
  onSelectStatus: (status: ReferralStatus) => void;
}

export const InboxTabs = memo(function InboxTabs({
  status,
  counts,
  onSelectStatus,
}: InboxTabsProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const tabs = REFERRAL_STATUSES.map((value) => ({
    value,
    label: t(`common:status.${value}`),
    count: counts?.[value],
  }));
  return <PillTabs label={t('tabs')} tabs={tabs} value={status} onChange={onSelectStatus} />;
});
