import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { describeApi, openApiFile } from './document';

await writeFile(openApiFile, await format(await describeApi(), { parser: 'json', printWidth: 140 }));
