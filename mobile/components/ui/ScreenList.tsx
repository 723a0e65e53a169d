import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from '../../lib/theme/tokens';

// By default FlashList anchors to the first visible row, which would hide a row added above it.
const NO_SCROLL_ANCHOR = { disabled: true };
// About one card beyond each edge. Every row within it renders again when a filter changes.
const DRAW_DISTANCE = 150;

export interface ScreenListProps<Row> extends Pick<
  FlashListProps<Row>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'onEndReached'
  | 'refreshing'
  | 'onRefresh'
> {
  empty?: ReactElement | null;
  /** Scrolls with the rows. */
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** The list returns to its first row when this changes. */
  filterKey?: string;
  /** Pass false for rows that join into one card, such as ListCardItem. */
  hasRowGap?: boolean;
}

function RowGap(): ReactElement {
  return <View className="h-3" />;
}

/** The body of a `Screen` with `scroll={false}`. */
export function ScreenList<Row>({
  empty,
  header,
  footer,
  filterKey,
  hasRowGap = true,
  ...listProps
}: ScreenListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    // Extends over the screen's side padding, so that card shadows are not clipped.
    <View className="-mx-4 flex-1">
      <FlashList
        {...listProps}
        ref={listRef}
        tabIndex={0}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
        ItemSeparatorComponent={hasRowGap ? RowGap : undefined}
        drawDistance={DRAW_DISTANCE}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
});
