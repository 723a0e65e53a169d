import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalWrite } from '../../hooks/useLocalWrite';
import { showToast } from '../../lib/toast';
import { decideReferral } from '../../services/referrals/referral-actions';
import { openEscalateForm, openServeForm } from '../referrals/open-referral';
import { WriteErrorNotice } from '../sync/WriteErrorNotice';
import { Button, Sheet } from '../ui';
import { DecisionSummary, type DecisionSheetProps } from './DecisionSummary';

export function ApproveSheet({ detail, visible, onClose }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('referral');
  const { submit, error } = useLocalWrite(decideReferral);
  const referralId = detail.referral.id;

  function approveReferral(openNextForm?: (referralId: string) => void): void {
    void submit({ referralId, status: 'approved' }, () => {
      onClose();
      // A toast would cover the first field of the next form.
      if (openNextForm) openNextForm(referralId);
      else showToast({ title: t('approve.saved') });
    });
  }

  return (
    <Sheet visible={visible} title={t('approve.title')} onClose={onClose}>
      <DecisionSummary patient={detail.patient} warning={t('approve.warning')} />
      <WriteErrorNotice error={error} />
      <Button label={t('approve.submit')} onPress={() => approveReferral()} />
      <Button
        variant="outline"
        label={t('approve.andServe')}
        onPress={() => approveReferral(openServeForm)}
      />
      <Button
        variant="dangerOutline"
        label={t('approve.andEscalate')}
        onPress={() => approveReferral(openEscalateForm)}
      />
    </Sheet>
  );
}
