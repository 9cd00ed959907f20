const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

/** The status bar draws only an icon's outline, which for the app's own icon is a plain disc. */
async function addNoticeIcon(mod) {
  const drawables = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/drawable');
  await cp(join(__dirname, 'assets/notice-icon.xml'), join(drawables, 'notice_icon.xml'));
  return mod;
}

const defineAccent = (value) => (mod) => ({
  ...mod,
  modResults: Colors.assignColorValue(mod.modResults, { name: 'accent', value }),
});

/** Date pickers and text selection are otherwise teal. */
const applyAccent = (mod) => ({
  ...mod,
  modResults: Styles.assignStylesValue(mod.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/accent',
  }),
});

module.exports = (config) =>
  withPlugins(config, [
    [withDangerousMod, ['android', addNoticeIcon]],
    [withAndroidColors, defineAccent('#B25400')],
    [withAndroidColorsNight, defineAccent('#FFA640')],
    [withAndroidStyles, applyAccent],
  ]);
