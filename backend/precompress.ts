// Writes .br and .gz beside the browser app's files, so that the server compresses nothing per request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { browserAppFolder } from './src/paths';

const files = (await readdir(browserAppFolder, { recursive: true })).filter((file) =>
  /\.(js|css|ttf)$/.test(file),
);

await Promise.all(
  files.map(async (file) => {
    const path = join(browserAppFolder, file);
    const bytes = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  }),
);
