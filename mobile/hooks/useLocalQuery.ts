import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useClinicServices } from '../contexts/ClinicServicesContext';
import { LOCAL_QUERY_KEY } from '../lib/query-client';
import type { ClinicContext } from '../services/dependencies';
import type { Page } from '../services/store/page';

export const PAGE_SIZE = 30;

/** The query's name, followed by every value that its read function depends on. */
type LocalQueryKey = [name: string, ...parameters: unknown[]];

interface LocalQueryOptions {
  /** Keeps the previous result on screen while a changed filter loads. */
  keepsPreviousData?: boolean;
}

// Every write and pull invalidates these queries. Only the focused screen reads again at once;
// the others do so when they regain focus.

export function useLocalQuery<T>(
  key: LocalQueryKey,
  read: (context: ClinicContext) => Promise<T>,
  { keepsPreviousData = false }: LocalQueryOptions = {},
): UseQueryResult<T> {
  const { context } = useClinicServices();
  return useQuery<T>({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => read(context),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
  });
}

export function getNextOffset(pageRows: unknown[], offset: number): number | null {
  return pageRows.length < PAGE_SIZE ? null : offset + PAGE_SIZE;
}

function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
  return pages.flat();
}

/** `data` holds the rows of all loaded pages. */
export function usePagedLocalQuery<Row>(
  key: LocalQueryKey,
  readPage: (context: ClinicContext, page: Page) => Promise<Row[]>,
): UseInfiniteQueryResult<Row[]> {
  const { context } = useClinicServices();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(context, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) => getNextOffset(rows, offset),
    select: flattenPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
