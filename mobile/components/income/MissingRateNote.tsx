import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../ui';

/** Says that the totals beside it leave out `count` entries. */
export function MissingRateNote({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation('income');
  if (count === 0) return null;
  return (
    <Text variant="caption" tone="warning">
      {t('missingRates', { count })}
    </Text>
  );
}
