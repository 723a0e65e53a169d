import type { Change, EscalationChange, ServiceChange } from '@shanko/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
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

function ServiceFields({ payload }: Pick<ServiceChange, 'payload'>): ReactElement {
  const { t } = useTranslation(['referral', 'syncStatus', 'common']);
  const { formatDate, formatDigits } = useFormat();
  const { followUpDate } = payload;
  const medicineLines = payload.medicines.map(
    ({ name, dose, days }) =>
      `${name} · ${formatDigits(dose)} · ${t('common:days', { count: days })}`,
  );
  return (
    <FieldBox title={t('syncStatus:typed.service')}>
      <DetailField label={t('service.complaint')} value={payload.complaint} />
      <DetailField label={t('service.diagnosis')} value={payload.diagnosisText} />
      <DetailField label={t('service.treatment')} value={payload.treatment} />
      <DetailField label={t('service.medicines')} value={medicineLines.join('\n')} />
      <DetailField label={t('service.advice')} value={payload.advice} />
      <DetailField
        label={t('service.followUpDate')}
        value={followUpDate && formatDate(followUpDate)}
      />
    </FieldBox>
  );
}

function EscalationFields({ payload }: Pick<EscalationChange, 'payload'>): ReactElement {
  const { t } = useTranslation(['referral', 'syncStatus']);
  return (
    <FieldBox title={t('syncStatus:typed.escalation')}>
      {payload.emergency && (
        <View className="flex-row">
          <UrgencyPill urgency="emergency" />
        </View>
      )}
      <DetailField label={t('escalation.reason')} value={payload.reason} />
      <DetailField label={t('escalation.diagnosis')} value={payload.provisionalDiagnosis} />
      <DetailField label={t('escalation.treatment')} value={payload.pretransferTreatment} />
      <DetailField
        label={t('escalation.transport')}
        value={t(payload.transportArranged ? 'escalation.arranged' : 'escalation.notArranged')}
      />
    </FieldBox>
  );
}

/** What the provider typed for a change. An approval has nothing. */
export function TypedFields({ change }: { change: Change }): ReactElement | null {
  const { t } = useTranslation('syncStatus');
  if (change.entity === 'service') return <ServiceFields payload={change.payload} />;
  if (change.entity === 'escalation') return <EscalationFields payload={change.payload} />;
  const { payload } = change;
  if (payload.status === 'approved') return null;
  const reason = payload.status === 'rejected' ? payload.rejectReason : payload.decisionReason;
  return <DetailField label={t('typed.reason')} value={reason} />;
}
