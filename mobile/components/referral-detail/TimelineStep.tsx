import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../lib/theme/tokens';
import { IconTile, Text, type IconName } from '../ui';

export interface TimelineStepContent {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
}

interface TimelineStepProps extends TimelineStepContent {
  isLast: boolean;
}

export function TimelineStep({
  icon,
  tone,
  title,
  caption,
  isLast,
}: TimelineStepProps): ReactElement {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center pt-0.5">
        <IconTile icon={icon} tone={tone} size="small" round />
        {!isLast && <View className="mt-0.5 w-0.5 flex-1 bg-border" />}
      </View>
      <View className={`flex-1 ${isLast ? 'pb-0' : 'pb-3'}`}>
        <Text bold>{title}</Text>
        <Text variant="caption" tone="neutral">
          {caption}
        </Text>
      </View>
    </View>
  );
}
