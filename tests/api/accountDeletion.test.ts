import { readdirSync } from 'node:fs';
import { chatApi } from '@porchlight/common/contracts/chat';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { membersApi } from '@porchlight/common/contracts/members';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { premiumApi } from '@porchlight/common/contracts/premium';
import { profilesApi } from '@porchlight/common/contracts/profiles';
import { closeCodes } from '@porchlight/common/contracts/realtime';
import { searchApi } from '@porchlight/common/contracts/search';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { expect, onTestFinished, test } from 'vitest';
import { addEvent } from '../support/calendar';
import { uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, draftOf, paragraph, photoNode, publish } from '../support/posts';
import { makeTheme } from '../support/themes';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const query = async (text: string, ...values) => (await server.db.$client.query(text, values)).rows;

/** Every table, of any schema, in which any column holds this text. */
async function tablesHolding(text: string) {
  const tables = await query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  const holding: string[] = [];
  for (const { name } of tables) {
    const rows = await query(`select from ${name} t where strpos(lower(t::text), lower($1)) > 0`, text);
    if (rows.length) holding.push(name.replace('public.', ''));
  }
  return holding;
}

/** A member who has done one of everything in a friend's group. */
async function busyMember(name: string) {
  const [leaver, ana] = [await server.signUp(name), await server.signUp('Ana', { isPremium: true })];
  const { id: groupId } = await ana.gather('Lake crew', leaver);
  server.store.purchase(leaver.id);
  await leaver.call(premiumApi.refresh);
  const [avatar, flash, photo, unused, anasPhoto] = [
    await uploadPhoto(leaver, groupId, 'avatar'),
    await uploadPhoto(leaver, groupId, 'flash'),
    await uploadPhoto(leaver, groupId, 'post'),
    await uploadPhoto(leaver, groupId, 'post'),
    await uploadPhoto(ana, groupId, 'post'),
  ];
  const profile = await leaver.call(profilesApi.create, {
    body: { groupId, nickname: `Captain ${name}`, avatarMediaId: avatar.id },
  });
  await leaver.call(profilesApi.activate, { params: profile });

  const poll = await startPoll(leaver, groupId);
  for (const voter of [leaver, ana]) {
    await voter.call(pollsApi.vote, { params: poll, body: { optionId: poll.options[0].id, answer: 'yes' } });
  }
  await leaver.call(chatApi.send, { params: poll, body: { text: 'Bring boots' } });
  await addEvent(leaver, { start: poll.options[0].start });

  const theme = await makeTheme(leaver, { name: `${name}'s own` });
  const post = await publish(leaver, groupId, {
    themeId: theme.id,
    body: bodyOf(paragraph('Muddy boots'), photoNode(photo.id)),
  });
  const anasPost = await publish(ana, groupId, { title: 'The cabin', body: bodyOf(photoNode(anasPhoto.id)) });
  await leaver.call(commentsApi.create, { body: { postPhotoId: anasPost.photos[0].id, text: 'Lovely' } });
  await ana.call(commentsApi.create, { body: { postPhotoId: post.photos[0].id, text: 'What a day' } });
  await leaver.call(postsApi.giveHeart, { params: anasPost });
  await server.signedOut.call(signInApi.requestLink, { body: { email: leaver.email } });
  await server.catchUp();
  return { leaver, ana, groupId, poll, post, anasPost, photo, doomed: [avatar, flash, unused] };
}

async function filesOf(uploads: { id: string }[]) {
  const rows = await query(
    'select storage_key from media where id = any($1)',
    uploads.map(({ id }) => id),
  );
  return () =>
    readdirSync(server.context.settings.MEDIA_DIR, { recursive: true }).filter((file) =>
      rows.some((row) => file.includes(row.storage_key)),
    );
}

test('a deleted account leaves its name and address nowhere in the database', async () => {
  const { leaver, ana, doomed } = await busyMember('Zephyrine');
  const formerGroup = await ana.gather('Flat 4B', leaver);
  await publish(leaver, formerGroup.id);
  await leaver.call(membersApi.remove, { params: { id: formerGroup.id, userId: leaver.id } });
  const files = await filesOf(doomed);
  expect(await tablesHolding('zephyrine')).toEqual(['profiles', 'themes', 'users']);
  expect(await tablesHolding(leaver.email)).toEqual(['sign_in_links', 'users']);
  expect(files()).not.toEqual([]);
  const socket = await leaver.socket();

  expect((await leaver.fetch('/me', { method: 'DELETE' })).status).toBe(200);

  for (const trace of ['zephyrine', leaver.email]) expect(await tablesHolding(trace)).toEqual([]);
  // Friends' notifications stay grouped by the id, which now leads nowhere. No row of the user's own is left.
  expect((await tablesHolding(leaver.id)).filter((table) => table !== 'notification_batches')).toEqual([]);
  expect(await socket.closed).toBe(closeCodes.signedOut);
  expect((await leaver.attempt(meApi.get)).status).toBe(401);
  await server.catchUp();
  expect(files()).toEqual([]);
  expect(await query('select from graphile_worker.jobs where last_error is not null')).toEqual([]);
});

test('what they wrote stays as "Former member", and nothing of anyone else\'s goes', async () => {
  const { leaver, ana, poll, post, anasPost, photo } = await busyMember('Quillon');
  await leaver.call(meApi.delete, { query: {} });

  const commentsOn = async ({ photos }) =>
    (await ana.call(commentsApi.list, { query: { postPhotoId: photos[0].id } })).items;
  expect(await ana.call(postsApi.get, { params: post })).toMatchObject({
    author: null,
    look: post.look,
    body: post.body,
  });
  expect((await ana.fetch(`/media/${photo.id}`)).status).toBe(200);
  expect(await commentsOn(post)).toMatchObject([{ text: 'What a day', author: { nickname: 'Ana' } }]);
  expect(await commentsOn(anasPost)).toMatchObject([{ text: 'Lovely', author: null }]);
  expect((await ana.call(chatApi.list, { params: poll, query: {} })).items).toMatchObject([
    { text: 'Bring boots', author: null },
  ]);
  expect((await ana.call(pollsApi.get, { params: poll })).options[0].counts).toEqual({
    yes: 1,
    maybe: 0,
    no: 0,
  });

  const inbox = JSON.stringify(await ana.call(notificationsApi.list, { query: {} }));
  const hits = await ana.call(searchApi.search, { body: { query: 'boots' } });
  expect(inbox).toContain('Former member');
  expect(hits.items).toHaveLength(2);
  expect(inbox + JSON.stringify(hits)).not.toContain('Quillon');
});

test('they may take their posts and photos with them', async () => {
  const { leaver, ana, groupId, anasPost, photo } = await busyMember('Kai');
  const files = await filesOf([photo]);
  await leaver.call(meApi.delete, { query: { posts: 'delete' } });
  await server.catchUp();
  expect((await ana.call(postsApi.list, { query: { groupId } })).items).toMatchObject([
    { id: anasPost.id, photoCount: 1 },
  ]);
  expect(files()).toEqual([]);
});

test('an owner must first hand over or delete each group', async () => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const [shared, solo] = [await mo.gather('Lake crew', ana), await mo.gather('Notes')];
  const refusal = { status: 409, body: { error: { code: 'ownsGroups' } } };
  expect(await mo.attempt(meApi.delete)).toMatchObject(refusal);
  await mo.call(membersApi.makeOwner, { params: shared, body: { userId: ana.id } });
  expect(await mo.attempt(meApi.delete)).toMatchObject(refusal);
  await mo.call(groupsApi.delete, { params: solo });
  expect((await mo.attempt(meApi.delete)).status).toBe(200);
  expect(await ana.call(groupsApi.get, { params: shared })).toMatchObject({ memberCount: 1, role: 'owner' });
});

test('a group handed to someone just as they leave for good still has an owner', async () => {
  for (let round = 0; round < 10; round += 1) {
    const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
    const group = await mo.gather('Lake crew', ana);
    const answers = await Promise.all([
      mo.attempt(membersApi.makeOwner, { params: group, body: { userId: ana.id } }),
      ana.attempt(meApi.delete),
    ]);
    expect([
      [200, 409],
      [404, 200],
    ]).toContainEqual(answers.map(({ status }) => status));
  }
});

test.each(['delete', 'keep'] as const)(
  'a post that is being published is dealt with whole: %s',
  async (posts) => {
    const [ana, leaver] = [await server.signUp('Ana'), await server.signUp('Kai')];
    const { id: groupId } = await ana.gather('Lake crew', leaver);
    const photo = await uploadPhoto(leaver, groupId, 'post');
    // Publishing stalls with its post written, until the deletion has come up against it.
    await query(`create or replace function stall() returns trigger language plpgsql as $$ begin
      while not exists (select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid)))
        loop perform pg_sleep(0.005); end loop;
      return null;
    end $$;
    create constraint trigger stall after insert on posts initially deferred for each row execute function stall()`);
    onTestFinished(async () => void (await query('drop trigger stall on posts')));

    const publishing = leaver.attempt(postsApi.create, {
      body: draftOf(groupId, { body: bodyOf(photoNode(photo.id)) }),
    });
    const stalled = `select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`;
    await expect.poll(() => query(stalled)).toHaveLength(1);
    await leaver.call(meApi.delete, { query: { posts } });
    expect([201, 404, 409]).toContain((await publishing).status);

    const { items } = await ana.call(postsApi.list, { query: { groupId } });
    expect(items).toMatchObject(posts === 'keep' ? [{ author: null }] : []);
    expect((await ana.fetch(`/media/${photo.id}`)).status).toBe(posts === 'keep' ? 200 : 404);
  },
);
