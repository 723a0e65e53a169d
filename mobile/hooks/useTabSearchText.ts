import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/**
 * Search text that survives opening a result but is cleared on leaving for another tab, so that
 * a forgotten search cannot hide the records that Home counts.
 */
export function useTabSearchText(): [text: string, setText: (text: string) => void] {
  const navigation = useNavigation();
  const [text, setText] = useState('');

  useEffect(
    () =>
      navigation.addListener('blur', ({ target }) => {
        const tabState = navigation.getState();
        if (tabState?.routes[tabState.index]?.key !== target) setText('');
      }),
    [navigation],
  );

  return [text, setText];
}
