import { getDhakaDate, type Referral } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEarlierReferrals } from '../../hooks/useEarlierReferrals';
import { useFormat } from '../../hooks/useFormat';
import { openReferral } from '../referrals/open-referral';
import { ListCard, ListRow, ReferralStatusPill, SectionHeader, Text } from '../ui';

export function EarlierReferrals({ referral }: { referral: Referral }): ReactElement | null {
  const { t } = useTranslation('referral');
  const { formatDate } = useFormat();
  const { data: earlierReferrals } = useEarlierReferrals(referral);
  if (!earlierReferrals?.length) return null;

  return (
    <View className="gap-3">
      <SectionHeader title={t('earlierReferrals')} />
      <ListCard>
        {earlierReferrals.map(({ id, reason, createdAt, status }) => (
          <ListRow key={id} title={reason} onPress={() => openReferral(id)}>
            <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2">
              <Text variant="caption" tone="neutral">
                {formatDate(getDhakaDate(createdAt))}
              </Text>
              <ReferralStatusPill status={status} />
            </View>
          </ListRow>
        ))}
      </ListCard>
    </View>
  );
}
