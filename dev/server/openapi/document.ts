import { STATUS_CODES } from 'node:http';
import type { Endpoint } from '@porchlight/common/contracts/endpoint';
import { realtimePath, realtimeProtocol } from '@porchlight/common/contracts/realtime';
import { limits } from '@porchlight/common/limits';
import type { z } from 'zod';
import manifest from '../../../package.json' with { type: 'json' };
import { readEndpoints } from './endpoints';
import { jsonSchemaOf, sharedJsonSchemas } from './jsonSchemas';
import { errorBody } from './sharedSchemas';

export const openApiFile = new URL('../../../docs/openapi.json', import.meta.url);

const description = [
  `Bodies are JSON in UTF-8, of at most ${limits.jsonBodyBytes} bytes unless a call says otherwise.`,
  `Dates lie in the years ${limits.firstYear} to ${limits.lastYear}. Replies may gain fields.`,
  "A create takes an optional client-made `id`, so that a retry makes nothing twice. A list's `nextCursor` is the `cursor` of its next page.",
  'A POST, PATCH or DELETE whose path names a record takes an optional `Idempotency-Key` header, so that a retry gets the first reply.',
  "Send `Post-Format: 2` to get all the attributes of a post's body. Without it, replies hold only those of 1.1.0, unless the request's own body had a later one, and an edit keeps the others.",
  `The WebSocket at \`${realtimePath}\` takes the same bearer header, or else the subprotocols \`${realtimeProtocol}\` and the token.`,
  `A client sends it a \`ClientFrame\` of at most ${limits.socketFrameBytes} bytes, and each \`chat:send\` gets a \`chat:ack\` or \`chat:refused\`.`,
  'Members get `chat:new`, `vote:update`, `poll:state` and `changed` for all their groups, and should ignore other types.',
].join('\n');

const errorStatuses = [
  '400 bad input',
  '401 not signed in',
  '402 needs premium',
  '403 a member without the right',
  '404 missing, or not yours to see',
  '408 sent too slowly',
  '409 wrong state or stale edit',
  '413 too large',
  '415 not a photo',
  '429 too fast, or a premium quota spent',
  '500 or 503 a fault, worth trying again',
].join('; ');

const asJson = (schema: z.ZodType): object => ({ 'application/json': { schema: jsonSchemaOf(schema) } });

const formWithFile = {
  schema: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
};

function parametersIn(place: 'path' | 'query', fields: z.ZodType | undefined): object[] {
  const { properties = {}, required } = fields ? jsonSchemaOf(fields) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    ...(required?.includes(name) && { required: true }),
    schema,
  }));
}

function requestBodyOf({ body, takes, bodyLimit }: Endpoint): object | undefined {
  const description = bodyLimit && `At most ${bodyLimit} bytes`;
  if (takes)
    return {
      description,
      required: true,
      content: Object.fromEntries(
        [takes].flat().map((type) => [type, type === 'multipart/form-data' ? formWithFile : {}]),
      ),
    };
  return body && { description, required: !body.safeParse(undefined).success, content: asJson(body) };
}

function operationOf(endpoint: Endpoint): object {
  const { summary, open, params, query, response, gives, status = response ? 200 : 204 } = endpoint;
  const parameters = [...parametersIn('path', params), ...parametersIn('query', query)];
  const content = response ? asJson(response) : gives && Object.fromEntries(gives.map((type) => [type, {}]));
  return {
    summary,
    security: open && [],
    parameters: parameters.length > 0 ? parameters : undefined,
    requestBody: requestBodyOf(endpoint),
    responses: {
      [status]: { description: STATUS_CODES[status], content },
      default: { $ref: '#/components/responses/HttpError' },
    },
  };
}

/** The API in OpenAPI 3.1, as JSON. */
export async function describeApi(): Promise<string> {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of await readEndpoints()) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = operationOf(endpoint);
  }
  return JSON.stringify({
    openapi: '3.1.0',
    info: { title: 'Porchlight', version: manifest.version, description },
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer', description: 'A `sessionToken`' } },
      responses: { HttpError: { description: errorStatuses, content: asJson(errorBody) } },
      schemas: sharedJsonSchemas(),
    },
  });
}
