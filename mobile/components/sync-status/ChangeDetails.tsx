import type { ReactElement } from 'react';
import { View } from 'react-native';

import { summarizeChange } from '../../services/sync-status/change-summary';
import type { OutboxEntry } from '../../services/sync/outbox';
import { IconTile } from '../ui';
import { ActionSummary } from './ActionSummary';
import { getStatusAppearance } from './status-appearance';
import { TypedFields } from './TypedFields';

export function ChangeDetails({ entry }: { entry: OutboxEntry }): ReactElement {
  const summary = summarizeChange(entry.change);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile {...getStatusAppearance(summary)} />
        <ActionSummary status={summary.status} authorId={entry.authorId} time={summary.createdAt} />
      </View>
      <TypedFields change={entry.change} />
    </>
  );
}
