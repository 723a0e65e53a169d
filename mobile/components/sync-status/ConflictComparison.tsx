import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { summarizeChange } from '../../services/sync-status/change-summary';
import type { Conflict } from '../../services/sync-status/sync-status';
import { Text } from '../ui';
import { ActionSummary } from './ActionSummary';

const SIDE_CLASS = 'flex-1 gap-1 rounded-tile p-2.5';

export function ConflictComparison({ conflict }: { conflict: Conflict }): ReactElement {
  const { t } = useTranslation('syncStatus');
  return (
    <View className="flex-row gap-1.5">
      <View
        role="group"
        aria-label={t('conflict.phone')}
        className={`${SIDE_CLASS} bg-neutral-tint`}
      >
        <Text variant="caption" tone="neutral">
          {t('conflict.phone')}
        </Text>
        {conflict.entries.map(({ change, authorId }) => (
          <ActionSummary
            key={change.id}
            status={summarizeChange(change).status}
            authorId={authorId}
            time={change.createdAt}
          />
        ))}
      </View>
      <View
        role="group"
        aria-label={t('conflict.server')}
        className={`${SIDE_CLASS} bg-primary-tint`}
      >
        <Text variant="caption" tone="primary">
          {t('conflict.server')}
        </Text>
        <ActionSummary {...conflict.serverAction} tone="primary" />
      </View>
    </View>
  );
}
