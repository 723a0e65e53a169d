import type { Patient } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Text } from '../ui';

export function PatientDemographics({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation();
  const { ageYears, sex, village } = patient;
  const { formatAge } = useFormat();
  return (
    <Text variant="caption" tone="neutral">
      {[formatAge(ageYears), t(`sex.${sex}`), village].join(' · ')}
    </Text>
  );
}

export function PatientIds({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('referral');
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text variant="caption" tone="neutral" className="max-w-full">
        {t('patient.id', { id: patient.id })}
      </Text>
      <Text variant="caption" tone="neutral" className="max-w-full">
        {t('patient.household', { id: patient.householdId })}
      </Text>
    </View>
  );
}
