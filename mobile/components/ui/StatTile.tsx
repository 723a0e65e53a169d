import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../lib/theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

interface StatTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  /** Undefined while it is unknown. */
  value: number | string | undefined;
  onPress?: () => void;
}

/** Shares the width of a `flex-row` equally with its siblings. */
export function StatTile({ icon, tone, label, value, onPress }: StatTileProps): ReactElement {
  const { formatNumber } = useFormat();
  const valueText = typeof value === 'number' ? formatNumber(value) : value;
  return (
    <Card onPress={onPress} className="flex-1">
      <View className="-m-1 gap-1.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <IconTile icon={icon} tone={tone} size="small" />
          {valueText === undefined ? (
            <Skeleton className="h-5 w-5" />
          ) : (
            <Text variant="title">{valueText}</Text>
          )}
        </View>
        <Text variant="caption" tone="neutral">
          {label}
        </Text>
      </View>
    </Card>
  );
}
