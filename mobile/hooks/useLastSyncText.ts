import { getDhakaDate } from '@shanko/domain';
import { useTranslation } from 'react-i18next';

import { useTimeStore } from '../stores/time-store';
import { useFormat } from './useFormat';
import { useSyncSummary } from './useSyncSummary';

/** The time of the last sync, with the day when it is not today. */
export function useLastSyncText(wording: 'full' | 'short' | 'synced' = 'full'): string {
  const { t } = useTranslation('sync');
  const { formatShortDate, formatTime } = useFormat();
  const today = useTimeStore((state) => state.today);
  const { data: summary } = useSyncSummary();
  if (!summary) return '';
  if (!summary.lastSyncAt) return t('badge.never');

  const date = getDhakaDate(summary.lastSyncAt);
  return t(`lastSync.${wording}.${date === today ? 'today' : 'earlier'}`, {
    date: formatShortDate(date),
    time: formatTime(summary.lastSyncAt),
  });
}
