import { addCalendarDays, getDhakaDate, SESSION_DURATION_DAYS } from '@shanko/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useFormat } from '../../hooks/useFormat';
import { RenewSessionSheet } from '../auth/RenewSessionSheet';
import { IconTile, ListRow } from '../ui';

export function SessionRow(): ReactElement {
  const { t } = useTranslation('auth');
  const { formatDate } = useFormat();
  const { signedInAt } = useClinicServices().session;
  const [isRenewing, setIsRenewing] = useState(false);
  const endDate = addCalendarDays(getDhakaDate(signedInAt), SESSION_DURATION_DAYS);
  return (
    <>
      <ListRow
        leading={<IconTile icon="key" />}
        title={t('renew.title')}
        subtitle={t('renew.endDate', { date: formatDate(endDate) })}
        onPress={() => setIsRenewing(true)}
      />
      <RenewSessionSheet visible={isRenewing} onClose={() => setIsRenewing(false)} />
    </>
  );
}
