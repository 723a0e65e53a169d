import type { SourceType } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

export function RecordNotFound({ recordType }: { recordType: SourceType | 'mhv' }): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t(`notFound.${recordType}`)}
      text={t('notFound.text')}
    />
  );
}
