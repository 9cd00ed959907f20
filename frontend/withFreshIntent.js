const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {';

const DROP_OLD_INTENT = `
    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN).setComponent(componentName)
    }`;

/**
 * Android restores a task with the intent that first opened it, so its link or reminder would open again.
 * Only the activity can tell that from a new tap.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error('MainActivity has no onCreate to add to.');
    mod.modResults.contents = contents
      .replace(DROP_OLD_INTENT, '')
      .replace(ON_CREATE, ON_CREATE + DROP_OLD_INTENT);
    return mod;
  });
