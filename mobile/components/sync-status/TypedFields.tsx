import type { Change } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailField } from '../ui';

export function TypedFields({ change }: { change: Change }): ReactElement | null {
  const { t } = useTranslation('syncStatus');
  if (change.op === 'create') return null;
  const { payload } = change;
  if (payload.status === 'approved') return null;
  const reason = payload.status === 'rejected' ? payload.rejectReason : payload.decisionReason;
  return <DetailField label={t('typed.reason')} value={reason} />;
}
