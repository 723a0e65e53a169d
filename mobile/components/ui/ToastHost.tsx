import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { shadows, toneColors } from '../../lib/theme/tokens';
import type { ToastTone } from '../../lib/toast';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

// A toast stays clear of the header above it and of the action bar or tab bar below it.
const TOP_OFFSET = 72;
const BOTTOM_OFFSET = 92;

function renderToast(
  tone: ToastTone,
  { text1, text2, isVisible, onPress }: ToastConfigParams<unknown>,
): ReactElement | null {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <View role="status" className="w-full px-4">
      <Pressable
        onPress={onPress}
        className="flex-row items-center gap-3 rounded-tile p-3.5 active:opacity-80"
        style={{ ...shadows.floating, backgroundColor: toneColors[tone].solid }}
      >
        <Icon name={TONE_ICONS[tone]} tone="inverse" />
        <View className="flex-1">
          <Text bold tone="inverse">
            {text1}
          </Text>
          {text2 ? (
            <Text variant="caption" tone="inverse">
              {text2}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastTone, ToastConfig[string]> = {
  primary: (params) => renderToast('primary', params),
  success: (params) => renderToast('success', params),
  warning: (params) => renderToast('warning', params),
  danger: (params) => renderToast('danger', params),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      // AppFrame already lifts the host above the keyboard.
      avoidKeyboard={false}
    />
  );
}
