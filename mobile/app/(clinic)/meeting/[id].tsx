import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalBlockerNotice } from '../../../components/meetings/ApprovalBlockerNotice';
import { MeetingActions } from '../../../components/meetings/MeetingActions';
import { MeetingDecisionCard } from '../../../components/meetings/MeetingDecisionCard';
import { MeetingHostCard } from '../../../components/meetings/MeetingHostCard';
import { MeetingReportCard } from '../../../components/meetings/MeetingReportCard';
import { RecordNotFound } from '../../../components/sync/RecordNotFound';
import { SourceSyncNotice } from '../../../components/sync/SourceSyncNotice';
import { ApprovalStatusPill, QueryBoundary, Screen, ScreenHeader } from '../../../components/ui';
import { useMeetingDetail } from '../../../hooks/useMeetingDetail';

export default function MeetingDetailScreen(): ReactElement {
  const { t } = useTranslation('meetings');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMeetingDetail(id);
  const { data } = query;
  const canDecide = data?.decisionState === 'undecided' || data?.decisionState === 'changeable';
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('detailTitle')}
          right={data && <ApprovalStatusPill status={data.meeting.status} isOnPage />}
        />
      }
      footer={canDecide && <MeetingActions detail={data} />}
    >
      <QueryBoundary query={query}>
        {(detail) =>
          detail ? (
            <>
              <SourceSyncNotice sourceType="meeting" sourceId={id} />
              {canDecide && <ApprovalBlockerNotice meeting={detail.meeting} />}
              <MeetingDecisionCard detail={detail} />
              <MeetingReportCard meeting={detail.meeting} />
              <MeetingHostCard detail={detail} />
            </>
          ) : (
            <RecordNotFound recordType="meeting" />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
