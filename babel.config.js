module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: ['react-native-paper/babel'] },
    // Each test file loads all routes, so a module is loaded only once it is used.
    test: { presets: [['babel-preset-expo', { lazyImports: true }]] },
  },
};
