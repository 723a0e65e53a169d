import type { ReferralStatus } from '@shanko/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReferralDetail } from '../../services/referrals/referral-detail';
import { openEscalateForm, openServeForm } from '../referrals/open-referral';
import { Button } from '../ui';
import { ApproveSheet } from './ApproveSheet';
import { RejectSheet } from './RejectSheet';

interface ReferralActionsProps {
  detail: ReferralDetail;
  allowedStatuses: ReferralStatus[];
}

export function ReferralActions({ detail, allowedStatuses }: ReferralActionsProps): ReactElement {
  const { t } = useTranslation('referral');
  const [openSheet, setOpenSheet] = useState<'approve' | 'reject' | null>(null);
  const sheetProps = { detail, onClose: () => setOpenSheet(null) };
  const { id } = detail.referral;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {allowedStatuses.includes('rejected') && (
        <>
          <Button
            variant="dangerOutline"
            icon="x"
            label={t('actions.reject')}
            onPress={() => setOpenSheet('reject')}
            className="grow"
          />
          <RejectSheet {...sheetProps} visible={openSheet === 'reject'} />
        </>
      )}
      {allowedStatuses.includes('approved') && (
        <>
          <Button
            icon="check"
            label={t('actions.approve')}
            onPress={() => setOpenSheet('approve')}
            className="grow-[2]"
          />
          <ApproveSheet {...sheetProps} visible={openSheet === 'approve'} />
        </>
      )}
      {allowedStatuses.includes('escalated') && (
        <Button
          variant="dangerOutline"
          label={t('actions.escalate')}
          onPress={() => openEscalateForm(id)}
          className="grow"
        />
      )}
      {allowedStatuses.includes('served') && (
        <Button
          icon="clipboard"
          label={t('actions.serve')}
          onPress={() => openServeForm(id)}
          className="grow-[2]"
        />
      )}
    </View>
  );
}
