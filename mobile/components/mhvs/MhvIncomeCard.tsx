import {
  sumIncome,
  sumIncomeByStatus,
  type ApprovalStatus,
  type IncomeGroup,
  type IncomeTotal,
} from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { IncomeAmount } from '../income/IncomeAmount';
import { MissingRateNote } from '../income/MissingRateNote';
import { SourceIcon } from '../income/SourceIcon';
import { SectionCard } from '../referral-detail/SectionCard';
import { APPROVAL_STATUS_APPEARANCE, Divider, Icon, Text, TINT_CLASSES } from '../ui';

/** Shows how the month's approved total adds up, with one line for each rate. */
export function MhvIncomeCard({ groups }: { groups: IncomeGroup[] }): ReactElement {
  const { t } = useTranslation('income');
  const { formatTaka } = useFormat();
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
      <View className="flex-row gap-2">
        <TotalTile status="pending" total={totals.pending} />
        <TotalTile status="disapproved" total={totals.disapproved} />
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

function TotalTile({
  status,
  total,
}: {
  status: ApprovalStatus;
  total: IncomeTotal;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTaka } = useFormat();
  const { tone, icon } = APPROVAL_STATUS_APPEARANCE[status];
  return (
    <View className={`shrink grow rounded-field px-2.5 py-2 ${TINT_CLASSES[tone]}`}>
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={13} tone={tone} />
        <Text variant="caption" tone={tone} className="shrink">
          {`${t(`status.${status}`)} (${formatNumber(total.entryCount)})`}
        </Text>
      </View>
      <Text variant="heading" tone={tone}>
        {formatTaka(total.amountBdt)}
      </Text>
    </View>
  );
}
