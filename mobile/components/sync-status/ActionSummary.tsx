import type { Timestamp } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAuthorText } from '../../hooks/useAuthorText';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../lib/theme/tokens';
import type { SourceStatus } from '../../services/sync-status/change-summary';
import { useTimeStore } from '../../stores/time-store';
import { Text } from '../ui';

interface ActionSummaryProps {
  status: SourceStatus['status'];
  authorId: string | null;
  time: Timestamp | null;
  tone?: Tone;
}

/** What was done, by whom and when. */
export function ActionSummary({ status, authorId, time, tone }: ActionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const getAuthorText = useAuthorText();
  const timeText = useTimeStore(({ now }) => time && formatDayAndTime(time, now));
  return (
    <View className="shrink">
      <Text bold tone={tone}>
        {t(`status.${status}`)}
      </Text>
      {authorId !== null && (
        <Text variant="caption" tone={tone ?? 'neutral'}>
          {getAuthorText(authorId)}
        </Text>
      )}
      <Text variant="caption" tone={tone ?? 'neutral'}>
        {timeText}
      </Text>
    </View>
  );
}
