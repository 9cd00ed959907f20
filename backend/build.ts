import { readdirSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

const commands = ['main', 'premium', 'reports', 'backup', 'restore', 'checkPhotos'].map(
  (name) => `src/${name}.ts`,
);

// A `*.process.ts` file runs in a child process, so it is a bundle of its own beside main.js.
const childProcesses = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.process.ts'))
  .map((file) => `src/${file}`);

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: [...commands, ...childProcesses],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@porchlight/')),
});
