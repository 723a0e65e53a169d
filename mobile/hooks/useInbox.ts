import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useClinicServices } from '../contexts/ClinicServicesContext';
import { LOCAL_QUERY_KEY } from '../lib/query-client';
import {
  loadInboxPage,
  summarizeOpenReferrals,
  type InboxFilter,
  type InboxResults,
  type OpenReferralSummary,
} from '../services/referrals/inbox';
import { getNextOffset, PAGE_SIZE, useLocalQuery } from './useLocalQuery';

function mergePages({ pages }: InfiniteData<InboxResults>): InboxResults {
  return pages.reduce((merged, page) => ({ ...merged, rows: [...merged.rows, ...page.rows] }));
}

/** Rows and counts are one query, so that they always describe one filter and render together. */
export function useInbox(filter: InboxFilter): UseInfiniteQueryResult<InboxResults> {
  const { database } = useClinicServices().context;
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'inbox', filter],
    queryFn: ({ pageParam }) =>
      loadInboxPage(database, filter, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: ({ rows }, _pages, offset) => getNextOffset(rows, offset),
    select: mergePages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export function useOpenReferralSummary(): UseQueryResult<OpenReferralSummary | null> {
  return useLocalQuery(['open-referral-summary'], ({ database }) =>
    summarizeOpenReferrals(database),
  );
}
