import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  text?: string;
  onRetry: () => void;
}

export function ErrorState({ title, text, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title ?? t('loadError.title')}
      text={text ?? t('loadError.text')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
