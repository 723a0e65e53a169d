import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Chip, ChipGroup, Text, type IconName } from '../ui';

interface SuggestionChipsProps {
  /** The label of the field that the suggestions fill. */
  fieldLabel: string;
  suggestions: string[];
  icon?: IconName;
  onChoose: (text: string) => void;
}

export function SuggestionChips({
  fieldLabel,
  suggestions,
  icon = 'corner-left-up',
  onChoose,
}: SuggestionChipsProps): ReactElement | null {
  const { t } = useTranslation('careForms');
  if (suggestions.length === 0) return null;

  function chooseSuggestion(text: string): void {
    Keyboard.dismiss();
    onChoose(text);
  }

  return (
    <View className="gap-1">
      <Text variant="small" tone="neutral">
        {t('suggestions.caption')}
      </Text>
      <ChipGroup label={t('suggestions.group', { field: fieldLabel })}>
        {suggestions.map((text) => (
          <Chip key={text} icon={icon} label={text} onPress={() => chooseSuggestion(text)} />
        ))}
      </ChipGroup>
    </View>
  );
}
