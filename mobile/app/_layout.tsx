import '../global.css';

import { QueryClientProvider, usePrefetchQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { AppFrame } from '../components/shell/AppFrame';
import { SessionGate } from '../components/shell/SessionGate';
import { STARTUP_QUERY } from '../contexts/SessionContext';
import { usePageMetadata } from '../hooks/usePageMetadata';
import { createQueryClient } from '../lib/query-client';

export { RecoveryScreen as ErrorBoundary } from '../components/shell/RecoveryScreen';

export default function RootLayout(): ReactElement {
  // In state, so that a remount after a render error reads the stored session again.
  const [queryClient] = useState(createQueryClient);
  usePrefetchQuery(STARTUP_QUERY, queryClient);
  usePageMetadata();
  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame>
        <SessionGate />
      </AppFrame>
    </QueryClientProvider>
  );
}
