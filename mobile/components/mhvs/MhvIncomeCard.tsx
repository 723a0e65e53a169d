import { sumIncome, sumIncomeByStatus, type IncomeGroup } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { IncomeAmount } from '../income/IncomeAmount';
import { MissingRateNote } from '../income/MissingRateNote';
import { SourceIcon } from '../income/SourceIcon';
import { APPROVAL_STATUS_APPEARANCE, Divider, FigureTile, SectionCard, Text } from '../ui';

const UNPAID_STATUSES = ['pending', 'disapproved'] as const;

/** Shows how the month's approved total adds up, with one line for each rate. */
export function MhvIncomeCard({ groups }: { groups: IncomeGroup[] }): ReactElement {
  const { t } = useTranslation(['income', 'common']);
  const { formatNumber, formatTaka } = useFormat();
  const totals = sumIncomeByStatus(groups);
  const approvedGroups = groups.filter(({ status }) => status === 'approved');
  return (
    <SectionCard title={t('breakdown')}>
      {approvedGroups.map((group) => (
        <GroupLine key={`${group.sourceType}:${group.amountBdt}`} group={group} />
      ))}
      {approvedGroups.length > 0 && <Divider />}
      <View className="flex-row items-center gap-3">
        <Text bold className="flex-1">
          {t('total.approved')}
        </Text>
        <Text variant="headline" tone="success">
          {formatTaka(totals.approved.amountBdt)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {UNPAID_STATUSES.map((status) => (
          <FigureTile
            key={status}
            {...APPROVAL_STATUS_APPEARANCE[status]}
            value={formatTaka(totals[status].amountBdt)}
            caption={`${t(`common:status.${status}`)} (${formatNumber(totals[status].entryCount)})`}
          />
        ))}
      </View>
      <MissingRateNote count={sumIncome(groups).missingRateCount} />
    </SectionCard>
  );
}

function GroupLine({ group }: { group: IncomeGroup }): ReactElement {
  const { t } = useTranslation('mhvs');
  const { formatTaka } = useFormat();
  const { sourceType, amountBdt, count } = group;
  const countText = t(`sourceCount.${sourceType}`, { count });
  return (
    <View className="flex-row items-center gap-2.5">
      <SourceIcon sourceType={sourceType} />
      <Text className="flex-1">
        {amountBdt === null ? countText : `${countText} × ${formatTaka(amountBdt)}`}
      </Text>
      <IncomeAmount amountBdt={amountBdt === null ? null : sumIncome([group]).amountBdt} />
    </View>
  );
}
