import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSlipExport } from '../../hooks/useSlipExport';
import { CAN_SHARE_PDF } from '../../lib/platform/print';
import type { Slip } from '../../services/slip/slip-content';
import { Button, Notice } from '../ui';

export function SlipActions({ slip }: { slip: Slip }): ReactElement {
  const { t } = useTranslation('slip');
  const { startExport, runningMethod, failedMethod } = useSlipExport(slip);
  return (
    <>
      {failedMethod && (
        <Notice tone="danger" title={t(`failed.${failedMethod}`)} text={t('failed.text')} />
      )}
      <View className="flex-row gap-2.5">
        <Button
          variant={CAN_SHARE_PDF ? 'outline' : 'primary'}
          icon="printer"
          label={t(CAN_SHARE_PDF ? 'print' : 'printOrSave')}
          loading={runningMethod === 'print'}
          onPress={() => startExport('print')}
          className="flex-1"
        />
        {CAN_SHARE_PDF && (
          <Button
            icon="share-2"
            label={t('share')}
            loading={runningMethod === 'share'}
            onPress={() => startExport('share')}
            className="flex-1"
          />
        )}
      </View>
    </>
  );
}
