import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { useLanguageStore } from '../../stores/language-store';
import { Chip } from '../ui';

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation('settings');
  const { language: selectedLanguage, setLanguage } = useLanguageStore();
  return (
    <View role="radiogroup" aria-label={t('language')} className="flex-row justify-end gap-2">
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          selected={language === selectedLanguage}
          onPress={() => setLanguage(language)}
        />
      ))}
    </View>
  );
}
