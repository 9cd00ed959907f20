/** Has Metro load an .svg file as a component. */
module.exports = function withSvgComponents(config) {
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts.push('svg');
  return config;
};
