import '../global.css';

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppFrame } from '../components/shell/AppFrame';

export default function RootLayout(): ReactElement {
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
    </AppFrame>
  );
}
