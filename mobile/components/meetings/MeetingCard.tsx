import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApprovalBlocker } from '../../hooks/useApprovalBlocker';
import { useFormat } from '../../hooks/useFormat';
import type { MeetingListItem } from '../../services/meetings/meeting-queries';
import type { SyncMarker } from '../../services/sync/sync-summary';
import { useTimeStore } from '../../stores/time-store';
import { SyncMarkerPill } from '../sync/SyncMarkerPill';
import { Card, IconCaption, StatusPill, Text } from '../ui';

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
      className="gap-0.5"
    >
      <Text variant="heading" numberOfLines={2}>
        {meeting.topic}
      </Text>
      <Text>{`${t('attendeeCount', { count: meeting.attendees })} · ${meeting.village}`}</Text>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <IconCaption icon="user" text={meeting.mhvName ?? ''} />
        <IconCaption icon="calendar" text={dayText} />
      </View>
      {meeting.status === 'pending' && blocker && (
        <StatusPill
          tone="warning"
          icon="alert-triangle"
          label={t(`blocker.${blocker}.label`)}
          className="mt-1 self-start"
        />
      )}
      {marker && <SyncMarkerPill marker={marker} />}
    </Card>
  );
}
