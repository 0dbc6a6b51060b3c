module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  // Keeps the unused parts of Paper out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
