import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeChange } from '../../services/sync-status/change-summary';
import type { SourceEntry } from '../../services/sync-status/sync-status';
import { openSource } from '../sync/navigation';
import { Text } from '../ui';
import { ChangeRow } from './ChangeRow';

export function WaitingRow({ entry }: { entry: SourceEntry }): ReactElement {
  const { t } = useTranslation('syncStatus');
  const { change, source, status, attempts } = entry;
  return (
    <ChangeRow
      summary={summarizeChange(change)}
      name={source.name}
      onPress={source.name ? () => openSource(source) : undefined}
    >
      {(status === 'flagged' || status === 'blocked') && (
        <Text variant="caption" tone={status === 'flagged' ? 'danger' : 'warning'}>
          {t(`waiting.${status}`, { attempts })}
        </Text>
      )}
    </ChangeRow>
  );
}
