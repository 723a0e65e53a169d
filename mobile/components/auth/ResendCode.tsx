import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/useCountdown';
import { useRequestCode } from '../../hooks/usePasswordReset';
import { showToast } from '../../lib/toast';
import { Button, Text } from '../ui';
import { AuthErrorNotice } from './AuthErrorNotice';

// A new code voids the previous one, which may still be on its way.
const RESEND_DELAY_SECONDS = 60;

export function ResendCode({ identifier }: { identifier: string }): ReactElement {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  function handleSent(): void {
    restart();
    showToast({ tone: 'primary', title: t('resend.sent'), text: t('resend.useNewest') });
  }

  return (
    <>
      {remainingSeconds > 0 ? (
        <Text tone="neutral" className="min-h-12 py-3 text-center">
          {t('resend.countdown', { count: remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="link"
          label={t('resend.submit')}
          loading={requestCode.isPending}
          onPress={() => requestCode.mutate({ identifier }, { onSuccess: handleSent })}
        />
      )}
      <AuthErrorNotice error={requestCode.error} texts={{ rate_limited: t('requestCode.limit') }} />
      <Text variant="caption" tone="neutral" className="px-2 text-center">
        {t('resend.help')}
      </Text>
    </>
  );
}
