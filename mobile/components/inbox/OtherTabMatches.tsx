import { REFERRAL_STATUSES, type ReferralStatus } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InboxResults } from '../../services/referrals/inbox';
import { IconTile, ListCard, ListRow, REFERRAL_STATUS_APPEARANCE, SectionHeader } from '../ui';

interface OtherTabMatchesProps {
  results: InboxResults;
  onSelectStatus: (status: ReferralStatus) => void;
}

/** Leads to the other tabs that have matches, whose counts may be scrolled out of sight. */
export function OtherTabMatches({
  results,
  onSelectStatus,
}: OtherTabMatchesProps): ReactElement | null {
  const { t } = useTranslation(['inbox', 'common']);
  const { status, searchText, counts } = results;
  if (!searchText || !counts) return null;
  const otherStatuses = REFERRAL_STATUSES.filter((other) => other !== status && counts[other] > 0);
  if (otherStatuses.length === 0) return null;
  const hasMatchesHere = counts[status] > 0;

  return (
    <View className={`gap-3 ${hasMatchesHere ? 'pt-3' : 'pt-0'}`}>
      <SectionHeader title={t(hasMatchesHere ? 'otherTabs.also' : 'otherTabs.only')} />
      <ListCard>
        {otherStatuses.map((other) => (
          <ListRow
            key={other}
            leading={<IconTile {...REFERRAL_STATUS_APPEARANCE[other]} />}
            title={t(`common:status.${other}`)}
            subtitle={t('otherTabs.matches', { count: counts[other] })}
            onPress={() => onSelectStatus(other)}
          />
        ))}
      </ListCard>
    </View>
  );
}
