import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useFormat } from '../../hooks/useFormat';
import type { MeetingDetail } from '../../services/meetings/meeting-queries';
import { useTimeStore } from '../../stores/time-store';
import {
  APPROVAL_STATUS_APPEARANCE,
  Card,
  DetailField,
  Divider,
  Icon,
  IconTile,
  Text,
} from '../ui';

export function MeetingDecisionCard({ detail }: { detail: MeetingDetail }): ReactElement | null {
  const { t } = useTranslation(['meetings', 'decisions']);
  const { formatDayAndTime } = useFormat();
  const { provider } = useClinicServices().session;
  const now = useTimeStore((state) => state.now);
  const { meeting, deciderName, decisionState } = detail;
  if (meeting.status === 'pending' || decisionState === 'undecided') return null;

  const author = meeting.decidedBy === provider.id ? 'byYou' : 'byColleague';
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile {...APPROVAL_STATUS_APPEARANCE[meeting.status]} />
        <View className="flex-1">
          <Text bold>
            {t(`decision.${author}.${meeting.status}`, {
              name: deciderName ?? t('decision.unknownProvider'),
            })}
          </Text>
          {meeting.decidedAt ? (
            <Text variant="caption" tone="neutral">
              {formatDayAndTime(meeting.decidedAt, now)}
            </Text>
          ) : null}
        </View>
      </View>
      <DetailField label={t('decisions:reason')} value={meeting.decisionReason} />
      <Divider />
      <View className="flex-row items-center gap-2">
        <Icon name={decisionState === 'changeable' ? 'unlock' : 'lock'} size={16} tone="neutral" />
        <Text variant="caption" tone="neutral" className="flex-1">
          {t(`decision.${decisionState}`)}
        </Text>
      </View>
    </Card>
  );
}
