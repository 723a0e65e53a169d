import type { Patient } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PatientDemographics, PatientIds } from '../referrals/PatientCaptions';
import { Avatar, CallButton, Card, Divider, Text } from '../ui';

export function PatientCard({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('referral');
  const { name, phone } = patient;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2.5">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <PatientDemographics patient={patient} />
          {!phone && (
            <Text variant="caption" tone="neutral">
              {t('patient.noPhone')}
            </Text>
          )}
        </View>
        {phone ? <CallButton name={name} phone={phone} /> : null}
      </View>
      <Divider />
      <PatientIds patient={patient} />
    </Card>
  );
}
