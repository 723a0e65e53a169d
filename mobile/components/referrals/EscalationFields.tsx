import type { EscalationChange } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailField } from '../ui';

interface EscalationFieldsProps {
  /** A stored escalation, or the payload of an unsent one. */
  escalation: Omit<EscalationChange['payload'], 'from'>;
}

export function EscalationFields({ escalation }: EscalationFieldsProps): ReactElement {
  const { t } = useTranslation(['careForms', 'referral']);
  const transport = escalation.transportArranged ? 'arranged' : 'notArranged';
  return (
    <>
      <DetailField label={t('escalation.reason')} value={escalation.reason} />
      <DetailField label={t('escalation.diagnosis')} value={escalation.provisionalDiagnosis} />
      <DetailField label={t('escalation.treatment')} value={escalation.pretransferTreatment} />
      <DetailField
        label={t('referral:escalation.transport')}
        value={t(`referral:escalation.${transport}`)}
      />
    </>
  );
}
