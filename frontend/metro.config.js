const { getDefaultConfig } = require('expo/metro-config');
const withSvgComponents = require('./withSvgComponents');

module.exports = withSvgComponents(getDefaultConfig(__dirname));
