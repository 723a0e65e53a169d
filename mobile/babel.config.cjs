module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  env: {
    // Rewrites imports so that unused Paper components stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
  overrides: [
    {
      // Kysely contains an import() of a computed path, which the Hermes compiler rejects.
      test: (filename) => /[\\/]node_modules[\\/]kysely[\\/]/.test(filename ?? ''),
      plugins: ['dynamic-import-node'],
    },
  ],
};
