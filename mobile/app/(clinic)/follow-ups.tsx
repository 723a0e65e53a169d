import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowUpList } from '../../components/follow-ups/FollowUpList';
import { HistoryNotice } from '../../components/sync/HistoryNotice';
import { Screen, ScreenHeader } from '../../components/ui';

export default function FollowUpsScreen(): ReactElement {
  const { t } = useTranslation('followUps');
  return (
    <Screen
      scroll={false}
      header={
        <>
          <ScreenHeader title={t('title')} subtitle={t('subtitle')} />
          <HistoryNotice />
        </>
      }
    >
      <FollowUpList />
    </Screen>
  );
}
