import type { Endpoint } from '@porchlight/common/contracts/endpoint';
import { z } from 'zod';
import { readEndpoints } from '../../../dev/server/openapi/endpoints';

export interface Parts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export const contracts: Record<string, Endpoint> = Object.fromEntries(
  (await readEndpoints()).map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

const isJsonContainer = (value: any) => Array.isArray(value) || value?.constructor === Object;

/** Every value inside a request, at any depth, with its path. */
export function fieldsIn(value: unknown, prefix = ''): [path: string, value: unknown][] {
  if (!isJsonContainer(value)) return [];
  return Object.entries(value as object)
    .filter(([, inner]) => inner !== undefined)
    .flatMap(([key, inner]) => [[prefix + key, inner], ...fieldsIn(inner, `${prefix}${key}.`)]);
}

/** A copy with another value at a path. */
export function withField<Whole>(whole: Whole, path: string, value: unknown): Whole {
  const [key, ...rest] = path.split('.') as [string, ...string[]];
  const copy: any = Array.isArray(whole) ? [...whole] : isJsonContainer(whole) ? { ...whole } : {};
  copy[key] = rest.length > 0 ? withField(copy[key], rest.join('.'), value) : value;
  return copy;
}

function* walk(schema: any, path: string): Generator<[path: string, jsonSchema: any]> {
  // A post's body is limited as a whole, before its parts are looked at.
  if (schema.properties?.type?.const === 'doc') return;
  yield [path, schema];
  for (const choice of schema.anyOf ?? schema.oneOf ?? []) yield* walk(choice, path);
  if (schema.items) yield* walk(schema.items, `${path}.0`);
  for (const [key, inner] of Object.entries(schema.properties ?? {})) yield* walk(inner, `${path}.${key}`);
}

/** Every field that a contract takes, with its JSON Schema. */
export const fieldsTakenBy = (contract: Partial<Endpoint>) =>
  (['params', 'query', 'body'] as const).flatMap((part) =>
    contract[part] ? [...walk(z.toJSONSchema(contract[part], { io: 'input' }), part)] : [],
  );
