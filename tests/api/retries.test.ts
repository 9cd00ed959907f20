import { randomUUID } from 'node:crypto';
import { forgetOldIdempotencyKeys } from '@porchlight/backend/services/idempotency';
import type { Endpoint } from '@porchlight/common/contracts/endpoint';
import { eventsApi } from '@porchlight/common/contracts/events';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { profilesApi } from '@porchlight/common/contracts/profiles';
import { themesApi } from '@porchlight/common/contracts/themes';
import { HOUR } from '@porchlight/common/durations';
import { expect, test } from 'vitest';
import { addEvent, deleteEntry, startsOf } from '../support/calendar';
import { startPoll } from '../support/polls';
import { publish } from '../support/posts';
import { makeTheme } from '../support/themes';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const mo = await server.signUp('Mo', { isPremium: true });
const ana = await server.signUp('Ana');

const start = '2031-03-03T18:00:00.000Z';
const at = ({ id }: { id: string }) => ({ params: { id } });

const writes: [string, Endpoint, (groupId: string) => Promise<object> | object][] = [
  ['deleting a group', groupsApi.delete, (id) => at({ id })],
  ['a new invite code', groupsApi.resetInvite, (id) => at({ id })],
  ['removing a member', membersApi.remove, (id) => ({ params: { id, userId: ana.id } })],
  ['handing over', membersApi.makeOwner, (id) => ({ params: { id }, body: { userId: ana.id } })],
  [
    'removing a profile',
    profilesApi.retire,
    (groupId) => mo.call(profilesApi.create, { body: { groupId, nickname: 'Captain' } }).then(at),
  ],
  [
    'confirming a poll',
    pollsApi.confirm,
    (id) => startPoll(mo, id).then((poll) => ({ ...at(poll), body: { optionId: poll.options[0]!.id } })),
  ],
  ['cancelling a poll', pollsApi.cancel, (id) => startPoll(mo, id).then(at)],
  ['deleting a post', postsApi.remove, (id) => publish(mo, id).then(at)],
  ['deleting a theme', themesApi.remove, () => makeTheme(mo).then(at)],
  ['deleting an event', eventsApi.remove, () => addEvent(mo, { start }).then(at)],
  [
    'undoing that',
    eventsApi.restore,
    async () => at({ id: (await deleteEntry(mo, await addEvent(mo, { start }), 'all')).deletionId }),
  ],
];

test.each(writes)('%s gets its first reply when it is repeated', async (_, endpoint, prepare) => {
  const request = {
    ...(await prepare((await mo.gather('Lake crew', ana)).id)),
    idempotencyKey: randomUUID(),
  };
  const [first, atOnce] = await Promise.all([mo.attempt(endpoint, request), mo.attempt(endpoint, request)]);
  expect(first.status).toBeLessThan(300);
  expect([atOnce, await mo.attempt(endpoint, request)]).toEqual([first, first]);
});

test('a series moves once, however often the move is sent', async () => {
  const kai = await server.signUp('Kai');
  const series = await addEvent(kai, { start, repeat: { frequency: 'daily', interval: 1, count: 3 } });
  const move = {
    ...at(series),
    body: {
      occurrenceStart: '2031-03-04T18:00:00.000Z',
      scope: 'all',
      start: '2031-03-05T18:00:00.000Z',
      end: '2031-03-05T19:00:00.000Z',
    },
    idempotencyKey: randomUUID(),
  };
  await kai.attempt(eventsApi.update, move);
  await kai.attempt(eventsApi.update, move);
  expect((await startsOf(kai, '2031-03-01', '2031-03-31'))[0]).toBe('2031-03-04T18:00');
});

test('a key answers only for its user and its record, for an hour', async () => {
  const [one, other] = [at(await makeTheme(mo)), at(await makeTheme(mo))];
  const idempotencyKey = randomUUID();
  await mo.attempt(themesApi.remove, { ...one, idempotencyKey });
  expect((await ana.attempt(themesApi.remove, { ...one, idempotencyKey })).status).toBe(404);
  await mo.attempt(themesApi.remove, { ...other, idempotencyKey });
  expect((await mo.attempt(themesApi.remove, other)).status).toBe(404);

  server.clock.advance(HOUR);
  await forgetOldIdempotencyKeys(server.context);
  expect((await mo.attempt(themesApi.remove, { ...one, idempotencyKey })).status).toBe(404);
});
