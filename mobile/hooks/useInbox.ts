import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import {
  countInboxRows,
  listInboxRows,
  summarizeOpenReferrals,
  type InboxCounts,
  type InboxFilter,
  type InboxRow,
  type OpenReferralSummary,
} from '../services/referrals/inbox';
import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';

export function useInboxRows(filter: InboxFilter): UseInfiniteQueryResult<InboxRow[]> {
  return usePagedLocalQuery(['inbox-rows', filter], ({ database }, page) =>
    listInboxRows(database, filter, page),
  );
}

export function useInboxCounts(searchText: string): UseQueryResult<InboxCounts | null> {
  return useLocalQuery(
    ['inbox-counts', searchText],
    ({ database }) => countInboxRows(database, searchText),
    { keepsPreviousData: true },
  );
}

export function useOpenReferralSummary(): UseQueryResult<OpenReferralSummary | null> {
  return useLocalQuery(['open-referral-summary'], ({ database }) =>
    summarizeOpenReferrals(database),
  );
}
