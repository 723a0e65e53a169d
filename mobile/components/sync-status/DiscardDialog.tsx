import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { summarizeChange } from '../../services/sync-status/change-summary';
import type { SourceEntry } from '../../services/sync-status/sync-status';
import { ConfirmDialog } from '../ui';
import { ChangeRow } from './ChangeRow';

interface DiscardDialogProps {
  entry: SourceEntry;
  onDiscard: (entry: SourceEntry) => void;
  onClose: () => void;
}

export function DiscardDialog({ entry, onDiscard, onClose }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation('syncStatus');

  function handleConfirm(): void {
    onClose();
    onDiscard(entry);
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('refused.discardTitle')}
      text={t('refused.discardText')}
      confirmLabel={t('refused.discard')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <View className="rounded-tile border border-border">
        <ChangeRow summary={summarizeChange(entry.change)} name={entry.source.name} />
      </View>
    </ConfirmDialog>
  );
}
