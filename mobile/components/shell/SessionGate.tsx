import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionProvider, STARTUP_QUERY, useSession } from '../../contexts/SessionContext';
import { usePdfCleanup } from '../../hooks/usePdfCleanup';
import { QueryBoundary } from '../ui';

function SessionStack(): ReactElement {
  const { session } = useSession();
  usePdfCleanup();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={session !== null}>
        <Stack.Screen name="(clinic)" />
      </Stack.Protected>
      <Stack.Protected guard={session === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

/** Loads the cached session, then shows the clinic's screens or the sign-in screens. */
export function SessionGate(): ReactElement {
  const startupQuery = useQuery(STARTUP_QUERY);
  return (
    <QueryBoundary query={startupQuery} skeleton={null}>
      {(startup) => (
        <SessionProvider startup={startup}>
          <SessionStack />
        </SessionProvider>
      )}
    </QueryBoundary>
  );
}
