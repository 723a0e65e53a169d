import type { Mhv } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Avatar, CallButton, Card, StatusPill, Text } from '../ui';
import { InactivePill } from './InactivePill';

export function MhvContactCard({ mhv }: { mhv: Mhv }): ReactElement {
  const { t } = useTranslation('mhvs');
  const { formatPhone } = useFormat();
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={mhv.name} tone="escalated" />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {mhv.name}
          </Text>
          <Text variant="caption" tone="neutral">
            {formatPhone(mhv.phone)}
          </Text>
          {!mhv.active && <InactivePill />}
        </View>
        <CallButton name={mhv.name} phone={mhv.phone} />
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="caption" tone="neutral">
          {t(mhv.villages.length > 0 ? 'villages' : 'noVillages')}
        </Text>
        {mhv.villages.map((village, index) => (
          <StatusPill key={index} tone="primary" icon="map-pin" label={village} />
        ))}
      </View>
    </Card>
  );
}
