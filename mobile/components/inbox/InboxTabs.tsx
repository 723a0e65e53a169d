import { REFERRAL_STATUSES, type ReferralStatus } from '@shanko/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInboxCounts } from '../../hooks/useInbox';
import type { InboxFilter } from '../../services/referrals/inbox';
import { PillTabs } from '../ui';

export interface InboxViewProps extends InboxFilter {
  onSelectStatus: (status: ReferralStatus) => void;
}

export const InboxTabs = memo(function InboxTabs({
  status,
  searchText,
  onSelectStatus,
}: InboxViewProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const { data: counts } = useInboxCounts(searchText);
  const tabs = REFERRAL_STATUSES.map((value) => ({
    value,
    label: t(`common:status.${value}`),
    count: counts?.[value],
  }));
  return <PillTabs label={t('tabs')} tabs={tabs} value={status} onChange={onSelectStatus} />;
});
