import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface SectionCardProps {
  title: string;
  pill?: ReactNode;
  children: ReactNode;
}

export function SectionCard({ title, pill, children }: SectionCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text role="heading" aria-level={2} variant="heading" className="shrink">
          {title}
        </Text>
        {pill}
      </View>
      {children}
    </Card>
  );
}
