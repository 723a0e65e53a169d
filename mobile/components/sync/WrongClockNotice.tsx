import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeStore } from '../../stores/time-store';
import { Notice } from '../ui';

export function WrongClockNotice(): ReactElement | null {
  const { t } = useTranslation('sync');
  const isDeviceClockWrong = useTimeStore((state) => state.isDeviceClockWrong);
  return isDeviceClockWrong ? <Notice tone="warning" icon="clock" text={t('wrongClock')} /> : null;
}
