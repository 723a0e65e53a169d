import type { ServiceChange } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { DetailField, StatusPill, Text } from '../ui';

interface ServiceFieldsProps {
  /** A stored service, or the payload of an unsent one. */
  service: Omit<ServiceChange['payload'], 'from' | 'ageYears'>;
}

export function ServiceFields({ service }: ServiceFieldsProps): ReactElement {
  const { t } = useTranslation(['careForms', 'common']);
  const { formatDate, formatDigits } = useFormat();
  const { diagnosisCode, medicines, followUpDate } = service;
  return (
    <>
      <DetailField label={t('service.complaint')} value={service.complaint} />
      <DetailField label={t('service.diagnosis')}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text className="shrink">{service.diagnosisText}</Text>
          {diagnosisCode ? <StatusPill tone="primary" label={diagnosisCode} /> : null}
        </View>
      </DetailField>
      <DetailField label={t('service.treatment')} value={service.treatment} />
      {medicines.length > 0 && (
        <DetailField label={t('service.medicines')} className="gap-1.5">
          {medicines.map(({ name, dose, days }, index) => (
            <View key={index} className="rounded-field bg-neutral-tint px-3 py-2">
              <Text bold>{name}</Text>
              <Text variant="caption" tone="neutral">
                {`${formatDigits(dose)} · ${t('common:days', { count: days })}`}
              </Text>
            </View>
          ))}
        </DetailField>
      )}
      <DetailField label={t('service.advice')} value={service.advice} />
      <DetailField label={t('service.followUp')} value={followUpDate && formatDate(followUpDate)} />
    </>
  );
}
