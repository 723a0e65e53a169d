import type { UseQueryResult } from '@tanstack/react-query';

import { loadDirectory, type Directory } from '../services/store/directory';
import { useLocalQuery } from './useLocalQuery';

export function useDirectory(): UseQueryResult<Directory> {
  return useLocalQuery(['directory'], ({ database }) => loadDirectory(database));
}
