import { SESSION_DURATION_DAYS } from '@shanko/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { useSignedOutChanges } from '../../hooks/useSignedOutChanges';
import { Notice } from '../ui';

/** Says why the last session ended, and that its unsent changes are kept. */
export function SignedOutNotice(): ReactElement | null {
  const { t } = useTranslation(['auth', 'sync']);
  const reason = useSession().lastSignOut?.reason;
  const count = useSignedOutChanges().data?.length ?? 0;
  if (!reason || (reason === 'requested' && count === 0)) return null;

  const title = t(`signedOut.${reason}.title`, { days: SESSION_DURATION_DAYS });
  const advice = t(`signedOut.${reason}.text`);
  if (count === 0) return <Notice tone="warning" icon="log-out" title={title} text={advice} />;
  return (
    <Notice
      tone="warning"
      icon="log-out"
      title={title}
      text={`${advice} ${t('signedOut.unsent', { count })}`}
      action={{ label: t('sync:openStatus'), onPress: () => router.navigate('/unsent-changes') }}
    />
  );
}
