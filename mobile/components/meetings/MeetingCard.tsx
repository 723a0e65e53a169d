import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { MeetingListItem } from '../../services/meetings/meeting-queries';
import type { SyncMarker } from '../../services/sync/sync-summary';
import { useTimeStore } from '../../stores/time-store';
import { useApprovalBlocker } from '../../hooks/useApprovalBlocker';
import { SyncMarkerPill } from '../sync/SyncMarkerPill';
import { Card, Icon, StatusPill, Text } from '../ui';

interface MeetingCardProps {
  meeting: MeetingListItem;
  marker: SyncMarker | undefined;
}

export function MeetingCard({ meeting, marker }: MeetingCardProps): ReactElement {
  const { t } = useTranslation('meetings');
  const { formatDay } = useFormat();
  const dayText = useTimeStore((state) => formatDay(meeting.date, state.now));
  const blocker = useApprovalBlocker(meeting);
  return (
    <Card
      onPress={() => router.navigate({ pathname: '/meeting/[id]', params: { id: meeting.id } })}
      className="gap-1"
    >
      <Text variant="heading" numberOfLines={2}>
        {meeting.topic}
      </Text>
      <Text>{`${t('attendeeCount', { count: meeting.attendees })} · ${meeting.village}`}</Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name="user" size={14} tone="neutral" />
        <Text variant="caption" tone="neutral" numberOfLines={1} className="flex-1">
          {meeting.mhvName}
        </Text>
        <Icon name="calendar" size={14} tone="neutral" />
        <Text variant="caption" tone="neutral">
          {dayText}
        </Text>
      </View>
      {meeting.status === 'pending' && blocker && (
        <StatusPill
          tone="warning"
          icon="alert-triangle"
          label={t(`blocker.${blocker}.label`)}
          className="self-start"
        />
      )}
      {marker && <SyncMarkerPill marker={marker} />}
    </Card>
  );
}
