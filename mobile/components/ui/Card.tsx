import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { shadows } from '../../lib/theme/tokens';

const VARIANT_CLASSES = {
  plain: 'border-card bg-card',
  urgent: 'border-danger bg-card',
  primary: 'border-primary bg-primary',
};

interface CardProps extends Omit<ViewProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  onPress?: () => void;
}

export function Card({
  variant = 'plain',
  onPress,
  className = '',
  ...viewProps
}: CardProps): ReactElement {
  const cardClass = `rounded-card border-2 p-3 ${VARIANT_CLASSES[variant]} ${className}`;
  if (!onPress) return <View className={cardClass} style={shadows.card} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-70 ${cardClass}`}
      style={shadows.card}
      {...viewProps}
    />
  );
}
