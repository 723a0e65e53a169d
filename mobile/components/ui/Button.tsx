import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radii } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getContentColor } from './tones';

const BOXED = { sizeClass: 'min-h-[52px] px-3', textVariant: 'heading' } as const;
const LINK = { sizeClass: 'min-h-12 min-w-12 px-1', textVariant: 'body', frameClass: '' } as const;

const VARIANTS = {
  primary: { ...BOXED, tone: 'inverse', frameClass: 'border-2 border-primary bg-primary' },
  outline: { ...BOXED, tone: 'primary', frameClass: 'border-2 border-primary bg-card' },
  danger: { ...BOXED, tone: 'inverse', frameClass: 'border-2 border-danger bg-danger' },
  dangerOutline: { ...BOXED, tone: 'danger', frameClass: 'border-2 border-danger bg-card' },
  link: { ...LINK, tone: 'primary' },
  dangerLink: { ...LINK, tone: 'danger' },
} as const;

/** A button that another component draws. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

/** Built on Paper's ripple, because Paper's Button truncates its label to one line. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  className = '',
  'aria-label': accessibleName,
}: ButtonProps): ReactElement {
  const { tone, frameClass, sizeClass, textVariant } = VARIANTS[variant];
  const opacityClass = disabled ? 'opacity-50' : 'opacity-100';
  return (
    <View
      className={`max-w-full justify-center rounded-tile ${frameClass} ${opacityClass} ${className}`}
    >
      <TouchableRipple
        role="button"
        aria-label={accessibleName}
        aria-busy={loading}
        disabled={disabled || loading}
        onPress={() => onPress()}
        borderless
        style={styles.ripple}
      >
        <View className={`flex-row items-center justify-center gap-2 py-1.5 ${sizeClass}`}>
          {loading && <ActivityIndicator color={getContentColor(tone)} aria-hidden />}
          {icon && !loading && <Icon name={icon} tone={tone} />}
          <Text variant={textVariant} bold tone={tone} className="shrink text-center">
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  // No flexGrow: on a phone, unlike in CSS, it would stretch the button to the screen's height.
  ripple: { borderRadius: radii.field },
});
