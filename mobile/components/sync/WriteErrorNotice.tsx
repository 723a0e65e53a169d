import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDiskFullError } from '../../lib/database/sqlite-driver';
import { ActionBlockedError } from '../../services/sync/submit-change';
import { Notice } from '../ui';

function getWriteErrorKey(error: unknown): 'diskFull' | 'blocked' | 'unexpected' {
  if (isDiskFullError(error)) return 'diskFull';
  return error instanceof ActionBlockedError ? 'blocked' : 'unexpected';
}

export function WriteErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('sync');
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      title={t('writeError.title')}
      text={t(`writeError.${getWriteErrorKey(error)}`)}
    />
  );
}
