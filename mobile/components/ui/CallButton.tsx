import { toAsciiDigits } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { showToast } from '../../lib/toast';
import { IconButton } from './IconButton';

interface CallButtonProps {
  name: string;
  phone: string;
}

export function CallButton({ name, phone }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDigits } = useFormat();

  function openDialer(): void {
    const dialString = toAsciiDigits(phone).replace(/[^\d+]/g, '');
    Linking.openURL(`tel:${dialString}`).catch(() =>
      showToast({ tone: 'warning', title: t('callFailed', { phone: formatDigits(phone) }) }),
    );
  }

  return (
    <IconButton
      icon="phone"
      variant="tinted"
      tone="success"
      label={t('callPerson', { name })}
      onPress={openDialer}
    />
  );
}
