import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface DetailFieldProps {
  label: string;
  value?: string | null;
  /** A value that is more than plain text. */
  children?: ReactNode;
  className?: string;
}

/** A label over its value. Renders nothing when there is no value. */
export function DetailField({
  label,
  value,
  children,
  className = '',
}: DetailFieldProps): ReactElement | null {
  if (!value && !children) return null;
  return (
    <View className={className}>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      {value ? <Text>{value}</Text> : null}
      {children}
    </View>
  );
}
