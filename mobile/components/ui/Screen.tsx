import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Fixed above the body. */
  header?: ReactNode;
  /** The bottom action bar. AppFrame keeps it above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the body is a list that scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header ? <View className="gap-3 px-4 py-3">{header}</View> : null}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          contentContainerClassName="grow gap-3 px-4 pb-6"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1 px-4">{children}</View>
      )}
      {footer ? (
        <View className="gap-2.5 border-t border-border bg-card px-4 py-3">{footer}</View>
      ) : null}
      {!isAboveTabBar && (
        <View className={footer ? 'bg-card' : 'bg-page'} style={{ height: insets.bottom }} />
      )}
    </View>
  );
}
