import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApprovalBlocker } from '../../hooks/useApprovalBlocker';
import { useFormat } from '../../hooks/useFormat';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { showToast } from '../../lib/toast';
import { decideMeeting, type MeetingDecision } from '../../services/meetings/meeting-actions';
import type { MeetingDetail } from '../../services/meetings/meeting-queries';
import { ReasonSheet } from '../decisions/ReasonSheet';
import { WriteErrorNotice } from '../sync/WriteErrorNotice';
import { Button, Notice, Sheet } from '../ui';
import { MeetingSummary } from './MeetingSummary';

const COMMON_REASONS = ['notHeld', 'tooFewAttendees', 'duplicate', 'incomplete'] as const;

/** For a pending meeting, or one whose decision can still be changed. */
export function MeetingActions({ detail }: { detail: MeetingDetail }): ReactElement {
  const { t } = useTranslation('meetings');
  const { formatTaka } = useFormat();
  const { meeting, amountBdt } = detail;
  const blocker = useApprovalBlocker(meeting);
  const { submit, error } = useLocalWrite(decideMeeting);
  const [openSheet, setOpenSheet] = useState<'approve' | 'disapprove' | null>(null);
  const meetingId = meeting.id;
  const isPending = meeting.status === 'pending';

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function saveDecision(decision: MeetingDecision): void {
    void submit(decision, () => {
      closeSheet();
      showToast({ title: t(`saved.${decision.status}`) });
    });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="dangerOutline"
          icon={isPending ? 'x' : undefined}
          label={t(`disapprove.open.${meeting.status}`)}
          onPress={() => setOpenSheet('disapprove')}
          className="grow"
        />
        {meeting.status !== 'approved' && (
          <Button
            variant={isPending ? 'primary' : 'outline'}
            icon={isPending ? 'check' : undefined}
            label={t(`approve.open.${meeting.status}`)}
            disabled={blocker !== null}
            onPress={() => setOpenSheet('approve')}
            className="grow-[2]"
          />
        )}
      </View>
      <Sheet visible={openSheet === 'approve'} title={t('approve.title')} onClose={closeSheet}>
        <MeetingSummary detail={detail} />
        {amountBdt === null ? (
          <Notice tone="warning" text={t('approve.missingRate')} />
        ) : (
          <Notice
            tone="success"
            icon="credit-card"
            text={t('approve.amount', { amount: formatTaka(amountBdt) })}
          />
        )}
        <WriteErrorNotice error={error} />
        <Button
          label={t('approve.submit')}
          onPress={() => saveDecision({ meetingId, status: 'approved' })}
        />
      </Sheet>
      <ReasonSheet
        visible={openSheet === 'disapprove'}
        title={t('disapprove.title')}
        commonReasons={COMMON_REASONS.map((key) => t(`disapprove.reasons.${key}`))}
        submitLabel={t('disapprove.submit')}
        error={error}
        onSubmit={(decisionReason) =>
          saveDecision({ meetingId, status: 'disapproved', decisionReason })
        }
        onClose={closeSheet}
      >
        <MeetingSummary detail={detail} />
      </ReasonSheet>
    </>
  );
}
