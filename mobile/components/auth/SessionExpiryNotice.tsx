import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { countRemainingSessionDays, isSessionExpiringSoon } from '../../services/session';
import { useTimeStore } from '../../stores/time-store';
import { Banner } from '../ui';
import { RenewSessionSheet } from './RenewSessionSheet';

export function SessionExpiryNotice(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { session } = useClinicServices();
  const now = useTimeStore((state) => state.now);
  const [isRenewing, setIsRenewing] = useState(false);
  if (!isSessionExpiringSoon(session, now)) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="key"
        title={t('expiry.title', { count: countRemainingSessionDays(session, now) })}
        text={t('expiry.text')}
        onPress={() => setIsRenewing(true)}
      />
      <RenewSessionSheet visible={isRenewing} onClose={() => setIsRenewing(false)} />
    </>
  );
}
