import { getMonthOfDate } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeetingDetail } from '../../services/meetings/meeting-queries';
import { IncomeAmount } from '../income/IncomeAmount';
import { MhvRow } from '../mhvs/MhvRow';
import { APPROVAL_STATUS_APPEARANCE, IconTile, ListCard, ListRow } from '../ui';

/** The MHV who held the meeting, and their income from it. */
export function MeetingHostCard({ detail }: { detail: MeetingDetail }): ReactElement {
  const { t } = useTranslation('meetings');
  const { meeting, mhv, amountBdt } = detail;
  return (
    <ListCard>
      {mhv && <MhvRow mhv={mhv} subtitle={t('host')} month={getMonthOfDate(meeting.date)} />}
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
