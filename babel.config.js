module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the unused react-native-paper components out of release bundles.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
