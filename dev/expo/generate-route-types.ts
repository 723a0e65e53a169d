import { runExpo } from './expo-cli';

// Expo Router's documented way to write .expo/types without starting the dev server.
await runExpo(['customize', 'tsconfig.json'], { cacheName: 'route-types' });
