/**
 * @param {string | undefined} serverUrl The server's PUBLIC_URL. The browser app needs none.
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function appConfig(serverUrl) {
  return {
    name: 'Porchlight',
    slug: 'porchlight',
    scheme: 'porchlight',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: 'app.porchlight' },
    android: { package: 'app.porchlight' },
    web: { bundler: 'metro', output: 'single' },
    experiments: { baseUrl: '/app' },
    extra: { serverUrl, sentryDsn: process.env.SENTRY_DSN },
  };
};
