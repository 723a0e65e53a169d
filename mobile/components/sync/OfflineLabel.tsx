import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLastSyncText } from '../../hooks/useLastSyncText';
import { Icon, Text } from '../ui';

const LAYOUTS = {
  badge: { frameClass: 'max-w-full rounded-tile px-2.5 py-0.5', textClass: '' },
  strip: { frameClass: 'justify-center px-4 py-1.5', textClass: 'flex-row flex-wrap gap-x-2' },
};

/** "Offline", with the time of the last sync. */
export function OfflineLabel({ layout }: { layout: keyof typeof LAYOUTS }): ReactElement {
  const { t } = useTranslation('sync');
  const lastSyncText = useLastSyncText();
  const { frameClass, textClass } = LAYOUTS[layout];
  return (
    <View className={`flex-row items-center gap-2 bg-warning-tint ${frameClass}`}>
      <Icon name="wifi-off" size={16} tone="warning" />
      <View className={`shrink ${textClass}`}>
        <Text variant="caption" bold tone="warning">
          {t('badge.offline')}
        </Text>
        <Text variant="small" tone="warning">
          {lastSyncText}
        </Text>
      </View>
    </View>
  );
}
