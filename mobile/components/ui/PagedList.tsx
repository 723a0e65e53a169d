import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from '../../lib/theme/tokens';
import { QueryBoundary } from './QueryBoundary';

// By default FlashList anchors to the first visible row, which would hide a row added above it.
const NO_SCROLL_ANCHOR = { disabled: true };

interface PagedListProps<Row> extends Pick<
  FlashListProps<Row>,
  'renderItem' | 'keyExtractor' | 'refreshing' | 'onRefresh'
> {
  query: UseInfiniteQueryResult<Row[]>;
  empty: ReactElement | null;
  /** Scrolls with the rows. */
  header?: ReactElement | null;
  /** Pass false for rows that join into one card, such as ListCardItem. */
  hasRowGap?: boolean;
}

function RowGap(): ReactElement {
  return <View className="h-3" />;
}

/** The body of a `Screen` with `scroll={false}`. Change its `key` to return to the first row. */
export function PagedList<Row>({
  query,
  empty,
  header,
  hasRowGap = true,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryBoundary query={query}>
      {(rows) => (
        // Extends over the screen's side padding, so that card shadows are not clipped.
        <View className="-mx-4 flex-1">
          <FlashList
            {...listProps}
            data={rows}
            tabIndex={0}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            ItemSeparatorComponent={hasRowGap ? RowGap : undefined}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        </View>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
});
