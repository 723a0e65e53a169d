import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../ui';

export function InactivePill(): ReactElement {
  const { t } = useTranslation('mhvs');
  return <StatusPill tone="neutral" icon="user-x" label={t('inactive')} className="self-start" />;
}
