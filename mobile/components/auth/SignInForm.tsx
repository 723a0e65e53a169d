import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@shanko/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { Button, FormTextField, Notice } from '../ui';

export function SignInForm(): ReactElement {
  const { t } = useTranslation('auth');
  const signIn = useMutation({ mutationFn: useSession().signIn });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { identifier: '', password: '' },
  });
  return (
    <>
      <FormTextField control={control} name="identifier" label={t('identifier')} icon="user" />
      <FormTextField control={control} name="password" label={t('password')} icon="lock" password />
      {signIn.isError && <Notice tone="danger" text={t('signInFailed')} />}
      <Button
        label={t('signIn')}
        loading={signIn.isPending}
        onPress={handleSubmit((credentials) => signIn.mutate(credentials))}
      />
    </>
  );
}
