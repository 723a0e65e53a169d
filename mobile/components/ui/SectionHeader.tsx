import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type Action } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-3 -mt-2 min-h-12 flex-row items-center gap-3">
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
