import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDiskFullError } from '../../lib/database/sqlite-driver';
import { ActionBlockedError } from '../../services/sync/submit-change';
import { Notice } from '../ui';

type WriteErrorKind = ActionBlockedError['code'] | 'disk_full' | 'unexpected';

function getWriteErrorKind(error: unknown): WriteErrorKind {
  if (error instanceof ActionBlockedError) return error.code;
  return isDiskFullError(error) ? 'disk_full' : 'unexpected';
}

export function WriteErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('sync');
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      title={t('writeError.title')}
      text={t(`writeError.${getWriteErrorKind(error)}`)}
    />
  );
}
