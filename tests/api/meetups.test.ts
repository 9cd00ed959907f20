import { randomUUID } from 'node:crypto';
import { makeDueOccurrences } from '@porchlight/backend/tasks/dueWork';
import { calendarApi } from '@porchlight/common/contracts/calendar';
import { subscriptionApi } from '@porchlight/common/contracts/calendarFiles';
import { chatApi } from '@porchlight/common/contracts/chat';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi, type Answer, type Poll } from '@porchlight/common/contracts/polls';
import { searchApi } from '@porchlight/common/contracts/search';
import { yearsApi } from '@porchlight/common/contracts/years';
import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import { agendaPosition, leadingOptions, voterIds } from '@porchlight/common/rules/polls';
import { afterEach, describe, expect, test } from 'vitest';
import type { Person } from '../support/person';
import { uploadPhoto } from '../support/photos';
import { confirmFirstOption, optionIn, startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { refusal } from '../support/refusal';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
afterEach(() => void (server.clock.offset = 0));

async function crew() {
  const [mo, ana, kai] = await Promise.all(['Mo', 'Ana', 'Kai'].map((name) => server.signUp(name)));
  return { mo, ana, kai, group: await mo.gather('Lake crew', ana, kai) };
}

const zone = 'Europe/Berlin';
const now = () => server.clock.now().getTime();
const dayIn = (days: number) => optionIn(days).start.slice(0, 10);
const errorAt = (fields: object) => ({ status: 400, body: { error: { fields } } });
const read = (person: Person, { id }: Poll) => person.call(pollsApi.get, { params: { id } });
const edit = (person: Person, { id }: Poll, body: object) =>
  person.attempt(pollsApi.update, { params: { id }, body });
const move = (person: Person, poll: Poll, option: object, more = {}) =>
  edit(person, poll, {
    changeOptions: [{ id: poll.confirmedOptionId ?? poll.options[0].id, ...option }],
    ...more,
  });
const vote = (person: Person, { id, options }: Poll, index: number, answer: Answer, votedAt?: string) =>
  person.attempt(pollsApi.vote, { params: { id }, body: { optionId: options[index].id, answer, votedAt } });
const attend = (person: Person, { id }: Poll, answer: Answer, answeredAt?: string) =>
  person.attempt(pollsApi.attend, { params: { id }, body: { answer, answeredAt } });
const setDate = (person: Person, groupId: string, option: object = optionIn(8), more = {}) =>
  startPoll(person, groupId, { options: [option as never], confirmed: true, zone, ...more });
const chatOf = async (person: Person, { id }: Poll) =>
  (await person.call(chatApi.list, { params: { id }, query: {} })).items.reverse();
const entries = async (person: Person, from: string, to: string, inZone = zone) =>
  (await person.call(calendarApi.list, { query: { from, to, zone: inZone } })).items;
const meetupsOf = async (person: Person) => (await person.call(pollsApi.meetups, { query: {} })).items;
const cardOf = async (person: Person) => (await person.call(groupsApi.list, { query: {} })).items[0];

async function notices(person: Person, kind: string) {
  await server.catchUp();
  const { items } = await person.call(notificationsApi.list, { query: {} });
  return items.filter(({ exactKind }) => exactKind === kind);
}

async function feedOf(person: Person) {
  const { url } = await person.call(subscriptionApi.create);
  return (await fetch(server.url + new URL(url).pathname)).text();
}

describe('whole days', () => {
  test('a trip has the same dates in every zone, in the calendar and in its file', async () => {
    const { mo, ana, group } = await crew();
    const trip = await setDate(mo, group.id, { day: '2127-05-08', days: 30 }, { zone: 'Pacific/Kiritimati' });
    expect(trip).toMatchObject({
      state: 'confirmed',
      attendance: { [mo.id]: 'yes' },
      options: [{ day: '2127-05-08', days: 30, start: '2127-05-07T10:00:00.000Z', durationMin: 43_200 }],
    });
    const onDay = (day: string) =>
      entries(ana, `${day}T00:00:00-11:00`, `${day}T23:59:00-11:00`, 'Pacific/Pago_Pago');
    const entry = { kind: 'meetup', allDay: true, start: '2127-05-08', end: '2127-06-07' };
    expect(
      await Promise.all(['05-07', '05-08', '06-06', '06-07'].map((day) => onDay(`2127-${day}`))),
    ).toMatchObject([[], [entry], [entry], []]);
    expect(await feedOf(ana)).toContain('DTSTART;VALUE=DATE:21270508\r\nDTEND;VALUE=DATE:21270607');
  });

  test('today can be offered, and a trip is the next meetup until it ends', async () => {
    const { mo, group } = await crew();
    const poll = await startPoll(mo, group.id, {
      zone: 'UTC',
      options: [{ day: dayIn(1), days: 9, place: '' }],
    });
    server.clock.advance(Date.parse(dayIn(1)) + HOUR - now());
    expect((await vote(mo, poll, 0, 'yes')).status).toBe(200);
    await confirmFirstOption(mo, poll);
    server.clock.advance(5 * DAY);
    expect(await cardOf(mo)).toMatchObject({ nextMeetup: { day: dayIn(1), days: 9 }, lastMetAt: null });
    server.clock.advance(5 * DAY);
    expect(await cardOf(mo)).toMatchObject({ nextMeetup: null, lastMetDay: dayIn(1) });
  });

  test("New Year's Day and Eve stay in their years in every zone", async () => {
    const { mo, group } = await crew();
    const year = new Date().getUTCFullYear() - 2;
    server.clock.set(`${year}-12-20T12:00:00Z`);
    await setDate(mo, group.id, { day: `${year}-12-31` }, { zone: 'Pacific/Pago_Pago' });
    await setDate(mo, group.id, { day: `${year + 1}-01-01` });
    server.clock.offset = 0;
    for (const zone of ['Europe/London', 'Pacific/Kiritimati']) {
      const pageOf = (year: number) => mo.call(yearsApi.get, { query: { groupId: group.id, year, zone } });
      expect([await pageOf(year), await pageOf(year + 1)]).toMatchObject([
        { meetups: [{ date: `${year}-12-31` }], previous: null, next: year + 1 },
        { meetups: [{ date: `${year + 1}-01-01` }], previous: year, next: null },
      ]);
    }
  });

  test('bad input is refused at its field', async () => {
    const { mo, group } = await crew();
    const day = dayIn(5);
    for (const [fields, errors] of [
      [{ options: [{ day }], zone: undefined }, { zone: 'required' }],
      [{ options: [{ day, days: 31 }] }, { 'options.0.days': 'tooHigh:30' }],
      [{ options: [{ day, ...optionIn(5) }] }, { 'options.0.day': 'timeOrDays' }],
      [{ options: [{ days: 2 }] }, { 'options.0.day': 'required' }],
      [{ options: [{ start: optionIn(5).start }] }, { 'options.0.durationMin': 'required' }],
      [{ options: [{ day: dayIn(-2) }] }, { 'options.0.day': 'timePassed' }],
      [{ options: [{ day }, { day, days: 1 }] }, { 'options.1.day': 'optionRepeated' }],
      [{ note: 'x'.repeat(2001) }, { note: 'tooLong:2000' }],
      [{ deadline: optionIn(4).start }, { deadline: 'deadlineTooLate' }],
      [
        { options: [{ day }], zone: 'UTC', deadline: `${day}T12:00:00.000Z` },
        { deadline: 'deadlineTooLate' },
      ],
      [{ confirmed: true }, { options: 'tooMany:1' }],
    ] as const) {
      const body = { groupId: group.id, title: 'Trip', zone, options: [optionIn(3), optionIn(6)], ...fields };
      expect(await mo.attempt(pollsApi.create, { body: body as never })).toMatchObject(errorAt(errors));
    }
  });
});

describe('an open poll', () => {
  test('a date that has passed takes no votes, does not lead and cannot be confirmed', async () => {
    const { mo, ana, group } = await crew();
    const poll = await startPoll(mo, group.id, { options: [optionIn(1), optionIn(9)] });
    await vote(ana, poll, 0, 'yes');
    server.clock.advance(3 * DAY);
    expect(await vote(mo, poll, 0, 'yes')).toMatchObject(refusal(409, 'optionPassed'));
    expect(
      await mo.attempt(pollsApi.confirm, { params: poll, body: { optionId: poll.options[0].id } }),
    ).toMatchObject(refusal(409, 'optionPassed'));
    expect(leadingOptions((await read(mo, poll)).options, now())).toEqual([]);
    expect((await cardOf(ana)).needsVote).toHaveLength(1);
    expect((await move(mo, poll, { place: 'Pier' })).status).toBe(200);
  });

  test('any member suggests a date, and everyone else is asked about it', async () => {
    const { mo, ana, kai, group } = await crew();
    const started = await startPoll(mo, group.id, { deadline: optionIn(4).start });
    for (const person of [mo, ana, kai]) await vote(person, started, 0, 'yes');
    expect(await edit(kai, started, { addOptions: [optionIn(2)] })).toMatchObject(
      errorAt({ 'addOptions.0.start': 'beforeDeadline' }),
    );
    expect(await edit(kai, started, { addOptions: [optionIn(12)], note: '' })).toMatchObject(
      refusal(403, 'authorOnly'),
    );
    const poll = (await edit(kai, started, { addOptions: [optionIn(12)] })).body as Poll;
    expect(voterIds(poll, now()).size).toBe(0);
    expect((await cardOf(ana)).needsVote).toHaveLength(1);
    expect(await notices(ana, 'newDates')).toMatchObject([{ kind: 'newPoll', read: false }]);

    await vote(ana, poll, 2, 'no');
    expect([...voterIds(await read(ana, poll), now())]).toEqual([ana.id]);
    expect((await cardOf(ana)).needsVote).toEqual([]);
    expect(await notices(ana, 'newDates')).toMatchObject([{ read: true }]);
  });

  test('a vote or a confirm that was meant for the old time is refused', async () => {
    const { mo, ana, group } = await crew();
    const poll = await startPoll(ana, group.id);
    const votedAt = new Date(now() - 1).toISOString();
    await move(ana, poll, optionIn(7));
    expect(await vote(mo, poll, 0, 'yes', votedAt)).toMatchObject(refusal(409, 'timeChanged'));
    const voteOn = (seen: Poll['options'][number]) =>
      mo.attempt(pollsApi.vote, { params: poll, body: { optionId: seen.id, answer: 'yes', seen } });
    expect(await voteOn(poll.options[0])).toMatchObject(refusal(409, 'timeChanged'));
    expect((await voteOn((await read(mo, poll)).options[0])).status).toBe(200);
    const body = { optionId: poll.options[0].id, revision: poll.revision };
    expect(await mo.attempt(pollsApi.confirm, { params: poll, body })).toMatchObject(
      refusal(409, 'optionChanged'),
    );
  });

  test('a reminder reaches those who have not answered, once a day', async () => {
    const { mo, ana, kai, group } = await crew();
    const poll = await startPoll(mo, group.id);
    await vote(ana, poll, 0, 'yes');
    const remind = (person: Person) => person.attempt(pollsApi.remind, { params: poll });
    expect((await Promise.all([remind(mo), remind(ana)])).map(({ status }) => status).sort()).toEqual([
      200, 409,
    ]);
    expect([await notices(ana, 'nudge'), await notices(kai, 'nudge')]).toMatchObject([[], [{}]]);
    server.clock.advance(DAY);
    await remind(mo);
    expect(await notices(kai, 'nudge')).toMatchObject([
      { text: expect.stringContaining('Mo is waiting for your answer to “Board game night”\n') },
      {},
    ]);
  });

  test('two editors conflict only over the same thing, and never with their own lost try', async () => {
    const { mo, ana, group } = await crew();
    const poll = await startPoll(ana, group.id);
    const [byMo, byAna] = [0, 1].map(() => ({ revision: poll.revision, editId: randomUUID() }));
    await vote(mo, poll, 0, 'yes');
    await move(ana, poll, { place: 'Luig' }, byAna);
    expect((await move(ana, poll, { place: 'Luigi' }, byAna)).status).toBe(200);
    const conflict = refusal(409, 'pollChanged');
    expect(await move(mo, poll, { place: 'Mario' }, { ...byMo, note: 'Lost' })).toMatchObject(conflict);
    expect(await edit(mo, poll, { ...byMo, removeOptions: [poll.options[0].id] })).toMatchObject(conflict);
    expect((await edit(mo, poll, { ...byMo, title: 'Pizza' })).body).toMatchObject({
      title: 'Pizza',
      note: '',
      options: [{ place: 'Luigi' }, {}],
    });
    await edit(ana, poll, { ...byAna, removeOptions: [poll.options[0].id] });
    expect(await move(mo, poll, optionIn(3), byMo)).toMatchObject(conflict);
  });
});

describe('a confirmed meetup', () => {
  test('members settle their own plans only once the owner lets them', async () => {
    const { mo, ana, kai, group } = await crew();
    const poll = await startPoll(ana, group.id);
    const meetup = await confirmFirstOption(mo, await startPoll(ana, group.id));
    const statuses = async (person: Person) =>
      [
        await edit(person, meetup, { title: 'Cards' }),
        await person.attempt(pollsApi.confirm, { params: poll, body: { optionId: poll.options[0].id } }),
        await person.attempt(pollsApi.cancel, { params: meetup }),
      ].map(({ status }) => status);
    expect(group.membersSettle).toBe(false);
    expect(await statuses(ana)).toEqual([403, 403, 403]);
    await expect(setDate(ana, group.id)).rejects.toThrow(/403/);
    await mo.call(groupsApi.update, { params: group, body: { membersSettle: true } });
    expect([await statuses(kai), await statuses(ana)]).toEqual([
      [403, 403, 403],
      [200, 200, 200],
    ]);
    expect((await setDate(kai, group.id)).state).toBe('confirmed');
  });

  test('attendance starts from the votes, and dropping out frees my calendar', async () => {
    const { mo, ana, kai, group } = await crew();
    const poll = await startPoll(mo, group.id);
    await Promise.all([vote(ana, poll, 0, 'yes'), vote(mo, poll, 0, 'maybe'), vote(kai, poll, 1, 'yes')]);
    expect(await attend(kai, poll, 'yes')).toMatchObject(refusal(409, 'notConfirmed'));
    expect((await confirmFirstOption(mo, poll)).attendance).toEqual({ [ana.id]: 'yes', [mo.id]: 'maybe' });

    await Promise.all([attend(kai, poll, 'yes'), attend(ana, poll, 'no'), attend(ana, poll, 'no')]);
    await attend(ana, poll, 'yes', new Date(now() - HOUR).toISOString());
    expect(await read(mo, poll)).toMatchObject({
      attendance: { [ana.id]: 'no', [kai.id]: 'yes' },
      options: [{ answers: { [ana.id]: 'yes' } }, {}],
    });
    expect(await entries(ana, optionIn(7).start, optionIn(10).start)).toMatchObject([
      { myAnswer: 'no', busy: false, goingCount: 1 },
    ]);
    expect(await meetupsOf(ana)).toMatchObject([{ myAnswer: 'no' }]);
    expect(await feedOf(ana)).toContain('TRANSP:TRANSPARENT');
    expect(await chatOf(mo, poll)).toMatchObject([
      { author: { nickname: 'Ana' }, event: { kind: 'droppedOut' }, text: "Can't go any more" },
    ]);
  });

  test('a phone with 1.1.0 sees who is going, and every other client the locked votes', async () => {
    const { mo, ana, kai, group } = await crew();
    const poll = await startPoll(mo, group.id);
    await vote(ana, poll, 0, 'yes');
    await confirmFirstOption(mo, poll);
    await Promise.all([attend(ana, poll, 'no'), attend(kai, poll, 'maybe')]);
    const going = { counts: { yes: 0, maybe: 1, no: 1 }, answers: { [ana.id]: 'no', [kai.id]: 'maybe' } };
    const voted = { counts: { yes: 1, maybe: 0, no: 0 }, answers: { [ana.id]: 'yes' } };
    for (const [headers, option] of [
      [{ 'user-agent': 'okhttp/4.12.0' }, going],
      [{ 'user-agent': 'Porchlight/1 CFNetwork/3826.500.131 Darwin/24.5.0' }, going],
      [{ 'user-agent': 'okhttp/4.12.0', 'post-format': '2' }, voted],
      [{}, voted],
    ]) {
      const get = async (path: string) =>
        (
          await fetch(server.url + path, { headers: { ...headers, authorization: `Bearer ${mo.token}` } })
        ).json();
      expect(await get(`/polls/${poll.id}`)).toMatchObject({ options: [option, {}] });
      expect(await get(`/polls?groupId=${group.id}`)).toMatchObject({ items: [{ options: [option, {}] }] });
    }
  });

  test('a change tells everyone what changed, and updates the feed in place', async () => {
    const { mo, ana, group } = await crew();
    const meetup = await setDate(mo, group.id);
    const stampOf = async () => (await feedOf(ana)).match(/^(UID|SEQUENCE|LOCATION):.*/gm)!;
    const [uid] = await stampOf();
    const change = () =>
      move(mo, meetup, { place: 'Luigi {{title}}', durationMin: 60 }, { note: 'Bring cash' });
    await change();
    expect((await change()).body).toMatchObject({ revision: 1, attendance: { [mo.id]: 'yes' } });

    expect(await stampOf()).toEqual([uid, 'SEQUENCE:1', 'LOCATION:Luigi {{title}}']);
    expect((await chatOf(ana, meetup)).map(({ event }) => event!.kind)).toEqual(['time', 'place', 'note']);
    expect(await notices(ana, 'changed')).toMatchObject([
      {
        kind: 'confirmed',
        text: expect.stringContaining(
          'Mo changed “Board game night”: new time · new place, Luigi {{title}} · new notes\n',
        ),
      },
    ]);
    expect([await notices(mo, 'changed'), await notices(ana, 'chat')]).toEqual([[], []]);
  });

  test('changes at one moment all stay, except a second to the same thing, and friends hear each', async () => {
    const { mo, ana, group } = await crew();
    const meetup = await setDate(mo, group.id);
    const socket = await ana.socket();
    const replies = await Promise.all([
      edit(mo, meetup, { revision: 0, title: 'Cards' }),
      edit(mo, meetup, { revision: 0, note: 'Bring "cash" \\' }),
      move(mo, meetup, { start: optionIn(9).start }, { revision: 0 }),
      ...['Luigi', 'Mario'].map((place) => move(mo, meetup, { place }, { revision: 0 })),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 409]);
    const place = replies[3].status === 200 ? 'Luigi' : 'Mario';
    const changed = { revision: 4, title: 'Cards', note: 'Bring "cash" \\', options: [optionIn(9, place)] };
    expect(await read(ana, meetup)).toMatchObject(changed);
    for (let heard = 1; heard < 4; heard++) await socket.next('poll:state');
    expect(await socket.next('poll:state')).toMatchObject({ poll: changed });
    const lines = await chatOf(ana, meetup);
    expect(lines.map(({ event }) => event!.kind).sort()).toEqual(['day', 'note', 'place', 'title']);
    for (const message of lines) expect(await socket.next('chat:new')).toMatchObject({ message });
  });

  test("a drop-out reaches the count in friends' calendars", async () => {
    const { mo, ana, group } = await crew();
    const meetup = await setDate(mo, group.id);
    await server.catchUp();
    const socket = await ana.socket();
    await attend(mo, meetup, 'no');
    expect(await socket.next('changed')).toMatchObject({ topics: ['calendar'] });
  });

  test('a new day asks everyone again, and the votes stay with their date', async () => {
    const { mo, ana, group } = await crew();
    const poll = await startPoll(mo, group.id);
    await vote(ana, poll, 0, 'yes');
    const meetup = await confirmFirstOption(mo, poll);
    const answeredAt = new Date(now() - 1).toISOString();
    expect(await move(mo, meetup, optionIn(-1))).toMatchObject(
      errorAt({ 'changeOptions.0.start': 'timePassed' }),
    );
    expect(await move(mo, meetup, { id: poll.options[1].id, place: 'Pier' })).toMatchObject(
      refusal(409, 'pollSettled'),
    );

    const moved = (await move(mo, meetup, { day: dayIn(20), days: 2 }, { zone })).body as Poll;
    expect(moved.attendance).toEqual({});
    expect(moved.options).toMatchObject([
      { ...optionIn(8), counts: { yes: 1 } },
      {},
      { id: meetup.confirmedOptionId, counts: { yes: 0 } },
    ]);
    expect(await meetupsOf(ana)).toMatchObject([{ day: dayIn(20), days: 2, myAnswer: null }]);
    expect(await attend(ana, meetup, 'yes', answeredAt)).toMatchObject(refusal(409, 'timeChanged'));
  });
});

test('a meetup is found by its notes, and keeps no answer or name of a deleted account', async () => {
  const [mo, ana] = [await server.signUp('Mo', { isPremium: true }), await server.signUp('Ana')];
  const meetup = await setDate(mo, (await mo.gather('Lake crew', ana)).id, { day: dayIn(5), days: 2 });
  await edit(mo, meetup, { note: 'Bring a sleeping bag' });
  const { items } = await mo.call(searchApi.search, { query: {}, body: { query: 'sleeping' } });
  expect(items).toMatchObject([{ id: meetup.id, snippet: 'Bring a sleeping bag' }]);

  for (const answer of ['yes', 'no'] as const) await attend(ana, meetup, answer);
  await ana.call(meApi.delete, { query: {} });
  expect((await read(mo, meetup)).attendance).toEqual({ [mo.id]: 'yes' });
  expect((await chatOf(mo, meetup)).at(-1)).toMatchObject({ author: null, text: "Can't go any more" });
});

test('a meetup shows the cover of its post', async () => {
  const { mo, ana, group } = await crew();
  const meetup = await setDate(mo, group.id);
  const link = { linkedEntryType: 'meetup', linkedEntryId: meetup.id } as const;
  await publish(mo, group.id, link);
  expect((await read(ana, meetup)).cover).toBeNull();
  const { id: mediaId } = await uploadPhoto(ana, group.id, 'post');
  await publish(ana, group.id, { ...link, body: bodyOf(photoNode(mediaId)) });
  expect((await read(mo, meetup)).cover).toMatchObject({ mediaId });
});

describe('a repeat', () => {
  const repeat = (person: Person, { id }: { id: string }, rule: object) =>
    person.attempt(pollsApi.repeat, { params: { id }, body: { repeat: rule as never, zone } });
  const startsOf = async (person: Person) =>
    (await meetupsOf(person)).map(({ start, day }) => day ?? start.slice(0, 16));

  test.each([
    [
      { start: '2127-03-20T18:00:00Z', durationMin: 60 },
      { frequency: 'weekly' },
      ['2127-03-20T18:00', '2127-03-27T18:00', '2127-04-03T17:00'],
    ],
    [
      { day: '2127-03-22', days: 2 },
      { frequency: 'weekly', interval: 2 },
      ['2127-03-22', '2127-04-05', '2127-04-19'],
    ],
    [
      { day: '2127-01-31' },
      { frequency: 'monthly', monthlyBy: 'lastDay' },
      ['2127-01-31', '2127-02-28', '2127-03-31'],
    ],
    [
      { day: '2127-01-09' },
      { frequency: 'monthly', monthlyBy: 'weekday', until: '2127-03-01' },
      ['2127-01-09', '2127-02-13'],
    ],
  ])('%j repeats by %j', async (option, rule, starts) => {
    const { mo, ana, group } = await crew();
    const meetup = await setDate(mo, group.id, option);
    await Promise.all([repeat(mo, meetup, rule), repeat(mo, meetup, rule)]);
    expect(await startsOf(ana)).toEqual(starts);
    expect(await read(ana, meetup)).toMatchObject({ repeat: rule, revision: 1 });
  });

  test('each occurrence is made once, can be skipped or moved, and ends with the repeat', async () => {
    const { mo, ana, group } = await crew();
    await repeat(mo, await setDate(mo, group.id, { day: dayIn(2) }), { frequency: 'weekly' });
    const occurrence = async (index: number) => read(mo, { id: (await meetupsOf(mo))[index].pollId } as Poll);
    await move(mo, await occurrence(2), { day: dayIn(17), place: 'Pier' });
    await mo.call(pollsApi.cancel, { params: await occurrence(1) });

    server.clock.advance(10 * DAY);
    await Promise.all([1, 2, 3].map(() => makeDueOccurrences(server.context)));
    await server.catchUp();
    expect(await startsOf(ana)).toEqual([2, 17, 23, 30].map(dayIn));
    const [answered, untouched] = [await occurrence(2), await occurrence(3)];
    expect(answered).toMatchObject({ repeat: { frequency: 'weekly' }, options: [{ place: '' }] });

    await attend(ana, answered, 'yes');
    expect((await mo.call(pollsApi.endRepeat, { params: await occurrence(1) })).repeat).toBeNull();
    expect((await read(ana, answered)).state).toBe('cancelled');
    expect((await ana.attempt(pollsApi.get, { params: untouched })).status).toBe(404);
    server.clock.advance(30 * DAY);
    await server.catchUp();
    expect(await startsOf(ana)).toEqual([2, 17].map(dayIn));
  });

  async function weekly() {
    server.clock.set('2027-01-11T12:00:00Z');
    const { mo, ana, group } = await crew();
    const first = await setDate(mo, group.id, {
      start: '2027-01-15T18:00:00Z',
      durationMin: 60,
      place: 'Club',
    });
    await repeat(mo, first, { frequency: 'weekly' });
    const all = async () =>
      (await mo.call(pollsApi.list, { query: { groupId: group.id } })).items.toSorted((a, b) =>
        a.options[0].start.localeCompare(b.options[0].start),
      );
    const shown = async () =>
      (await all()).map(
        ({ state, options: [{ start, place }] }) =>
          `${start.slice(5, 13)} ${state === 'cancelled' ? 'off' : place}`,
      );
    async function changeAll(poll: Poll, option: object, rule = {}) {
      await move(mo, poll, option);
      expect((await repeat(mo, poll, { frequency: 'weekly', ...rule })).status).toBe(200);
    }
    async function passUntil(moment: string) {
      server.clock.set(moment);
      await makeDueOccurrences(server.context);
    }
    return { mo, ana, all, shown, changeAll, passUntil, dates: await all() };
  }

  test('a change to all keeps the answers, skips and own changes of the dates that stay', async () => {
    const {
      mo,
      ana,
      shown,
      changeAll,
      passUntil,
      dates: [first, answered, skipped],
    } = await weekly();
    await attend(ana, answered, 'yes');
    await edit(mo, answered, { title: 'The final' });
    for (const place of ['Park', 'Club']) await move(mo, answered, { place });
    await mo.call(pollsApi.cancel, { params: skipped });
    await edit(mo, first, { title: 'Chess', note: 'Bring a board' });
    await changeAll(first, { start: '2027-01-15T19:00:00Z', place: 'Pub' });

    expect(await read(ana, answered)).toMatchObject({
      title: 'The final',
      note: 'Bring a board',
      attendance: { [ana.id]: 'yes' },
      repeat: { frequency: 'weekly' },
    });
    expect((await chatOf(ana, answered)).map(({ event }) => event?.kind)).toEqual([
      'title',
      'place',
      'place',
      'time',
      'place',
      'note',
    ]);
    expect(await notices(ana, 'cancelled')).toHaveLength(1);
    await passUntil('2027-01-16T12:00:00Z');
    expect(await shown()).toEqual(['01-15T19 Pub', '01-22T19 Pub', '01-29T18 off', '02-05T19 Pub']);
  });

  async function skipAndDelete(owner: Person, { id }: { id: string }) {
    await owner.call(pollsApi.cancel, { params: { id } });
    await server.catchUp();
    // By then its cancellation has been mailed.
    server.clock.advance(5 * MINUTE);
    await server.catchUp();
    await owner.call(pollsApi.remove, { params: { id } });
  }

  test('a skipped date that was deleted stays away through changes to all', async () => {
    const {
      mo,
      shown,
      changeAll,
      passUntil,
      dates: [first, second],
    } = await weekly();
    await skipAndDelete(mo, second);
    await changeAll(first, { place: 'Pub' });
    await changeAll(first, { start: '2027-01-15T19:00:00Z' });
    await passUntil('2027-01-16T12:00:00Z');
    expect(await shown()).toEqual(['01-15T19 Pub', '01-29T19 Pub', '02-05T19 Pub']);
  });

  test('so does one that lies beyond the first dates of a rule that is more frequent', async () => {
    const {
      mo,
      all,
      shown,
      changeAll,
      passUntil,
      dates: [first],
    } = await weekly();
    await changeAll(first, {}, { interval: 2 });
    await skipAndDelete(mo, (await all()).at(-1)!);
    await changeAll(first, {});
    await passUntil('2027-01-30T12:00:00Z');
    expect((await shown()).slice(-2)).toEqual(['02-05T18 Club', '02-19T18 Club']);
  });

  test('it does not come back once its dates are all deleted, though a skip of its earlier day is left', async () => {
    const {
      mo,
      shown,
      changeAll,
      passUntil,
      dates: [first, , third],
    } = await weekly();
    await mo.call(pollsApi.cancel, { params: third });
    await changeAll(first, { start: '2027-01-16T18:00:00Z' });
    for (const { pollId: id } of await meetupsOf(mo)) await skipAndDelete(mo, { id });
    await passUntil('2027-01-17T12:00:00Z');
    expect(await shown()).toEqual(['01-29T18 off']);
  });

  test('a date that the new rule lacks is called off, and one far ahead is not made twice', async () => {
    const {
      ana,
      all,
      shown,
      changeAll,
      passUntil,
      dates: [first, second],
    } = await weekly();
    await attend(ana, second, 'yes');
    await changeAll(first, {}, { interval: 2 });
    await attend(ana, (await all()).at(-1)!, 'yes');
    await changeAll(first, {});
    await passUntil('2027-01-30T12:00:00Z');
    expect((await shown()).toSorted()).toEqual([
      '01-15T18 Club',
      '01-22T18 Club',
      '01-22T18 off',
      '01-29T18 Club',
      '02-05T18 Club',
      '02-12T18 Club',
      '02-19T18 Club',
    ]);
  });

  test('repeating again from an earlier date doubles none, whatever became of the repeat', async () => {
    const {
      mo,
      all,
      shown,
      changeAll,
      passUntil,
      dates: [first, second],
    } = await weekly();
    await changeAll(second, { place: 'Pub' });
    await changeAll(first, { place: 'Café' });
    await mo.call(pollsApi.endRepeat, { params: (await all())[2] });
    await changeAll(first, {});
    await passUntil('2027-01-16T12:00:00Z');
    expect(await shown()).toEqual(['01-15', '01-22', '01-29', '02-05'].map((day) => `${day}T18 Café`));
  });

  test('answered dates follow a change from any earlier one, also after the repeat was ended', async () => {
    const {
      mo,
      ana,
      shown,
      changeAll,
      dates: [first, second, third],
    } = await weekly();
    for (const date of [second, third]) await attend(ana, date, 'yes');
    await changeAll(third, { place: 'Pub' });
    expect((await read(mo, first)).repeat).toEqual({ frequency: 'weekly' });
    await mo.call(pollsApi.endRepeat, { params: third });
    await changeAll(first, { start: '2027-01-15T19:00:00Z', place: 'Café' });
    expect(await shown()).toEqual(['01-15', '01-22', '01-29'].map((day) => `${day}T19 Café`));
  });

  test('a date that nobody knows of changes in place, quietly, and one that was moved to the new day stays', async () => {
    const {
      mo,
      ana,
      shown,
      changeAll,
      dates: [first, second, third],
    } = await weekly();
    await changeAll(first, { place: 'Pub' });
    expect((await attend(ana, third, 'no')).body).toMatchObject({ options: [{ place: 'Pub' }] });
    expect(await chatOf(ana, third)).toEqual([]);

    await move(mo, second, { start: '2027-01-23T18:00:00Z' });
    await attend(ana, second, 'yes');
    await changeAll(first, { start: '2027-01-16T18:00:00Z' });
    expect(await shown()).toEqual(['01-16T18 Pub', '01-23T18 Pub', '01-29T18 off', '01-30T18 Pub']);
    expect((await read(ana, second)).attendance).toEqual({ [ana.id]: 'yes' });
  });

  test("a meetup goes by its own zone's clock and days, wherever the owner is", async () => {
    const {
      mo,
      ana,
      all,
      shown,
      passUntil,
      dates: [first],
    } = await weekly();
    const abroad = { zone: 'America/Los_Angeles' };
    await mo.call(pollsApi.repeat, { params: first, body: { repeat: { frequency: 'weekly' }, ...abroad } });
    await passUntil('2027-03-15T12:00:00Z');
    expect((await shown()).slice(-3)).toEqual(['03-19T18 Club', '03-26T18 Club', '04-02T17 Club']);

    const next = (await all()).at(-3)!;
    await attend(ana, next, 'yes');
    const saturdayMorning = await move(mo, next, { start: '2027-03-20T06:30:00Z' }, abroad);
    expect((saturdayMorning.body as Poll).attendance).toEqual({});
  });
});

test('the agenda pages through what needs me, what is coming and the rest, as the app sorts them', async () => {
  const { mo, ana, group } = await crew();
  const start = (title: string, days: number, more = {}) =>
    startPoll(mo, group.id, { title, options: [optionIn(days)], ...more });
  for (let days = 20; days < 40; days++)
    await attend(ana, await start('going', days, { confirmed: true }), 'yes');
  for (let count = 0; count < 20; count++) await start('past', 1, { confirmed: true });
  await vote(ana, await start('voted', 10), 0, 'no');
  await start('closed', 11, { deadline: optionIn(2).start });
  await start('to vote', 60);
  await start('to answer', 50, { confirmed: true });
  await mo.call(pollsApi.cancel, { params: await start('cancelled', 9) });
  server.clock.advance(4 * DAY);

  async function agendaOf(person: Person, cursor?: string): Promise<Poll[]> {
    const page = await person.call(pollsApi.list, { query: { groupId: group.id, order: 'agenda', cursor } });
    return page.nextCursor ? [...page.items, ...(await agendaOf(person, page.nextCursor))] : page.items;
  }
  expect([...new Set((await agendaOf(ana)).map(({ title }) => title))]).toEqual([
    'to answer',
    'to vote',
    'voted',
    'closed',
    'going',
    'past',
    'cancelled',
  ]);
  const [{ needsAnswer }] = (await ana.call(groupsApi.list, { query: {} })).items;
  expect(needsAnswer).toMatchObject([{ title: 'to answer' }]);
  for (const [person, role] of [
    [ana, 'member'],
    [mo, 'owner'],
  ] as const) {
    const positions = (await agendaOf(person)).map((poll) =>
      agendaPosition(poll, { ...group, role }, person.id, now()),
    );
    const rank = ({ section }: { section: string }) => ['needsMe', 'coming', 'rest'].indexOf(section);
    expect(positions).toHaveLength(45);
    expect(positions).toEqual(positions.toSorted((a, b) => rank(a) - rank(b) || a.order - b.order));
  }
});

test('a date that is added after the deadline asks for votes only if voting opens again', async () => {
  const { mo, ana, group } = await crew();
  const poll = await startPoll(mo, group.id, { options: [optionIn(9)], deadline: optionIn(2).start });
  server.clock.advance(4 * DAY);
  expect((await edit(mo, poll, { addOptions: [optionIn(10)] })).status).toBe(200);
  expect(await notices(ana, 'newDates')).toEqual([]);
  await edit(mo, poll, { addOptions: [optionIn(11)], deadline: null });
  expect(await notices(ana, 'newDates')).toHaveLength(1);
});

test('a repeat whose dates are all deleted does not come back', async () => {
  const mo = await server.signUp('Mo');
  const first = await setDate(mo, (await mo.gather('Alone')).id, optionIn(3));
  await mo.call(pollsApi.repeat, { params: first, body: { repeat: { frequency: 'weekly' }, zone } });
  for (const { pollId: id } of await meetupsOf(mo)) {
    await mo.call(pollsApi.cancel, { params: { id } });
    await server.catchUp();
    await mo.call(pollsApi.remove, { params: { id } });
  }
  server.clock.advance(5 * DAY);
  await server.catchUp();
  expect(await meetupsOf(mo)).toEqual([]);
});
