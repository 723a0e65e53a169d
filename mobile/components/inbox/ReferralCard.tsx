import { isOpenStatus } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { InboxRow } from '../../services/referrals/inbox';
import { MATCH_RANKS } from '../../services/search/word-matches';
import type { SyncMarker } from '../../services/sync/sync-summary';
import { useTimeStore } from '../../stores/time-store';
import { openReferral } from '../referrals/open-referral';
import { PatientDemographics, PatientIds } from '../referrals/PatientCaptions';
import { UrgencyPill } from '../referrals/UrgencyPill';
import { SyncMarkerPill } from '../sync/SyncMarkerPill';
import { Card, IconCaption, StatusPill, Text } from '../ui';

interface ReferralCardProps {
  row: InboxRow;
  marker: SyncMarker | undefined;
}

export function ReferralCard({ row, marker }: ReferralCardProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { formatTimeSince } = useFormat();
  const { referral, patient, mhvName, rank } = row;
  const timeSince = useTimeStore((state) => formatTimeSince(referral.createdAt, state.now));

  return (
    <Card
      variant={isOpenStatus(referral.status) && referral.urgency === 'urgent' ? 'urgent' : 'plain'}
      onPress={() => openReferral(referral.id)}
      className="gap-0.5"
    >
      <View className="flex-row items-start gap-2">
        <Text variant="heading" className="flex-1">
          {patient.name}
        </Text>
        <UrgencyPill urgency={referral.urgency} />
      </View>
      <PatientDemographics patient={patient} />
      {rank !== null && <PatientIds patient={patient} />}
      <Text numberOfLines={2}>{referral.reason}</Text>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <IconCaption icon="user" text={mhvName} />
        <IconCaption icon="clock" text={timeSince} />
      </View>
      {rank === MATCH_RANKS.nearSpelling && (
        <StatusPill
          tone="warning"
          icon="search"
          label={t('nearSpelling')}
          className="mt-1 self-start"
        />
      )}
      {marker && <SyncMarkerPill marker={marker} />}
    </Card>
  );
}
