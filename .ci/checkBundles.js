// Fails when a production bundle holds a file from dev/, tests/ or bench/.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const [appFolder, serverFolder] = process.argv.slice(2);
const read = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith(ending))
    .map((file) => ({ file, text: readFileSync(join(folder, file), 'utf8') }));

const bundles = [
  ...read(appFolder, '.map').map(({ file, text }) => ({ file, sources: JSON.parse(text).sources })),
  // esbuild heads each source file with its path.
  ...read(serverFolder, '.js').map(({ file, text }) => ({
    file,
    sources: text.match(/(?<=^\/\/ )\S+\.ts$/gm) ?? [],
  })),
];

for (const [name, entry] of [
  ['/ios/', 'src/App.tsx'],
  ['/android/', 'src/App.tsx'],
  ['/web/', 'src/App.tsx'],
  ['main.js', 'src/app.ts'],
]) {
  if (
    !bundles.some(
      ({ file, sources }) => file.includes(name) && sources.some((source) => source.endsWith(entry)),
    )
  ) {
    throw new Error(`No ${name} bundle lists its sources.`);
  }
}

const strays = bundles.flatMap(({ file, sources }) =>
  sources
    .filter((source) => /^[./]*(dev|tests|bench)\//.test(source.replace(process.cwd(), '')))
    .map((source) => `${file}: ${source}`),
);
if (strays.length > 0) throw new Error(`Development code is in a production bundle:\n${strays.join('\n')}`);
console.log(`No development code in ${bundles.length} production bundles.`);
