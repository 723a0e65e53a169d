import { networkInterfaces } from 'node:os';

export const API_PORT = 4000;
export const EXPO_PORT = 8081;
export const LOCAL_API_URL = `http://localhost:${API_PORT}`;
export const LOCAL_APP_URL = `http://localhost:${EXPO_PORT}`;
export const BROWSER_ORIGINS = [LOCAL_APP_URL, `http://127.0.0.1:${EXPO_PORT}`];

/** The host at which a phone on the same network reaches this computer. */
export function findLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((details) => details?.family === 'IPv4' && !details.internal);
  // Expo's own setting for a computer that has several interfaces.
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanInterface?.address || 'localhost';
}
