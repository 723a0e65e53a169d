import type { ReactElement } from 'react';

import type { ReferralDetail } from '../../services/referrals/referral-detail';
import { SourceSyncNotice } from '../sync/SourceSyncNotice';
import { EarlierReferrals } from './EarlierReferrals';
import { EscalationCard } from './EscalationCard';
import { MhvCard } from './MhvCard';
import { PatientCard } from './PatientCard';
import { ServiceCard } from './ServiceCard';
import { StatusNotice } from './StatusNotice';
import { TimelineCard } from './TimelineCard';
import { VisitCard } from './VisitCard';

export function ReferralSections({ detail }: { detail: ReferralDetail }): ReactElement {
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
      <MhvCard mhv={mhv} />
      <TimelineCard detail={detail} />
      <EarlierReferrals referral={referral} />
    </>
  );
}
