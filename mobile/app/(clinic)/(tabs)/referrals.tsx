import { isOpenStatus, referralStatusSchema, type ReferralStatus } from '@shanko/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxList } from '../../../components/inbox/InboxList';
import { InboxTabs } from '../../../components/inbox/InboxTabs';
import { HistoryNotice } from '../../../components/sync/HistoryNotice';
import { SyncBadge } from '../../../components/sync/SyncBadge';
import { Screen, SearchField, TabHeader } from '../../../components/ui';
import { useTabSearchText } from '../../../hooks/useTabSearchText';

const statusParameterSchema = referralStatusSchema.catch('pending');

function selectStatus(status: ReferralStatus): void {
  router.setParams({ status });
}

export default function ReferralInboxScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const status = statusParameterSchema.parse(useLocalSearchParams().status);
  const [typedText, setTypedText] = useTabSearchText();
  const searchText = useDeferredValue(typedText.trim());
  const needsHistory = searchText !== '' || !isOpenStatus(status);

  return (
    <Screen
      scroll={false}
      header={
        <>
          <TabHeader title={t('title')} right={<SyncBadge />} />
          <SearchField label={t('search')} value={typedText} onChangeText={setTypedText} />
          <InboxTabs status={status} searchText={searchText} onSelectStatus={selectStatus} />
          {needsHistory && <HistoryNotice />}
        </>
      }
    >
      <InboxList status={status} searchText={searchText} onSelectStatus={selectStatus} />
    </Screen>
  );
}
