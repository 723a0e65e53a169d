import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A measured value inside a card. Siblings share the width of a `flex-row`. */
export function FigureTile({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <View
      accessible
      className="min-w-20 grow items-center rounded-field bg-neutral-tint px-1.5 py-2"
    >
      <Text variant="heading">{value}</Text>
      <Text variant="small" tone="neutral">
        {caption}
      </Text>
    </View>
  );
}
