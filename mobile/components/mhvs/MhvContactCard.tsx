import type { Mhv } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Card, ContactHeader, StatusPill, Text } from '../ui';
import { InactivePill } from './InactivePill';

export function MhvContactCard({ mhv }: { mhv: Mhv }): ReactElement {
  const { t } = useTranslation('mhvs');
  const { formatPhone } = useFormat();
  return (
    <Card className="gap-2.5">
      <ContactHeader name={mhv.name} phone={mhv.phone} tone="escalated">
        <Text variant="caption" tone="neutral">
          {formatPhone(mhv.phone)}
        </Text>
        {!mhv.active && <InactivePill />}
      </ContactHeader>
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
