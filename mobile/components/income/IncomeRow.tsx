import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { IncomeListItem } from '../../services/income/income-queries';
import type { SyncMarker } from '../../services/sync/sync-summary';
import { SyncMarkerPill } from '../sync/SyncMarkerPill';
import { ApprovalStatusPill, Text } from '../ui';
import { IncomeAmount } from './IncomeAmount';
import { SourceIcon } from './SourceIcon';

interface IncomeRowProps {
  entry: IncomeListItem;
  /** `sourceTitle` suits a screen that already names the MHV. */
  titleField: 'mhvName' | 'sourceTitle';
  marker?: SyncMarker;
}

export function IncomeRow({ entry, titleField, marker }: IncomeRowProps): ReactElement {
  const { t } = useTranslation(['income', 'decisions']);
  const { formatShortDate } = useFormat();
  const { sourceType, sourceId, disapprovalReason } = entry;
  const sourceLabel = t(`source.${sourceType}`);
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate({ pathname: `/${sourceType}/[id]`, params: { id: sourceId } })}
      className="flex-row gap-2.5 px-3.5 py-2.5 active:opacity-60"
    >
      <View className="pt-1.5">
        <SourceIcon sourceType={sourceType} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text bold numberOfLines={2} className="flex-1">
            {entry[titleField] ?? sourceLabel}
          </Text>
          <IncomeAmount amountBdt={entry.amountBdt} />
        </View>
        <View className="flex-row flex-wrap items-center justify-between">
          <Text variant="caption" tone="neutral">
            {`${sourceLabel} · ${formatShortDate(entry.date)}`}
          </Text>
          <ApprovalStatusPill status={entry.status} />
        </View>
        {disapprovalReason ? (
          <Text variant="caption">{t('decisions:givenReason', { reason: disapprovalReason })}</Text>
        ) : null}
        {marker && <SyncMarkerPill marker={marker} />}
      </View>
    </Pressable>
  );
}
