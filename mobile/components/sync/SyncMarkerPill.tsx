import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncMarker } from '../../services/sync/sync-summary';
import { StatusPill } from '../ui';

const MARKER_STYLES = {
  unsent: { tone: 'neutral', icon: 'smartphone' },
  review: { tone: 'danger', icon: 'alert-circle' },
} as const;

/** For list rows. The list reads the markers once, from `useSyncSummary`. */
export function SyncMarkerPill({ marker }: { marker: SyncMarker }): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <StatusPill
      {...MARKER_STYLES[marker]}
      label={t(`marker.${marker}`)}
      className="mt-1 self-start"
    />
  );
}
