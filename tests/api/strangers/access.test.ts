import { randomUUID } from 'node:crypto';
import { chatApi } from '@porchlight/common/contracts/chat';
import { meApi } from '@porchlight/common/contracts/me';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { clientFrame, realtimePath } from '@porchlight/common/contracts/realtime';
import { strFromU8, unzipSync } from 'fflate';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import type { CheckedClient } from '../../support/person';
import { openSocket } from '../../support/socket';
import { contracts, fieldsIn, fieldsTakenBy, withField, type Parts } from './requests';
import { refusalsOf, rulesOf } from './rules';
import { buildWorld, words } from './world';

const world = await buildWorld();
const { server, people, ids, fresh, home, nextDoor, far } = world;
const callers = { signedOut: server.signedOut, ...people };
const rules = rulesOf(world).map(([route, openTo, request = {}]) => ({
  route,
  openTo,
  request,
  refusals: refusalsOf[openTo] as Record<string, number>,
}));

const kindOf = (value: unknown, among: object) => Object.entries(among).find(([, id]) => id === value)?.[0];
const idsIn = (request: object, among: object) =>
  fieldsIn(request).flatMap(([path, value]) =>
    kindOf(value, among) ? { path, kind: kindOf(value, among)! } : [],
  );

function hiddenFrom(caller: string) {
  const isOutsider = caller in refusalsOf.members;
  const others = Object.entries(people).filter(([name]) => name !== caller);
  return [
    ...(isOutsider ? [words.group, ...Object.values(home.ofGroup)] : []),
    ...(caller === 'author' ? [] : [words.personal, ids.eventId]),
    ...others.flatMap(([, { email, token }]) => [email, token]),
  ];
}

/** Holds every refusal to changing nothing, and undoes every write that was let through. */
async function ask(caller: CheckedClient, route: string, request: Parts) {
  const state = () => Promise.all([world.fingerprint(), /media|keep/.test(route) && world.files()]);
  const isWrite = !route.startsWith('GET');
  const before = isWrite && (await state());
  const answer = await caller.attempt(contracts[route]!, request);
  if (isWrite && answer.status >= 400)
    expect(await state(), `${route} was refused, yet changed something`).toEqual(before);
  else if (isWrite) await world.restore();
  return answer as { status: number; body: any };
}

test('every route has a contract and a rule, and every id that it takes is tried', () => {
  const served = world.routes.filter((route) => route !== `GET ${realtimePath}`).sort();
  expect(Object.keys(contracts).sort()).toEqual(served);
  expect([...new Set(rules.map(({ route }) => route))].sort()).toEqual(served);

  const tried = rules.flatMap(({ route, request }) =>
    [...idsIn(request, ids), ...idsIn(request, fresh)].map(({ path }) => `${route} ${path}`),
  );
  const taken = served.flatMap((route) =>
    fieldsTakenBy(contracts[route]!).flatMap(([path, { format }]) =>
      format === 'uuid' ? `${route} ${path}` : [],
    ),
  );
  expect(taken.length).toBeGreaterThan(50);
  expect(taken.filter((field) => !tried.includes(field))).toEqual([]);
});

test.each(rules)('$route is open to $openTo', async ({ route, request, refusals }) => {
  const aboutNothing = idsIn(request, ids).reduce(
    (parts, { path }) => withField(parts, path, randomUUID()),
    request,
  );
  for (const [name, caller] of Object.entries(callers)) {
    const answer = await ask(caller, route, request);
    const { response, status = response ? 200 : 204 } = contracts[route]!;
    expect(answer.status, name).toBe(refusals[name] ?? status);
    if (answer.status === 401 || answer.status === 404)
      expect(answer, name).toEqual(await caller.attempt(contracts[route]!, aboutNothing));

    const isInvited = route.startsWith('POST /groups/join');
    const shown = hiddenFrom(isInvited ? 'member' : name).filter((secret) =>
      JSON.stringify(answer.body).includes(secret),
    );
    expect(shown, name).toEqual([]);
  }
});

const elsewhere = [
  { where: "a stranger's", theirs: { ...far.ofGroup, ...far.ofAuthor } as Record<string, string> },
  { where: "the author's other group", theirs: nextDoor.ofGroup as Record<string, string> },
];

test.each(rules.filter(({ request }) => idsIn(request, ids).length > 0))(
  '$route takes an id from another group for one that does not exist',
  async ({ route, request, refusals }) => {
    const caller = refusals.author || route.includes('/groups/:id') ? people.owner : people.author;
    for (const [index, { path, kind }] of idsIn(request, ids).entries()) {
      const answerTo = async (id: string) =>
        JSON.parse(
          JSON.stringify(await ask(caller, route, withField(request, path, id))).replaceAll(id, 'id'),
        );
      const unknown = await answerTo(randomUUID());
      if (!route.startsWith('GET')) expect([400, 404], path).toContain(unknown.status);
      // The first id says which group the request is about, and the author is welcome next door.
      for (const { where, theirs } of index === 0 ? elsewhere.slice(0, 1) : elsewhere)
        if (theirs[kind]) expect(await answerTo(theirs[kind]), `${path} from ${where}`).toEqual(unknown);
    }
  },
);

test.each(rules.filter(({ request }) => idsIn(request, fresh).length > 0))(
  '$route refuses a client-made id that is taken, and shows nothing of its record',
  async ({ route, request }) => {
    for (const { path, kind } of idsIn(request, fresh)) {
      for (const { where, theirs } of elsewhere) {
        // With the id of their own group, the author would only be retrying.
        if (!theirs[kind] || theirs[kind] === nextDoor.ofGroup.groupId) continue;
        expect(
          await ask(people.author, route, withField(request, path, theirs[kind])),
          `${path} from ${where}`,
        ).toEqual({
          status: 409,
          body: { error: { code: 'idTaken', message: "That couldn't be saved. Please start it again." } },
        });
      }
    }
  },
);

test('an author who is removed loses what they made in the group too', async () => {
  onTestFinished(async () => void (await world.restore()));
  await people.owner.call(membersApi.remove, { params: { id: ids.groupId, userId: ids.userId } });
  for (const { route, request, refusals } of rules) {
    if (refusals.removed && idsIn(request, home.ofGroup).length > 0)
      expect((await ask(people.author, route, request)).status, route).toBe(404);
  }
});

test("a stranger's export of their own data holds nothing of the group", async () => {
  const zip = new Uint8Array(await (await people.stranger.fetch('/me/export')).arrayBuffer());
  const text = Object.values(unzipSync(zip))
    .map((file) => strFromU8(file, true))
    .join();
  expect(text).toContain(words.elsewhere);
  expect(hiddenFrom('stranger').filter((secret) => text.includes(secret))).toEqual([]);
});

describe('on the socket', () => {
  const chat = { type: 'chat:send', pollId: ids.pollId, clientId: fresh.messageId, text: 'Bring boots' };
  const frameRules = [
    { frame: { type: 'ping' }, answer: 'pong', openTo: 'signedIn' },
    { frame: chat, answer: 'chat:ack', openTo: 'members' },
  ] as const;

  afterEach(async () => {
    for (const socket of server.app.websocketServer.clients) socket.terminate();
    await world.restore();
  });

  async function refusalOf(token: string, frame: object) {
    const [socket, before] = [await openSocket(server.url, token), await world.fingerprint()];
    socket.send(frame);
    const { status, error } = await socket.next('chat:refused');
    expect(await world.fingerprint()).toBe(before);
    return { status, error };
  }

  test('every frame has a rule, and nobody connects without a session', async () => {
    expect(frameRules.map(({ frame }) => frame.type)).toEqual(
      clientFrame.options.map(({ shape }) => shape.type.value),
    );
    for (const token of ['', world.secrets.token])
      await expect(openSocket(server.url, token)).rejects.toThrow('401');
  });

  test.each(frameRules)('$frame.type is open to $openTo', async ({ frame, answer, openTo }) => {
    for (const [name, person] of Object.entries(people)) {
      if (name in refusalsOf[openTo]) {
        const aboutNothing = await refusalOf(person.token, { ...frame, pollId: randomUUID() });
        expect(await refusalOf(person.token, frame), name).toEqual({ ...aboutNothing, status: 404 });
      } else {
        const socket = await person.socket();
        socket.send({ ...frame, clientId: randomUUID() });
        expect(await socket.next(answer), name).toBeDefined();
      }
    }
  });

  test('a clientId that another message has is refused', async () => {
    for (const clientId of [far.ofGroup.messageId, nextDoor.ofGroup.messageId])
      expect(await refusalOf(people.author.token, { ...chat, clientId })).toMatchObject({ status: 409 });
    expect(await refusalOf(people.owner.token, { ...chat, clientId: ids.messageId })).toMatchObject({
      status: 409,
    });
  });

  test("a group's events reach its members only, and a read marker its reader only", async () => {
    const { author, owner } = people;
    const sockets = await Promise.all(Object.values(people).map((person) => person.socket()));
    const params = { id: ids.pollId };
    const { sequence } = await author.call(chatApi.send, { params, body: { text: words.group } });
    await author.call(chatApi.markRead, { params, body: { sequence } });
    await author.call(pollsApi.vote, { params, body: { optionId: ids.optionId, answer: 'no' } });
    await owner.call(pollsApi.cancel, { params });

    const heard: Record<string, string[]> = {};
    for (const [index, [name, person]] of Object.entries(people).entries()) {
      // Events keep their order, so nothing is still on its way once this one has come.
      await person.call(meApi.update, { body: {} });
      const { frames } = sockets[index]!;
      await expect.poll(() => frames.at(-1)).toMatchObject({ topics: expect.arrayContaining(['me']) });
      heard[name] = [...new Set(frames.slice(0, -1).map(({ type }) => type))].sort();
    }
    const news = ['changed', 'chat:new', 'poll:state', 'vote:update'];
    expect(heard).toEqual({
      stranger: [],
      removed: [],
      member: news,
      author: [...news, 'chat:read'].sort(),
      owner: news,
    });
  });
});
