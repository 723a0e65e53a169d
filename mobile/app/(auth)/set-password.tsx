import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResendCode } from '../../components/auth/ResendCode';
import { SetPasswordForm } from '../../components/auth/SetPasswordForm';
import { StepIntro } from '../../components/auth/StepIntro';
import { Screen, ScreenHeader } from '../../components/ui';

export default function SetPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { identifier } = useLocalSearchParams<{ identifier?: string }>();
  if (!identifier) return <Redirect href="/request-code" />;
  return (
    <Screen
      header={<ScreenHeader title={t('setPassword.title')} subtitle={t('setPassword.step')} />}
    >
      <StepIntro icon="message-square" text={t('setPassword.intro', { identifier })} />
      <SetPasswordForm identifier={identifier} />
      <ResendCode identifier={identifier} />
    </Screen>
  );
}
