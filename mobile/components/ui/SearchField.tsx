import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is both the placeholder and the accessible name. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      role="searchbox"
      icon="search"
      hideLabel
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            tone="neutral"
            icon="x-circle"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
