import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useSourceTitle } from '../../hooks/useSourceTitle';
import type { ChangeSummary } from '../../services/sync-status/change-summary';
import { useTimeStore } from '../../stores/time-store';
import { IconTile, ListRow } from '../ui';
import { getStatusAppearance } from './status-appearance';

interface ChangeRowProps {
  summary: ChangeSummary;
  /** The patient's name or the meeting's topic. */
  name?: string | null;
  onPress?: () => void;
  children?: ReactNode;
}

export function ChangeRow({
  summary,
  name = null,
  onPress,
  children,
}: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const time = useTimeStore(({ now }) => formatDayAndTime(summary.createdAt, now));
  const title = useSourceTitle({ ...summary, name });
  return (
    <ListRow
      leading={<IconTile {...getStatusAppearance(summary)} />}
      title={title}
      subtitle={`${t(`status.${summary.status}`)} · ${time}`}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
