// Installed apps outlive server releases, so nothing here may change, and none of it comes from the contracts.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { makeApple } from '../support/apple';
import { calendarFile, vevent } from '../support/calendar';
import { signInMailTo } from '../support/mail';
import { makePhoto, photoForm } from '../support/photos';
import { serverPerFile } from './serverPerFile';

const apple = await makeApple(() => server.clock.now());
const server = await serverPerFile({ gateways: { apple: apple.gateway } });
server.clock.set('2027-05-01T09:00:00Z');

const uuid = expect.stringMatching(/^[\da-f-]{36}$/);
const instant = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
const text = expect.any(String);
const listOf = (...items: object[]) => ({ items, nextCursor: null });

function clientOf(token?: string) {
  function send(call: string, body?: object) {
    const [method, path] = call.split(' ');
    const isJson = body && !(body instanceof FormData || body instanceof Blob);
    return fetch(server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as BodyInit),
    });
  }
  async function gets(status: number, call: string, body?: object): Promise<any> {
    const response = await send(call, body);
    const answer = await response.text();
    expect(response.status, `${call}: ${answer}`).toBe(status);
    return answer && JSON.parse(answer);
  }
  async function listen() {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`, {
      headers: { authorization: `Bearer ${token}` },
    });
    const frames: { type: string }[] = [];
    socket.on('message', (data) => frames.push(JSON.parse(String(data))));
    await once(socket, 'open');
    return {
      send: (frame: object) => socket.send(JSON.stringify(frame)),
      hears: (type: string, fields = {}) =>
        expect.poll(() => frames.findLast((frame) => frame.type === type)).toMatchObject(fields),
    };
  }
  return { send, gets, listen };
}

const visitor = clientOf();

async function signIn(email = `${randomUUID()}@example.com`) {
  await visitor.gets(202, 'POST /auth/link', { email });
  const { sessionToken, user } = await visitor.gets(200, 'POST /auth/verify', {
    token: signInMailTo(server.inbox, email).token,
  });
  return { ...clientOf(sessionToken), user };
}

async function friends() {
  const [owner, member] = [await signIn(), await signIn()];
  const { id: groupId, inviteCode } = await owner.gets(201, 'POST /groups', { name: 'Lake crew' });
  expect(await member.gets(200, 'POST /groups/join', { inviteCode })).toMatchObject({
    id: groupId,
    name: 'Lake crew',
  });
  return { owner, member, groupId };
}

test('signing in, and the user', async () => {
  await visitor.gets(200, 'GET /health');
  expect(await visitor.gets(401, 'GET /me')).toEqual({ error: { code: text, message: text } });
  const email = 'member@example.com';
  const me = await signIn(email);
  expect(me.user).toMatchObject({
    id: uuid,
    email,
    displayName: text,
    language: 'en',
    isPremium: false,
    createdAt: instant,
  });
  expect(await me.gets(200, 'GET /me')).toEqual(me.user);

  await visitor.gets(202, 'POST /auth/link', { email });
  const { code } = signInMailTo(server.inbox, email);
  expect(await visitor.gets(200, 'POST /auth/verify', { email, code })).toMatchObject({
    sessionToken: text,
    user: me.user,
  });
  expect(
    await visitor.gets(200, 'POST /auth/apple', { ...(await apple.identity()), name: 'Ana' }),
  ).toMatchObject({
    sessionToken: text,
    user: { id: uuid, displayName: 'Ana' },
  });

  const changes = { displayName: 'Mo', language: 'pl', appThemeId: null, calendarSync: false };
  expect(await me.gets(200, 'PATCH /me', changes)).toEqual({ ...me.user, ...changes });
  expect(await me.gets(200, 'DELETE /me')).toEqual({ ...me.user, ...changes });
  await me.gets(401, 'GET /me');
});

test('groups', async () => {
  const { owner, member, groupId } = await friends();
  const inviteCode = expect.stringMatching(/^\w{8}$/);
  const group = {
    id: groupId,
    name: 'Lake crew',
    ownerId: owner.user.id,
    inviteCode,
    colour: text,
    createdAt: instant,
  };
  expect(await member.gets(200, 'GET /groups')).toMatchObject(listOf(group));
  const id = randomUUID();
  expect(await owner.gets(201, 'POST /groups', { id, name: 'Flat 4B', colour: '#3366cc' })).toMatchObject({
    id,
    colour: '#2F5BC4',
  });
  await owner.gets(400, 'POST /groups', { name: '' });

  await member.gets(403, `DELETE /groups/${groupId}/members/${owner.user.id}`);
  await owner.gets(204, `DELETE /groups/${groupId}/members/${member.user.id}`);
  await member.gets(404, `GET /polls?groupId=${groupId}`);
});

test('polls, chat and the socket', async () => {
  const { owner, member, groupId } = await friends();
  const [ownerSocket, memberSocket] = [await owner.listen(), await member.listen()];
  const option = { start: '2027-05-08T18:00:00.000Z', durationMin: 60, place: 'The pier' };
  const fields = {
    id: randomUUID(),
    groupId,
    title: 'Swim',
    options: [option],
    deadline: '2027-05-07T00:00:00.000Z',
  };
  const poll = await member.gets(201, 'POST /polls', fields);
  expect(poll).toMatchObject({
    ...fields,
    state: 'open',
    creatorProfileId: uuid,
    confirmedOptionId: null,
    createdAt: instant,
  });
  const [path, optionId] = [`/polls/${poll.id}`, poll.options[0].id];

  const voted = {
    id: poll.id,
    state: 'open',
    options: [{ id: optionId, counts: { yes: 1, maybe: 0, no: 0 } }],
  };
  expect(await member.gets(200, `PUT ${path}/vote`, { optionId, answer: 'yes' })).toMatchObject(voted);
  expect(await owner.gets(200, `GET ${path}`)).toMatchObject(voted);
  expect(await owner.gets(200, `GET /polls?groupId=${groupId}`)).toMatchObject(listOf(voted));
  await ownerSocket.hears('vote:update', { pollId: poll.id });

  const chat = (words: string) => ({
    type: 'chat:send',
    pollId: poll.id,
    clientId: randomUUID(),
    text: words,
  });
  const [first, empty, second] = [chat('Towels?'), chat(''), chat('And tea')];
  for (const frame of [first, empty, second]) memberSocket.send(frame);
  await memberSocket.hears('chat:refused', { clientId: empty.clientId });
  await memberSocket.hears('chat:ack', { clientId: second.clientId });
  const message = { id: uuid, pollId: poll.id, profileId: uuid, text: 'And tea', sentAt: instant };
  await ownerSocket.hears('chat:new', { message });
  expect(await owner.gets(200, `GET ${path}/messages`)).toMatchObject(listOf(message, { text: 'Towels?' }));

  await member.gets(403, `POST ${path}/confirm`, { optionId });
  expect(await owner.gets(200, `POST ${path}/confirm`, { optionId })).toMatchObject({
    state: 'confirmed',
    confirmedOptionId: optionId,
  });
  await memberSocket.hears('poll:state', { pollId: poll.id, state: 'confirmed' });
  await member.gets(409, `PUT ${path}/vote`, { optionId, answer: 'no' });
  expect(
    await member.gets(200, 'GET /calendar?from=2027-05-08T18:30:00Z&to=2027-05-08T18:45:00Z&zone=UTC'),
  ).toMatchObject(
    listOf({
      id: poll.id,
      kind: 'meetup',
      groupId,
      title: 'Swim',
      start: option.start,
      end: '2027-05-08T19:00:00.000Z',
    }),
  );
  expect(await owner.gets(200, `POST ${path}/cancel`)).toMatchObject({ state: 'cancelled' });
});

test('photos', async () => {
  const { owner, member, groupId } = await friends();
  const [id, upload] = [randomUUID(), `POST /media?groupId=${groupId}&purpose=flash`];
  const size = { width: 400, height: 300 };
  expect(await member.gets(201, `${upload}&id=${id}`, photoForm(await makePhoto(400, 300)))).toMatchObject({
    id,
    ...size,
  });
  expect(await owner.gets(200, `GET /flash-photos?groupId=${groupId}`)).toMatchObject(
    listOf({
      id: uuid,
      groupId,
      uploaderProfileId: uuid,
      mediaId: id,
      ...size,
      createdAt: instant,
      expiresAt: instant,
    }),
  );
  const widthOf = async (call: string) =>
    (await sharp(await (await owner.send(call)).arrayBuffer()).metadata()).width;
  expect(await widthOf(`GET /media/${id}`)).toBe(400);
  expect(await widthOf(`GET /media/${id}?width=100`)).toBeLessThan(400);
  await member.gets(415, upload, photoForm(Buffer.from('Not a photo')));
});

test('themes, posts, comments, notifications and search', async () => {
  const { owner, member, groupId } = await friends();
  const theme = {
    name: 'Lemonade',
    scope: 'blog',
    colours: { bg: '#FFF4B8', text: '#3A2A1E', accent: '#7B3FB5' },
  };
  const { id: themeId } = await member.gets(201, 'POST /themes', theme);
  await member.gets(402, 'POST /themes', theme);
  expect((await member.gets(200, 'GET /themes')).items.at(-1)).toMatchObject({
    ...theme,
    id: themeId,
    ownerUserId: member.user.id,
    font: text,
    cornerStyle: text,
  });

  const media = await member.gets(
    201,
    `POST /media?groupId=${groupId}&purpose=post`,
    photoForm(await makePhoto()),
  );
  const attrs = { mediaId: media.id, size: 'small', cornerRadius: 24 };
  const bodyWith = (photo: object) => ({
    type: 'doc',
    content: [
      { type: 'paragraph', content: [{ type: 'text', text: 'A heron.' }] },
      { type: 'photo', attrs: photo },
    ],
  });
  const fields = { groupId, title: 'Sunrise', body: bodyWith(attrs), themeId };
  const post = await member.gets(201, 'POST /posts', fields);
  expect(post).toMatchObject({
    ...fields,
    authorProfileId: uuid,
    updatedAt: instant,
    photos: [{ id: uuid, ...attrs }],
  });
  const [path, postPhotoId, version] = [`/posts/${post.id}`, post.photos[0].id, post.version];
  expect(await owner.gets(200, `GET ${path}`)).toEqual(post);
  expect(
    await member.gets(200, `PATCH ${path}`, {
      version,
      body: bodyWith({ ...attrs, size: 'full', caption: 'Dawn' }),
    }),
  ).toMatchObject({
    title: 'Sunrise',
    photos: [{ id: postPhotoId, size: 'full' }],
  });
  await member.gets(409, `PATCH ${path}`, { version, title: 'Stale' });

  const comment = await owner.gets(201, 'POST /photo-comments', { postPhotoId, text: 'Lovely' });
  expect(comment).toMatchObject({
    id: uuid,
    postPhotoId,
    postId: post.id,
    profileId: uuid,
    text: 'Lovely',
    createdAt: instant,
  });
  expect(await member.gets(200, `GET /photo-comments?postPhotoId=${postPhotoId}`)).toEqual(listOf(comment));
  await owner.gets(201, 'POST /photo-comments', { postPhotoId, text: 'Truly' });
  await member.gets(200, 'PATCH /me', { language: 'es' });
  await server.catchUp();
  expect(await member.gets(200, 'GET /notifications')).toMatchObject(
    listOf({ text: expect.stringContaining('2 comentarios'), count: 2 }),
  );

  await owner.gets(402, 'POST /search', { query: 'heron' });
  await server.db.$client.query('update users set is_premium = true where id = $1', [owner.user.id]);
  expect(await owner.gets(200, 'POST /search', { query: 'heron' })).toMatchObject(listOf({ id: post.id }));
  await member.gets(204, `DELETE ${path}`);
  await owner.gets(404, `GET ${path}`);
});

test('posts come twenty at a time', async () => {
  const { member, groupId } = await friends();
  for (let number = 1; number <= 21; number++)
    await member.gets(201, 'POST /posts', {
      groupId,
      title: `Day ${number}`,
      body: { type: 'doc', content: [] },
    });
  const { items, nextCursor } = await member.gets(200, `GET /posts?groupId=${groupId}`);
  expect(items).toHaveLength(20);
  expect(await member.gets(200, `GET /posts?groupId=${groupId}&cursor=${nextCursor}`)).toMatchObject(
    listOf({ title: 'Day 1' }),
  );
});

test('the calendar, and a post from one of its entries', async () => {
  const { member, groupId } = await friends();
  const file = calendarFile(
    vevent('UID:1 / SUMMARY:Fair / DTSTART;VALUE=DATE:20270508 / DTEND;VALUE=DATE:20270510'),
    vevent('UID:2 / SUMMARY:Swim / DTSTART:20270511T190000 / DTEND:20270511T200000'),
  );
  const imported = await member.gets(
    200,
    'POST /calendar/import?zone=Asia/Seoul',
    new Blob([file], { type: 'text/calendar' }),
  );
  expect(imported).toMatchObject({ added: 2, updated: 0, skipped: 0 });

  const upTo = (to: string) => `GET /calendar?from=2027-05-01T00:00:00Z&to=${to}T00:00:00Z&zone=Asia/Seoul`;
  const entries = await member.gets(200, upTo('2027-08-09'));
  const [start, end] = ['2027-05-11T10:00:00.000Z', '2027-05-11T11:00:00.000Z'];
  expect(entries).toMatchObject(
    listOf(
      {
        id: uuid,
        occurrenceStart: '2027-05-08',
        title: 'Fair',
        start: '2027-05-08',
        end: '2027-05-10',
        allDay: true,
      },
      {
        id: uuid,
        occurrenceStart: start,
        kind: 'personal',
        title: 'Swim',
        start,
        end,
        allDay: false,
        busy: true,
      },
    ),
  );
  await member.gets(400, upTo('2027-08-10'));

  const exported = await member.send('GET /calendar/export');
  expect(exported.headers.get('content-type')).toMatch(/^text\/calendar/);
  expect(await exported.text()).toContain('SUMMARY:Fair');

  const link = { linkedEntryType: 'personal', linkedEntryId: entries.items[0].id };
  expect(
    await member.gets(201, 'POST /posts', { groupId, title: 'Fair', body: { type: 'doc' }, ...link }),
  ).toMatchObject(link);
});
