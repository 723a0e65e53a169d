import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from '../../lib/theme/tokens';

// By default FlashList anchors to the first visible row, which would hide a row added above it.
const NO_SCROLL_ANCHOR = { disabled: true };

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
  hasRowGap = true,
  ...listProps
}: ScreenListProps<Row>): ReactElement {
  return (
    // Extends over the screen's side padding, so that card shadows are not clipped.
    <View className="-mx-4 flex-1">
      <FlashList
        {...listProps}
        tabIndex={0}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ItemSeparatorComponent={hasRowGap ? RowGap : undefined}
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
