module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  // Keeps the unused parts of Paper out of the bundle. Importing a name that it cannot map, such as MD3LightTheme,
  // brings all of Paper back.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
