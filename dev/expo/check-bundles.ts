import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { exitWithError } from '../exit';
import { findForbiddenModules } from './bundle-modules';
import { CACHE_DIRECTORY, runExpo } from './expo-cli';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'native-export');

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readBundleSources(platform: string): Promise<string[]> {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const mapTexts = await Promise.all(
    mapNames.map((name) => readFile(path.join(directory, name), 'utf8')),
  );
  return mapTexts.flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources);
}

const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Compiling to bytecode finds syntax that Hermes rejects. Its compiler has no Linux Arm build.
const isLinuxArm = process.platform === 'linux' && process.arch === 'arm64';
const bytecodeArgs = isLinuxArm ? ['--no-bytecode'] : [];
await runExpo(
  ['export', ...platformArgs, ...bytecodeArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    cacheName: 'native-export',
    env: { EXPO_PUBLIC_API_URL: 'https://shanko.example' },
  },
);

for (const platform of PLATFORMS) {
  const sources = await readBundleSources(platform);
  const forbiddenModules = findForbiddenModules(sources);
  if (forbiddenModules.length > 0) {
    exitWithError(`The ${platform} bundle holds modules that must not ship:`, ...forbiddenModules);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or server/.`);
}
