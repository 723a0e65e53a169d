import type { Service } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { DetailField, Notice, StatusPill, Text } from '../ui';
import { SectionCard } from './SectionCard';

export function ServiceCard({ service }: { service: Service }): ReactElement {
  const { t } = useTranslation(['referral', 'common']);
  const { formatDate, formatDigits } = useFormat();
  const { diagnosisCode, medicines, followUpDate } = service;

  return (
    <SectionCard title={t('service.title')}>
      {!service.applied && (
        <Notice
          tone="warning"
          icon="info"
          title={t('unapplied.title')}
          text={t('unapplied.service')}
        />
      )}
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
      <DetailField
        label={t('service.followUpDate')}
        value={followUpDate && formatDate(followUpDate)}
      />
    </SectionCard>
  );
}
