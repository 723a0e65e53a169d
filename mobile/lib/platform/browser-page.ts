import { Platform } from 'react-native';

export const IS_BROWSER = Platform.OS === 'web';

export function setPageMetadata(title: string, languageCode: string): void {
  if (!IS_BROWSER) return;
  document.title = title;
  document.documentElement.lang = languageCode;
}

/** Loads the app afresh at its first screen. */
export function reloadApp(): void {
  window.location.replace('/');
}
