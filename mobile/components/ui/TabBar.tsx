import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// The largest scale at which five labels fit across a 320 dp screen.
const MAX_LABEL_SCALE = 1.15;

interface TabBarProps extends BottomTabBarProps {
  /** By route name. A tab's label is its screen's `title` option. */
  icons: Record<string, IconName>;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: TabBarProps): ReactElement | null {
  const isKeyboardVisible = useKeyboardVisible();
  if (isKeyboardVisible) return null;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'primary' : 'neutral';
        const icon = icons[route.name];

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            className="grow items-center pb-1.5 pt-2 active:opacity-60"
          >
            <View
              className={`h-8 w-12 items-center justify-center rounded-2xl ${isSelected ? 'bg-primary-tint' : 'bg-card'}`}
            >
              {icon && <Icon name={icon} size={21} tone={tone} />}
            </View>
            <Text variant="small" bold tone={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {descriptors[route.key]?.options.title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
