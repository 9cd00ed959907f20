import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { withOwnConnection } from '@porchlight/backend/database/connect';
import { FairQueue } from '@porchlight/backend/lib/queues';
import { runQueuedJobs } from '@porchlight/backend/tasks/worker';
import { chatApi } from '@porchlight/common/contracts/chat';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { pathOf } from '@porchlight/common/contracts/endpoint';
import { exportsApi } from '@porchlight/common/contracts/exports';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { draftRequest } from '../../dev/server/demo/drafts';
import { makePhoto, uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, draftOf, photoNode, publish } from '../support/posts';
import { startSite } from '../support/processes/site';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const times = <Result>(length: number, make: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length }, (_, index) => make(index)));

describe('a fair queue', () => {
  test('gives each busy user one turn before a newcomer', async () => {
    const queue = new FairQueue({ budget: 1 });
    let order = '';
    await Promise.all([...'aaaabbbc'].map((user) => queue.run(user, () => setImmediate((order += user)))));
    expect(order).toBe('abcababa');
  });

  test('keeps to its budget, runs a job that exceeds it alone, and goes on after a failure', async () => {
    const queue = new FairQueue({ budget: 10 });
    const loads: number[] = [];
    let load = 0;
    const run = (cost: number, user: number) =>
      queue.run(
        String(user),
        async () => {
          loads.push((load += cost));
          await setImmediate();
          load -= cost;
          throw new Error('Failed');
        },
        cost,
      );
    await Promise.allSettled([4, 6, 50, 1].map(run));
    expect(loads).toEqual([4, 10, 50, 1]);
  });

  test('refuses only the user who has too many jobs', async () => {
    const queue = new FairQueue({ budget: 1, maxJobsPerUser: 1 });
    const outcomes = await Promise.allSettled([...'aab'].map((user) => queue.run(user, async () => user)));
    expect(outcomes).toMatchObject([{ value: 'a' }, { reason: { status: 429 } }, { value: 'b' }]);
    expect(queue.lengthOf('a')).toBe(0);
  });
});

test('a job that loses a race is logged as a warning, and any other failure as an error', async () => {
  const mo = await server.signUp('Mo');
  const group = await mo.gather('Lake crew');
  await times(2, () => startPoll(mo, group.id));
  const deadlock = await withOwnConnection(server.context.settings.DATABASE_URL, (db) =>
    db.execute(sql`do $$ begin raise deadlock_detected; end $$`).catch((error) => error),
  );
  const bug = new TypeError('A bug');
  onTestFinished(() => void vi.restoreAllMocks());
  vi.spyOn(server.db, 'transaction').mockRejectedValueOnce(deadlock).mockRejectedValueOnce(bug);
  const warn = vi.spyOn(server.context.log, 'warn');
  const error = vi.spyOn(server.context.log, 'error').mockReturnValue();

  await runQueuedJobs(server.context);
  expect(warn.mock.calls).toEqual([[{ task: 'happening', err: deadlock }, expect.any(String)]]);
  expect(error.mock.calls).toEqual([[{ task: 'happening', err: bug }, expect.any(String)]]);
});

test('writes that wait for a lock leave the connections to others, and then go through', async () => {
  const [bystander, ...people] = await times(16, (index) => server.signUp(`Friend ${index}`));
  const group = await people[0].gather('Lake crew', ...people.slice(1));
  const polls = await Promise.all(people.map((person) => startPoll(person, group.id)));

  const { writes } = await withOwnConnection(server.context.settings.DATABASE_URL, async (holder) => {
    await holder.execute(sql`begin`);
    await holder.execute(sql`select from users, polls where users.id <> ${bystander.id} for no key update`);
    const writes = people.flatMap((person, index) => [
      person.call(groupsApi.create, { body: { name: 'Walkers' } }),
      person.call(chatApi.send, { params: polls[index], body: { text: 'Friday?' } }),
    ]);
    const waiters = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(async () => (await holder.execute(waiters)).rowCount).toBeGreaterThan(0);
    await bystander.gather('Notes');
    expect((await bystander.call(groupsApi.list)).items).toHaveLength(1);
    return { writes };
  });
  await Promise.all(writes);
});

test('both sides of a deadlock get done', async () => {
  const holding = new Set<number>();
  const done = await times(2, (side) =>
    server.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(${side})`);
      holding.add(side);
      await expect.poll(() => holding.size).toBe(2);
      await tx.execute(sql`select pg_advisory_xact_lock(${1 - side})`);
      return side;
    }),
  );
  expect(done).toEqual([0, 1]);
});

test('a group and an account are deleted amid ordinary writes, and nobody gets a fault', async () => {
  const picture = await makePhoto(16, 12);
  for (let round = 0; round < 8; round += 1) {
    const people = await times(4, (index) => server.signUp(`Friend ${index}`));
    const [owner, leaver] = people;
    const group = await owner.gather('Lake crew', ...people.slice(1));
    const poll = await startPoll(leaver, group.id);
    const photo = await uploadPhoto(leaver, group.id, 'post', picture);
    const post = await publish(leaver, group.id, { body: bodyOf(photoNode(photo.id)) });
    const writes = [
      [chatApi.send, { params: poll, body: { text: 'Friday?' } }],
      [pollsApi.vote, { params: poll, body: { optionId: poll.options[0].id, answer: 'yes' } }],
      [commentsApi.create, { body: { postPhotoId: post.photos[0].id, text: 'Lovely' } }],
      [postsApi.create, { body: draftOf(group.id) }],
    ] as const;
    const answers = await Promise.all([
      round % 2
        ? owner.attempt(groupsApi.delete, { params: group })
        : leaver.attempt(meApi.delete, { query: { posts: 'delete' } }),
      ...people.flatMap((person, index) =>
        writes.map((_, turn) => person.attempt(...writes[(index + turn + round) % 4])),
      ),
    ]);
    expect(answers[0].status).toBeLessThan(300);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  }
});

test('a server with little memory outlasts the largest post being read, exported and sent many times at once', async () => {
  const site = await startSite();
  onTestFinished(() => site.stop());
  const { url } = await site.startServer({ NODE_OPTIONS: '--max-old-space-size=256' });
  const mo = await site.signUp(url, 'Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const line = { type: 'paragraph', content: [{ type: 'text', text: 'あい', marks: [{ type: 'bold' }] }] };
  const bodyOfLines = (count: number) => ({ type: 'doc', content: Array(count).fill(line) }) as never;
  const post = await publish(mo, groupId, { body: bodyOfLines(16_000) });
  const addPart = async () =>
    (await mo.attempt(postsApi.create, { body: { groupId, partOf: post.id, body: bodyOfLines(11_000) } }))
      .status;
  expect([await addPart(), await addPart(), await addPart()]).toEqual([201, 201, 413]);

  async function statusOf(path: string, init?: RequestInit) {
    const response = await mo.fetch(path, init);
    await response.arrayBuffer();
    return response.status;
  }
  const draft = draftRequest(groupId, 'Long', Array(600_000).fill({}), new Date().toISOString());
  const saving = {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(draft.body),
  };
  const statuses = await Promise.all([
    times(8, () => statusOf(`/posts/${post.id}`)),
    times(4, () => statusOf(`${pathOf(exportsApi.blog, { id: groupId })}?zone=UTC`)),
    times(10, () => statusOf(`/drafts/${draft.params.id}`, saving)),
  ]);
  expect([...new Set(statuses.flat())]).toEqual([200]);
});

test('downloads that are broken off give their turns back', async () => {
  const mo = await server.signUp('Mo');
  const { id } = await uploadPhoto(mo, (await mo.gather('Lake crew')).id);
  const endless = vi.spyOn(server.context.gateways.storage, 'open').mockImplementation(async () => {
    const stream = new PassThrough();
    stream.write('The start of a photo');
    return stream;
  });
  for (let count = 0; count < 70; count++) await (await mo.fetch(`/media/${id}`)).body!.cancel();
  endless.mockRestore();
  expect((await mo.fetch(`/media/${id}`)).status).toBe(200);
});
