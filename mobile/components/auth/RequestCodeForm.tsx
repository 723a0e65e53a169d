import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, type CodeRequest } from '@shanko/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '../../hooks/usePasswordReset';
import { Button, FormTextField } from '../ui';
import { AuthErrorNotice } from './AuthErrorNotice';
import { IDENTIFIER_INPUT_PROPS } from './input-props';

function openSetPassword(request: CodeRequest): void {
  router.navigate({ pathname: '/set-password', params: request });
}

export function RequestCodeForm({
  initialIdentifier,
}: {
  initialIdentifier: string;
}): ReactElement {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { identifier: initialIdentifier },
  });
  const submitForm = handleSubmit((request) => {
    if (requestCode.isPending) return;
    requestCode.mutate(request, { onSuccess: () => openSetPassword(request) });
  });

  return (
    <>
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="identifier"
        label={t('identifier')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <AuthErrorNotice error={requestCode.error} texts={{ rate_limited: t('requestCode.limit') }} />
      <Button
        label={t('requestCode.submit')}
        loading={requestCode.isPending}
        onPress={submitForm}
      />
      <Button
        variant="link"
        label={t('requestCode.haveCode')}
        onPress={handleSubmit(openSetPassword)}
      />
    </>
  );
}
