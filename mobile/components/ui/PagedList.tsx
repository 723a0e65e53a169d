import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryBoundary } from './QueryBoundary';
import { ScreenList, type ScreenListProps } from './ScreenList';

interface PagedListProps<Row> extends Omit<ScreenListProps<Row>, 'data' | 'onEndReached'> {
  query: UseInfiniteQueryResult<Row[]>;
}

/** The body of a `Screen` with `scroll={false}`. Change its `key` to return to the first row. */
export function PagedList<Row>({ query, ...listProps }: PagedListProps<Row>): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryBoundary query={query}>
      {(rows) => <ScreenList {...listProps} data={rows} onEndReached={loadNextPage} />}
    </QueryBoundary>
  );
}
