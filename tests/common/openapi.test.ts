import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { describeApi, openApiFile } from '../../dev/server/openapi/document';

const text = await describeApi();
const api = JSON.parse(text);

test('docs/openapi.json is up to date: `npm run openapi` writes it', async () => {
  expect(JSON.parse(await readFile(openApiFile, 'utf8'))).toEqual(api);
});

test('every reference leads somewhere, and every 200 says what it gives', () => {
  for (const [, kind, name] of text.matchAll(/"\$ref":"(?:#\/components\/)?([^/"]*)\/?([^"]*)"/g))
    expect(api.components[kind!]?.[name!], `${kind}/${name}`).toBeDefined();
  for (const [path, operations] of Object.entries<any>(api.paths)) {
    for (const { responses } of Object.values<any>(operations))
      if (responses[200]) expect(responses[200].content, path).toBeDefined();
  }
});

test('files, open routes and limits are described', () => {
  const { paths, components } = api;
  expect(paths['/media'].post.requestBody.content['multipart/form-data'].schema.required).toEqual(['file']);
  expect(paths['/calendar/import'].post.requestBody.content).toHaveProperty(['text/calendar']);
  expect([paths['/auth/link'].post.security, paths['/me'].get.security]).toEqual([[], undefined]);
  expect(components.schemas.NewOption.properties.place.maxLength).toBe(120);
});
