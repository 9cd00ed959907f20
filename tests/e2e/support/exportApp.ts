import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { buildSync } from 'esbuild';

/** Global set-up: exports the app with the dev entry's stand-ins, unless BROWSER_APP_DIR names an export. */
export default function exportApp() {
  if (process.env.BROWSER_APP_DIR) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  // Half the size starts sooner, and Metro's own minifier would take a minute.
  const scripts = 'dev/dist/_expo/static/js/web';
  buildSync({
    entryPoints: [`${scripts}/*.js`],
    outdir: scripts,
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });
  process.env.BROWSER_APP_DIR = resolve('dev/dist');
}
