import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCodeForm } from '../../components/auth/RequestCodeForm';
import { StepIntro } from '../../components/auth/StepIntro';
import { Screen, ScreenHeader } from '../../components/ui';

export default function RequestCodeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { identifier = '' } = useLocalSearchParams<{ identifier?: string }>();
  return (
    <Screen
      header={<ScreenHeader title={t('requestCode.title')} subtitle={t('requestCode.step')} />}
    >
      <StepIntro icon="key" text={t('requestCode.intro')} />
      <RequestCodeForm initialIdentifier={identifier} />
    </Screen>
  );
}
