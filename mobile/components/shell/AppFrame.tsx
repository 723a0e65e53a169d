import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppResources } from '../../hooks/useAppResources';
import { paperTheme } from '../../lib/theme/paper-theme';
import { colors } from '../../lib/theme/tokens';
import { ToastHost } from '../ui/ToastHost';

/**
 * Sheets and dialogs render at the PaperProvider in here, so a context that their content reads
 * must be provided above this component.
 */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const isReady = useAppResources();
  if (!isReady) return null;

  return (
    <View className="flex-1 items-center bg-border">
      <StatusBar style="dark" />
      {/* Edge-to-edge Android does not resize the window for the keyboard. Padding the root lifts
          every screen and sheet, and the provider inside it then measures no bottom inset. */}
      <KeyboardAvoidingView testID="app-frame" role="main" behavior="padding" style={styles.column}>
        <SafeAreaProvider>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          <ToastHost />
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: 480,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
