import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSyncSummary } from '../../hooks/useSyncSummary';
import { useSyncStore } from '../../stores/sync-store';
import { IconCaption, ProgressLine } from '../ui';

interface HistoryNoticeProps {
  /** Set it on a screen with month totals, to say that they are incomplete. */
  hasMonthTotals?: boolean;
}

/** Renders nothing once the clinic's history is on the phone. */
export function HistoryNotice({ hasMonthTotals = false }: HistoryNoticeProps): ReactElement | null {
  const { t } = useTranslation('sync');
  const { data: summary } = useSyncSummary();
  const isPaused = useSyncStore((state) => !state.isOnline || state.error !== null);
  if (!summary || summary.isHistoryComplete) return null;

  const subject = hasMonthTotals ? 'totals' : 'records';
  if (isPaused) {
    return (
      <View role="status">
        <IconCaption icon="download-cloud" text={t(`history.paused.${subject}`)} />
      </View>
    );
  }
  return <ProgressLine label={t(`history.downloading.${subject}`)} />;
}
