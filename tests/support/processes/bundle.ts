import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { access, readFile, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { folderOfRun } from '../templateDatabase';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

/** The server finds its migrations from where paths.ts lies, and this bundle lies elsewhere. */
const keepPaths: Plugin = {
  name: 'keep paths',
  setup: ({ onLoad }) =>
    onLoad({ filter: /backend.src.paths\.ts$/ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replaceAll(
        'import.meta.url',
        JSON.stringify(pathToFileURL(path)),
      ),
      loader: 'ts',
    })),
};

/** Bundles entry.ts once in a test run. With its libraries inside, it starts quicker than the source. */
export async function bundleEntry() {
  const entry = join(folderOfRun(), 'server', 'entry.mjs');
  if (existsSync(entry)) return entry;
  const outdir = join(folderOfRun(), randomUUID());
  await build({
    entryPoints: ['tests/support/processes/entry.ts', 'backend/src/services/media/darkroom.process.ts'].map(
      fromRoot,
    ),
    entryNames: '[name]',
    outExtension: { '.js': '.mjs' },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['sharp', 'heic-decode', 'typescript'],
    plugins: [keepPaths],
    banner: { js: `const require = (await import('node:module')).createRequire(import.meta.url);` },
    minifyWhitespace: true,
    logLevel: 'error',
  });
  // Another test file may have got there first.
  await rename(outdir, dirname(entry)).catch(() => access(entry));
  return entry;
}
