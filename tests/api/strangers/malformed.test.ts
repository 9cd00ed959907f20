import { cursorOf } from '@porchlight/backend/lib/paging';
import { postsApi } from '@porchlight/common/contracts/posts';
import { searchApi } from '@porchlight/common/contracts/search';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../dev/server/apiClient';
import { bodyOf, draftOf, paragraph, publish } from '../../support/posts';
import { oddInstants, oddValueFor, toJson } from './oddValues';
import { contracts, fieldsIn, fieldsTakenBy, withField, type Parts } from './requests';
import { rulesOf } from './rules';
import { buildWorld } from './world';

const SEED = 9;
const RUNS_PER_FIELD = 5;

const world = await buildWorld();
const { server, people, ids, fresh } = world;

const takesCursor = (route: string) =>
  fieldsTakenBy(contracts[route]!).some(([path]) => path === 'query.cursor');

const rules = rulesOf(world)
  .map(([route, openTo, request = {}]) => ({
    route,
    caller: new ApiClient(server.url, people[openTo === 'owner' ? 'owner' : 'author'].token),
    request: takesCursor(route) ? withField(request, 'query.cursor', '') : request,
  }))
  .filter(({ request }) => fieldsIn(request).length > 0);

/** A valid input with one or two of its values replaced. */
function spoiled<Input>(valid: Input) {
  const fields = fieldsIn(valid).filter(([path]) => path !== 'params' && path !== 'query');
  const change = fc.oneof(...fields.map(([path, value]) => fc.tuple(fc.constant(path), oddValueFor(value))));
  const inputs = fc
    .array(change, { minLength: 1, maxLength: 2 })
    .map((changes) => changes.reduce((input, [path, value]) => withField(input, path, value), valid));
  return { inputs, parameters: { seed: SEED, numRuns: RUNS_PER_FIELD * fields.length, unbiased: true } };
}

const asText = (fields: object = {}) =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [
        name,
        typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
      ]),
  );

function expectPlainWords(error: { code: string; message: string }) {
  expect(error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  expect(error.message).not.toMatch(/errors\.|\{\{|undefined|NaN/);
}

async function expectNoServerError(caller: ApiClient, route: string, { params, query, body }: Parts) {
  const isReady = body === undefined || body instanceof Blob || body instanceof FormData;
  const answer: { status: number; body: any } = await caller.attempt(contracts[route]!, {
    params: asText(params),
    query: asText(query),
    body: isReady ? body : new Blob([toJson(body)], { type: 'application/json' }),
  });
  if (answer.status < 400 && !route.startsWith('GET')) await world.restore();
  expect(answer.status).toBeLessThan(500);
  if (answer.status >= 400) expectPlainWords(answer.body.error);
}

test.each(rules)(
  '$route takes or plainly refuses whatever is in its fields',
  async ({ route, caller, request }) => {
    const { inputs, parameters } = spoiled(request);
    await fc.assert(
      fc.asyncProperty(inputs, (input) => expectNoServerError(caller, route, input)),
      parameters,
    );
  },
);

test('no list is upset by a cursor that has the right parts with wrong values', async () => {
  const { postId: id } = ids;
  const sortKeys = [
    ...oddInstants.slice(1, 5).flatMap((at) => [
      [at, id],
      [at, id, at, id],
      ['2199-12-31', at, id],
    ]),
    ...[0.5, 2 ** 53 - 1, 1e308].flatMap((n) => [
      [n, id],
      ['after', n],
      ['1900-01-01', new Date(), id, n],
    ]),
  ];
  for (const { route, caller, request } of rules.filter(({ route }) => takesCursor(route))) {
    for (const key of sortKeys) {
      const { status } = await caller.attempt(
        contracts[route]!,
        withField(request, 'query.cursor', cursorOf(key)),
      );
      expect([200, 400], `${route} after ${key}`).toContain(status);
    }
  }
});

test('every malformed frame gets one answer, and the socket stays open', async () => {
  const socket = await people.author.socket();
  const { inputs, parameters } = spoiled({
    frame: { type: 'chat:send', pollId: ids.pollId, clientId: fresh.messageId, text: 'Bring boots' },
  });
  const isAnswered = async ({ frame }: { frame: unknown }) => {
    socket.ws.send(toJson(frame));
    socket.send({ type: 'ping' });
    await socket.next('pong');
    const answers = socket.frames.splice(0).filter(({ type }) => type !== 'chat:new');
    expect(answers).toEqual([expect.not.objectContaining({ status: 500 })]);
    if ('error' in answers[0]!) expectPlainWords(answers[0].error);
    expect(JSON.stringify(answers)).not.toContain('serverFault');
    if (answers[0]!.type === 'chat:ack') await world.restore();
  };
  await fc.assert(fc.asyncProperty(inputs, isAnswered), { ...parameters, numRuns: 100 });
});

test('input that is built to be slow to check is answered like any other', async () => {
  const { author } = people;
  const errorsOf = async (fields: object) =>
    ((await author.attempt(postsApi.create, { body: draftOf(ids.groupId, fields) })).body as any).error
      .fields;
  const underAccents = (count: number) => `a${'\u0301'.repeat(count / 2)}${'\u0316'.repeat(count / 2)}`;
  expect(await errorsOf({ title: underAccents(1_000_000) })).toEqual({ title: 'tooLong:120' });

  const overstyled = { type: 'text' as const, text: 'a', marks: Array(1_000_000).fill(0) };
  expect(await errorsOf({ body: bodyOf({ type: 'paragraph', content: [overstyled] }) })).toEqual({
    body: 'postTooIntricate',
  });

  const emptyLists = Array(49_000).fill({ type: 'bulletList', content: [] });
  expect(await errorsOf({ body: { type: 'doc', content: emptyLists } })).toEqual({ body: 'badValue' });

  const { id } = await publish(author, ids.groupId, {
    body: bodyOf(paragraph(`${underAccents(99_000)} heron`)),
  });
  expect((await author.call(searchApi.search, { query: {}, body: { query: 'heron' } })).items).toMatchObject([
    { id },
  ]);
});
