import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

export function ReferralNotFound(): ReactElement {
  const { t } = useTranslation('referral');
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('notFound.title')}
      text={t('notFound.text')}
    />
  );
}
