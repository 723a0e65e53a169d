import type { CalendarMonth } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivityMonths } from '../../hooks/useActivityMonths';
import { useCurrentMonth } from '../../hooks/useCurrentMonth';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Select } from '../ui';

interface MonthSelectProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
  variant?: 'pill' | 'field';
}

export function MonthSelect({ month, onChange, variant = 'pill' }: MonthSelectProps): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { formatMonth, formatShortMonthAndYear } = useFormat();
  // On a narrow screen, a pill with a full month name does not fit beside the title.
  const isNarrow = useIsNarrowScreen();
  const formatLabel = isNarrow && variant === 'pill' ? formatShortMonthAndYear : formatMonth;
  const currentMonth = useCurrentMonth();
  const { data: activityMonths = [] } = useActivityMonths();
  const months = [...new Set([month, currentMonth, ...activityMonths])].sort().reverse();
  return (
    <Select
      variant={variant}
      icon={variant === 'field' ? 'calendar' : undefined}
      label={t('month')}
      options={months.map((value) => ({ value, label: formatLabel(value) }))}
      value={month}
      onChange={onChange}
    />
  );
}
