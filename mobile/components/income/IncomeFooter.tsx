import type { IncomeTotals } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useIncomeTotals } from '../../hooks/useIncomeTotals';
import type { IncomeScope } from '../../services/income/income-queries';
import { HistoryNotice } from '../sync/HistoryNotice';
import { APPROVAL_STATUS_APPEARANCE, Notice, Skeleton, Text } from '../ui';
import { MissingRateNote } from './MissingRateNote';

export function IncomeFooter({ scope }: { scope: IncomeScope }): ReactElement {
  const { t } = useTranslation(['income', 'common']);
  const { data: totals, isError, refetch } = useIncomeTotals(scope);
  if (isError) {
    const retryAction = { label: t('common:retry'), onPress: () => void refetch() };
    return <Notice tone="danger" text={t('total.error')} action={retryAction} />;
  }
  return (
    <View className="-my-1 gap-1">
      <View className="flex-row justify-between gap-3">
        <Total status="approved" totals={totals} className="items-start" />
        <Total status="disapproved" totals={totals} className="items-end" />
      </View>
      {totals && (
        <MissingRateNote
          count={totals.approved.missingRateCount + totals.disapproved.missingRateCount}
        />
      )}
      <HistoryNotice hasMonthTotals />
    </View>
  );
}

interface TotalProps {
  status: 'approved' | 'disapproved';
  totals: IncomeTotals | undefined;
  className: string;
}

function Total({ status, totals, className }: TotalProps): ReactElement {
  const { t } = useTranslation('income');
  const { formatTaka } = useFormat();
  const label = t(`total.${status}`);
  return (
    <View role="group" aria-label={label} className={`shrink ${className}`}>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      {totals ? (
        <Text variant="title" tone={APPROVAL_STATUS_APPEARANCE[status].tone}>
          {formatTaka(totals[status].amountBdt)}
        </Text>
      ) : (
        <Skeleton className="my-[5px] h-5 w-20" />
      )}
    </View>
  );
}
