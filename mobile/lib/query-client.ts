import { QueryClient } from '@tanstack/react-query';

/** The prefix of every query that reads the phone's database. */
export const LOCAL_QUERY_KEY = 'local';
export const SYNC_SUMMARY_QUERY_NAME = 'sync-summary';

export function createQueryClient(): QueryClient {
  // The default network mode would pause SQLite reads and writes while the phone is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function invalidateLocalQueries(
  queryClient: QueryClient,
  name?: string,
): Promise<void> {
  const queryKey = name ? [LOCAL_QUERY_KEY, name] : [LOCAL_QUERY_KEY];
  // A read that began before the write would otherwise finish and count as fresh.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
