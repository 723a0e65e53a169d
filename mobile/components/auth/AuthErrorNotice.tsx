import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorCode, NetworkError } from '../../lib/http/errors';
import { IS_BROWSER } from '../../lib/platform/browser-page';
import { Notice } from '../ui';

const EXPLAINED_CODES = [
  'invalid_credentials',
  'invalid_code',
  'rate_limited',
  'forbidden',
  'channel_unavailable',
] as const;

type AuthErrorKind =
  (typeof EXPLAINED_CODES)[number] | 'network' | 'server' | 'storage' | 'other_tab';

function getAuthErrorKind(error: Error): AuthErrorKind {
  if (error instanceof NetworkError) return 'network';
  if (error instanceof ApiError) {
    return EXPLAINED_CODES.find((code) => hasErrorCode(error, code)) ?? 'server';
  }
  return IS_BROWSER ? 'other_tab' : 'storage';
}

interface AuthErrorNoticeProps {
  error: Error | null;
  /** Replaces the general advice for these kinds of error. */
  texts?: Partial<Record<AuthErrorKind, string>>;
}

export function AuthErrorNotice({ error, texts }: AuthErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation('auth');
  if (!error) return null;
  const kind = getAuthErrorKind(error);
  return (
    <Notice
      tone="danger"
      icon={kind === 'network' ? 'wifi-off' : undefined}
      title={t(`error.${kind}.title`)}
      text={texts?.[kind] ?? t(`error.${kind}.text`)}
    />
  );
}
