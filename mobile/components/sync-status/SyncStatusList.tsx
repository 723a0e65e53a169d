import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutboxReview } from '../../hooks/useOutboxReview';
import type { SourceEntry, SyncStatus } from '../../services/sync-status/sync-status';
import { Button, EmptyState, ScreenList, SectionHeader, ListCardItem, Text } from '../ui';
import { ConflictCard } from './ConflictCard';
import { ConnectionNotices } from './ConnectionNotices';
import { DiscardDialog } from './DiscardDialog';
import { HeldCard } from './HeldCard';
import { createListItems, type ListItem } from './list-items';
import { RefusedCard } from './RefusedCard';
import { WaitingRow } from './WaitingRow';

interface SyncStatusListProps {
  status: SyncStatus;
  review: OutboxReview;
}

export function SyncStatusList({ status, review }: SyncStatusListProps): ReactElement {
  const { t } = useTranslation('syncStatus');
  const [entryToDiscard, setEntryToDiscard] = useState<SourceEntry | null>(null);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <View className="pb-3">
            <SectionHeader title={t(`section.${item.section}`, { total: item.count })} />
            {item.section === 'held' && (
              <Text variant="caption" tone="neutral">
                {t('held.text')}
              </Text>
            )}
          </View>
        );
      case 'conflict':
        return (
          <ConflictCard
            conflict={item.conflict}
            onMarkReviewed={() => review.markReviewed(item.conflict.entries)}
          />
        );
      case 'refused':
        return (
          <RefusedCard
            entry={item.entry}
            onRetry={() => review.retryRefused(item.entry)}
            onDiscard={() => setEntryToDiscard(item.entry)}
          />
        );
      case 'held':
        return (
          <HeldCard group={item.group} onSend={() => review.releaseHeld(item.group.entries)} />
        );
      case 'sendAll':
        return (
          <Button
            variant="outline"
            icon="send"
            label={t('held.sendAll', { total: item.entries.length })}
            onPress={() => review.releaseHeld(item.entries)}
            className="mb-3"
          />
        );
      case 'waiting':
        return (
          <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
            <WaitingRow entry={item.entry} />
          </ListCardItem>
        );
    }
  }

  return (
    <>
      <ScreenList
        data={createListItems(status)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        hasRowGap={false}
        header={<ConnectionNotices />}
        empty={
          <EmptyState icon="check" tone="success" title={t('empty.title')} text={t('empty.text')} />
        }
      />
      {entryToDiscard && (
        <DiscardDialog
          entry={entryToDiscard}
          onDiscard={review.discardRefused}
          onClose={() => setEntryToDiscard(null)}
        />
      )}
    </>
  );
}
