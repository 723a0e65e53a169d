import { getSourceKey, type SourceReference } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/useSyncSummary';
import { Notice } from '../ui';
import { openSyncStatus } from './navigation';

/** For detail screens: says when the referral or meeting has an unsent change or needs review. */
export function SourceSyncNotice(source: SourceReference): ReactElement | null {
  const { t } = useTranslation('sync');
  const marker = useSyncSummary().data?.markersBySourceKey[getSourceKey(source)];
  if (!marker) return null;
  if (marker === 'unsent') {
    return <Notice tone="neutral" icon="smartphone" title={t('marker.unsent')} />;
  }
  return (
    <Notice
      tone="danger"
      title={t('marker.review')}
      text={t('review.text')}
      action={{ label: t('review.action'), onPress: openSyncStatus }}
    />
  );
}
