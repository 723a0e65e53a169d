import type { Urgency } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../ui';

const APPEARANCE = {
  routine: { tone: 'neutral' },
  urgent: { tone: 'danger', icon: 'alert-triangle' },
  emergency: { tone: 'danger', icon: 'alert-octagon' },
} as const;

interface UrgencyPillProps {
  urgency: Urgency | 'emergency';
  className?: string;
}

export function UrgencyPill({ urgency, className }: UrgencyPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill {...APPEARANCE[urgency]} label={t(`urgency.${urgency}`)} className={className} />
  );
}
