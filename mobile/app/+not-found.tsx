import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../components/ui';
import { useSession } from '../contexts/SessionContext';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const startPath = useSession().session ? '/' : '/sign-in';
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t('notFound.title')}
        text={t('notFound.text')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo(startPath) }}
      />
    </Screen>
  );
}
