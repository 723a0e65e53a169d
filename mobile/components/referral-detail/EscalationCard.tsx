import type { Escalation } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirectory } from '../../hooks/useDirectory';
import { openSlip } from '../referrals/open-referral';
import { UrgencyPill } from '../referrals/UrgencyPill';
import { Button, DetailField, Notice } from '../ui';
import { SectionCard } from './SectionCard';

export function EscalationCard({ escalation }: { escalation: Escalation }): ReactElement {
  const { t } = useTranslation('referral');
  const uhcName = useDirectory().data?.clinic.uhcName;

  return (
    <SectionCard
      title={t('escalation.title')}
      pill={escalation.emergency && <UrgencyPill urgency="emergency" />}
    >
      {!escalation.applied && (
        <Notice
          tone="warning"
          icon="info"
          title={t('unapplied.title')}
          text={t('unapplied.escalation')}
        />
      )}
      <DetailField label={t('escalation.destination')} value={uhcName} />
      <DetailField label={t('escalation.reason')} value={escalation.reason} />
      <DetailField label={t('escalation.diagnosis')} value={escalation.provisionalDiagnosis} />
      <DetailField label={t('escalation.treatment')} value={escalation.pretransferTreatment} />
      <DetailField
        label={t('escalation.transport')}
        value={t(escalation.transportArranged ? 'escalation.arranged' : 'escalation.notArranged')}
      />
      <Button
        variant="outline"
        icon="file-text"
        label={t('escalation.slip')}
        onPress={() => openSlip(escalation.referralId)}
      />
    </SectionCard>
  );
}
