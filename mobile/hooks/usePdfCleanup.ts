import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { deleteExpiredPdfs } from '../lib/platform/print';

/** Runs at startup and every minute, so a failed deletion is tried again. Mount it once. */
export function usePdfCleanup(): void {
  useQuery({
    queryKey: ['pdf-cleanup'],
    queryFn() {
      deleteExpiredPdfs();
      return null;
    },
    refetchInterval: millisecondsInMinute,
  });
}
