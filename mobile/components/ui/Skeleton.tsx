import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';

/** Static, because a local query finishes before an animation would be seen. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`rounded-field bg-neutral-tint ${className}`} />;
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row gap-3">
          <Skeleton className="h-11 w-11" />
          <View className="flex-1 gap-2.5 py-1">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-5/6" />
            <Skeleton className="h-3 w-2/3" />
          </View>
        </Card>
      ))}
    </View>
  );
}
