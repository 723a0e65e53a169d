import { MAX_SHORT_TEXT_LENGTH, type Diagnosis } from '@shanko/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useClinicServices } from '../contexts/ClinicServicesContext';

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;
const MAX_RESULTS = 5;

interface DiagnosisSearch {
  status: 'idle' | 'searching' | 'found' | 'noMatch' | 'failed';
  results: Diagnosis[];
}

function isSearchable(query: string): boolean {
  return query.length >= MIN_QUERY_LENGTH && query.length <= MAX_SHORT_TEXT_LENGTH;
}

/** Searches ICD-11 when typing pauses. Pass an empty `query` to stop. */
export function useDiagnosisSearch(query: string): DiagnosisSearch {
  const { api, token } = useClinicServices().context;
  const [debouncedQuery, setDebouncedQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const search = useQuery<Diagnosis[]>({
    queryKey: ['diagnoses', debouncedQuery],
    queryFn: () => (isSearchable(debouncedQuery) ? api.searchDiagnoses(token, debouncedQuery) : []),
    placeholderData: keepPreviousData,
  });

  if (!isSearchable(query)) return { status: 'idle', results: [] };
  if (search.isError) return { status: 'failed', results: [] };
  const results = search.data?.slice(0, MAX_RESULTS) ?? [];
  if (search.isFetching || query !== debouncedQuery) return { status: 'searching', results };
  return { status: results.length > 0 ? 'found' : 'noMatch', results };
}
