import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReferralDetail } from '../../services/referrals/referral-detail';
import { MhvRow } from '../mhvs/MhvRow';
import { SourceSyncNotice } from '../sync/SourceSyncNotice';
import { Deferred, ListCard } from '../ui';
import { EarlierReferrals } from './EarlierReferrals';
import { EscalationCard } from './EscalationCard';
import { PatientCard } from './PatientCard';
import { ServiceCard } from './ServiceCard';
import { StatusNotice } from './StatusNotice';
import { TimelineCard } from './TimelineCard';
import { VisitCard } from './VisitCard';

export function ReferralSections({ detail }: { detail: ReferralDetail }): ReactElement {
  const { t } = useTranslation('referral');
  const { referral, patient, mhv, services, escalations } = detail;
  return (
    <>
      <SourceSyncNotice sourceType="referral" sourceId={referral.id} />
      <PatientCard patient={patient} />
      <StatusNotice referral={referral} services={services} />
      {escalations.map((escalation) => (
        <EscalationCard key={escalation.id} escalation={escalation} />
      ))}
      {services.map((service) => (
        <ServiceCard key={service.id} service={service} />
      ))}
      <VisitCard referral={referral} />
      <TimelineCard detail={detail} />
      <Deferred>
        <ListCard>
          <MhvRow mhv={mhv} subtitle={t('referringMhv')} />
        </ListCard>
        <EarlierReferrals referral={referral} />
      </Deferred>
    </>
  );
}
