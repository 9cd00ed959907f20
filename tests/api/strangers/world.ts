import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { calendarFollows, calendarImports } from '@porchlight/backend/models/events';
import { mailRecipients } from '@porchlight/backend/models/notifications';
import { subscriptionApi } from '@porchlight/common/contracts/calendarFiles';
import { chatApi } from '@porchlight/common/contracts/chat';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { draftsApi } from '@porchlight/common/contracts/drafts';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { profilesApi } from '@porchlight/common/contracts/profiles';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { draftRequest } from '../../../dev/server/demo/drafts';
import { makeApple } from '../../support/apple';
import { addEvent, deleteEntry, editEntry } from '../../support/calendar';
import { signInMailTo } from '../../support/mail';
import type { Person } from '../../support/person';
import { makePhoto, uploadPhoto } from '../../support/photos';
import { confirmFirstOption, optionIn, startPoll } from '../../support/polls';
import { bodyOf, paragraph, photoNode, publish } from '../../support/posts';
import type { TestServer } from '../../support/server';
import { makeTheme } from '../../support/themes';
import { serverPerFile } from '../serverPerFile';

/** Every text of the group under test holds the first word, and every text that is its author's alone the second. */
export const words = { group: 'Quince', personal: 'Medlar', elsewhere: 'Loquat' };

export const eventStart = optionIn(3).start;

export const draft = draftRequest(randomUUID(), words.personal, [], eventStart).body;

/** One record of every kind, all made by the author. */
async function furnish(
  server: TestServer,
  owner: Person,
  author: Person,
  groupId: string,
  title: string,
  own: string,
) {
  const photo = await makePhoto(16, 12);
  const upload = async (purpose: 'post' | 'flash' | 'avatar') =>
    (await uploadPhoto(author, groupId, purpose, photo)).id;
  const [poll, meetup] = [
    await startPoll(author, groupId, { title }),
    await startPoll(author, groupId, { title }),
  ];
  await confirmFirstOption(owner, meetup);
  const event = await addEvent(author, { title: own, start: eventStart, repeat: { frequency: 'weekly' } });
  const mediaId = await upload('post');
  const post = await publish(author, groupId, {
    title,
    body: bodyOf(paragraph(title), photoNode(mediaId)),
    linkedEntryType: 'meetup',
    linkedEntryId: meetup.id,
  });
  const postPhotoId = post.photos[0]!.id;
  const flashPhotoId = await upload('flash');
  await author.call(commentsApi.create, { body: { flashPhotoId, text: title } });
  const [importId, followId, now] = [randomUUID(), randomUUID(), new Date()];
  await server.db
    .insert(calendarImports)
    .values([importId, followId].map((id) => ({ id, userId: author.id, name: own, createdAt: now })));
  const url = server.calendars.publish(followId, '');
  await server.db
    .insert(calendarFollows)
    .values({ id: followId, url, zone: 'UTC', digest: '', refreshedAt: now, dueAt: now });
  const deletedGroup = await author.gather(words.elsewhere, owner);
  await author.call(groupsApi.delete, { params: deletedGroup });
  return {
    ofGroup: {
      groupId,
      pollId: poll.id,
      optionId: poll.options[0]!.id,
      meetupId: meetup.id,
      messageId: (await author.call(chatApi.send, { params: poll, body: { text: title } })).id,
      mediaId,
      unpublishedId: await upload('post'),
      avatarId: await upload('avatar'),
      flashPhotoId,
      postId: post.id,
      postPhotoId,
      draftId: (
        await author.call(draftsApi.save, {
          params: { id: randomUUID() },
          body: { ...draft, groupId, content: draft.content.replaceAll(words.personal, own) },
        })
      ).id,
      commentId: (await author.call(commentsApi.create, { body: { postPhotoId, text: title } })).id,
      profileId: post.authorProfileId!,
      extraProfileId: (await author.call(profilesApi.create, { body: { groupId, nickname: own } })).id,
    },
    ofAuthor: {
      userId: author.id,
      themeId: (await makeTheme(author, { name: own })).id,
      appThemeId: (await makeTheme(author, { name: own, scope: 'app' })).id,
      eventId: event.id,
      editId: (await editEntry(author, event, 'all', { place: own })).editId!,
      deletionId: (
        await deleteEntry(author, await addEvent(author, { title: own, start: eventStart }), 'all')
      ).deletionId,
      importId,
      followId,
      deletedGroupId: deletedGroup.id,
    },
  };
}

/** Notes all that the server stores, to tell later whether it changed and to put it back. */
async function keepState({ db: { $client: pool }, context }: TestServer) {
  const { rows } = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const tables: string[] = rows.map(({ tablename }) => tablename);
  // In one statement, foreign keys are checked only at its end.
  const atOnce = (write: (table: string) => string) =>
    `with ${tables.map((table) => `_${table} as (${write(table)})`).join()} select;`;
  await pool.query(
    `create schema kept; ${tables.map((table) => `create table kept.${table} as table ${table};`).join('')}`,
  );

  const watched = [...tables.filter((table) => table !== 'rate_windows'), 'graphile_worker.jobs'];
  const allRows = watched
    .map((table) => `select hashtext(t::text) as hash from ${table} t`)
    .join(' union all ');
  return {
    async fingerprint() {
      const stored = await pool.query({
        name: 'fingerprint',
        text: `select sum(hash) from (${allRows}) as all_rows`,
      });
      return stored.rows[0].sum as string;
    },
    files: () => readdir(context.settings.MEDIA_DIR!, { recursive: true }),
    restore: () =>
      pool.query(`${atOnce((table) => `delete from ${table}`)} delete from discarded_files;
        ${atOnce((table) => `insert into ${table} table kept.${table}`)}`),
  };
}

/** A server with the group under test, another with the same author next door, and a stranger's far away. */
export async function buildWorld() {
  const routes: string[] = [];
  const apple = await makeApple();
  const server = await serverPerFile({
    settings: {
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
      WRITES_PER_MINUTE: '1000000',
    },
    gateways: { apple: apple.gateway },
    extend: (app) => void app.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`)),
  });
  const signUp = (name: string) => server.signUp(name, { isPremium: true });
  const people = {
    stranger: await signUp('Sam'),
    removed: await signUp('Rae'),
    member: await signUp('Mia'),
    author: await signUp('Ana'),
    owner: await signUp('Oli'),
  };
  const { stranger, removed, member, author, owner } = people;
  const group = await owner.gather(words.group, author, member, removed);
  const home = await furnish(server, owner, author, group.id, words.group, words.personal);
  const elsewhere = async (host: Person) =>
    furnish(server, host, host, (await host.gather(words.elsewhere)).id, words.elsewhere, words.elsewhere);
  const [nextDoor, far] = [await elsewhere(author), await elsewhere(stranger)];

  const ids = { ...home.ofGroup, ...home.ofAuthor };
  await removed.call(pollsApi.vote, {
    params: { id: ids.pollId },
    body: { optionId: ids.optionId, answer: 'yes' },
  });
  await server.catchUp();
  await owner.call(membersApi.remove, { params: { id: group.id, userId: removed.id } });

  const email = 'newcomer@example.com';
  await server.signedOut.call(signInApi.requestLink, { body: { email } });
  const { token, code } = signInMailTo(server.inbox, email);
  const { inviteCode } = await owner.call(groupsApi.get, { params: group });
  const feedSecret = (await removed.call(subscriptionApi.create)).url.split('/').at(-2)!;
  const unsubscribeToken = 'in-every-mail';
  await server.db
    .insert(mailRecipients)
    .values({ userId: removed.id, unsubscribeToken })
    .onConflictDoUpdate({ target: mailRecipients.userId, set: { unsubscribeToken } });
  return {
    server,
    routes,
    people,
    ids,
    home,
    nextDoor,
    far,
    secrets: { email, token, code, inviteCode, feedSecret, unsubscribeToken, ...(await apple.identity()) },
    /** Ids for creates to carry, under the kind of record that each would become. */
    fresh: {
      ...(Object.fromEntries(Object.keys(ids).map((kind) => [kind, randomUUID()])) as typeof ids),
      retryKey: randomUUID(),
    },
    photo: await makePhoto(16, 12),
    ...(await keepState(server)),
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
