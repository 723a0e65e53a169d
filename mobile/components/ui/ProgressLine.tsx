import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Text } from './Text';

interface ProgressLineProps {
  label: string;
  /** From 0 to 1. Omit it when the total is unknown. */
  progress?: number;
}

export function ProgressLine({ label, progress }: ProgressLineProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <View className="h-1 overflow-hidden rounded-full">
        <ProgressBar
          aria-label={label}
          progress={progress}
          indeterminate={progress === undefined}
        />
      </View>
    </View>
  );
}
