import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Text } from '../ui';

/** `isCompact` leaves room for notices without pushing the form off a small screen. */
export function Brand({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const markSize = isCompact ? 64 : 88;
  return (
    <View className={isCompact ? 'flex-row items-center gap-3 pb-1' : 'gap-3 pb-3 pt-6'}>
      <Image
        aria-hidden
        source={require('../../assets/mark.png')}
        style={{ width: markSize, height: markSize }}
      />
      <View className="shrink">
        <Text role="heading" variant={isCompact ? 'headline' : 'display'}>
          {t('common:appName')}
        </Text>
        <Text variant={isCompact ? 'caption' : 'heading'} bold={false} tone="neutral">
          {t('tagline')}
        </Text>
      </View>
    </View>
  );
}
