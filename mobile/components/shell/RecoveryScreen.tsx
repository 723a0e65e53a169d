import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen } from '../ui';
import { AppFrame } from './AppFrame';

/** Replaces the root layout after a render error, so it brings its own frame. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <AppFrame>
      <Screen>
        <ErrorState title={t('recovery.title')} onRetry={() => void retry()} />
      </Screen>
    </AppFrame>
  );
}
