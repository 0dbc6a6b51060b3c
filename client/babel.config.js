module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  env: {
    // Keeps the unused parts of Paper out of the bundle. Importing a name that it cannot map, such as MD3LightTheme,
    // brings all of Paper back.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest cannot run import() by itself.
    test: { plugins: ['dynamic-import-node'] },
  },
};
