import type { Meeting } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApprovalBlocker } from '../../hooks/useApprovalBlocker';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../ui';

export function ApprovalBlockerNotice({ meeting }: { meeting: Meeting }): ReactElement | null {
  const { t } = useTranslation('meetings');
  const { formatDate } = useFormat();
  const blocker = useApprovalBlocker(meeting);
  if (!blocker) return null;
  return (
    <Notice
      tone="warning"
      title={t('blocker.title')}
      text={t(`blocker.${blocker}.text`, { date: formatDate(meeting.date) })}
    />
  );
}
