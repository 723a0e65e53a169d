import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChangeSummary } from '../../services/sync-status/change-summary';
import { EmptyState, ListCardItem, Notice, ScreenList, SectionHeader } from '../ui';
import { ChangeRow } from './ChangeRow';

export function SignedOutChangeList({ summaries }: { summaries: ChangeSummary[] }): ReactElement {
  const { t } = useTranslation('syncStatus');
  if (summaries.length === 0) {
    return <EmptyState icon="check" tone="success" title={t('empty.title')} />;
  }
  return (
    <ScreenList
      data={summaries}
      keyExtractor={(summary) => summary.id}
      hasRowGap={false}
      header={
        <View className="gap-3 pb-2">
          <Notice
            tone="primary"
            icon="lock"
            title={t('signedOut.title')}
            text={t('signedOut.text')}
          />
          <SectionHeader title={t('section.waiting', { total: summaries.length })} />
        </View>
      }
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === summaries.length - 1}>
          <ChangeRow summary={item} />
        </ListCardItem>
      )}
    />
  );
}
