import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryBoundary } from './QueryBoundary';
import { ScreenList, type ScreenListProps } from './ScreenList';

interface PagedListProps<Row> extends Omit<ScreenListProps<Row>, 'data' | 'onEndReached'> {
  query: UseInfiniteQueryResult<Row[]>;
}

/** A ScreenList that loads the next page of `query` near its end. */
export function PagedList<Row>({ query, ...listProps }: PagedListProps<Row>): ReactElement {
  const { hasNextPage, fetchNextPage } = query;

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryBoundary query={query}>
      {(rows) => <ScreenList {...listProps} data={rows} onEndReached={loadNextPage} />}
    </QueryBoundary>
  );
}
