import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFollowUpPreview } from '../../hooks/useFollowUps';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { FollowUpRow } from '../follow-ups/FollowUpRow';
import { IconTile, ListCard, ListRow, QueryBoundary, SectionHeader, SkeletonCards } from '../ui';

export function FollowUpSection(): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const query = useFollowUpPreview();
  const totalCount = query.data?.totalCount ?? 0;
  const seeAll = {
    label: t('common:seeAll', { totalCount }),
    onPress: () => router.navigate('/follow-ups'),
  };

  return (
    <View className="-mt-1 gap-2">
      <SectionHeader title={t('title')} action={totalCount > 0 ? seeAll : undefined} />
      <QueryBoundary query={query} skeleton={<SkeletonCards count={1} />}>
        {({ followUps }) => (
          <ListCard>
            {followUps.map((followUp) => (
              <FollowUpRow key={followUp.referral.id} followUp={followUp} />
            ))}
            {followUps.length === 0 && <NoFollowUpsRow />}
          </ListCard>
        )}
      </QueryBoundary>
    </View>
  );
}

function NoFollowUpsRow(): ReactElement {
  const { t } = useTranslation(['followUps', 'sync']);
  return useSyncSummary().data?.isHistoryComplete ? (
    <ListRow
      leading={<IconTile icon="check" tone="success" />}
      title={t('empty.title')}
      subtitle={t('empty.text')}
    />
  ) : (
    <ListRow
      leading={<IconTile icon="download-cloud" tone="neutral" />}
      title={t('sync:notDownloaded.title')}
    />
  );
}
