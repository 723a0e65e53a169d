import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalWrite } from '../../hooks/useLocalWrite';
import { showToast } from '../../lib/toast';
import { decideReferral } from '../../services/referrals/referral-actions';
import { ReasonSheet } from '../decisions/ReasonSheet';
import { DecisionSummary, type DecisionSheetProps } from './DecisionSummary';

const COMMON_REASONS = ['duplicate', 'notNeeded', 'outsideArea', 'wrongDetails'] as const;

export function RejectSheet({ detail, visible, onClose }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('referral');
  const { submit, error } = useLocalWrite(decideReferral);

  function rejectReferral(rejectReason: string): void {
    void submit({ referralId: detail.referral.id, status: 'rejected', rejectReason }, () => {
      onClose();
      showToast({ title: t('reject.saved') });
    });
  }

  return (
    <ReasonSheet
      visible={visible}
      title={t('reject.title')}
      onClose={onClose}
      commonReasons={COMMON_REASONS.map((reason) => t(`reject.reasons.${reason}`))}
      submitLabel={t('reject.submit')}
      onSubmit={rejectReferral}
      error={error}
    >
      <DecisionSummary patient={detail.patient} warning={t('reject.warning')} />
    </ReasonSheet>
  );
}
