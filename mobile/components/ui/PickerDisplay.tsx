import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  field: { frameClass: 'min-h-14 gap-2.5 rounded-field', textVariant: 'body' },
  pill: { frameClass: 'min-h-12 gap-1.5 rounded-sheet', textVariant: 'label' },
} as const;

export type PickerVariant = keyof typeof VARIANTS;

interface PickerDisplayProps {
  text: string;
  variant?: PickerVariant;
  isPlaceholder?: boolean;
  hasError?: boolean;
  icon?: IconName;
}

/** The closed state of a picker. The control around it carries the accessible name and value. */
export function PickerDisplay({
  text,
  variant = 'field',
  isPlaceholder = false,
  hasError = false,
  icon,
}: PickerDisplayProps): ReactElement {
  const { frameClass, textVariant } = VARIANTS[variant];
  const borderClass = hasError ? 'border-2 border-danger' : 'border border-border';
  return (
    <View
      aria-hidden
      className={`flex-row items-center bg-card px-3.5 py-1.5 ${frameClass} ${borderClass}`}
    >
      {icon && <Icon name={icon} tone="neutral" />}
      <Text
        variant={textVariant}
        tone={isPlaceholder ? 'neutral' : 'default'}
        className="shrink grow"
      >
        {text}
      </Text>
      <Icon name="chevron-down" size={18} />
    </View>
  );
}
