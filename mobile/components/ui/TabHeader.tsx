import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** Moves under the title when both do not fit on one line. */
  right?: ReactNode;
}

export function TabHeader({ title, right }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text role="heading" variant="headline" className="shrink py-1.5">
        {title}
      </Text>
      {right}
    </View>
  );
}
