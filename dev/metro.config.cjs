const { getDefaultConfig } = require('expo/metro-config');
const withSvgComponents = require('@porchlight/frontend/withSvgComponents');

const config = withSvgComponents(getDefaultConfig(__dirname));

// Expo answers /app/ with public/index.html as it stands, and adds the script only at a path that names no file.
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  request.url = request.url.replace(/^\/app\/?(?=\?|$)/, '/app/home');
  return metro(request, response, next);
};

module.exports = config;
