import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { IncomeListItem } from '../../services/income/income-queries';
import type { SyncMarker } from '../../services/sync/sync-summary';
import { SyncMarkerPill } from '../sync/SyncMarkerPill';
import { ApprovalStatusPill, ListRow, Text } from '../ui';
import { IncomeAmount } from './IncomeAmount';
import { SourceIcon } from './SourceIcon';

interface IncomeRowProps {
  entry: IncomeListItem;
  /** `sourceTitle` suits a screen that already names the MHV. */
  titleField: 'mhvName' | 'sourceTitle';
  marker?: SyncMarker;
}

export function IncomeRow({ entry, titleField, marker }: IncomeRowProps): ReactElement {
  const { t } = useTranslation('income');
  const { formatShortDate } = useFormat();
  const { sourceType, sourceId, disapprovalReason } = entry;
  const sourceLabel = t(`source.${sourceType}`);
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate({ pathname: `/${sourceType}/[id]`, params: { id: sourceId } })}
      className="active:opacity-60"
    >
      <ListRow
        leading={<SourceIcon sourceType={sourceType} />}
        title={entry[titleField] ?? sourceLabel}
        subtitle={`${sourceLabel} · ${formatShortDate(entry.date)}`}
        trailing={
          <>
            <IncomeAmount amountBdt={entry.amountBdt} />
            <ApprovalStatusPill status={entry.status} />
          </>
        }
      />
      {disapprovalReason || marker ? (
        <View className="-mt-1 gap-1 px-3.5 pb-2.5">
          {disapprovalReason ? (
            <Text variant="caption">{t('reason', { reason: disapprovalReason })}</Text>
          ) : null}
          {marker && <SyncMarkerPill marker={marker} />}
        </View>
      ) : null}
    </Pressable>
  );
}
