import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES } from './tones';

interface FigureTileProps {
  value: string;
  caption: string;
  tone?: Tone;
  icon?: IconName;
}

/** A value inside a card, where a StatTile is a card itself. Siblings share a `flex-row`. */
export function FigureTile({ value, caption, tone, icon }: FigureTileProps): ReactElement {
  const captionTone = tone ?? 'neutral';
  return (
    <View
      accessible
      className={`min-w-20 grow items-center rounded-field px-1.5 py-2 ${TINT_CLASSES[captionTone]}`}
    >
      <Text variant="heading" tone={tone}>
        {value}
      </Text>
      <View className="flex-row items-center gap-1">
        {icon && <Icon name={icon} size={13} tone={captionTone} />}
        <Text variant="small" tone={captionTone}>
          {caption}
        </Text>
      </View>
    </View>
  );
}
