import type { Patient } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientDemographics, PatientIds } from '../referrals/PatientCaptions';
import { Card, ContactHeader, Divider, Text } from '../ui';

export function PatientCard({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('referral');
  const { name, phone } = patient;
  return (
    <Card className="gap-2">
      <ContactHeader name={name} phone={phone}>
        <PatientDemographics patient={patient} />
        {!phone && (
          <Text variant="caption" tone="neutral">
            {t('patient.noPhone')}
          </Text>
        )}
      </ContactHeader>
      <Divider />
      <PatientIds patient={patient} />
    </Card>
  );
}
