import { createLog } from '@porchlight/backend/log';
import { memberships } from '@porchlight/backend/models/groups';
import { sendDueMail } from '@porchlight/backend/notifications/mail/sending';
import { subscriptionApi } from '@porchlight/common/contracts/calendarFiles';
import { chatApi } from '@porchlight/common/contracts/chat';
import { deletedGroupsApi } from '@porchlight/common/contracts/deletedGroups';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { mailApi } from '@porchlight/common/contracts/mail';
import { meApi } from '@porchlight/common/contracts/me';
import { membersApi } from '@porchlight/common/contracts/members';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { DAY, HOUR, MINUTE, SECOND } from '@porchlight/common/durations';
import { eq } from 'drizzle-orm';
import ICAL from 'ical.js';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { mailsTo, plainSpaces, signInMailTo } from '../support/mail';
import type { Person } from '../support/person';
import { confirmFirstOption, startPoll } from '../support/polls';
import { publish } from '../support/posts';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer({ log: createLog('silent') });
  server.clock.set('2027-01-11T13:00:00Z');
});
afterEach(() => server.stop());

const friday = { start: '2027-01-22T18:00:00.000Z', durationMin: 180, place: "Kai's place" };
const saturday = { start: '2027-01-23T18:00:00.000Z', durationMin: 180, place: 'The corner café' };

const mails = (person: Person) => mailsTo(server.inbox, person);
const subjects = (person: Person) => mails(person).map(({ subject }) => subject);
const eventIn = ({ files }: { files: { text: string }[] }) => {
  const calendar = ICAL.Component.fromString(files[0].text);
  const properties = calendar.getFirstSubcomponent('vevent')!.getAllProperties();
  return {
    method: calendar.getFirstPropertyValue('method'),
    ...Object.fromEntries(properties.map((property) => [property.name, String(property.getFirstValue())])),
  };
};

async function pass(milliseconds = 2 * MINUTE) {
  await server.catchUp();
  server.clock.advance(milliseconds);
  await server.catchUp();
}
const passUntil = (moment: string) => pass(Date.parse(moment) - Number(server.clock.now()));

async function crew(...names: string[]) {
  const people: Person[] = [];
  for (const name of ['Ana', ...names]) {
    const person = await server.signUp(name);
    await person.call(meApi.reportDevice, { body: { zone: 'Europe/Berlin', locale: 'en-GB' } });
    people.push(person);
  }
  const [ana, ...friends] = people;
  const group = await ana.gather('Lake crew', ...friends);
  const ask = (fields = {}) => startPoll(ana, group.id, { options: [friday, saturday], ...fields });
  const plan = (fields = {}) => ask({ options: [friday], confirmed: true, ...fields });
  return { ana, friends, group, ask, plan };
}

test("a poll, a nudge and a near deadline are mailed in each reader's language and zone", async () => {
  const { ana, friends, group, ask } = await crew('Ben', 'Ola');
  const [ben, ola] = friends;
  await ola.call(meApi.update, { body: { language: 'pl' } });
  await ola.call(meApi.reportDevice, { body: { zone: 'Asia/Tokyo', locale: 'pl-PL' } });
  const poll = await ask({ deadline: '2027-01-12T00:00:00.000Z' });
  await pass(MINUTE);
  expect(server.inbox.mails).toEqual([]);
  await pass(MINUTE);

  const [mail] = mails(ben);
  expect(mail.subject).toBe('Ana asks when to meet for “Board game night”');
  expect(mail.text).toContain(
    "Fri 22 Jan, 19:00–22:00\nKai's place\nSat 23 Jan, 19:00–22:00\nThe corner café",
  );
  expect(mail.text).toContain(`${server.url}/app/groups/${group.id}/polls/${poll.id}`);
  expect(mail.html.match(/class="button"/g)).toHaveLength(1);
  expect(mails(ola)).toMatchObject([
    {
      subject: 'Ana pyta o termin: Board game night',
      text: expect.stringMatching(/sob\., 23 sty, 0?3:00–0?6:00/),
    },
  ]);

  await ola.call(pollsApi.vote, { params: poll, body: { optionId: poll.options[0].id, answer: 'yes' } });
  await ana.call(pollsApi.remind, { params: poll });
  await pass();
  await passUntil('2027-01-11T19:00:00Z');
  await pass();
  expect(subjects(ben).slice(1)).toEqual([
    'Ana is waiting for your answer to “Board game night”',
    'Voting on “Board game night” closes soon, and it needs your vote',
  ]);
  expect(mails(ola)).toHaveLength(1);
});

test('inbox rows and pushes say when and where, and name the zone for a reader whose own is unknown', async () => {
  const { ana, friends, group, ask } = await crew('Ben');
  const kai = await server.signUp('Kai');
  await kai.call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
  const newest = async (person: Person) =>
    plainSpaces((await person.call(notificationsApi.list)).items[0].text);
  const poll = await ask({ zone: 'America/New_York' });
  await server.catchUp();
  expect(await newest(friends[0])).toBe(
    'Ana asks when to meet for “Board game night”\nFri 22 Jan or Sat 23 Jan',
  );

  await confirmFirstOption(ana, poll);
  await server.catchUp();
  const confirmed = "It's on: “Board game night” is confirmed\nFri 22 Jan, 19:00–22:00 · Kai's place";
  expect(await newest(friends[0])).toBe(confirmed);
  expect(server.push.pushes.map(({ text }) => plainSpaces(text))).toContain(confirmed);
  expect(await newest(kai)).toContain('Fri, Jan 22, 1:00 – 4:00 PM EST');
  await kai.fetch(`/calendar?from=${friday.start}&to=${saturday.start}&zone=America/Chicago`);
  expect(await newest(kai)).toContain('Fri, Jan 22, 12:00 – 3:00 PM · ');
});

test('a confirmation, a burst of changes and a cancellation are one mail each, with one UID and a rising SEQUENCE', async () => {
  const { ana, friends, ask } = await crew('Ben', 'Jo', 'Kai');
  const [ben, subscriber, phoneOwner] = friends;
  await subscriber.call(subscriptionApi.create);
  await phoneOwner.call(meApi.reportDevice, { body: { syncsCalendar: true } });
  await phoneOwner.fetch(`/blocks/${subscriber.id}`, { method: 'PUT' });
  const poll = await ask({ note: 'Bring boots' });
  for (const voter of [ana, subscriber])
    await voter.call(pollsApi.vote, { params: poll, body: { optionId: poll.options[0].id, answer: 'yes' } });
  await confirmFirstOption(ana, poll);
  await pass();
  for (const change of [
    { place: 'The attic' },
    { ...friday, start: '2027-01-22T19:00:00.000Z' },
    { place: 'The barn' },
  ]) {
    await ana.call(pollsApi.update, {
      params: poll,
      body: { changeOptions: [{ id: poll.options[0].id, ...change }] },
    });
    await pass(40 * SECOND);
  }
  await pass();
  await ana.call(pollsApi.cancel, { params: poll });
  await pass();

  expect(subjects(ben)).toEqual([
    "It's on: Board game night, Fri 22 Jan, 19:00–22:00",
    'Changed: Board game night, Fri 22 Jan, 20:00–23:00',
    'Cancelled: Board game night, Fri 22 Jan, 20:00–23:00',
  ]);
  const [confirmed, changed] = mails(ben);
  expect(confirmed.text).toContain(
    "Ana settled the date. Ana and Jo are going.\n\nBring boots\n\nSay if you're coming:",
  );
  expect(confirmed.files).toMatchObject([{ name: 'Board game night.ics', type: 'text/calendar' }]);
  expect(changed.text).toContain('Ana changed “Board game night”: new place, The barn · new time');
  const uid = `meetup-${poll.id}@porchlight`;
  expect(mails(ben).map(eventIn)).toMatchObject([
    { uid, method: 'PUBLISH', sequence: '1', dtstart: '2027-01-22T18:00:00Z', location: "Kai's place" },
    { uid, method: 'PUBLISH', sequence: '4', dtstart: '2027-01-22T19:00:00Z', location: 'The barn' },
    { uid, method: 'CANCEL', sequence: '5', status: 'CANCELLED', organizer: 'mailto:hello@porchlight.test' },
  ]);
  for (const synced of [subscriber, phoneOwner])
    expect(mails(synced).map(({ files }) => files)).toEqual([[], [], []]);
  expect(mails(phoneOwner)[0].text).toContain('Ana is going.');
  expect(mails(ana)).toEqual([]);
});

test('nobody is mailed who saw it, was pushed it, muted it or left', async () => {
  const { ana, friends, group, plan } = await crew(
    'Away',
    'Read',
    'Saw',
    'Answered',
    'Pushed',
    'Muted',
    'Off',
    'Gone',
  );
  const [away, read, saw, answered, pushed, muted, off, gone] = friends;
  await pushed.call(notificationsApi.registerDevice, { body: { token: 'a-phone' } });
  const meetup = await plan();
  // The page hears of it before the notification is written.
  await saw.call(notificationsApi.markPollSeen, { params: meetup, body: { revision: 999 } });
  await pass(10 * SECOND);
  await read.call(notificationsApi.markRead, { body: { upTo: server.clock.now().toISOString() } });
  await answered.call(pollsApi.attend, { params: meetup, body: { answer: 'maybe' } });
  await muted.call(notificationsApi.muteGroup, { params: group, body: { muted: true } });
  await off.call(notificationsApi.switchKind, { params: { kind: 'confirmed' }, body: { on: false } });
  await ana.call(membersApi.remove, { params: { id: group.id, userId: gone.id } });
  await pass();
  expect(server.inbox.mails.map(({ to }) => to)).toEqual([away.email]);

  await ana.call(pollsApi.update, { params: meetup, body: { title: 'Quiz night' } });
  await pass();
  await passUntil('2027-01-12T07:01:00Z');
  expect(subjects(saw)[0]).toMatch(/^Changed: Quiz night/);
  expect([...mails(muted), ...mails(gone)]).toEqual([]);
});

test('all else waits for one digest in the morning, which holds titles and counts only', async () => {
  const { ana, friends, group, ask } = await crew('Ben', 'Mei');
  const [ben, mei] = friends;
  await mei.call(meApi.reportDevice, { body: { zone: 'America/Los_Angeles' } });
  await ben.call(mailApi.switchTopic, { params: { topic: 'polls' }, body: { on: false } });
  const poll = await ask();
  const say = (text: string) => ana.call(chatApi.send, { params: poll, body: { text } });
  await say('The key is under the mat');
  await say('The key is gone');
  const body = {
    type: 'doc',
    content: [{ type: 'paragraph', content: [{ type: 'text', text: 'The key moment' }] }],
  };
  await publish(ana, group.id, { title: 'Sunrise', body } as never);
  await pass();
  await passUntil('2027-01-12T06:58:00Z');
  expect(mails(ben)).toEqual([]);

  await pass(3 * MINUTE);
  const [digest] = mails(ben);
  expect(digest.subject).toBe('New in Lake crew');
  for (const line of [
    'Ana posted “Sunrise”',
    '2 new messages in “Board game night”',
    'Ana asks when to meet',
  ])
    expect(digest.text).toContain(`- ${line}`);
  expect(digest.text + digest.html).not.toContain('The key');
  expect(subjects(mei)).not.toContain(digest.subject);

  await say('Found it');
  await pass(HOUR);
  // Flying west brings a second morning.
  await ben.call(meApi.reportDevice, { body: { zone: 'America/Los_Angeles' } });
  await publish(ana, group.id, { title: 'Sunset' });
  await passUntil('2027-01-12T16:01:00Z');
  expect(subjects(mei)).toContain(digest.subject);
  expect(mails(ben)).toHaveLength(1);
  await pass(DAY);
  expect(mails(ben)[1].text).toContain('Sunset');
  expect(mails(ben)[1].text).not.toContain('Sunrise');
  await pass(DAY);
  expect(mails(ben)).toHaveLength(2);
});

test('a run of polls is bounded, goes on in the digest, and does not crowd out a confirmation', async () => {
  const { friends, ask, plan } = await crew('Ben');
  for (let number = 1; number <= 9; number++) await ask({ title: `Poll ${number}` });
  await plan();
  await pass();
  expect(subjects(friends[0])).toHaveLength(7);
  expect(subjects(friends[0])[6]).toMatch(/^It's on/);
  await passUntil('2027-01-12T07:01:00Z');
  expect(mails(friends[0])[7].text.match(/Poll \d/g)).toEqual(['Poll 9', 'Poll 8', 'Poll 7']);
});

test('fetching the unsubscribe link changes nothing, and one click stops all but sign-in mail', async () => {
  const { friends, plan } = await crew('Ben', 'Kai');
  const [ben, kai] = friends;
  await plan();
  await pass();
  const linkOf = (person: Person) => mails(person)[0].headers['list-unsubscribe'].slice(1, -1);
  expect(mails(ben)[0].headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  expect(mails(ben)[0].text).toContain(`Stop these mails:\n${linkOf(ben)}`);
  const page = await (await fetch(linkOf(ben))).text();
  expect(page).toContain('<form method="post"');
  expect(page).not.toMatch(/Lake crew|example\.com/);
  expect((await ben.call(notificationsApi.settings)).mail).toEqual({ topicsOff: [], blocker: null });

  const form = new FormData();
  form.set('List-Unsubscribe', 'One-Click');
  const clicks = [
    [ben, new URLSearchParams('List-Unsubscribe=One-Click')],
    [kai, form],
    [kai, form],
  ] as const;
  for (const [person, body] of clicks)
    expect((await fetch(linkOf(person), { method: 'POST', body, redirect: 'manual' })).status).toBe(200);
  const cutShort = await fetch(linkOf(ben).slice(0, -3), {
    headers: { accept: 'text/html', 'accept-language': 'pl-PL,pl' },
  });
  expect([cutShort.status, await cutShort.text()]).toEqual([
    404,
    expect.stringContaining('Ten link nie działa'),
  ]);

  await kai.call(mailApi.switchTopic, { params: { topic: 'meetups' }, body: { on: true } });
  await plan();
  await pass();
  await passUntil('2027-01-12T07:01:00Z');
  expect([mails(ben).length, mails(kai).length]).toEqual([1, 2]);
  await server.signedOut.call(signInApi.requestLink, { body: { email: ben.email } });
  expect(signInMailTo(server.inbox, ben.email).headers).not.toHaveProperty('list-unsubscribe');
});

test('two servers at once send each mail once', async () => {
  const { DATABASE_URL, SMTP_URL } = server.context.settings;
  const second = await startTestServer({ settings: { DATABASE_URL, SMTP_URL } });
  const { friends, plan } = await crew(...'BCDEFGHIJ');
  await plan();
  await server.catchUp();
  for (const { clock } of [server, second]) clock.set('2027-01-11T13:03:00Z');
  await Promise.all([server, second, server, second].map(({ context }) => sendDueMail(context)));
  await second.stop();
  expect(server.inbox.mails.map(({ to }) => to).sort()).toEqual(friends.map(({ email }) => email).sort());
});

test('a passing failure is retried, and an address that is refused for good is not', async () => {
  const { friends, plan } = await crew('Greylisted', 'Unrelayed', 'Unknown', 'Fine');
  const [greylisted, unrelayed, unknown] = friends;
  const refusals = new Map([
    [greylisted.email, { responseCode: 451, message: '4.7.1 Try again later' }],
    [unrelayed.email, { responseCode: 554, message: '5.7.1 Relay access denied' }],
    [unknown.email, { responseCode: 550, message: '5.1.1 User unknown' }],
  ]);
  server.inbox.onRecipient = async (address) => {
    const refusal = refusals.get(address);
    if (refusals.delete(address)) throw Object.assign(new Error(), refusal);
  };
  const counts = () => friends.map((friend) => mails(friend).length);
  await plan();
  await pass();
  expect(counts()).toEqual([0, 0, 0, 1]);
  await pass();
  expect(counts()).toEqual([1, 1, 0, 1]);
  await plan();
  await pass();
  expect(counts()).toEqual([2, 2, 0, 2]);

  expect((await unknown.call(notificationsApi.settings)).mail.blocker).toBe('refused');
  await unknown.call(mailApi.switchTopic, { params: { topic: 'polls' }, body: { on: true } });
  await plan();
  await pass();
  expect(counts()).toEqual([3, 3, 1, 3]);
});

test('sign-in mail passes while other mail hangs', async () => {
  const { friends, plan } = await crew(...'BCDEFG');
  const hanging: (() => void)[] = [];
  server.inbox.onRecipient = async (address) => {
    if (address !== 'new@example.com') await new Promise<void>((resolve) => hanging.push(resolve));
  };
  await plan();
  const sending = pass();
  await expect.poll(() => hanging.length, { timeout: 15_000 }).toBe(4);
  await server.signedOut.call(signInApi.requestLink, { body: { email: 'new@example.com' } });
  expect(server.inbox.mails.map(({ to }) => to)).toEqual(['new@example.com']);
  server.inbox.onRecipient = undefined;
  for (const release of hanging) release();
  await sending;
  expect(friends.flatMap(mails)).toHaveLength(6);
});

test("users' text stays text in subjects, headers, bodies and files", async () => {
  const name = 'Tom & "Jo" <3';
  const [tom, ben] = [await server.signUp(name), await server.signUp('Ben')];
  const group = await tom.gather('<b>Crew</b>', ben);
  const title = '=?utf-8?B?SGk=?= <img src=x> {{when}} $t(mail.stop)';
  const note = '</p><a href="x">Hi</a>\nEND:VEVENT\nBcc: other@example.com';
  const options = [{ day: '2027-01-29', days: 1, place: '"><i>; here' }];
  await startPoll(tom, group.id, { title, note, options, zone: 'UTC', confirmed: true });
  await pass();
  const [mail] = mails(ben);
  expect(server.inbox.mails).toHaveLength(1);
  expect(mail.subject).toBe(`It's on: ${title}, Fri, Jan 29`);
  expect(mail.text).toContain(`${name} settled the date.`);
  expect(mail.html).toContain('Tom &amp; &quot;Jo&quot; &lt;3');
  expect(mail.html).not.toMatch(/<b>|<i>|<img src=x|href="x"/);
  expect(mail.files[0].name).not.toMatch(/[<>?]/);
  expect(eventIn(mail)).toMatchObject({
    summary: title,
    description: `<b>Crew</b>\n\n${note}`,
    dtstart: '2027-01-29',
  });
});

test('with mail turned off nothing is sent, then or once it is on again', async () => {
  server.context.settings.NOTIFICATION_MAIL = 'off';
  const { friends, plan } = await crew('Ben');
  await plan();
  await pass();
  expect((await friends[0].call(notificationsApi.settings)).mail.blocker).toBe('serverOff');
  server.context.settings.NOTIFICATION_MAIL = 'on';
  await pass();
  expect(server.inbox.mails).toEqual([]);
});

test("a group's deletion is in the digest, unless the group was muted", async () => {
  const { ana, friends, group } = await crew('Ben', 'Kai');
  const [ben, kai] = friends;
  await server.db.update(memberships).set({ muted: true }).where(eq(memberships.userId, kai.id));
  await ana.call(groupsApi.delete, { params: group });
  await pass();
  expect(mails(ben)).toEqual([]);
  await passUntil('2027-01-12T07:01:00Z');
  expect(mails(ben)).toMatchObject([
    { subject: 'New in Lake crew', text: expect.stringContaining('deleted') },
  ]);
  expect([mails(ana), mails(kai)]).toEqual([[], []]);
});

test("mail about a blocked person's meetup leaves out their note", async () => {
  const { ana, friends, group } = await crew('Ben', 'Kai', 'Jo');
  const [ben, kai, jo] = friends;
  const poll = await startPoll(ben, group.id, { options: [friday, saturday], note: 'Bring boots' });
  await kai.fetch(`/blocks/${ben.id}`, { method: 'PUT' });
  await confirmFirstOption(ana, poll);
  await pass();
  expect(JSON.stringify(mails(jo))).toContain('Bring boots');
  expect(subjects(kai)).toEqual([expect.stringMatching(/^It's on/)]);
  expect(JSON.stringify(mails(kai))).not.toContain('Bring boots');
});

test('a repeat is named in its confirmation, and each later date is mailed once, to those who have not answered', async () => {
  const {
    ana,
    friends: [ben, kai],
    group,
    plan,
  } = await crew('Ben', 'Kai');
  const first = await plan({ title: 'Chess' });
  await ana.call(pollsApi.repeat, {
    params: first,
    body: { repeat: { frequency: 'weekly' }, zone: 'Europe/Berlin' },
  });
  await pass();
  expect(mails(ben)).toMatchObject([{ text: expect.stringMatching(/settled the date/) }]);
  expect(mails(ben)[0].text).toMatch(/Ana changed .*repeat/);

  const { items } = await kai.call(pollsApi.meetups, { query: {} });
  const second = { id: items[1].pollId };
  await kai.call(pollsApi.attend, { params: second, body: { answer: 'no' } });
  await ben.call(notificationsApi.markPollSeen, { params: second, body: { revision: 0 } });
  const yu = await server.signUp('Yu', { zone: 'Europe/Helsinki' });
  await pass();
  await yu.call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
  await passUntil('2027-01-23T07:59:00Z');
  server.inbox.mails.length = 0;
  await passUntil('2027-01-23T08:00:00Z');
  await pass();
  await passUntil('2027-01-24T12:00:00Z');
  expect([subjects(ben), subjects(kai)]).toEqual([
    [expect.stringMatching(/^It's on: Chess, Fri,? 29 Jan/)],
    [],
  ]);
  expect(subjects(yu)).toEqual([expect.stringMatching(/^It's on: Chess, .*29/)]);
  expect(mails(ben)[0].text).not.toContain('settled');
  const isRead = async () =>
    (await ben.call(notificationsApi.list, { query: {} })).items.find(({ path }) => path.endsWith(second.id))!
      .read;
  expect(await isRead()).toBe(false);
  await ben.call(notificationsApi.markPollSeen, { params: second, body: { revision: 0 } });
  expect(await isRead()).toBe(true);

  await ana.call(pollsApi.endRepeat, { params: first });
  await pass();
  expect(mails(ben).map(eventIn)).toMatchObject([
    { method: 'PUBLISH' },
    { method: 'CANCEL', uid: eventIn(mails(ben)[0]).uid },
  ]);
  expect((await ana.call(pollsApi.list, { query: { groupId: group.id } })).items).toHaveLength(2);
});

test('a trip that is changed or cancelled while it lasts is mailed', async () => {
  const {
    ana,
    friends: [ben],
    plan,
  } = await crew('Ben');
  const trip = await plan({ zone: 'Europe/Berlin', options: [{ day: '2027-01-15', days: 7 }] });
  await pass();
  await passUntil('2027-01-17T12:00:00Z');
  await ana.call(pollsApi.update, {
    params: trip,
    body: { changeOptions: [{ id: trip.options[0].id, place: 'Hotel' }] },
  });
  await pass();
  await ana.call(pollsApi.cancel, { params: trip });
  await pass();
  expect(subjects(ben).map((subject) => subject.split(':')[0])).toEqual(["It's on", 'Changed', 'Cancelled']);
});

test('a group with a meetup ahead is mailed at once when it is deleted, and when it is back', async () => {
  const {
    ana,
    friends: [ben],
    group,
    plan,
  } = await crew('Ben');
  const dinner = await plan();
  await pass();
  await ana.call(pollsApi.cancel, { params: dinner });
  await ana.call(groupsApi.delete, { params: group });
  await pass();
  await ana.call(deletedGroupsApi.restore, { params: group });
  await pass();
  expect(mails(ben).slice(1)).toMatchObject([
    { subject: 'The owner deleted Lake crew', text: expect.stringContaining('meetups are off') },
    { subject: 'Lake crew is back' },
  ]);
});
