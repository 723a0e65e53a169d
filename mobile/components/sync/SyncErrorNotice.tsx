import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectSyncError, useSyncStore } from '../../stores/sync-store';
import { Banner, Notice } from '../ui';

export function SyncErrorNotice({ onPress }: { onPress?: () => void }): ReactElement | null {
  const { t } = useTranslation('sync');
  const error = useSyncStore(selectSyncError);
  if (!error) return null;
  const isDiskFull = error === 'disk_full';
  const content = {
    tone: isDiskFull ? 'danger' : 'warning',
    icon: isDiskFull ? 'hard-drive' : 'cloud-off',
    title: t(`error.${error}.title`),
    text: t(`error.${error}.text`),
  } as const;
  return onPress ? <Banner {...content} onPress={onPress} /> : <Notice {...content} />;
}
