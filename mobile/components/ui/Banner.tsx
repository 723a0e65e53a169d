import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { shadows, type Tone } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES } from './tones';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  text: string;
  onPress: () => void;
}

/** A compact Notice that is one press target, for a screen that can show several at once. */
export function Banner({ tone, icon, title, text, onPress }: BannerProps): ReactElement {
  return (
    <View role="status" aria-live="polite">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className={`flex-row items-center gap-3 rounded-card border border-white py-2 pl-3.5 pr-2 active:opacity-70 ${TINT_CLASSES[tone]}`}
        style={shadows.card}
      >
        <Icon name={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          <Text variant="caption" tone={tone}>
            {text}
          </Text>
        </View>
        <Icon name="chevron-right" tone={tone} />
      </Pressable>
    </View>
  );
}
