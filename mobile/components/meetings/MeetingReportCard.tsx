import type { Meeting } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Card, DetailField, FigureTile, Text } from '../ui';

export function MeetingReportCard({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation('meetings');
  const { formatDate, formatNumber } = useFormat();
  return (
    <Card className="gap-2.5">
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {meeting.topic}
        </Text>
        <Text variant="caption" tone="neutral">
          {`${formatDate(meeting.date)} · ${meeting.village}`}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <FigureTile value={formatNumber(meeting.attendees)} caption={t('attendees')} />
        <FigureTile value={t('minutes', { count: meeting.durationMin })} caption={t('duration')} />
      </View>
      <DetailField label={t('notes')} value={meeting.notes} />
    </Card>
  );
}
