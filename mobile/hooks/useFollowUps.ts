import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';

import { countFollowUps, listFollowUps, type FollowUp } from '../services/referrals/follow-ups';
import { useTimeStore } from '../stores/time-store';
import { useLocalQuery, usePagedLocalQuery } from './useLocalQuery';

const PREVIEW_PAGE = { offset: 0, limit: 2 };

interface FollowUpPreview {
  followUps: FollowUp[];
  totalCount: number;
}

/** A query key, because patients become due as time passes even when no record changes. */
function useEpochHour(): number {
  return useTimeStore((state) => millisecondsToHours(Date.parse(state.now)));
}

export function useFollowUps(): UseInfiniteQueryResult<FollowUp[]> {
  return usePagedLocalQuery(['follow-ups', useEpochHour()], listFollowUps);
}

export function useFollowUpPreview(): UseQueryResult<FollowUpPreview> {
  return useLocalQuery(
    ['follow-up-preview', useEpochHour()],
    async (context) => ({
      followUps: await listFollowUps(context, PREVIEW_PAGE),
      totalCount: await countFollowUps(context),
    }),
    { keepsPreviousData: true },
  );
}
