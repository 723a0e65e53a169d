import type { Vitals } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { convertToFahrenheit } from '../../lib/format';
import { FigureTile, Text } from '../ui';

const NOT_MEASURED = '–';

function isMeasured(value: number | null | undefined): value is number {
  return typeof value === 'number';
}

export function VitalsTiles({ vitals }: { vitals: Vitals }): ReactElement {
  const { t } = useTranslation('referral');
  const { formatNumber } = useFormat();
  const { tempC, bpSys, bpDia, pulse } = vitals;
  const pressures = [bpSys, bpDia];

  if (!Object.values(vitals).some(isMeasured)) {
    return (
      <Text variant="caption" tone="neutral">
        {t('vitals.none')}
      </Text>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isMeasured(tempC) && (
        <FigureTile
          value={t('vitals.celsius', { degrees: formatNumber(tempC, 1) })}
          caption={t('vitals.fahrenheit', { degrees: formatNumber(convertToFahrenheit(tempC), 1) })}
        />
      )}
      {pressures.some(isMeasured) && (
        <FigureTile
          value={pressures
            .map((pressure) => (isMeasured(pressure) ? formatNumber(pressure) : NOT_MEASURED))
            .join('/')}
          caption={t('vitals.bloodPressure')}
        />
      )}
      {isMeasured(pulse) && <FigureTile value={formatNumber(pulse)} caption={t('vitals.pulse')} />}
    </View>
  );
}
