import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shadows, type Tone } from '../../lib/theme/tokens';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  text?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, text, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-1.5 px-4 py-8">
      <View className="mb-3 rounded-full bg-card p-2" style={shadows.card}>
        <IconTile icon={icon} tone={tone} size="large" round />
      </View>
      {title ? (
        <Text role="heading" aria-level={2} variant="title" className="text-center">
          {title}
        </Text>
      ) : null}
      {text ? (
        <Text tone="neutral" className="text-center">
          {text}
        </Text>
      ) : null}
      {action && <Button variant="outline" {...action} className="mt-4 min-w-44" />}
    </View>
  );
}
