import { getMonthOfDate } from '@shanko/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeetingDetail } from '../../services/meetings/meeting-queries';
import { IncomeAmount } from '../income/IncomeAmount';
import { Avatar, CallButton, IconTile, ListCard, ListRow, APPROVAL_STATUS_APPEARANCE } from '../ui';

/** The MHV who held the meeting, and their income from it. */
export function MeetingHostCard({ detail }: { detail: MeetingDetail }): ReactElement {
  const { t } = useTranslation('meetings');
  const { meeting, mhv, amountBdt } = detail;

  function openProfile(): void {
    const params = { id: meeting.mhvId, month: getMonthOfDate(meeting.date) };
    router.navigate({ pathname: '/mhv/[id]', params });
  }

  return (
    <ListCard>
      {mhv && (
        <ListRow
          leading={<Avatar name={mhv.name} tone="escalated" />}
          title={mhv.name}
          subtitle={t('host')}
          control={<CallButton name={mhv.name} phone={mhv.phone} />}
          onPress={openProfile}
        />
      )}
      <ListRow
        leading={
          <IconTile icon="credit-card" tone={APPROVAL_STATUS_APPEARANCE[meeting.status].tone} />
        }
        title={t('income.title')}
        subtitle={t(`income.${meeting.status}`)}
        trailing={<IncomeAmount amountBdt={amountBdt} />}
      />
    </ListCard>
  );
}
