import { isOpenStatus, referralStatusSchema, type ReferralStatus } from '@shanko/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxList } from '../../../components/inbox/InboxList';
import { InboxTabs } from '../../../components/inbox/InboxTabs';
import { InboxTitle } from '../../../components/inbox/InboxTitle';
import { HistoryNotice } from '../../../components/sync/HistoryNotice';
import { QueryBoundary, Screen, SearchField } from '../../../components/ui';
import { useInbox } from '../../../hooks/useInbox';
import { useTabSearchText } from '../../../hooks/useTabSearchText';

const statusParameterSchema = referralStatusSchema.catch('pending');

function selectStatus(status: ReferralStatus): void {
  router.setParams({ status });
}

/** Its parts are memoized, so a keystroke renders only the search field until results arrive. */
export default function ReferralInboxScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const status = statusParameterSchema.parse(useLocalSearchParams().status);
  const [typedText, setTypedText] = useTabSearchText();
  const searchText = typedText.trim();
  const query = useInbox({ status, searchText });
  const needsHistory = searchText !== '' || !isOpenStatus(status);

  return (
    <Screen
      scroll={false}
      header={
        <>
          <InboxTitle />
          <SearchField label={t('search')} value={typedText} onChangeText={setTypedText} />
          <InboxTabs status={status} counts={query.data?.counts} onSelectStatus={selectStatus} />
          {needsHistory && <HistoryNotice />}
        </>
      }
    >
      <QueryBoundary query={query}>
        {(results) => (
          <InboxList
            results={results}
            fetchNextPage={query.fetchNextPage}
            onSelectStatus={selectStatus}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
