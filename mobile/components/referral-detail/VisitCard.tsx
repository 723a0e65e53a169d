import type { Referral } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UrgencyPill } from '../referrals/UrgencyPill';
import { SectionCard, StatusPill, Text } from '../ui';
import { VitalsTiles } from './VitalsTiles';

export function VisitCard({ referral }: { referral: Referral }): ReactElement {
  const { t } = useTranslation('referral');
  const { reason, visitNotes, symptoms, vitals, urgency } = referral;
  return (
    <SectionCard title={t('visit.title')} pill={<UrgencyPill urgency={urgency} />}>
      <View className="gap-1">
        <Text bold>{reason}</Text>
        {visitNotes ? <Text>{visitNotes}</Text> : null}
      </View>
      {symptoms.length > 0 && (
        <View role="group" aria-label={t('visit.symptoms')} className="flex-row flex-wrap gap-1.5">
          {symptoms.map((symptom, index) => (
            <StatusPill key={index} tone="primary" label={symptom} />
          ))}
        </View>
      )}
      <VitalsTiles vitals={vitals} />
    </SectionCard>
  );
}
