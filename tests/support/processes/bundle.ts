import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { access, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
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

/** Bundles once in a test run, and gives the folder. With its libraries inside, a program starts far quicker. */
async function bundleOnce(name: string, ...programs: string[]) {
  const folder = join(folderOfRun(), name);
  if (existsSync(folder)) return folder;
  const outdir = join(folderOfRun(), randomUUID());
  await build({
    entryPoints: [...programs, 'backend/src/**/*.process.ts'].map(fromRoot),
    entryNames: '[name]',
    outExtension: { '.js': '.mjs' },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['sharp', 'typescript'],
    plugins: [keepPaths],
    banner: { js: `const require = (await import('node:module')).createRequire(import.meta.url);` },
    minifyWhitespace: true,
    logLevel: 'error',
  });
  // Another test file may have got there first.
  await rename(outdir, folder).catch(() => access(folder));
  return folder;
}

export const bundleEntry = async () =>
  join(await bundleOnce('server', 'tests/support/processes/entry.ts'), 'entry.mjs');

/** Has a server that runs from its source in this process start its child processes from bundles, not through tsx. */
export async function bundleChildProcesses() {
  process.env.PORCHLIGHT_CHILDREN = await bundleOnce('children');
  process.env.NODE_OPTIONS = `--import ${new URL('bundledChildren.js', import.meta.url)}`;
}
