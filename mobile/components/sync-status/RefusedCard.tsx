import type { RefusalCode } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SourceEntry } from '../../services/sync-status/sync-status';
import { Button, StatusPill, Text } from '../ui';
import { ChangeDetails } from './ChangeDetails';
import { SourceCard } from './SourceCard';

// A newer server can refuse with a code that is not in this list.
const EXPLAINED_CODES: RefusalCode[] = [
  'invalid_change',
  'illegal_transition',
  'not_yet',
  'unknown_author',
  'duplicate_record',
  'meeting_has_no_attendees',
  'meeting_in_future',
];

interface RefusedCardProps {
  entry: SourceEntry;
  onRetry: () => void;
  onDiscard: () => void;
}

export function RefusedCard({ entry, onRetry, onDiscard }: RefusedCardProps): ReactElement {
  const { t } = useTranslation('syncStatus');
  const code = EXPLAINED_CODES.find((explainedCode) => explainedCode === entry.error) ?? 'unknown';
  return (
    <SourceCard
      source={entry.source}
      pill={<StatusPill tone="danger" icon="slash" label={t('refused.label')} />}
      action={<Button variant="dangerLink" label={t('refused.discard')} onPress={onDiscard} />}
    >
      <ChangeDetails entry={entry} />
      <Text>{t(`refused.cause.${code}`)}</Text>
      <Button variant="outline" icon="rotate-cw" label={t('refused.retry')} onPress={onRetry} />
    </SourceCard>
  );
}
