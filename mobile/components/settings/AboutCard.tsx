import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { IconTile, ListCard, ListRow, Text } from '../ui';

export function AboutCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDigits } = useFormat();
  const version = Constants.expoConfig?.version;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="info" tone="neutral" />}
        title={t('common:appName')}
        subtitle={version && t('version', { version: formatDigits(version) })}
      />
      <View className="gap-1.5 px-3.5 py-2.5">
        <Text variant="caption" tone="neutral">
          {t('credits.diagnoses')}
        </Text>
        <Text variant="caption" tone="neutral">
          {t('credits.font')}
        </Text>
      </View>
    </ListCard>
  );
}
