import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLastSyncText } from '../../hooks/useLastSyncText';
import { Icon, Text } from '../ui';

const LAYOUTS = {
  badge: { frameClass: 'max-w-full gap-x-1 rounded-tile px-2 py-0.5', wording: 'short' },
  strip: { frameClass: 'justify-center gap-x-2 px-4 py-1.5', wording: 'full' },
} as const;

/** "Offline", with the time of the last sync. */
export function OfflineLabel({ layout }: { layout: keyof typeof LAYOUTS }): ReactElement {
  const { t } = useTranslation('sync');
  const { frameClass, wording } = LAYOUTS[layout];
  const lastSyncText = useLastSyncText(wording);
  return (
    <View className={`flex-row flex-wrap items-center bg-warning-tint ${frameClass}`}>
      <Icon name="wifi-off" size={13} tone="warning" />
      <Text variant="small" bold tone="warning">
        {t('badge.offline')}
      </Text>
      <Text variant="small" tone="warning">
        {lastSyncText}
      </Text>
    </View>
  );
}
