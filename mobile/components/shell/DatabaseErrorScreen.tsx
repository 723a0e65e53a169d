import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IS_BROWSER, reloadApp } from '../../lib/platform/browser-page';
import { EmptyState, ErrorState, Screen } from '../ui';

export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('shell');
  // One browser tab locks the database. expo-sqlite asks for the lock once for each page load.
  return (
    <Screen>
      {IS_BROWSER ? (
        <EmptyState
          icon="copy"
          tone="warning"
          title={t('otherTab.title')}
          text={t('otherTab.text')}
          action={{ label: t('otherTab.action'), onPress: reloadApp }}
        />
      ) : (
        <ErrorState title={t('database.title')} text={t('database.text')} onRetry={onRetry} />
      )}
    </Screen>
  );
}
