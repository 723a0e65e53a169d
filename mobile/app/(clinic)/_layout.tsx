import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ClinicGate } from '../../components/shell/ClinicGate';
import { StackScreenLayout } from '../../components/shell/StackScreenLayout';
import { STACK_OPTIONS } from '../../components/shell/stack-options';
import { useSession } from '../../contexts/SessionContext';

export const unstable_settings = { anchor: '(tabs)' };

export default function ClinicLayout(): ReactElement | null {
  const { session } = useSession();
  if (!session) return null;
  return (
    <ClinicGate session={session}>
      <Stack
        screenOptions={STACK_OPTIONS}
        screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
      />
    </ClinicGate>
  );
}
