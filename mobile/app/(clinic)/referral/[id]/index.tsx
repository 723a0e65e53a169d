import { getReferralNumber, listAllowedStatuses } from '@shanko/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReferralActions } from '../../../../components/referral-detail/ReferralActions';
import { ReferralSections } from '../../../../components/referral-detail/ReferralSections';
import { RecordNotFound } from '../../../../components/sync/RecordNotFound';
import { QueryBoundary, ReferralStatusPill, Screen, ScreenHeader } from '../../../../components/ui';
import { useReferralDetail } from '../../../../hooks/useReferralDetail';
import { useTimeStore } from '../../../../stores/time-store';

export default function ReferralDetailScreen(): ReactElement {
  const { t } = useTranslation('referral');
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useTimeStore((state) => state.now);
  const query = useReferralDetail(id);
  const { data } = query;
  const allowedStatuses = data ? listAllowedStatuses(data.referral, data.services, now) : [];

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={t('number', { number: getReferralNumber(id) })}
          right={data && <ReferralStatusPill status={data.referral.status} isOnPage />}
        />
      }
      footer={
        data &&
        allowedStatuses.length > 0 && (
          <ReferralActions detail={data} allowedStatuses={allowedStatuses} />
        )
      }
    >
      <QueryBoundary query={query}>
        {(detail) =>
          detail ? <ReferralSections detail={detail} /> : <RecordNotFound recordType="referral" />
        }
      </QueryBoundary>
    </Screen>
  );
}
