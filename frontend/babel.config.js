/** Phones run a worklet from a copy of its source as text. Browsers need no copy, and are spared the download. */
const forBrowsers = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web') ? forBrowsers : { presets: ['babel-preset-expo'] };
