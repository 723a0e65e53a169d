import { zodResolver } from '@hookform/resolvers/zod';
import { passwordRequestSchema } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSetPassword } from '../../hooks/usePasswordReset';
import { Button, FormTextField } from '../ui';
import { AuthErrorNotice } from './AuthErrorNotice';
import { PASSWORD_INPUT_PROPS } from './input-props';

export function SetPasswordForm({ identifier }: { identifier: string }): ReactElement {
  const { t } = useTranslation('auth');
  const setPassword = useSetPassword();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordRequestSchema),
    defaultValues: { identifier, code: '', password: '' },
  });
  const submitForm = handleSubmit((request) => {
    Keyboard.dismiss();
    if (!setPassword.isPending) setPassword.mutate(request);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('setPassword.code')}
        icon="hash"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('setPassword.password')}
        hint={t('setPassword.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <AuthErrorNotice error={setPassword.error} />
      <Button
        label={t('setPassword.submit')}
        loading={setPassword.isPending}
        onPress={submitForm}
      />
    </>
  );
}
