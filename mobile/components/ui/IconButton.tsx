import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Tone } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { TINT_CLASSES } from './tones';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'tinted' | 'plain';
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  tone,
}: IconButtonProps): ReactElement {
  const fillClasses = {
    outline: 'border border-border bg-card',
    tinted: TINT_CLASSES[tone ?? 'neutral'],
    plain: '',
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${fillClasses[variant]}`}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}
