import { getReferralNumber } from '@shanko/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SlipActions } from '../../../../components/slip/SlipActions';
import { SlipView } from '../../../../components/slip/SlipView';
import { EmptyState, QueryBoundary, Screen, ScreenHeader } from '../../../../components/ui';
import { useSlip } from '../../../../hooks/useSlip';

export default function SlipScreen(): ReactElement {
  const { t } = useTranslation('slip');
  const { id } = useLocalSearchParams<{ id: string }>();
  const slipQuery = useSlip(id);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={t('number', { number: getReferralNumber(id) })}
        />
      }
      footer={slipQuery.data && <SlipActions slip={slipQuery.data} />}
    >
      <QueryBoundary query={slipQuery}>
        {(slip) =>
          slip ? (
            <SlipView slip={slip} />
          ) : (
            <EmptyState icon="file-text" title={t('empty.title')} text={t('empty.text')} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
