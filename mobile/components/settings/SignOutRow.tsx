import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { ConfirmDialog, IconTile, ListRow, Notice } from '../ui';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useMutation({ mutationFn: useSession().signOut });
  const unsentCount = useSyncSummary().data?.unsentCount ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="log-out" tone="danger" />}
        title={t('signOut.action')}
        titleTone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('signOut.title')}
        text={t('signOut.text')}
        confirmLabel={t('signOut.action')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate('requested')}
        onCancel={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            title={t('signOut.unsent', { count: unsentCount })}
            text={t('signOut.unsentText')}
          />
        )}
        {signOut.isError && <Notice tone="danger" text={t('signOut.failed')} />}
      </ConfirmDialog>
    </>
  );
}
