import { Platform } from 'react-native';

/** The server's address without a trailing slash. It is fixed when the app is built. */
export function getServerUrl(): string {
  const browserUrl = Platform.OS === 'web' ? process.env.EXPO_PUBLIC_WEB_API_URL : undefined;
  const serverUrl = browserUrl
    ? new URL(browserUrl, window.location.origin).href
    : process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built.');
  return serverUrl.replace(/\/+$/, '');
}
