import '../global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppFrame } from '../components/shell/AppFrame';
import { SessionGate } from '../components/shell/SessionGate';
import { usePageMetadata } from '../hooks/usePageMetadata';
import { createQueryClient } from '../lib/query-client';

export { RecoveryScreen as ErrorBoundary } from '../components/shell/RecoveryScreen';

const queryClient = createQueryClient();

export default function RootLayout(): ReactElement {
  usePageMetadata();
  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame>
        <SessionGate />
      </AppFrame>
    </QueryClientProvider>
  );
}
