import type { ReactElement } from 'react';

import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { useLanguageStore } from '../../stores/language-store';
import { Chip, ChipGroup } from '../ui';

export function LanguageSwitch(): ReactElement {
  const { language: selectedLanguage, setLanguage } = useLanguageStore();
  return (
    <ChipGroup>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          role="button"
          label={LANGUAGE_NAMES[language]}
          selected={language === selectedLanguage}
          onPress={() => setLanguage(language)}
        />
      ))}
    </ChipGroup>
  );
}
