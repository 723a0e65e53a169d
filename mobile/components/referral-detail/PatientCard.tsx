import type { Patient } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientDemographics, PatientIds } from '../referrals/PatientCaptions';
import { Avatar, CallButton, ListCard, ListRow, Text } from '../ui';

export function PatientCard({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('referral');
  const { name, phone } = patient;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        control={phone ? <CallButton name={name} phone={phone} /> : null}
      >
        <PatientDemographics patient={patient} />
        <PatientIds patient={patient} />
        {!phone && (
          <Text variant="caption" tone="neutral">
            {t('patient.noPhone')}
          </Text>
        )}
      </ListRow>
    </ListCard>
  );
}
