import type { Meeting } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Card, DetailField, Text } from '../ui';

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
      <View className="flex-row gap-2">
        <FigureTile value={formatNumber(meeting.attendees)} label={t('attendees')} />
        <FigureTile value={t('minutes', { count: meeting.durationMin })} label={t('duration')} />
      </View>
      <DetailField label={t('notes')} value={meeting.notes} />
    </Card>
  );
}

function FigureTile({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View className="flex-1 items-center rounded-field bg-neutral-tint p-2">
      <Text variant="heading">{value}</Text>
      <Text variant="small" tone="neutral">
        {label}
      </Text>
    </View>
  );
}
