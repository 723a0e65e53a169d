import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MeetingDetail } from '../../services/meetings/meeting-queries';
import { Text } from '../ui';

/** Names the meeting in a decision sheet. */
export function MeetingSummary({ detail }: { detail: MeetingDetail }): ReactElement {
  const { t } = useTranslation('meetings');
  const { meeting, mhv } = detail;
  return (
    <View>
      <Text bold numberOfLines={2}>
        {meeting.topic}
      </Text>
      {mhv && <Text>{mhv.name}</Text>}
      <Text variant="caption" tone="neutral">
        {t('finalAfterSync')}
      </Text>
    </View>
  );
}
