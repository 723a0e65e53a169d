import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/**
 * A browser hides a covered screen with `display: none`. FlashList would then measure every row as
 * 0 high and render the whole list, and the navigator's `freezeOnBlur` has no web side.
 */
export function StackScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const isFocused = useIsFocused();
  return Platform.OS === 'web' ? <Freeze freeze={!isFocused}>{children}</Freeze> : children;
}
