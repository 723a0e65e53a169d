import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radii } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps extends Pick<ViewProps, 'onLayout' | 'aria-label'> {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that only performs an action, such as a suggestion. */
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
}

/** Built on Paper's ripple, because Paper's Chip truncates its label to one line. */
export function Chip({
  label,
  onPress,
  selected,
  icon,
  role: explicitRole,
  onLayout,
  'aria-label': accessibleName,
}: ChipProps): ReactElement {
  const role = explicitRole ?? (selected === undefined ? 'button' : 'radio');
  const tone = selected ? 'inverse' : 'default';
  const fillClass = selected ? 'bg-primary' : 'bg-card';
  const borderClass = selected ? 'border-primary' : 'border-border';
  return (
    <View onLayout={onLayout} className={`max-w-full rounded-sheet ${fillClass}`}>
      <TouchableRipple
        role={role}
        aria-label={accessibleName}
        aria-selected={role === 'tab' ? selected : undefined}
        aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
        onPress={() => onPress()}
        borderless
        style={styles.ripple}
      >
        <View
          className={`min-h-12 min-w-12 flex-row items-center justify-center gap-1.5 rounded-sheet border px-3.5 py-1.5 ${borderClass}`}
        >
          {icon && <Icon name={icon} size={16} tone={tone} />}
          <Text variant="label" tone={tone} className="shrink">
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}

interface ChipGroupProps {
  /** The accessible name of the group. */
  label?: string;
  children: ReactNode;
}

export function ChipGroup({ label, children }: ChipGroupProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap items-start gap-2">
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ripple: { borderRadius: radii.sheet } });
