import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutChangeList } from '../../components/sync-status/SignedOutChangeList';
import { QueryBoundary, Screen, ScreenHeader } from '../../components/ui';
import { useSignedOutChanges } from '../../hooks/useSignedOutChanges';

export default function UnsentChangesScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const changesQuery = useSignedOutChanges();
  return (
    <Screen scroll={false} header={<ScreenHeader title={t('title')} />}>
      <QueryBoundary query={changesQuery}>
        {(summaries) => <SignedOutChangeList summaries={summaries} />}
      </QueryBoundary>
    </Screen>
  );
}
