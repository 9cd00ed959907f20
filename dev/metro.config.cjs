const { getDefaultConfig } = require('expo/metro-config');
const withSvgComponents = require('@porchlight/frontend/withSvgComponents');

module.exports = withSvgComponents(getDefaultConfig(__dirname));
