import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOpenReferralSummary } from '../../hooks/useInbox';
import type { OpenReferralSummary } from '../../services/referrals/inbox';
import { useTimeStore } from '../../stores/time-store';
import { Card, Icon, IconTile, QueryBoundary, SkeletonCards, Text } from '../ui';

export function PendingReferralsCard(): ReactElement {
  const { t } = useTranslation(['home', 'sync']);
  const { formatTimeSince } = useFormat();
  const now = useTimeStore((state) => state.now);
  const query = useOpenReferralSummary();
  const isNarrow = useIsNarrowScreen();

  function describeQueue({ urgentPendingCount, oldestPendingAt }: OpenReferralSummary): string {
    if (!oldestPendingAt) return t('pending.none');
    const oldest = t('pending.oldest', { timeSince: formatTimeSince(oldestPendingAt, now) });
    return urgentPendingCount > 0
      ? `${t('pending.urgent', { urgentPendingCount })} · ${oldest}`
      : oldest;
  }

  return (
    <QueryBoundary query={query} skeleton={<SkeletonCards count={1} />}>
      {(summary) => (
        <Card
          variant="primary"
          onPress={() => router.navigate('/referrals?status=pending')}
          className="flex-row items-center gap-3"
        >
          {!isNarrow && <IconTile icon="inbox" tone="inverse" />}
          <View className="-mr-2 flex-1">
            <Text variant="title" tone="inverse">
              {summary ? t('pending.count', { count: summary.pendingCount }) : t('pending.title')}
            </Text>
            <Text variant="caption" tone="inverse">
              {summary ? describeQueue(summary) : t('sync:notDownloaded.title')}
            </Text>
          </View>
          <Icon name="chevron-right" tone="inverse" />
        </Card>
      )}
    </QueryBoundary>
  );
}
