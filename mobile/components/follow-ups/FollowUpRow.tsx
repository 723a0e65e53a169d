import { countDaysBetween } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { FollowUp } from '../../services/referrals/follow-ups';
import { useTimeStore } from '../../stores/time-store';
import { openReferral } from '../referrals/open-referral';
import { UrgencyPill } from '../referrals/UrgencyPill';
import { CallButton, ListRow, Text } from '../ui';

export function FollowUpRow({ followUp }: { followUp: FollowUp }): ReactElement {
  const { t } = useTranslation('followUps');
  const { formatTimeSince } = useFormat();
  const { now, today } = useTimeStore();
  const { referral, patient, mhv, followUpDate } = followUp;
  const contact = patient.phone ? { name: patient.name, phone: patient.phone } : mhv;

  function describeReason(): string {
    if (!followUpDate) {
      const approvedAt = referral.decidedAt ?? referral.createdAt;
      return t('unserved', { timeSince: formatTimeSince(approvedAt, now) });
    }
    const overdueDays = countDaysBetween(followUpDate, today);
    if (overdueDays > 0) return t('overdue', { count: overdueDays });
    return t(overdueDays === 0 ? 'dueToday' : 'dueTomorrow');
  }

  return (
    <ListRow
      title={patient.name}
      subtitle={describeReason()}
      onPress={() => openReferral(referral.id)}
      control={<CallButton name={contact.name} phone={contact.phone} />}
    >
      {!patient.phone && (
        <Text variant="caption" tone="warning">
          {t('callMhv', { name: mhv.name })}
        </Text>
      )}
      {!followUpDate && referral.urgency === 'urgent' && (
        <UrgencyPill urgency="urgent" className="mt-1 self-start" />
      )}
    </ListRow>
  );
}
