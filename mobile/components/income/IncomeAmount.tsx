import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Text } from '../ui';

export function IncomeAmount({ amountBdt }: { amountBdt: number | null }): ReactElement {
  const { t } = useTranslation('income');
  const { formatTaka } = useFormat();
  if (amountBdt === null) {
    return (
      <Text variant="caption" bold tone="warning" className="text-right">
        {t('rateNotSet')}
      </Text>
    );
  }
  return <Text variant="heading">{formatTaka(amountBdt)}</Text>;
}
