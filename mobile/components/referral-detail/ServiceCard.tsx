import type { Service } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceFields } from '../referrals/ServiceFields';
import { Notice, SectionCard } from '../ui';

export function ServiceCard({ service }: { service: Service }): ReactElement {
  const { t } = useTranslation('referral');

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
      <ServiceFields service={service} />
    </SectionCard>
  );
}
