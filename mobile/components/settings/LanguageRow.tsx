import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LanguageSwitch } from '../auth/LanguageSwitch';
import { IconTile, Text } from '../ui';

/** Not a ListRow, because the switch must move under the label when both do not fit. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 px-3.5 py-2.5">
      <View className="grow flex-row items-center gap-3">
        <IconTile icon="globe" />
        <Text bold>{t('language')}</Text>
      </View>
      <LanguageSwitch />
    </View>
  );
}
