import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSourceTitle } from '../../hooks/useSourceTitle';
import type { NamedSource } from '../../services/sync-status/sync-status';
import { openSource } from '../sync/navigation';
import { Button, Card, Divider, Text } from '../ui';

interface SourceCardProps {
  source: NamedSource;
  pill: ReactNode;
  /** A link beside the one that opens the referral or meeting. */
  action: ReactNode;
  children: ReactNode;
}

export function SourceCard({ source, pill, action, children }: SourceCardProps): ReactElement {
  const { t } = useTranslation('syncStatus');
  const title = useSourceTitle(source);
  return (
    <Card role="group" aria-label={title} className="mb-3 gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        {pill}
      </View>
      {children}
      <Divider />
      <View className="-mx-1 -my-2 flex-row flex-wrap justify-between gap-x-2">
        {source.name !== null && (
          <Button
            variant="link"
            label={t(`open.${source.sourceType}`)}
            onPress={() => openSource(source)}
          />
        )}
        {action}
      </View>
    </Card>
  );
}
