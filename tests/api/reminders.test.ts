import { eventReminders } from '@porchlight/backend/models/reminders';
import { remindOfEvents, remindOfMeetups } from '@porchlight/backend/tasks/dueWork';
import { calendarApi } from '@porchlight/common/contracts/calendar';
import { deletedGroupsApi } from '@porchlight/common/contracts/deletedGroups';
import { eventsApi } from '@porchlight/common/contracts/events';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { meetupRemindersApi } from '@porchlight/common/contracts/reminders';
import { reminderKey } from '@porchlight/common/rules/reminders';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { BERLIN as zone, editEntry } from '../support/calendar';
import { mailsTo, plainSpaces } from '../support/mail';
import type { Person } from '../support/person';
import { startPoll } from '../support/polls';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
  server.clock.set('2027-03-22T13:00:00Z');
});
afterEach(() => server.stop());

const friday = { start: '2027-03-26T18:00:00.000Z', durationMin: 180, place: "Kai's place" };

const signUp = (name: string) => server.signUp(name, { zone, dateLocale: 'en-GB' });
const rowsOf = async (person: Person, kind: string) =>
  (await person.call(notificationsApi.list)).items
    .filter(({ exactKind }) => exactKind === kind)
    .map((row) => ({ ...row, text: plainSpaces(row.text) }))
    .reverse();
const timesOf = async (person: Person, kind: string) =>
  (await rowsOf(person, kind)).map(({ lastAt }) => lastAt.slice(5, 16));
const mailed = (person: Person) =>
  mailsTo(server.inbox, person)
    .map(({ subject }) => subject)
    .filter((subject) => subject.startsWith('Reminder'));
const onPhone = async (person: Person) =>
  (await person.call(calendarApi.reminders, { query: { zone } })).items;

async function scheduleOnPhone(person: Person) {
  const reminders = (await onPhone(person)).map(({ id, remindAt }) => reminderKey(id, Date.parse(remindAt)));
  await person.call(meApi.reportDevice, { body: { reminders } });
}

/** Two runs race each time, as on two servers. */
async function reach(...moments: string[]) {
  for (const moment of moments) {
    server.clock.set(`2027-${moment}:00Z`);
    await Promise.all(
      [remindOfEvents, remindOfMeetups].flatMap((work) => [work(server.context), work(server.context)]),
    );
    await server.catchUp();
  }
}

async function meetupWith(answers: ('yes' | 'maybe' | 'no' | undefined)[], option: object = friday) {
  const ana = await signUp('Ana');
  const friends = await Promise.all(answers.map((_, index) => signUp(`Friend ${index}`)));
  const group = await ana.gather('Lake crew', ...friends);
  const meetup = await startPoll(ana, group.id, { options: [option as never], zone, confirmed: true });
  const answer = (person: Person, answer: 'yes' | 'maybe' | 'no') =>
    person.call(pollsApi.attend, { params: meetup, body: { answer } });
  await server.catchUp();
  for (const [index, given] of answers.entries()) if (given) await answer(friends[index], given);
  return { ana, friends, meetup, answer };
}

const addEvent = (person: Person, fields = {}) =>
  person.call(eventsApi.create, {
    body: {
      title: 'Swim',
      place: 'The lido',
      start: '2027-03-26T06:00:00Z',
      end: '2027-03-26T07:00:00Z',
      zone,
      reminderMin: 30,
      ...fields,
    },
  });

test('those who are going or might are reminded twice, mailed once, and quietly asked for photos', async () => {
  const { friends } = await meetupWith(['yes', 'maybe', 'no', undefined]);
  const [going, maybe, ...others] = friends;
  expect((await onPhone(maybe)).map(({ kind, remindAt }) => `${kind} ${remindAt}`)).toEqual([
    'meetup 2027-03-25T18:00:00.000Z',
    'meetup 2027-03-26T16:00:00.000Z',
  ]);
  await reach('03-25T17:59');
  expect(await rowsOf(going, 'meetupReminder')).toEqual([]);
  await reach('03-25T18:00', '03-25T18:02', '03-26T16:00', '03-26T16:02', '03-27T05:59');
  expect(await rowsOf(going, 'morningAfter')).toEqual([]);
  await reach('03-27T07:00', '03-28T07:00');

  for (const person of [going, maybe]) {
    expect(await timesOf(person, 'meetupReminder')).toEqual(['03-25T18:00', '03-26T16:00']);
    expect(mailed(person)).toEqual(['Reminder: Board game night, Fri 26 Mar, 19:00–22:00']);
    const text = 'How was “Board game night”? Share your photos or write a post';
    expect(await rowsOf(person, 'morningAfter')).toMatchObject([{ text, read: false }]);
    expect(mailsTo(server.inbox, person).at(-1)).toMatchObject({
      subject: 'New in Lake crew',
      text: expect.stringContaining(text),
    });
  }
  const pushed = server.push.pushes.filter(({ userId }) => userId === going.id);
  expect(plainSpaces(pushed.at(-1)!.text)).toBe(
    "Coming up: “Board game night”\nFri 26 Mar, 19:00–22:00 · Kai's place",
  );
  for (const person of others)
    expect(
      [await rowsOf(person, 'meetupReminder'), await rowsOf(person, 'morningAfter'), mailed(person)].flat(),
    ).toEqual([]);
});

test("reminders follow a member's own choice, a new time, Can't go and a cancellation", async () => {
  const { ana, friends, meetup, answer } = await meetupWith(['yes', 'yes', 'yes']);
  const [chooser, silent, leaver] = friends;
  await reach('03-23T12:00');
  await chooser.call(meetupRemindersApi.choose, { params: meetup, body: { minutes: [30, 10] } });
  await silent.call(meetupRemindersApi.choose, { params: meetup, body: { minutes: [] } });
  expect(await chooser.call(meetupRemindersApi.get, { params: meetup })).toEqual({ minutes: [30, 10] });
  expect(await leaver.call(meetupRemindersApi.get, { params: meetup })).toEqual({ minutes: null });
  const earlier = { ...friday, id: meetup.options[0].id, start: '2027-03-26T15:00:00.000Z' };
  await ana.call(pollsApi.update, { params: meetup, body: { changeOptions: [earlier] } });

  await reach('03-25T15:00');
  expect(await timesOf(leaver, 'meetupReminder')).toEqual(['03-25T15:00']);
  await answer(leaver, 'no');
  expect([await onPhone(leaver), await onPhone(silent)]).toEqual([[], []]);
  await reach('03-25T15:02', '03-26T13:00', '03-26T14:32');
  expect(await timesOf(chooser, 'meetupReminder')).toEqual(['03-26T14:30']);
  for (const person of [silent, leaver])
    expect([await rowsOf(person, 'meetupReminder'), mailed(person)]).toEqual([[], []]);

  await ana.call(pollsApi.cancel, { params: meetup });
  await reach('03-26T14:52', '03-27T07:00');
  expect([await rowsOf(chooser, 'meetupReminder'), await rowsOf(chooser, 'morningAfter')]).toEqual([[], []]);
  expect(mailed(chooser)).toEqual(['Reminder: Board game night, Fri 26 Mar, 16:00–19:00']);
});

test('a reminder survives an edit just as it falls due, and the deletion and return of its group', async () => {
  const { ana, friends, meetup } = await meetupWith(['yes']);
  const [going] = friends;
  await going.call(meetupRemindersApi.choose, { params: meetup, body: { minutes: [1440, 120] } });
  await reach('03-23T12:00');
  server.clock.set('2027-03-25T18:00:20Z');
  await ana.call(pollsApi.update, { params: meetup, body: { note: 'Bring dice' } });
  await reach('03-25T18:01');
  expect.soft(await timesOf(going, 'meetupReminder')).toEqual(['03-25T18:00']);

  const params = { id: meetup.groupId };
  await ana.call(groupsApi.delete, { params });
  await reach('03-26T16:00');
  await ana.call(deletedGroupsApi.restore, { params });
  await reach('03-27T06:00');
  expect(await timesOf(going, 'morningAfter')).toEqual(['03-27T06:00']);
});

test('a reminder that is tapped before the server has come to it is not mailed as well', async () => {
  const [going] = (await meetupWith(['yes'])).friends;
  await addEvent(going, { start: '2027-03-25T18:30:00Z', end: '2027-03-25T19:30:00Z' });
  await scheduleOnPhone(going);
  for (const second of ['05', '20']) {
    server.clock.set(`2027-03-25T18:00:${second}Z`);
    await scheduleOnPhone(going);
  }
  await reach('03-25T18:01', '03-25T18:10');
  for (const kind of ['meetupReminder', 'eventReminder'])
    expect(await rowsOf(going, kind)).toMatchObject([{ read: true }]);
  expect(mailed(going)).toEqual([]);
});

test('someone who travels west the morning after is asked for photos once', async () => {
  const { friends } = await meetupWith(['yes', 'yes']);
  const [traveller, farAway] = friends;
  await farAway.call(meApi.reportDevice, { body: { zone: 'America/Los_Angeles' } });
  await reach('03-27T06:00');
  await traveller.call(meApi.reportDevice, { body: { zone: 'Europe/Lisbon' } });
  await reach('03-27T07:00');
  expect(await timesOf(traveller, 'morningAfter')).toEqual(['03-27T06:00']);
});

test('ending a repeat mails the cancellation of a coming meetup that someone had answered', async () => {
  const { ana, friends, meetup } = await meetupWith(['yes']);
  const [going] = friends;
  await ana.call(pollsApi.repeat, {
    params: meetup,
    body: { repeat: { frequency: 'weekly' } as never, zone },
  });
  await reach('03-22T13:00', '03-22T13:05', '03-28T12:00');
  const { items } = await going.call(pollsApi.list, { query: { groupId: meetup.groupId } });
  const next = items.find(({ options }) => options[0].start.startsWith('2027-04-02'))!;
  await going.call(pollsApi.attend, { params: next, body: { answer: 'yes' } });
  const before = mailsTo(server.inbox, going).length;

  await ana.call(pollsApi.endRepeat, { params: meetup });
  await reach('03-28T12:01', '03-28T12:04');
  const mails = mailsTo(server.inbox, going).slice(before);
  expect(mails).toMatchObject([{ subject: expect.stringContaining('Fri 2 Apr') }]);
  expect(mails[0].files[0].text).toMatch(new RegExp(`METHOD:CANCEL.*UID:meetup-${next.id}`, 's'));
});

test('a meetup that is set for tonight gets no reminder for the day before', async () => {
  const { friends } = await meetupWith(['yes'], { ...friday, start: '2027-03-22T18:00:00.000Z' });
  await reach('03-22T13:05', '03-22T16:00');
  expect(await timesOf(friends[0], 'meetupReminder')).toEqual(['03-22T16:00']);
});

test('whole days remind at nine where each person is, also after they travel', async () => {
  const { friends } = await meetupWith(['yes', 'yes'], { day: '2027-03-26', days: 3, place: 'The cabin' });
  const [home, traveller] = friends;
  await addEvent(traveller, { allDay: true, start: '2027-03-26', end: '2027-03-27', reminderMin: 900 });
  await reach('03-23T12:00');
  await traveller.call(meApi.reportDevice, { body: { zone: 'Asia/Tokyo' } });
  await reach('03-25T00:00');
  for (const kind of ['meetupReminder', 'eventReminder'])
    expect(await timesOf(traveller, kind)).toEqual(['03-25T00:00']);
  await reach('03-25T08:00', '03-27T07:00', '03-29T05:00');
  expect(await timesOf(home, 'meetupReminder')).toEqual(['03-25T08:00']);
  // The clocks went forward on its last day.
  expect(await timesOf(home, 'morningAfter')).toEqual(['03-29T05:00']);
});

test('a series reminds in the inbox and by mail, through its exceptions and a clock change', async () => {
  const mo = await signUp('Mo');
  const { id } = await addEvent(mo, { repeat: { frequency: 'daily', count: 4 } });
  await reach('03-26T05:29');
  expect(mailed(mo)).toEqual([]);
  await reach('03-26T05:30');
  expect(await rowsOf(mo, 'eventReminder')).toMatchObject([
    {
      kind: 'deadlineNear',
      text: expect.stringMatching(/^Reminder: Swim\nFri 26 Mar, 0?7:00–0?8:00 · The lido$/),
      groupName: 'My calendar',
      path: `calendar/personal/${id}?occurrenceStart=2027-03-26T06%3A00%3A00.000Z`,
    },
  ]);
  expect(mailed(mo)).toHaveLength(1);

  const params = { id };
  await mo.call(eventsApi.remove, {
    params,
    query: { occurrenceStart: '2027-03-27T06:00:00Z', scope: 'this' },
  });
  await mo.call(eventsApi.update, {
    params,
    body: { occurrenceStart: '2027-03-29T05:00:00Z', scope: 'this', title: 'Long swim', reminderMin: 120 },
  });
  await reach('03-27T05:30', '03-28T04:30', '03-29T03:00');
  expect(await timesOf(mo, 'eventReminder')).toEqual(['03-26T05:30', '03-28T04:30', '03-29T03:00']);
  expect(mailed(mo).map((subject) => subject.split(',')[0])).toEqual([
    'Reminder: Swim',
    'Reminder: Swim',
    'Reminder: Long swim',
  ]);
  expect(await server.db.$count(eventReminders)).toBe(0);
});

test('a reminder is not given for the past, a deleted event or a muted kind, and a flood is bounded', async () => {
  const [mo, quiet, busy] = [await signUp('Mo'), await signUp('Quiet'), await signUp('Busy')];
  await addEvent(mo, { start: '2027-03-22T13:10:00Z', end: '2027-03-22T14:00:00Z' });
  await addEvent(mo, {
    title: 'While the server was down',
    start: '2027-03-25T10:00:00Z',
    end: '2027-03-25T11:00:00Z',
  });
  await mo.call(eventsApi.remove, { params: { id: (await addEvent(mo)).id }, query: {} });
  await quiet.call(notificationsApi.switchKind, { params: { kind: 'eventReminder' }, body: { on: false } });
  await addEvent(quiet);
  for (let count = 0; count < 62; count++) await addEvent(busy);
  await reach('03-22T13:02', '03-26T05:30');
  for (const person of [mo, quiet])
    expect([await rowsOf(person, 'eventReminder'), mailed(person)]).toEqual([[], []]);
  expect(await busy.call(notificationsApi.unreadCount)).toEqual({ count: 60 });
  expect(mailed(busy)).toHaveLength(10);
});

test('what a phone rings by itself is neither pushed nor mailed, and what it has not picked up is', async () => {
  const { friends } = await meetupWith(['yes']);
  const [mo] = friends;
  await addEvent(mo);
  await scheduleOnPhone(mo);
  await addEvent(await server.signInAgain(mo), { title: 'Added in a browser' });
  await reach('03-23T12:00');
  server.push.pushes.length = 0;
  await reach('03-25T18:02', '03-26T05:30');
  expect(mailed(mo)).toEqual([expect.stringContaining('Added in a browser')]);
  expect(server.push.pushes.filter(({ userId }) => userId === mo.id)).toHaveLength(1);
  expect(await rowsOf(mo, 'meetupReminder')).toMatchObject([{ read: true }]);
});

test('a personal reminder survives an edit just as it falls due, and is given once', async () => {
  const mo = await signUp('Mo');
  const [renamed, moved] = [await addEvent(mo), await addEvent(mo)];
  await reach('03-26T05:29');
  server.clock.set('2027-03-26T05:30:20Z');
  await editEntry(mo, renamed, 'all', { title: 'Long swim' });
  await editEntry(mo, moved, 'all', { start: '2027-03-26T08:00:00Z', end: '2027-03-26T09:00:00Z' });
  await reach('03-26T05:31');
  expect(await rowsOf(mo, 'eventReminder')).toMatchObject([{ text: expect.stringContaining('Long swim') }]);
  await editEntry(mo, renamed, 'all', { title: 'Short swim' });
  await reach('03-26T05:32', '03-26T07:30');
  expect(await timesOf(mo, 'eventReminder')).toEqual(['03-26T05:30', '03-26T07:30']);
});
