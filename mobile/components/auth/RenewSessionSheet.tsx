import { zodResolver } from '@hookform/resolvers/zod';
import { SESSION_DURATION_DAYS, signInRequestSchema } from '@shanko/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { showToast } from '../../lib/toast';
import { Button, FormTextField, Sheet, Text } from '../ui';
import { AuthErrorNotice } from './AuthErrorNotice';
import { PASSWORD_INPUT_PROPS } from './input-props';

interface RenewSessionSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function RenewSessionSheet({ visible, onClose }: RenewSessionSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Sheet visible={visible} title={t('renew.title')} onClose={onClose}>
      <RenewSessionForm onRenewed={onClose} />
    </Sheet>
  );
}

function RenewSessionForm({ onRenewed }: { onRenewed: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const { provider } = useClinicServices().session;
  const renewal = useMutation({
    mutationFn: useSession().signIn,
    onSuccess() {
      onRenewed();
      showToast({ title: t('renew.done', { days: SESSION_DURATION_DAYS }) });
    },
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { identifier: provider.phone, password: '' },
  });
  const submitForm = handleSubmit((credentials) => {
    if (!renewal.isPending) renewal.mutate(credentials);
  });

  return (
    <>
      <Text tone="neutral">{t('renew.intro', { days: SESSION_DURATION_DAYS })}</Text>
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('password')}
        hint={t('renew.account', { name: provider.name })}
        onSubmitEditing={submitForm}
      />
      <AuthErrorNotice
        error={renewal.error}
        texts={{ invalid_credentials: t('renew.wrongPassword') }}
      />
      <Button label={t('renew.submit')} loading={renewal.isPending} onPress={submitForm} />
    </>
  );
}
