import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

const require = createRequire(import.meta.url);

async function applyPlugin(contents: string): Promise<string> {
  const { mods } = require('@porchlight/frontend/withFreshIntent.js')({});
  return (await mods.android.mainActivity({ mods, modRequest: {}, modResults: { contents } })).modResults
    .contents;
}

test("a restored Android task drops its old link before Expo's activity reads it", async () => {
  const activity = 'package/android/app/src/main/java/com/helloworld/MainActivity.kt';
  const template = execFileSync('tar', ['-xzOf', 'node_modules/expo/template.tgz', activity]).toString();
  const changed = await applyPlugin(template);

  expect(changed).toMatch(/fun onCreate.*LAUNCHED_FROM_HISTORY.*intent = .*super\.onCreate/s);
  expect(await applyPlugin(changed)).toBe(changed);
  expect(require('@porchlight/frontend/appConfig.js')().plugins).toContain('./withFreshIntent.js');
});
