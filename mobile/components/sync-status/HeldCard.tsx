import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SourceGroup } from '../../services/sync-status/sync-status';
import type { OutboxEntry } from '../../services/sync/outbox';
import { Button, StatusPill } from '../ui';
import { ChangeDetails } from './ChangeDetails';
import { SourceCard } from './SourceCard';

interface HeldCardProps {
  group: SourceGroup<OutboxEntry>;
  onSend: () => void;
}

export function HeldCard({ group, onSend }: HeldCardProps): ReactElement {
  const { t } = useTranslation('syncStatus');
  return (
    <SourceCard
      source={group.source}
      pill={<StatusPill tone="warning" icon="pause-circle" label={t('held.label')} />}
      action={<Button variant="link" icon="send" label={t('held.send')} onPress={onSend} />}
    >
      {group.entries.map((entry) => (
        <ChangeDetails key={entry.change.id} entry={entry} />
      ))}
    </SourceCard>
  );
}
