import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Tone } from './theme/tokens';

export type ToastTone = Extract<Tone, 'primary' | 'success' | 'warning' | 'danger'>;

interface ToastOptions {
  title: string;
  text?: string;
  tone?: ToastTone;
  onPress?: () => void;
}

const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 6000;

export function showToast({ title, text, tone = 'success', onPress }: ToastOptions): void {
  Toast.show({
    type: tone,
    // A confirmation leaves the name on the saved record visible; an alert leaves the fields free.
    position: tone === 'success' ? 'bottom' : 'top',
    text1: title,
    text2: text,
    visibilityTime: tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility([title, text].filter(Boolean).join('\n'));
}
