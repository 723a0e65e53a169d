import { APPROVAL_STATUSES, approvalStatusSchema } from '@shanko/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingList } from '../../../components/meetings/MeetingList';
import { HistoryNotice } from '../../../components/sync/HistoryNotice';
import { SyncBadge } from '../../../components/sync/SyncBadge';
import { PillTabs, Screen, TabHeader } from '../../../components/ui';
import { useMeetingCounts } from '../../../hooks/useMeetingCounts';
import { useSyncSummary } from '../../../hooks/useSyncSummary';

const statusParameterSchema = approvalStatusSchema.catch('pending');

export default function MeetingsScreen(): ReactElement {
  const { t } = useTranslation(['meetings', 'common']);
  const status = statusParameterSchema.parse(useLocalSearchParams().status);
  const { data: counts } = useMeetingCounts();
  const hasSynced = Boolean(useSyncSummary().data?.lastSyncAt);
  const tabs = APPROVAL_STATUSES.map((value) => ({
    value,
    label: t(`common:status.${value}`),
    count: hasSynced ? counts?.[value] : undefined,
  }));
  return (
    <Screen
      scroll={false}
      header={
        <>
          <TabHeader title={t('listTitle')} right={<SyncBadge />} />
          <PillTabs
            label={t('statusTabs')}
            tabs={tabs}
            value={status}
            onChange={(value) => router.setParams({ status: value })}
          />
          {(status !== 'pending' || !hasSynced) && <HistoryNotice />}
        </>
      }
    >
      <MeetingList status={status} />
    </Screen>
  );
}
