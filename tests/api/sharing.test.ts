import { calendarApi } from '@porchlight/common/contracts/calendar';
import { followsApi } from '@porchlight/common/contracts/follows';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { sharingApi } from '@porchlight/common/contracts/sharing';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { bestCandidates, countFree } from '@porchlight/common/rules/freeTimes';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import {
  addEvent,
  BERLIN,
  calendarFile,
  deleteEntry,
  editEntry,
  entriesOf,
  importFile,
  vevent,
} from '../support/calendar';
import type { Person } from '../support/person';
import { startPoll } from '../support/polls';
import { refusal } from '../support/refusal';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
server.clock.set('2027-03-01T12:00:00Z');

const at = (day: number, hour: number) => new Date(Date.UTC(2027, 2, day, hour)).toISOString();
const march = { from: at(1, 0), to: at(31, 0), zone: BERLIN };

async function friends() {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  return { mo, ana, group: await mo.gather('Lake crew', ana) };
}

const share = (person: Person, { id }: { id: string }, shared = true) =>
  person.call(sharingApi.shareFreeTimes, { params: { id }, body: { shared } });
const leave = (person: Person, { id }: { id: string }) =>
  person.call(membersApi.remove, { params: { id, userId: person.id } });

/** For each member who shares, their busy days and hours in UTC. */
async function busyIn(person: Person, { id }: { id: string }, query = {}) {
  const { items } = await person.call(sharingApi.freeTimes, {
    params: { id },
    query: { ...march, ...query },
  });
  return items.map(({ busy }) => busy.map(({ start, end }) => `${start.slice(8, 13)} ${end.slice(8, 13)}`));
}

describe('busy times', () => {
  test.each([
    [{ start: at(2, 18), durationMin: 60 }, ['02T18 02T19', '16T18 16T19', '23T18 23T19', '30T17 30T18']],
    [{ day: '2027-03-02' }, ['01T23 02T23', '15T23 16T23', '22T23 23T23', '29T22 30T22']],
  ])('take in every date of a repeating meetup, %j, but a skipped one', async (option, busy) => {
    const { mo, ana, group } = await friends();
    const first = await startPoll(mo, group.id, {
      options: [option as never],
      confirmed: true,
      zone: BERLIN,
    });
    await mo.call(pollsApi.repeat, {
      params: first,
      body: { repeat: { frequency: 'weekly' }, zone: BERLIN },
    });
    const { items } = await mo.call(pollsApi.meetups, { query: {} });
    await mo.call(pollsApi.cancel, { params: { id: items[1].pollId } });
    await share(ana, group);
    expect(await busyIn(mo, group)).toEqual([busy]);
  });

  test('are shared group by group, from switching on until switching off or leaving', async () => {
    const { mo, ana, group } = await friends();
    const other = await mo.gather('Choir', ana);
    await addEvent(ana, { start: at(3, 8) });
    expect(await busyIn(mo, group)).toEqual([]);
    await share(ana, group);
    expect([await busyIn(mo, group), await busyIn(mo, other)]).toEqual([[['03T08 03T09']], []]);
    const socket = await mo.socket();
    await share(ana, group, false);
    expect(await socket.next('changed')).toMatchObject({ topics: ['members'], groupId: group.id });
    expect(await busyIn(mo, group)).toEqual([]);

    await share(ana, group);
    await leave(ana, group);
    expect(await busyIn(mo, group)).toEqual([]);
    await ana.call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
    expect(await busyIn(mo, group)).toEqual([]);
  });

  test('join events, repeats, followed calendars and whole days, cut to the span asked for', async () => {
    const { mo, ana, group } = await friends();
    await share(ana, group);
    await addEvent(ana, { start: at(0, 20), end: at(1, 2) });
    for (const hour of [8, 9]) await addEvent(ana, { start: at(3, hour) });
    await addEvent(ana, { start: at(4, 8), busy: false });
    await addEvent(ana, { start: '2027-03-28', end: '2027-03-29', allDay: true });
    await addEvent(ana, { start: at(10, 6), repeat: { frequency: 'daily', count: 4 } });
    const [, gone, moved, freed] = await entriesOf(ana, at(10, 0), at(15, 0));
    await deleteEntry(ana, gone, 'this');
    await editEntry(ana, moved, 'this', { start: at(12, 15), end: at(12, 17), title: 'Doctor' });
    await editEntry(ana, freed, 'this', { busy: false });
    const url = server.calendars.publish(
      'work',
      calendarFile(vevent('DTSTART:20270303T093000Z / DURATION:PT90M')),
    );
    await ana.call(followsApi.create, { body: { url, zone: BERLIN } });
    expect(await busyIn(mo, group)).toEqual([
      ['01T00 01T02', '03T08 03T11', '10T06 10T07', '12T15 12T17', '27T23 28T22'],
    ]);
  });

  test("count any group's meetups, but not open polls, declined meetups or the one being moved", async () => {
    const { mo, ana, group } = await friends();
    await share(ana, group);
    const plan = (by: Person, groupId: string, option: object, confirmed = true) =>
      startPoll(by, groupId, { options: [option], zone: BERLIN, confirmed });
    const evening = (day: number) => ({ start: at(day, 18), durationMin: 120 });
    const here = await plan(mo, group.id, evening(5));
    const elsewhere = await plan(ana, (await ana.gather('Choir')).id, { day: '2027-03-12', days: 2 });
    await plan(ana, group.id, evening(6), false);
    await ana.call(pollsApi.attend, {
      params: { id: (await plan(mo, group.id, evening(7))).id },
      body: { answer: 'no' },
    });
    expect(await busyIn(mo, group, { except: elsewhere.id })).toEqual([['05T18 05T20', '11T23 13T23']]);
    expect(await busyIn(mo, group, { except: here.id })).toEqual([['11T23 13T23']]);
  });

  test('count a phone only by its own choice, which ends with its session or the last sharing', async () => {
    const { mo, ana, group } = await friends();
    const body = { busy: [{ start: at(3, 8), end: at(3, 9) }] };
    const ends = [
      (phone: Person) =>
        phone.call(sharingApi.forgetPhone).then(() => phone.call(sharingApi.updatePhone, { body })),
      (phone: Person) => phone.call(signInApi.signOut, { body: { where: 'here' } }),
      (phone: Person) => share(ana, group, false).then(() => phone.call(sharingApi.countPhone, { body })),
      () =>
        leave(ana, group).then(() => ana.call(groupsApi.join, { body: { inviteCode: group.inviteCode } })),
    ];
    await share(ana, group);
    for (const end of ends) {
      const phone = await server.signInAgain(ana);
      await phone.call(sharingApi.countPhone, { body: { busy: [] } });
      await phone.call(sharingApi.updatePhone, { body });
      expect(await busyIn(mo, group)).toEqual([['03T08 03T09']]);
      expect([await phone.call(sharingApi.mine), await ana.call(sharingApi.mine)]).toMatchObject([
        { phoneCounts: true },
        { phoneCounts: false },
      ]);
      await end(phone);
      await share(ana, group);
      expect(await busyIn(mo, group)).toEqual([[]]);
    }
  });

  test('of a calendar too crowded to read through never pass for free', async () => {
    const { mo, ana, group } = await friends();
    await share(ana, group);
    await importFile(
      ana,
      calendarFile(
        ...[1, 2, 3, 4, 5, 6, 7, 8].map((minute) =>
          vevent(`DTSTART:20270101T000${minute}00Z / DURATION:PT1M / RRULE:FREQ=HOURLY`),
        ),
      ),
    );
    expect(await busyIn(mo, group)).toEqual([['01T00 31T00']]);
  });

  test('take as many queries for twelve members as for one', async () => {
    const members = await Promise.all(
      Array.from({ length: 12 }, (_, index) => server.signUp(`Friend ${index}`)),
    );
    const [small, large] = [
      await members[0].gather('Solo'),
      await members[0].gather('Choir', ...members.slice(1)),
    ];
    await share(members[0], small);
    for (const member of members) {
      await share(member, large);
      await deleteEntry(
        member,
        await addEvent(member, { start: at(2, 8), repeat: { frequency: 'weekly' } }),
        'this',
      );
    }
    // News of all that has been passed on by the time a socket is ready. An open one would add its heartbeat's query.
    const socket = await members[0].socket();
    socket.ws.close();
    await socket.closed;
    async function queriesFor(group: { id: string }, sharing: number) {
      const query = vi.spyOn(server.db.$client, 'query');
      expect((await busyIn(members[0], group)).map(({ length }) => length)).toEqual(Array(sharing).fill(4));
      const { length } = query.mock.calls;
      query.mockRestore();
      return length;
    }
    expect([await queriesFor(small, 1), await queriesFor(large, 12)]).toEqual([2, 2]);
  });

  test('give the dates that suit the most, weekends first, with none overlapping', () => {
    const busy = [[{ from: 0, to: 2 }], [{ from: 0, to: 1 }]];
    const candidates = [0, 1, 2, 3, 4, 5, 6, 7].map((from) => {
      const span = { from, to: from + 2 };
      return { ...span, free: countFree(busy, span), isWeekend: from === 5 };
    });
    expect(candidates.map(({ free }) => free).slice(0, 3)).toEqual([0, 1, 2]);
    expect(bestCandidates(candidates, [], 2).map(({ from }) => from)).toEqual([5, 2]);
    expect(bestCandidates(candidates, [{ from: 3, to: 9 }], 3).map(({ from }) => from)).toEqual([1]);
  });
});

describe('a birthday', () => {
  const set = (person: Person, birthday: string, ...groups: { id: string }[]) =>
    person.attempt(sharingApi.setBirthday, { body: { birthday, groupIds: groups.map(({ id }) => id) } });
  const seenBy = async (person: Person, span = {}) =>
    (await person.call(calendarApi.list, { query: { ...march, ...span, birthdays: 'true' } })).items;
  const onCards = async (person: Person, today: string) =>
    (await person.call(groupsApi.list, { query: { today } })).items.map(({ birthdays }) =>
      birthdays.map(({ name, day }) => `${name} ${day}`),
    );

  test("shows once in the calendars of the chosen groups' members, and on those groups' cards", async () => {
    const { mo, ana, group } = await friends();
    const kai = await server.signUp('Kai');
    const [choir, work] = [await mo.gather('Choir', ana), await mo.gather('Work', ana, kai)];
    await set(ana, '03-09', group, choir);
    expect(await seenBy(mo)).toMatchObject([
      {
        kind: 'birthday',
        title: 'Ana',
        start: '2027-03-09',
        end: '2027-03-10',
        busy: false,
        groupIds: [group.id, choir.id],
      },
    ]);
    expect([await seenBy(kai), await seenBy(ana)]).toEqual([[], []]);
    expect(await entriesOf(mo, march.from, march.to), 'as an installed app asks').toEqual([]);
    expect(await onCards(mo, '2027-03-09')).toEqual([['Ana 2027-03-09'], ['Ana 2027-03-09'], []]);
    expect(await onCards(mo, '2027-03-10')).toEqual([[], [], []]);
    const files = unzipSync(new Uint8Array(await (await ana.fetch('/me/export')).arrayBuffer()));
    expect(JSON.parse(strFromU8(files['sharing.json']))).toMatchObject({ birthday: '03-09' });

    await set(ana, '03-09', work);
    expect(await seenBy(mo)).toMatchObject([{ groupIds: [work.id] }]);
    await leave(ana, work);
    expect(await seenBy(kai)).toEqual([]);
    await set(ana, '03-09', group);
    await ana.call(sharingApi.removeBirthday);
    expect([await seenBy(mo), await ana.call(sharingApi.mine)]).toMatchObject([
      [],
      { birthday: null, birthdayGroupIds: [] },
    ]);
  });

  test('falls right around New Year, and on 28 February when there is no 29th', async () => {
    const { mo, ana, group } = await friends();
    await set(ana, '01-02', group);
    expect(await onCards(mo, '2027-12-28')).toEqual([['Ana 2028-01-02']]);
    await set(ana, '03-01', group);
    const found = await mo.call(calendarApi.search, { body: { query: 'ana', zone: BERLIN } });
    expect(found.items, 'on the day itself').toMatchObject([{ start: '2027-03-01' }]);
    await set(ana, '02-29', group);
    expect([await onCards(mo, '2027-02-20'), await onCards(mo, '2028-02-20')].flat(2)).toEqual([
      'Ana 2027-02-28',
      'Ana 2028-02-29',
    ]);
    for (const wrong of ['02-30', '13-01', '2-3', ''])
      expect(await set(ana, wrong, group)).toMatchObject(
        refusal(400, 'invalid', { birthday: 'badBirthday' }),
      );
  });
});
