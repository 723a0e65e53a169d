import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useDirectory } from '../../hooks/useDirectory';
import { useFormat } from '../../hooks/useFormat';
import { Avatar, IconTile, ListCard, ListRow } from '../ui';

export function ProviderCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatPhone } = useFormat();
  const { session } = useClinicServices();
  const { provider } = session;
  const clinic = useDirectory().data?.clinic ?? session.clinic;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={provider.name} />}
        title={provider.name}
        subtitle={`${t('role')} · ${formatPhone(provider.phone)}`}
      />
      <ListRow
        leading={<IconTile icon="map-pin" tone="success" />}
        title={clinic.name}
        subtitle={t('clinicArea', { union: clinic.union, upazila: clinic.upazila })}
      />
    </ListCard>
  );
}
