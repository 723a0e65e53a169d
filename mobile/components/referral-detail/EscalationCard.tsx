import type { Escalation } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirectory } from '../../hooks/useDirectory';
import { EscalationFields } from '../referrals/EscalationFields';
import { openSlip } from '../referrals/open-referral';
import { UrgencyPill } from '../referrals/UrgencyPill';
import { Button, DetailField, Notice, SectionCard } from '../ui';

export function EscalationCard({ escalation }: { escalation: Escalation }): ReactElement {
  const { t } = useTranslation(['referral', 'slip']);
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
      <EscalationFields escalation={escalation} />
      <Button
        variant="outline"
        icon="file-text"
        label={t('slip:title')}
        onPress={() => openSlip(escalation.referralId)}
      />
    </SectionCard>
  );
}
