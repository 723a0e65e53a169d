import type { Mhv } from '@shanko/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, CallButton, ListCard, ListRow } from '../ui';

export function MhvCard({ mhv }: { mhv: Mhv }): ReactElement {
  const { t } = useTranslation('referral');
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={mhv.name} tone="escalated" />}
        title={mhv.name}
        subtitle={t('referringMhv')}
        onPress={() => router.navigate({ pathname: '/mhv/[id]', params: { id: mhv.id } })}
        control={<CallButton name={mhv.name} phone={mhv.phone} />}
      />
    </ListCard>
  );
}
