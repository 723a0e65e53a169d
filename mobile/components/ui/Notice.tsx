import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shadows, type Tone } from '../../lib/theme/tokens';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES } from './tones';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
  escalated: 'arrow-up-right',
  neutral: 'info',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  action?: Action;
}

export function Notice({
  tone,
  icon = TONE_ICONS[tone],
  title,
  text,
  action,
}: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row gap-3 rounded-card border border-white p-3.5 ${TINT_CLASSES[tone]}`}
      style={shadows.card}
    >
      <View className="pt-px">
        <Icon name={icon} tone={tone} />
      </View>
      <View className="flex-1">
        {title ? (
          <Text bold tone={tone}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant="label" bold={false} tone={tone}>
            {text}
          </Text>
        ) : null}
        {action && <Button variant="link" {...action} className="-mb-3 -ml-1 self-start" />}
      </View>
    </View>
  );
}
