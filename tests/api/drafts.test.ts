import { createHash, randomUUID } from 'node:crypto';
import { drafts } from '@porchlight/backend/models/drafts';
import { deletedGroupsApi } from '@porchlight/common/contracts/deletedGroups';
import { draftLimits, draftsApi, type DraftHead } from '@porchlight/common/contracts/drafts';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { mediaApi } from '@porchlight/common/contracts/media';
import { membersApi } from '@porchlight/common/contracts/members';
import type { BodyBlock } from '@porchlight/common/contracts/postBody';
import { DAY } from '@porchlight/common/durations';
import { eq } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { draftRequest } from '../../dev/server/demo/drafts';
import type { Person } from '../support/person';
import { makePhoto, photoForm, uploadPhoto } from '../support/photos';
import { paragraph, photoNode } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const listOf = async (person: Person) => (await person.call(draftsApi.list)).items;

async function lakeCrew() {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id: groupId } = await mo.gather('Lake crew', ana);
  const draft = (title: string, ...blocks: BodyBlock[]) =>
    draftRequest(groupId, title, blocks, '2027-01-05T10:00:00.000Z');
  return {
    mo,
    ana,
    groupId,
    draft,
    rewrite: ({ id, digest: replaces }: DraftHead, title: string) => ({
      params: { id },
      body: { ...draft(title).body, replaces },
    }),
    end: ({ id, digest }: DraftHead) => ana.attempt(draftsApi.remove, { params: { id }, query: { digest } }),
  };
}

test("a draft comes back byte for byte, even one that could not be published, and only its writer's devices hear of it", async () => {
  const { mo, ana, draft } = await lakeCrew();
  const [hers, his] = [await ana.socket(), await mo.socket()];
  const request = draft('x'.repeat(500), paragraph('바다 🌊 \u0000 \ud800 "tea" \\'));
  const head = await ana.call(draftsApi.save, request);
  expect(head.digest).toBe(createHash('sha256').update(request.body.content).digest('hex'));
  expect(await ana.call(draftsApi.get, { params: request.params })).toEqual({
    ...head,
    content: request.body.content,
  });
  expect([await listOf(ana), await listOf(mo)]).toEqual([[head], []]);
  expect(await hers.next('changed')).toEqual({ type: 'changed', topics: ['drafts'] });
  expect(JSON.stringify(his.frames)).not.toContain('drafts');

  await expect(
    mo.call(draftsApi.save, { ...request, body: { ...request.body, replaces: head.digest } }),
  ).rejects.toThrow('idTaken');
  for (const content of ['{', '[]', '{"title":1}', '['.repeat(100_000), ' '.repeat(draftLimits.bytes + 1)])
    expect(
      (await ana.attempt(draftsApi.save, { ...request, body: { ...request.body, content } })).status,
    ).toBe(400);
});

test('of two devices that change a draft at once one is refused, a repeat changes nothing, and an ended draft stays ended', async () => {
  const { ana, draft, rewrite, end } = await lakeCrew();
  const first = draft('Picnic');
  const [head, repeat] = await Promise.all([
    ana.call(draftsApi.save, first),
    ana.call(draftsApi.save, first),
  ]);
  expect(repeat).toEqual(head);

  const changes = [rewrite(head, 'On the phone'), rewrite(head, 'On the laptop')];
  const statuses = () =>
    Promise.all(changes.map(async (change) => (await ana.attempt(draftsApi.save, change)).status));
  const outcome = await statuses();
  expect(outcome.toSorted()).toEqual([200, 409]);
  expect(await statuses()).toEqual(outcome);

  const [latest] = await listOf(ana);
  expect([await end(head), await end(latest!), await end(latest!)]).toMatchObject([
    { status: 409 },
    { status: 204 },
    { status: 204 },
  ]);
  for (const late of [first, ...changes, rewrite(latest!, 'Once more')])
    await expect(ana.call(draftsApi.save, late)).rejects.toThrow('draftChanged');
  expect(await listOf(ana)).toEqual([]);
  expect(await ana.call(draftsApi.get, { params: first.params })).toMatchObject({
    content: null,
    digest: latest!.digest,
  });
});

test("a draft names the photos that are yet to come, keeps its writer's from the sweep, and shows them to nobody", async () => {
  const { mo, ana, groupId, draft, end } = await lakeCrew();
  const [id, mos] = [randomUUID(), (await uploadPhoto(mo, groupId)).id];
  const head = await ana.call(draftsApi.save, draft('Picnic', photoNode(id), photoNode(mos)));
  expect(head.missingMediaIds).toEqual([id, mos]);
  await ana.call(mediaApi.upload, {
    query: { groupId, purpose: 'post', id },
    body: photoForm(await makePhoto()),
  });
  expect(await listOf(ana)).toMatchObject([{ missingMediaIds: [mos] }]);

  async function statusesAfter(days: number) {
    server.clock.advance(days * DAY);
    await server.catchUp();
    const fetched = await Promise.all([
      ana.fetch(`/media/${id}`),
      mo.fetch(`/media/${id}`),
      mo.fetch(`/media/${mos}`),
    ]);
    return fetched.map(({ status }) => status);
  }
  expect(await statusesAfter(31)).toEqual([200, 404, 404]);
  expect(await statusesAfter(29)).toEqual([200, 404, 404]);
  await end(head);
  expect(await statusesAfter(29)).toEqual([200, 404, 404]);
  expect(await statusesAfter(2)).toEqual([404, 404, 404]);
});

test('drafts are in my export, wait with a deleted group, and go with my membership or my account', async () => {
  const { mo, ana, groupId, draft } = await lakeCrew();
  const request = draft('Picnic');
  const head = await ana.call(draftsApi.save, request);
  const zip = unzipSync(new Uint8Array(await (await ana.fetch('/me/export')).arrayBuffer()));
  expect(strFromU8(zip[`drafts/${head.id}.json`]!)).toBe(request.body.content);

  const params = { id: groupId };
  await mo.call(groupsApi.delete, { params });
  expect(await listOf(ana)).toEqual([]);
  await mo.call(deletedGroupsApi.restore, { params });
  expect(await listOf(ana)).toEqual([head]);

  const choir = await mo.gather('Choir', ana);
  await ana.call(draftsApi.save, draftRequest(choir.id, 'Concert', [], head.savedAt));
  const stored = () => server.db.$count(drafts, eq(drafts.userId, ana.id));
  await mo.call(membersApi.remove, { params: { id: groupId, userId: ana.id } });
  expect((await ana.attempt(draftsApi.save, request)).status).toBe(404);
  expect(await stored()).toBe(1);
  await ana.call(meApi.delete, { query: { posts: 'keep' } });
  expect(await stored()).toBe(0);
});

test('past the limit a new draft is refused, until another ends', async () => {
  const { ana, groupId, draft, rewrite, end } = await lakeCrew();
  const filler = {
    userId: ana.id,
    groupId,
    content: '{}',
    digest: '0'.repeat(64),
    mediaIds: [],
    savedAt: new Date(),
  };
  await server.db.insert(drafts).values(Array(draftLimits.perUser - 1).fill(filler));
  const last = await ana.call(draftsApi.save, draft('The last'));
  await expect(ana.call(draftsApi.save, draft('One more'))).rejects.toThrow('tooManyDrafts');
  await end(await ana.call(draftsApi.save, rewrite(last, 'Still the last')));
  await ana.call(draftsApi.save, draft('One more'));
  expect(await listOf(ana)).toHaveLength(draftLimits.perUser);
});

test("an old draft's photos wait for a writer who leaves and comes back", async () => {
  const { mo, ana, groupId, draft } = await lakeCrew();
  const request = draft('Ridge', photoNode((await uploadPhoto(ana, groupId)).id));
  await ana.call(draftsApi.save, request);
  server.clock.advance(29 * DAY);
  await ana.call(membersApi.remove, { params: { id: groupId, userId: ana.id } });
  server.clock.advance(2 * DAY);
  await server.catchUp();
  const { inviteCode } = await mo.call(groupsApi.get, { params: { id: groupId } });
  await ana.call(groupsApi.join, { body: { inviteCode } });
  expect((await ana.call(draftsApi.save, request)).missingMediaIds).toEqual([]);
});
