import { readdir } from 'node:fs/promises';
import type { Endpoint } from '@porchlight/common/contracts/endpoint';
import { z } from 'zod';

const contractsFolder = new URL('../../../common/src/contracts/', import.meta.url);

function endpointsIn(value: unknown): Endpoint[] {
  if (typeof value !== 'object' || value === null || value instanceof z.ZodType) return [];
  return 'method' in value && 'path' in value
    ? [value as Endpoint]
    : Object.values(value).flatMap(endpointsIn);
}

/** Every call that the contracts export. */
export async function readEndpoints(): Promise<Endpoint[]> {
  const files = (await readdir(contractsFolder)).filter((file) => file.endsWith('.ts')).sort();
  return endpointsIn(await Promise.all(files.map((file) => import(new URL(file, contractsFolder).href))));
}
