const { dirname, join, relative } = require('node:path');
const prompts = require('./permissionPrompts.json');

const iosPrompts = ({ calendar, photos, camera, reminders }) => ({
  NSCalendarsUsageDescription: calendar,
  NSCalendarsFullAccessUsageDescription: calendar,
  NSPhotoLibraryAddUsageDescription: photos,
  // Never shown, but the App Store wants them of any app whose libraries link this code.
  NSPhotoLibraryUsageDescription: photos,
  NSCameraUsageDescription: camera,
  NSRemindersUsageDescription: reminders,
  NSRemindersFullAccessUsageDescription: reminders,
});

const androidPermission = (name) => `android.permission.${name}`;

const reminderPermissions = ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'];

/** Libraries declare these for features that the app leaves alone. */
const unusedAndroidPermissions = [
  'ACCESS_NOTIFICATION_POLICY',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_FULL_SCREEN_INTENT',
];

/**
 * @param {string | undefined} serverUrl The server's PUBLIC_URL. The browser app needs none.
 * @param {string} projectRoot The folder of the entry point that is being built.
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function appConfig(serverUrl, projectRoot = __dirname) {
  const local = (path) => `./${relative(projectRoot, join(__dirname, path))}`;
  const asset = (name) => local(`assets/${name}`);
  const appId = process.env.APP_ID || 'app.porchlight';
  const buildNumber = process.env.BUILD_NUMBER || '1';
  const server = serverUrl ? new URL(serverUrl) : undefined;
  const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];
  const notifeeLibraries = join(
    dirname(require.resolve('@notifee/react-native/package.json')),
    'android/libs',
  );

  return {
    name: 'Porchlight',
    slug: 'porchlight',
    scheme: 'porchlight',
    version: '1.2.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: asset('icon.png'),
    locales: Object.fromEntries(
      Object.entries(prompts).map(([language, words]) => [language, { ios: iosPrompts(words) }]),
    ),
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      usesAppleSignIn: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: '#1F1308' },
      permissions: reminderPermissions.map(androidPermission),
      blockedPermissions: unusedAndroidPermissions.map(androidPermission),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/app/' }],
      })),
    },
    web: { bundler: 'metro', output: 'single', favicon: asset('favicon.png') },
    plugins: [
      local('withAndroidLook.js'),
      local('withFreshIntent.js'),
      'expo-apple-authentication',
      [
        'expo-build-properties',
        // Built with Xcode 27, an app without scenes crashes at launch.
        { android: { extraMavenRepos: [notifeeLibraries] }, ios: { enableSceneSupport: true } },
      ],
      [
        'expo-calendar',
        { calendarPermission: prompts.en.calendar, remindersPermission: prompts.en.reminders },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: prompts.en.photos,
          cameraPermission: prompts.en.camera,
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: Object.keys(prompts), supportsRTL: false }],
      [
        'expo-media-library',
        {
          photosPermission: prompts.en.photos,
          savePhotosPermission: prompts.en.photos,
          granularPermissions: [],
        },
      ],
      ['expo-navigation-bar', { enforceContrast: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: asset('splash.png'),
          imageWidth: 128,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#000000' },
        },
      ],
    ],
    experiments: { reactCompiler: true, baseUrl: '/app' },
    extra: { serverUrl: server?.origin, sentryDsn: process.env.SENTRY_DSN },
  };
};
