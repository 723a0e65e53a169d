import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { toneColors, type Tone } from '../../lib/theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconName;
  tone?: Tone;
}

/** A row for a ListCard. Its text toggles the switch too, but only the switch takes focus. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  icon,
  tone = 'primary',
}: SwitchRowProps): ReactElement {
  return (
    <View className="justify-center">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="pr-14 active:opacity-60"
      >
        <ListRow
          title={label}
          subtitle={hint}
          leading={icon && <IconTile icon={icon} tone={value ? tone : 'neutral'} />}
        />
      </Pressable>
      <View className="absolute right-3.5">
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          color={toneColors[tone].solid}
        />
      </View>
    </View>
  );
}
