import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES } from './tones';

interface StatusPillProps {
  label: string;
  tone: Tone;
  /** Required for a status. Omit it only for a tag, such as a symptom. */
  icon?: IconName;
  /** Fills with white, because every tint but the amber one is invisible against the page. */
  isOnPage?: boolean;
  className?: string;
}

export function StatusPill({
  label,
  tone,
  icon,
  isOnPage = false,
  className = '',
}: StatusPillProps): ReactElement {
  const fillClass = isOnPage && tone !== 'warning' ? 'bg-card' : TINT_CLASSES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-tile px-2.5 py-0.5 ${fillClass} ${className}`}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="small" bold tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
