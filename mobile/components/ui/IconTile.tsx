import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { TINT_CLASSES } from './tones';

const SIZES = {
  small: { sizeClass: 'h-9 w-9', radiusClass: 'rounded-field', iconSize: 18 },
  medium: { sizeClass: 'h-11 w-11', radiusClass: 'rounded-tile', iconSize: 20 },
  large: { sizeClass: 'h-20 w-20', radiusClass: 'rounded-sheet', iconSize: 34 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone | 'inverse';
  size?: keyof typeof SIZES;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 'medium',
  round = false,
}: IconTileProps): ReactElement {
  const { sizeClass, radiusClass, iconSize } = SIZES[size];
  const fillClass = tone === 'inverse' ? 'bg-white/20' : TINT_CLASSES[tone];
  const shapeClass = round ? 'rounded-full' : radiusClass;
  return (
    <View className={`items-center justify-center ${sizeClass} ${shapeClass} ${fillClass}`}>
      <Icon name={icon} size={iconSize} tone={tone} />
    </View>
  );
}
