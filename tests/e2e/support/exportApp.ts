import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Global set-up: exports the app with the dev entry's stand-ins, unless BROWSER_APP_DIR names an export. */
export default function exportApp() {
  if (process.env.BROWSER_APP_DIR) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  process.env.BROWSER_APP_DIR = resolve('dev/dist');
}
