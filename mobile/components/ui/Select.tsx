import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect, { type PickerStyle } from 'react-native-picker-select';

import type { IconName } from './Icon';
import { PickerDisplay, type PickerVariant } from './PickerDisplay';

// In a browser the picker ignores its children, so a transparent <select> covers the display.
const WEB_OVERLAY_STYLE: PickerStyle = {
  viewContainer: StyleSheet.absoluteFill,
  inputWeb: { width: '100%', height: '100%', opacity: 0, cursor: 'pointer' },
};

// Android hides a fully transparent view, the library's default, from screen readers.
const NATIVE_STYLE: PickerStyle = { headlessAndroidPicker: { opacity: 0.01 } };

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

interface SelectProps<Value extends string> {
  /** The accessible name. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: PickerVariant;
  icon?: IconName;
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant,
  icon,
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;
  const display = <PickerDisplay text={selectedLabel} variant={variant} icon={icon} />;
  const isWeb = Platform.OS === 'web';

  // The picker also calls this when its props change, with the value that it was given.
  function handleValueChange(nextValue: Value): void {
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <View className="max-w-full">
      {isWeb && display}
      <PickerSelect
        items={[...options]}
        value={value}
        onValueChange={handleValueChange}
        placeholder={{}}
        doneText={t('done')}
        fixAndroidTouchableBug
        pickerProps={{ accessibilityLabel: label, prompt: label }}
        touchableWrapperProps={Platform.select({
          ios: { role: 'button', 'aria-label': `${label}, ${selectedLabel}` },
        })}
        style={isWeb ? WEB_OVERLAY_STYLE : NATIVE_STYLE}
      >
        {display}
      </PickerSelect>
    </View>
  );
}
