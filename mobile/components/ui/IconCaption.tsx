import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function IconCaption({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} tone="neutral" />
      <Text variant="caption" tone="neutral" className="shrink">
        {text}
      </Text>
    </View>
  );
}
