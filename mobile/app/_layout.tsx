import '../global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppFrame } from '../components/shell/AppFrame';
import { SessionGate } from '../components/shell/SessionGate';
import { createQueryClient } from '../lib/query-client';

const queryClient = createQueryClient();

export default function RootLayout(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame>
        <SessionGate />
      </AppFrame>
    </QueryClientProvider>
  );
}
