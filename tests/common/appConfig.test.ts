import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { languages } from '@porchlight/common/locales/languages';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const settings = {
  PUBLIC_URL: 'https://friends.example.com',
  APP_ID: 'com.example.porch',
  BUILD_NUMBER: '42',
};
const { stdout } = await promisify(execFile)(
  process.execPath,
  ['../node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
  { cwd: 'frontend', env: { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
const config = JSON.parse(stdout);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const resource = ({ resources }: any, name: string) =>
  (resources.string ?? resources.color).find(({ $ }: any) => $.name === name)._;

test('both apps are called Porchlight, and take their id, number and server from the build', () => {
  expect([ios.infoPlist.CFBundleDisplayName, resource(android.strings, 'app_name')]).toEqual([
    'Porchlight',
    'Porchlight',
  ]);
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([settings.APP_ID, settings.APP_ID]);
  expect([ios.infoPlist.CFBundleVersion, config.android.versionCode]).toEqual(['42', 42]);
  expect(config.extra.serverUrl).toBe(settings.PUBLIC_URL);
});

test('the icons are as the stores want them, and the splash has a light and a dark ground', async () => {
  const picture = (path: string) => sharp(join('frontend', path)).metadata();
  const [, splash] = config.plugins.find(([name]: string[]) => name === 'expo-splash-screen');
  const large = { format: 'png', width: 1024, height: 1024 };

  expect(await picture(config.icon)).toMatchObject({ ...large, hasAlpha: false });
  expect(await picture(config.android.adaptiveIcon.foregroundImage)).toMatchObject({
    ...large,
    hasAlpha: true,
  });
  expect(await picture(splash.image)).toMatchObject({ hasAlpha: true });
  expect(
    [android.colors, android.colorsNight].map((colours) => resource(colours, 'splashscreen_background')),
  ).toEqual(['#FFFFFF', '#000000']);
});

test("the apps open porchlight:// and the server's /app/ links, and an iPhone may sign in with Apple", () => {
  const filters = manifest.application[0].activity[0]['intent-filter'];
  const links = filters.flatMap(({ $, data = [] }: any) => data.map((link: any) => ({ ...$, ...link.$ })));

  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('porchlight');
  expect(ios.entitlements).toEqual({
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': ['applinks:friends.example.com'],
  });
  expect(links).toContainEqual({ 'android:scheme': 'porchlight' });
  expect(links.at(-1)).toMatchObject({
    'android:autoVerify': 'true',
    'android:scheme': 'https',
    'android:host': 'friends.example.com',
    'android:pathPrefix': '/app/',
  });
});

test('an iPhone explains each permission that its libraries link, in each of our languages', () => {
  // Expo's launcher adds the last one, and takes it out of a release.
  const prompts = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(prompts.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSRemindersFullAccessUsageDescription',
    'NSRemindersUsageDescription',
  ]);
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(languages);
  for (const key of prompts) {
    const wordings = languages.map((language) => config.locales[language].ios[key]);
    expect(wordings[0]).toBe(ios.infoPlist[key]);
    expect(new Set(wordings.filter(Boolean)).size).toBe(5);
  }
});

test('Android has the permissions that the app uses, and loses those that only its libraries declare', () => {
  const named = (node?: string) =>
    manifest['uses-permission']
      .filter(({ $ }: any) => $['tools:node'] === node)
      .map(({ $ }: any) => $['android:name'].replace('android.permission.', ''));

  expect(named().sort()).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(named('remove')).toEqual(
    expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'FOREGROUND_SERVICE']),
  );
});

test('the iPhone app has the scene that it needs to launch', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
    'UIWindowSceneSessionRoleApplication',
  );
});
