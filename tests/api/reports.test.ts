import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLog } from '@porchlight/backend/log';
import { reports } from '@porchlight/backend/models/safety';
import { runReportsCommand } from '@porchlight/backend/services/reports/command';
import { runQueuedJobs } from '@porchlight/backend/tasks/worker';
import { chatApi } from '@porchlight/common/contracts/chat';
import { postCommentsApi } from '@porchlight/common/contracts/comments';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { mailApi } from '@porchlight/common/contracts/mail';
import { meApi } from '@porchlight/common/contracts/me';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { profilesApi } from '@porchlight/common/contracts/profiles';
import { reportsApi, safetyLimits, type ReportKind } from '@porchlight/common/contracts/safety';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import { eq, isNull } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { signInMailTo } from '../support/mail';
import type { Person } from '../support/person';
import { makePhoto, uploadPhoto } from '../support/photos';
import { confirmFirstOption, startPoll } from '../support/polls';
import { addPart, bodyOf, paragraph, photoNode, publish } from '../support/posts';
import { refusal } from '../support/refusal';
import { serverPerFile } from './serverPerFile';

const OPERATOR_EMAIL = 'operator@example.com';
const server = await serverPerFile({ settings: { OPERATOR_EMAIL }, log: createLog('silent') });
const photo = await makePhoto(16, 12);

const command = (...words: unknown[]) => runReportsCommand(server.context, words.map(String));
const mailsTo = (address: string) => server.inbox.mails.filter(({ to }) => to === address);

afterEach(async () => {
  server.clock.offset = 0;
  server.inbox.mails.length = 0;
  await server.db.delete(reports);
});

async function gather() {
  const [oli, mia, bo] = [await server.signUp('Oli'), await server.signUp('Mia'), await server.signUp('Bo')];
  const group = await oli.gather('Lake crew', mia, bo);
  const poll = await startPoll(bo, group.id);
  const say = (text = 'Nettle <b>soup</b>') => bo.call(chatApi.send, { params: poll, body: { text } });
  return { oli, mia, bo, group, poll, say };
}

/** Gives the report's number. */
async function report(by: Person, kind: ReportKind, id: string, reason?: string) {
  const sent = await by.call(reportsApi.create, { body: { kind, id, reason } });
  return (await server.db.select().from(reports).where(eq(reports.id, sent.id)))[0]!.number;
}

async function exportOf(person: Person, path: string) {
  const files = unzipSync(new Uint8Array(await (await person.fetch(path)).arrayBuffer()));
  return Object.fromEntries(Object.entries(files).map(([name, file]) => [name, strFromU8(file)]));
}

test('each kind is reported, mailed to the operator once, shown and removed', async () => {
  const { mia, bo, group, poll, say } = await gather();
  const upload = async (purpose: 'post' | 'flash' | 'avatar') =>
    (await uploadPhoto(bo, group.id, purpose, photo)).id;
  const [mediaId, flashId, avatarMediaId] = [
    await upload('post'),
    await upload('flash'),
    await upload('avatar'),
  ];
  const post = await publish(bo, group.id, { body: bodyOf(paragraph('Nettle tea'), photoNode(mediaId)) });
  await bo.call(profilesApi.update, {
    params: { id: post.authorProfileId! },
    body: { nickname: 'Nettle', avatarMediaId },
  });
  const subjects = {
    message: (await say()).id,
    comment: (await bo.call(postCommentsApi.create, { body: { postId: post.id, text: 'Nettle jam' } })).id,
    post: post.id,
    flashPhoto: flashId,
    profile: post.authorProfileId!,
  };
  const numbers = [];
  for (const [kind, id] of Object.entries(subjects))
    numbers.push(await report(mia, kind as ReportKind, id, 'It stings'));
  await Promise.all([server.catchUp(), server.catchUp()]);

  const mails = mailsTo(OPERATOR_EMAIL).sort((a, b) => a.subject.localeCompare(b.subject));
  expect(mails.map(({ subject }) => subject.split(': a ')[1])).toEqual([
    'message',
    'comment',
    'post',
    'flash photo',
    'profile',
  ]);
  expect(mails[0]!.text).toMatch(
    /Bo, .*Lake crew.*Nettle <b>soup<\/b>.*It stings.*npm run reports -- remove/s,
  );
  expect(mails[0]!.html).toContain('Nettle &lt;b&gt;');
  expect(JSON.stringify(mails)).not.toContain(mia.email);
  expect(await command('list')).toMatch(/Nettle jam.*Reported by: "Mia".*Open reports: 5/s);

  const folder = await mkdtemp(join(tmpdir(), 'porchlight-reports-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const number of numbers) {
    expect(await command('show', number, folder)).toContain('It is still there');
    expect(await command('remove', number)).toContain('is removed');
  }
  expect(await readdir(folder)).toHaveLength(3);
  expect(await command('list')).toContain('Open reports: 0');
  for (const path of [`/posts/${post.id}`, ...[mediaId, flashId, avatarMediaId].map((id) => `/media/${id}`)])
    expect((await bo.fetch(path)).status, path).toBe(404);
  expect((await mia.call(chatApi.list, { params: poll, query: {} })).items).toMatchObject([
    { event: { kind: 'deleted' } },
  ]);
  expect((await mia.call(membersApi.list, { params: group })).items[2]!.profile).toMatchObject({
    nickname: expect.stringMatching(/^Member \d+$/),
    avatarMediaId: null,
  });
});

test('neither the author nor the owner can learn of a report', async () => {
  const { oli, mia, bo, group, say } = await gather();
  const { id } = await say();
  const sockets = [await bo.socket(), await oli.socket()];
  await report(mia, 'message', id, 'It stings');
  await say('Next');
  for (const { frames } of sockets) await expect.poll(() => frames[0]?.type).toBe('chat:new');
  await server.catchUp();
  for (const person of [bo, oli]) {
    const mine = await exportOf(person, '/me/export');
    expect(JSON.parse(mine['reports.json']!)).toEqual([]);
    const seen = [
      mine,
      await exportOf(person, `/groups/${group.id}/export`),
      await (await person.fetch('/notifications')).text(),
      mailsTo(person.email),
    ];
    expect(JSON.stringify(seen)).not.toContain('It stings');
  }
  expect(JSON.parse((await exportOf(mia, '/me/export'))['reports.json']!)).toMatchObject([
    { subjectId: id, reason: 'It stings' },
  ]);
});

test('a repeated report is one, keeps words that are deleted, and waits out a mail outage', async () => {
  const { mia, bo, say } = await gather();
  const message = await say();
  const [number, again] = await Promise.all([
    report(mia, 'message', message.id),
    report(await server.signInAgain(mia), 'message', message.id, 'It stings'),
  ]);
  expect(again).toBe(number);
  await bo.call(chatApi.remove, { params: message });
  expect(await mia.attempt(reportsApi.create, { body: { kind: 'message', id: message.id } })).toMatchObject(
    refusal(404, 'notFound'),
  );

  const outage = vi.spyOn(server.context.gateways.mailer, 'send').mockRejectedValue(new Error('Away'));
  await server.catchUp();
  outage.mockRestore();
  server.clock.advance(6 * MINUTE);
  await server.catchUp();
  expect(mailsTo(OPERATOR_EMAIL)).toMatchObject([{ text: expect.stringMatching(/Nettle.*It stings/s) }]);
  expect(await command('remove', number)).toContain('had already gone');

  server.clock.advance(91 * DAY);
  await server.catchUp();
  await expect(command('show', number)).rejects.toThrow(`There is no report ${number}.`);
});

test("a day's reports are limited, and the command says what it cannot do", async () => {
  const { oli, mia, group, say } = await gather();
  let number = 0;
  for (let sent = 0; sent < safetyLimits.reportsPerDay; sent++)
    number = await report(mia, 'message', (await say()).id);
  expect(
    await mia.attempt(reportsApi.create, { body: { kind: 'message', id: (await say()).id } }),
  ).toMatchObject(refusal(429, 'tooManyReports'));

  await expect(command('remove', 'all')).rejects.toThrow('Usage');
  await expect(command('suspend', 'nobody@example.com')).rejects.toThrow('There is no account');
  await oli.call(groupsApi.delete, { params: group });
  await expect(command('remove', number)).rejects.toThrow('Its group is deleted');
  await command('dismiss', number);
  expect(await command('list')).toContain('Open reports: 49');
});

test('a suspended account is signed out, gets no mail and cannot sign in until that is lifted', async () => {
  const { oli, mia, bo, group, say } = await gather();
  const { email } = bo;
  await command('suspend', await report(mia, 'message', (await say()).id));
  expect((await bo.attempt(meApi.get)).status).toBe(401);
  await startPoll(oli, group.id);
  await server.catchUp();
  server.clock.advance(DAY);
  await server.catchUp();
  expect([mailsTo(mia.email).length > 0, mailsTo(email).length]).toEqual([true, 0]);
  expect(server.push.pushes.filter(({ userId }) => userId === bo.id)).toEqual([]);

  async function signIn() {
    await server.signedOut.call(signInApi.requestLink, { body: { email } });
    return server.signedOut.attempt(signInApi.verify, {
      body: { token: signInMailTo(server.inbox, email).token },
    });
  }
  expect(await signIn()).toMatchObject(refusal(403, 'accountSuspended'));
  expect(await command('list')).toContain(`Suspended accounts: 1.\n  "Bo" ${email}`);
  await command('unsuspend', email.toUpperCase());
  expect((await signIn()).status).toBe(200);
});

test('the operator deletes an account, whose group passes on and whose reports lose its name', async () => {
  const { oli, mia, bo, group, say } = await gather();
  await report(oli, 'message', (await say()).id);
  await report(bo, 'profile', group.activeProfile.id);
  await oli.gather('Just me');
  await command('delete-account', oli.email, 'keep');
  expect(await mia.call(groupsApi.get, { params: group })).toMatchObject({ role: 'owner', memberCount: 2 });
  expect(await command('list')).toMatch(/Reported by: a deleted account.*Open reports: 1/s);
  expect(await command('list')).not.toContain('Oli');
});

test('the owner deletes a poll, and a meetup once its cancellation is mailed', async () => {
  const { oli, mia, bo, group, poll, say } = await gather();
  await say();
  await oli.call(pollsApi.remove, { params: poll });
  // Her news waits for a digest, which the owner need not.
  server.clock.set(new Date(Math.ceil(Number(server.clock.now()) / DAY) * DAY + 13 * HOUR).toISOString());
  await mia.call(mailApi.switchTopic, { params: { topic: 'meetups' }, body: { on: false } });

  const params = { id: (await confirmFirstOption(oli, await startPoll(bo, group.id))).id };
  expect(await oli.attempt(pollsApi.remove, { params })).toMatchObject(refusal(409, 'cancelFirst'));
  await oli.call(pollsApi.cancel, { params });
  expect(await oli.attempt(pollsApi.remove, { params })).toMatchObject(refusal(409, 'cancellationUnsent'));
  await runQueuedJobs(server.context);
  expect(await oli.attempt(pollsApi.remove, { params })).toMatchObject(refusal(409, 'cancellationUnsent'));
  server.clock.advance(HOUR);
  await server.catchUp();
  for (let tries = 0; tries < 2; tries++)
    await oli.call(pollsApi.remove, { params, idempotencyKey: params.id });
  expect((await mia.call(pollsApi.list, { query: { groupId: group.id } })).items).toEqual([]);
});

test('a post that is reported again after an edit keeps both copies, and its title does not outlive its removal', async () => {
  const { oli, mia, bo, group } = await gather();
  const post = await publish(oli, group.id, { title: 'Nettles', body: bodyOf(paragraph('Rude')) });
  const part = await addPart(bo, post, paragraph('We had soup.'));
  const first = await report(mia, 'post', post.id);
  await oli.call(postsApi.update, { params: post, body: { version: 1, body: bodyOf(paragraph('Ruder')) } });
  const second = await report(mia, 'post', post.id);
  expect(await report(mia, 'post', post.id)).toBe(second);
  await server.catchUp();
  expect(mailsTo(OPERATOR_EMAIL).map(({ text }) => /Rude\w*/.exec(text)![0])).toEqual(['Rude', 'Ruder']);

  await command('remove', first);
  expect(await mia.call(postsApi.get, { params: part })).toMatchObject({
    title: 'We had soup.',
    partOf: null,
  });
  expect(await server.db.$count(reports, isNull(reports.closedAt))).toBe(0);
});
