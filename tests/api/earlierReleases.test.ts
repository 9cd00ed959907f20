import { chatApi } from '@porchlight/common/contracts/chat';
import { eventsApi } from '@porchlight/common/contracts/events';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { searchApi } from '@porchlight/common/contracts/search';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { MINUTE } from '@porchlight/common/durations';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { answerTo } from '../../dev/server/fixtures/record';
import { startsOf } from '../support/calendar';
import { CheckedClient, type Person } from '../support/person';
import { auditFiles, IN_STEP } from '../support/processes/files';
import { startSite, type Site } from '../support/processes/site';
import { upgradeFrom } from '../support/processes/upgrade';
import { releases } from '../support/releases';

describe.each(releases)('the database and photos of release $version', (release) => {
  const { inviteCode, signInToken, deletionId, feedPath, pollId } = release.pending;
  let site: Site;
  let person: (name: string) => Person;

  beforeAll(async () => (site = await startSite({ isMigrated: false })).stop);
  beforeAll(async () => void (person = await upgradeFrom(release, site)));

  test('answer every read as they did then', async () => {
    await expect.poll(async () => (await site.db.query('select from graphile_worker.jobs')).rowCount).toBe(0);
    expect(release.answers.length).toBeGreaterThan(50);
    for (const { by, path, answer } of release.answers)
      expect({ answer: await answerTo(person(by), path) }, `${by}: ${path}`).toMatchObject({ answer });
  });

  test('are searched and exported', async () => {
    const mo = person('Mo');
    for (const query of ['zazolc', '朝焼け', 'dice', 'picnic'])
      expect((await mo.call(searchApi.search, { query: {}, body: { query } })).items, query).not.toEqual([]);
    expect(await (await fetch(mo.serverUrl + feedPath)).text()).toContain('SUMMARY:Sunrise hike');
    expect(await (await mo.fetch('/calendar/export')).text()).toContain('SUMMARY:Choir');
  });

  test('have the votes on a confirmed meetup as its attendance', async () => {
    const [mo, ana] = [person('Mo'), person('Ana')];
    const { items } = await mo.call(pollsApi.meetups, { query: {} });
    const id = items.find(({ title }) => title === 'Sunrise hike')!.pollId;
    expect((await mo.call(pollsApi.get, { params: { id } })).attendance).toEqual({
      [mo.id]: 'maybe',
      [ana.id]: 'yes',
    });
  });

  test('let people finish what they had begun', async () => {
    const mo = person('Mo');
    const door = new CheckedClient(mo.serverUrl);
    const { sessionToken } = await door.call(signInApi.verify, { body: { token: signInToken } });
    const lena = new CheckedClient(mo.serverUrl, sessionToken);
    expect(await lena.call(groupsApi.join, { body: { inviteCode } })).toMatchObject({ name: 'Lake crew' });

    await mo.call(eventsApi.restore, { params: { id: deletionId } });
    expect(await startsOf(mo, '2026-06-22', '2026-06-23')).toEqual(['2026-06-22T16:00']);

    const params = { id: pollId };
    const sent = await mo.call(chatApi.send, { params, body: { text: 'And the board' } });
    const [newest, before] = (await mo.call(chatApi.list, { params, query: {} })).items;
    expect([newest, before.text]).toEqual([sent, 'I have the dice']);
  });

  test('have their waiting pushes sent, and their discarded files removed', async () => {
    site.advanceClock(5 * MINUTE);
    const toAna = () => site.pushes.filter(({ userId }) => userId === person('Ana').id);
    await expect.poll(site.eachMinute(() => toAna()[0]?.batch.tokens)).toEqual(['anas-phone']);
    await expect.poll(site.eachMinute(() => auditFiles(site))).toEqual(IN_STEP);
  });
});

test('katakana and Thai that release 1.1.0 indexed are found after the upgrade', async () => {
  const release = releases.find(({ version }) => version === '1.1.0')!;
  const site = await startSite({ isMigrated: false });
  onTestFinished(site.stop);
  const [text, words] = [`'カニ ไปตลาด'`, `search_words = 'カ カニ ニ ไปตลาด'`];
  const dump = `${release.dump}; reset all;
    update chat_messages set text = ${text}, ${words};
    update polls set title = ${text}, ${words};
    update posts set plain_text = ${text}, ${words}`;
  const mo = (await upgradeFrom({ ...release, dump }, site))('Mo');
  for (const kind of ['message', 'meetup', 'post'] as const) {
    for (const query of ['かに', 'カニ', 'ตลาด'])
      expect(
        (await mo.call(searchApi.search, { query: {}, body: { query, kind } })).items,
        kind + query,
      ).not.toEqual([]);
  }
});

test('comments that fill many pages of their table get their group in the upgrade', async () => {
  const release = releases.find(({ version }) => version === '1.1.0')!;
  const site = await startSite({ isMigrated: false });
  onTestFinished(site.stop);
  const columns = 'post_photo_id, post_id, flash_photo_id, profile_id, text, created_at';
  const dump = `${release.dump}; reset all;
    insert into photo_comments (${columns}) select ${columns} from photo_comments, generate_series(1, 500)`;
  await upgradeFrom({ ...release, dump }, site);
  const { rows } = await site.db.query(
    'select groups.name from photo_comments left join groups on groups.id = group_id',
  );
  expect(rows.length).toBeGreaterThan(500);
  expect(rows).not.toContainEqual({ name: null });
});
