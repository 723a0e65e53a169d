import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontFamilies } from '../lib/theme/tokens';
import { restoreLanguage } from '../stores/language-store';

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the saved language behind the splash screen. Returns true when done. */
export function useAppResources(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    [fontFamilies.regular]: NotoSansBengali_400Regular,
    [fontFamilies.bold]: NotoSansBengali_600SemiBold,
    ...Feather.font,
  });
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);
  // After a font error the app still opens, in the system font.
  const isReady = isLanguageRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreLanguage().then(() => setIsLanguageRestored(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
