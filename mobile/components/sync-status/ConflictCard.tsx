import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conflict } from '../../services/sync-status/sync-status';
import { openEscalateForm } from '../referrals/open-referral';
import { Button, DetailField, StatusPill, Text } from '../ui';
import { ConflictComparison } from './ConflictComparison';
import { SourceCard } from './SourceCard';
import { TypedFields } from './TypedFields';

interface ConflictCardProps {
  conflict: Conflict;
  onMarkReviewed: () => void;
}

export function ConflictCard({ conflict, onMarkReviewed }: ConflictCardProps): ReactElement {
  const { t } = useTranslation('syncStatus');
  const { source, entries, serverAction, isWindowMissed, canEscalateAgain } = conflict;
  const cause = isWindowMissed ? 'windowMissed' : 'superseded';
  const hasCareRecord = entries.some(({ change }) => change.op === 'create');

  return (
    <SourceCard
      source={source}
      pill={<StatusPill tone="danger" icon="alert-circle" label={t(`conflict.${cause}.label`)} />}
      action={<Button variant="link" label={t('conflict.markReviewed')} onPress={onMarkReviewed} />}
    >
      <ConflictComparison conflict={conflict} />
      <Text>{t(`conflict.${cause}.text`)}</Text>
      <DetailField label={t('conflict.serverReason')} value={serverAction.reason} />
      {entries.map(({ change }) => (
        <TypedFields key={change.id} change={change} />
      ))}
      {hasCareRecord && (
        <Text variant="caption" tone="neutral">
          {t('conflict.careKept')}
        </Text>
      )}
      {canEscalateAgain && (
        <Button
          variant="outline"
          icon="arrow-up-right"
          label={t('conflict.escalateAgain')}
          onPress={() => openEscalateForm(source.sourceId)}
        />
      )}
    </SourceCard>
  );
}
