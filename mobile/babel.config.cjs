module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  env: {
    // Rewrites imports so that unused Paper components stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
