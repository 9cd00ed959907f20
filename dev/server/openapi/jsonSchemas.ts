import { bodyLimits, postBody } from '@porchlight/common/contracts/postBody';
import { z } from 'zod';
import { sharedSchemas } from './sharedSchemas';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

for (const [id, schema] of Object.entries(sharedSchemas))
  z.globalRegistry.add(schema, { ...schema.meta(), id });

/** A format says what its long pattern does, and no JSON integer is to pass the safe range. */
function dropRedundantKeywords({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER && jsonSchema.maximum === Number.MAX_SAFE_INTEGER) {
    delete jsonSchema.minimum;
    delete jsonSchema.maximum;
  }
}

/** As input, an object may have fields that are not listed, which is also what replies promise. */
function convert(
  schema: z.ZodType,
  reused: 'inline' | 'ref',
): { items: JsonSchema; $defs: Record<string, JsonSchema> } {
  const converted = z.toJSONSchema(z.array(schema), { io: 'input', reused, override: dropRedundantKeywords });
  return JSON.parse(
    JSON.stringify(converted)
      .replaceAll('#/$defs/', '#/components/schemas/')
      .replaceAll('__schema', 'PostBodyPart'),
  );
}

export const jsonSchemaOf = (schema: z.ZodType): JsonSchema => convert(schema, 'inline').items;

export function sharedJsonSchemas(): Record<string, JsonSchema> {
  const { $defs } = convert(z.tuple([postBody, ...Object.values(sharedSchemas)]), 'inline');
  const named = Object.fromEntries(Object.keys(sharedSchemas).map((name) => [name, $defs[name]]));
  const bodyParts = convert(postBody, 'ref').$defs;
  const { characters, photos, parts, depth, address, bytes } = bodyLimits;
  const description =
    `Tiptap JSON of at most ${characters} characters, ${photos} photos and ${parts} nodes and marks, ` +
    `${depth} blocks deep. A link has at most ${address} characters, and the request ${bytes} bytes`;
  return { ...named, ...bodyParts, PostBody: { description, ...bodyParts.PostBody } };
}
