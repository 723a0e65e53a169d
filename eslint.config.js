import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// A layer may import only the layers that follow it.
const MOBILE_LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'stores',
  'services',
  'lib',
  'i18n',
];

const layerZones = MOBILE_LAYERS.slice(1).map((layer, index) => ({
  target: `mobile/${layer}`,
  from: MOBILE_LAYERS.slice(0, index + 1).map((upperLayer) => `mobile/${upperLayer}`),
}));

const workspaceZones = [
  { target: 'domain', from: ['server', 'mobile', 'dev', 'test'] },
  { target: 'server', from: ['mobile', 'dev', 'test'] },
  { target: 'mobile', from: ['server', 'dev', 'test'] },
];

function restrictPackages(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', 'mobile/expo-env.d.ts']),
  expoConfig,
  {
    // tsc checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...workspaceZones, ...layerZones] },
      ],
    },
  },
  restrictPackages(['domain/**'], ['node:*', '@shanko/*'], 'domain/ performs no I/O.'),
  restrictPackages(
    ['mobile/app/**', 'mobile/components/**'],
    ['axios', 'kysely', 'expo-sqlite'],
    'Screens use hooks for SQL and HTTP.',
  ),
  restrictPackages(
    ['mobile/services/**'],
    ['react', 'react-*', '@react-native*/*', 'expo', 'expo-*'],
    'Services run in Node under test: pass platform modules in as parameters.',
  ),
]);
