import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '../../lib/initials';
import type { Tone } from '../../lib/theme/tokens';
import { Text } from './Text';
import { TINT_CLASSES } from './tones';

const SIZES = {
  medium: { sizeClass: 'h-11 w-11 rounded-tile', textVariant: 'heading' },
  large: { sizeClass: 'h-16 w-16 rounded-card', textVariant: 'headline' },
} as const;

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, tone = 'primary', size = 'medium' }: AvatarProps): ReactElement {
  const { sizeClass, textVariant } = SIZES[size];
  return (
    <View aria-hidden className={`items-center justify-center ${sizeClass} ${TINT_CLASSES[tone]}`}>
      <Text variant={textVariant} tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
