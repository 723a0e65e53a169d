import { getReferralNumber } from '@shanko/domain';
import { useTranslation } from 'react-i18next';

import type { NamedSource } from '../services/sync-status/sync-status';

/** A referral without a `name` is titled by its number. */
export function useSourceTitle({ sourceType, sourceId, name }: NamedSource): string {
  const { t } = useTranslation('syncStatus');
  if (sourceType === 'referral') {
    return name ?? t('source.referral', { number: getReferralNumber(sourceId) });
  }
  return name ? t('source.namedMeeting', { name }) : t('source.meeting');
}
