import type { Change } from '@shanko/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EscalationFields } from '../referrals/EscalationFields';
import { ServiceFields } from '../referrals/ServiceFields';
import { UrgencyPill } from '../referrals/UrgencyPill';
import { DetailField, Text } from '../ui';

function FieldBox({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5 rounded-tile border border-border p-2.5">
      <Text variant="label">{title}</Text>
      {children}
    </View>
  );
}

/** What the provider typed for a change. An approval has nothing. */
export function TypedFields({ change }: { change: Change }): ReactElement | null {
  const { t } = useTranslation('syncStatus');
  if (change.entity === 'service') {
    return (
      <FieldBox title={t('typed.service')}>
        <ServiceFields service={change.payload} />
      </FieldBox>
    );
  }
  if (change.entity === 'escalation') {
    return (
      <FieldBox title={t('typed.escalation')}>
        {change.payload.emergency && <UrgencyPill urgency="emergency" className="self-start" />}
        <EscalationFields escalation={change.payload} />
      </FieldBox>
    );
  }

  const { payload } = change;
  if (payload.status === 'approved') return null;
  const reason = payload.status === 'rejected' ? payload.rejectReason : payload.decisionReason;
  return <DetailField label={t('typed.reason')} value={reason} />;
}
