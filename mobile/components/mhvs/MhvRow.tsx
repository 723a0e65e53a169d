import type { CalendarMonth, Mhv } from '@shanko/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar, CallButton, ListRow } from '../ui';

interface MhvRowProps {
  mhv: Mhv;
  subtitle: string;
  /** The month on which the profile opens. Defaults to the current one. */
  month?: CalendarMonth;
}

export function MhvRow({ mhv, subtitle, month }: MhvRowProps): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={mhv.name} tone="escalated" />}
      title={mhv.name}
      subtitle={subtitle}
      onPress={() => router.navigate({ pathname: '/mhv/[id]', params: { id: mhv.id, month } })}
      control={<CallButton name={mhv.name} phone={mhv.phone} />}
    />
  );
}
