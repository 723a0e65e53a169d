import type { ApprovalStatus } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillTabs } from '../ui';

const STATUSES = ['approved', 'disapproved', 'pending'] as const;

interface IncomeStatusTabsProps {
  /** Undefined stands for every status. */
  status: ApprovalStatus | undefined;
  onChange: (status: ApprovalStatus | undefined) => void;
}

export function IncomeStatusTabs({ status, onChange }: IncomeStatusTabsProps): ReactElement {
  const { t } = useTranslation(['income', 'common']);
  return (
    <PillTabs
      label={t('filter.status')}
      tabs={[
        { value: 'all', label: t('filter.allStatuses') },
        ...STATUSES.map((value) => ({ value, label: t(`common:status.${value}`) })),
      ]}
      value={status ?? 'all'}
      onChange={(value) => onChange(value === 'all' ? undefined : value)}
    />
  );
}
