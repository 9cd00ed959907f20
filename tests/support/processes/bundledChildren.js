// A module hook that registers itself, and loads a `*.process.ts` file's bundle in its place.
import { register } from 'node:module';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { isMainThread } from 'node:worker_threads';

if (isMainThread) register(import.meta.url);

export function resolve(specifier, context, next) {
  if (!specifier.endsWith('.process.ts')) return next(specifier, context);
  const bundle = join(process.env.PORCHLIGHT_CHILDREN, `${basename(specifier, '.ts')}.mjs`);
  return next(pathToFileURL(bundle).href, context);
}
