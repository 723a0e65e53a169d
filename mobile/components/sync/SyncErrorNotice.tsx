import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectSyncError, useSyncStore } from '../../stores/sync-store';
import { Notice, type Action } from '../ui';

export function SyncErrorNotice({ action }: { action?: Action }): ReactElement | null {
  const { t } = useTranslation('sync');
  const error = useSyncStore(selectSyncError);
  if (!error) return null;
  const isDiskFull = error === 'disk_full';
  return (
    <Notice
      tone={isDiskFull ? 'danger' : 'warning'}
      icon={isDiskFull ? 'hard-drive' : 'cloud-off'}
      title={t(`error.${error}.title`)}
      text={t(`error.${error}.text`)}
      action={action}
    />
  );
}
