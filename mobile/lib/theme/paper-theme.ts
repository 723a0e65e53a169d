import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, fontFamilies, toneColors } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  // Letter spacing breaks the headstroke that joins Bangla letters.
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: toneColors.primary.solid,
    primaryContainer: toneColors.primary.tint,
    error: toneColors.danger.solid,
    errorContainer: toneColors.danger.tint,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.border,
    onSurface: colors.foreground,
    onSurfaceVariant: toneColors.neutral.solid,
    outline: colors.border,
    outlineVariant: colors.border,
    backdrop: colors.backdrop,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.card },
  },
};
