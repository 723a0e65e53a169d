import type { CalendarMonth } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useActivityMonths } from '../../hooks/useActivityMonths';
import { useCurrentMonth } from '../../hooks/useCurrentMonth';
import { useFormat } from '../../hooks/useFormat';
import { Select } from '../ui';

// On a narrower screen, a pill with a full month name does not fit beside the title.
const MIN_WIDTH_FOR_FULL_NAME = 360;

interface MonthSelectProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
  variant?: 'pill' | 'field';
}

export function MonthSelect({ month, onChange, variant = 'pill' }: MonthSelectProps): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { formatMonth, formatShortMonthAndYear } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = variant === 'pill' && width < MIN_WIDTH_FOR_FULL_NAME * fontScale;
  const formatLabel = isNarrow ? formatShortMonthAndYear : formatMonth;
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
