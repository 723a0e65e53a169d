import { zodResolver } from '@hookform/resolvers/zod';
import { SESSION_DURATION_DAYS, signInRequestSchema, type SignInRequest } from '@shanko/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { NetworkError } from '../../lib/http/errors';
import { Button, FormTextField, Text } from '../ui';
import { AuthErrorNotice } from './AuthErrorNotice';
import { IDENTIFIER_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './input-props';

interface SignInFormProps {
  signIn: UseMutationResult<void, Error, SignInRequest>;
}

export function SignInForm({ signIn }: SignInFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { identifier: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => {
    Keyboard.dismiss();
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  function openPasswordReset(): void {
    const identifier = getValues('identifier');
    router.navigate({ pathname: '/request-code', params: { identifier } });
  }

  return (
    <>
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="identifier"
        label={t('identifier')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('password')}
        onSubmitEditing={submitForm}
      />
      <Button
        variant="link"
        label={t('needPassword')}
        onPress={openPasswordReset}
        className="-my-2 self-end"
      />
      <AuthErrorNotice error={signIn.error} />
      <Button
        label={signIn.error instanceof NetworkError ? t('common:retry') : t('signIn')}
        loading={signIn.isPending}
        onPress={submitForm}
      />
      <Text variant="caption" tone="neutral" className="px-2 text-center">
        {t('offlineHint', { days: SESSION_DURATION_DAYS })}
      </Text>
    </>
  );
}
