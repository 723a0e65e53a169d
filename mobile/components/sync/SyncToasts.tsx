import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/useSyncSummary';
import { showToast } from '../../lib/toast';
import type { SyncErrorKind } from '../../services/sync/sync-errors';
import { selectSyncError, useSyncStore } from '../../stores/sync-store';
import { openSyncStatus } from './navigation';

const PATHS_WITH_NOTICES = ['/', '/sync-status'];
// A request can fail just before the phone reports that it is offline.
const ERROR_TOAST_DELAY_MS = 2_000;
const MIN_ERROR_TOAST_INTERVAL_MS = minutesToMilliseconds(30);

function useErrorToast(isEnabled: boolean): void {
  const { t } = useTranslation('sync');
  const error = useSyncStore(selectSyncError);
  const lastToastTimeRef = useRef(-Infinity);

  const announceError = useEffectEvent((kind: SyncErrorKind) => {
    if (performance.now() - lastToastTimeRef.current < MIN_ERROR_TOAST_INTERVAL_MS) return;
    lastToastTimeRef.current = performance.now();
    if (!isEnabled) return;
    showToast({
      tone: 'warning',
      title: t(`error.${kind}.title`),
      text: t(`error.${kind}.text`),
      onPress: openSyncStatus,
    });
  });

  useEffect(() => {
    if (!error) return;
    const timer = setTimeout(() => announceError(error), ERROR_TOAST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error]);
}

function useReviewToast(isEnabled: boolean): void {
  const { t } = useTranslation('sync');
  const reviewCount = useSyncSummary().data?.reviewCount;
  const previousCountRef = useRef(reviewCount);

  useEffect(() => {
    const previousCount = previousCountRef.current;
    previousCountRef.current = reviewCount;
    if (!isEnabled || reviewCount === undefined || previousCount === undefined) return;
    if (reviewCount <= previousCount) return;
    showToast({
      tone: 'danger',
      title: t('review.title', { count: reviewCount }),
      text: t('review.tapHint'),
      onPress: openSyncStatus,
    });
  }, [isEnabled, reviewCount, t]);
}

/** Announces a new sync error, conflict or refusal on the screens that have no banner for it. */
export function SyncToasts(): null {
  const isEnabled = !PATHS_WITH_NOTICES.includes(usePathname());
  useErrorToast(isEnabled);
  useReviewToast(isEnabled);
  return null;
}
