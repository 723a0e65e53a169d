import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeChange } from '../../services/sync-status/change-summary';
import type { SourceEntry } from '../../services/sync-status/sync-status';
import { openSource } from '../sync/navigation';
import { Text } from '../ui';
import { ChangeRow } from './ChangeRow';

function findDelayCause({
  status,
  attempts,
}: SourceEntry): 'flagged' | 'blocked' | 'retrying' | null {
  if (status === 'flagged' || status === 'blocked') return status;
  return attempts > 0 ? 'retrying' : null;
}

export function WaitingRow({ entry }: { entry: SourceEntry }): ReactElement {
  const { t } = useTranslation('syncStatus');
  const { change, source, attempts } = entry;
  const delayCause = findDelayCause(entry);
  return (
    <ChangeRow
      summary={summarizeChange(change)}
      name={source.name}
      onPress={source.name ? () => openSource(source) : undefined}
    >
      {delayCause && (
        <Text variant="caption" tone={delayCause === 'flagged' ? 'danger' : 'warning'}>
          {t(`waiting.${delayCause}`, { attempts })}
        </Text>
      )}
    </ChangeRow>
  );
}
