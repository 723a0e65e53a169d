import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult, 'isError' | 'refetch'> & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  // Data is checked first, so that a failed refetch does not unmount an open form.
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  return skeleton;
}
