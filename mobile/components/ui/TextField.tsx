import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput as NativeTextInput, StyleSheet, View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { FIELD_HEIGHT, fontSizes, radii } from '../../lib/theme/tokens';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

type StylingProp = 'style' | 'selectionColor' | 'cursorColor' | 'placeholderTextColor';

export interface TextFieldProps extends Omit<
  TextInputProps,
  StylingProp | 'secureTextEntry' | 'defaultValue'
> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Marks the field as invalid but leaves the text of `error` to an enclosing Field. */
  hideError?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Masks the text and adds a button that reveals it. */
  password?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  hideError = false,
  icon,
  leading,
  trailing,
  password = false,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const leadingContent = icon ? <Icon name={icon} tone="neutral" /> : leading;

  return (
    <Field
      label={hideLabel ? undefined : label}
      hint={hint}
      error={hideError ? undefined : error}
      className={className}
    >
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        secureTextEntry={password && !isRevealed}
        {...(password && { autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        outlineStyle={styles.outline}
        render={({ style, ...nativeProps }) => (
          <View className="flex-row items-center">
            {leadingContent ? <View className="-mr-1 pl-3.5">{leadingContent}</View> : null}
            <NativeTextInput
              {...nativeProps}
              style={[style, styles.input, inputProps.multiline && styles.multiline]}
            />
            {password && (
              <IconButton
                variant="plain"
                tone="neutral"
                icon={isRevealed ? 'eye-off' : 'eye'}
                label={t(isRevealed ? 'hidePassword' : 'showPassword')}
                onPress={() => setIsRevealed(!isRevealed)}
              />
            )}
            {trailing}
          </View>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.field },
  // Paper fixes the height, which would clip large text.
  input: {
    flex: 1,
    height: 'auto',
    minHeight: FIELD_HEIGHT,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingTop: 3,
  },
  multiline: {
    paddingTop: 17,
    paddingBottom: 15,
    lineHeight: fontSizes.heading.lineHeight,
  },
});
