import { randomUUID } from 'node:crypto';
import { memberships } from '@porchlight/backend/models/groups';
import { pollsApi, type Answer, type Poll } from '@porchlight/common/contracts/polls';
import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import { leadingOptions } from '@porchlight/common/rules/polls';
import { and, eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import type { Person } from '../support/person';
import { optionIn, startPoll } from '../support/polls';
import { refusal } from '../support/refusal';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const [mo, ana, kai, stranger] = await Promise.all(
  ['Mo', 'Ana', 'Kai', 'Sam'].map((name) => server.signUp(name)),
);
const group = await mo.gather('Lake crew', ana, kai);
afterEach(() => void (server.clock.offset = 0));

const fromNow = (milliseconds: number) => new Date(Date.now() + milliseconds).toISOString();
const errorAt = (fields: object) => ({ status: 400, body: { error: { fields } } });
const read = ({ id }: Poll) => mo.call(pollsApi.get, { params: { id } });
const vote = (person: Person, { id, options }: Poll, answer: Answer, more: object = {}) =>
  person.attempt(pollsApi.vote, { params: { id }, body: { optionId: options[0].id, answer, ...more } });
const confirm = (person: Person, { id, options }: Poll, optionId = options[0].id) =>
  person.attempt(pollsApi.confirm, { params: { id }, body: { optionId } });
const cancel = (person: Person, { id }: Poll) => person.attempt(pollsApi.cancel, { params: { id } });
const edit = (person: Person, { id }: Poll, body: object) =>
  person.attempt(pollsApi.update, { params: { id }, body });

describe('starting a poll', () => {
  const create = (person: Person, fields: object) =>
    person.attempt(pollsApi.create, {
      body: { groupId: group.id, title: 'Walk', options: [optionIn(3)], ...fields },
    });

  test('its options come back in UTC, earliest first', async () => {
    const options = ['2127-06-13T10:00:00+09:00', '2127-06-12T10:00:00+09:00'].map((start) => ({
      start,
      durationMin: 60,
    }));
    expect(await create(ana, { options })).toMatchObject({
      status: 201,
      body: {
        state: 'open',
        creator: { nickname: 'Ana' },
        options: [
          { start: '2127-06-12T01:00:00.000Z', place: '', counts: { yes: 0, maybe: 0, no: 0 } },
          { start: '2127-06-13T01:00:00.000Z' },
        ],
      },
    });
  });

  test.each([
    [{ title: ' ' }, { title: 'required' }],
    [{ options: [] }, { options: 'tooFew:1' }],
    [{ options: Array.from({ length: 11 }, (_, day) => optionIn(day + 2)) }, { options: 'tooMany:10' }],
    [{ options: [{ ...optionIn(2), durationMin: 14 }] }, { 'options.0.durationMin': 'tooLow:15' }],
    [{ options: [{ ...optionIn(2), durationMin: 1441 }] }, { 'options.0.durationMin': 'tooHigh:1440' }],
    [{ options: [optionIn(2), optionIn(-1)] }, { 'options.1.start': 'timePassed' }],
    [{ options: [optionIn(2, 'Pier'), optionIn(2, ' pier')] }, { 'options.1.start': 'optionRepeated' }],
    [{ deadline: fromNow(-MINUTE) }, { deadline: 'timePassed' }],
  ])('bad input %# is refused at its field, and leaves no poll', async (fields, errors) => {
    const id = randomUUID();
    expect(await create(mo, { id, ...fields })).toMatchObject(errorAt(errors));
    expect((await mo.attempt(pollsApi.get, { params: { id } })).status).toBe(404);
  });

  test("a retry gives the same poll, and someone else's id gives nothing", async () => {
    const id = randomUUID();
    const [first, second] = await Promise.all([create(ana, { id }), create(ana, { id })]);
    expect(second).toEqual(first);
    expect((first.body as Poll).options).toHaveLength(1);
    expect(await create(kai, { id })).toMatchObject(refusal(409, 'idTaken'));
  });

  test('the list pages through every poll, newest first', async () => {
    const { id: groupId } = await mo.gather('Busy');
    for (let number = 0; number < 23; number++) await startPoll(mo, groupId, { title: String(number) });
    const first = await mo.call(pollsApi.list, { query: { groupId } });
    const second = await mo.call(pollsApi.list, { query: { groupId, cursor: first.nextCursor! } });
    expect([...first.items, ...second.items].map(({ title }) => 22 - Number(title))).toEqual([
      ...Array(23).keys(),
    ]);
    expect(second.nextCursor).toBeNull();
  });
});

describe('voting', () => {
  test('each person has one answer to an option, and the most yeses lead', async () => {
    const poll = await startPoll(mo, group.id);
    expect(leadingOptions(poll.options, Date.now())).toEqual([]);
    await Promise.all([vote(ana, poll, 'no'), vote(ana, poll, 'no'), vote(kai, poll, 'maybe')]);
    await vote(kai, poll, 'yes', { optionId: poll.options[1].id });
    const { options } = (await vote(ana, poll, 'yes')).body as Poll;
    expect(options[0]).toMatchObject({
      counts: { yes: 1, maybe: 1, no: 0 },
      answers: { [ana.id]: 'yes', [kai.id]: 'maybe' },
    });
    expect(leadingOptions(options, Date.now())).toEqual([options[0]]);
  });

  test('a queued vote never overwrites a newer one, and a fast clock wins nothing', async () => {
    const poll = await startPoll(mo, group.id);
    await vote(ana, poll, 'yes', { votedAt: fromNow(DAY) });
    await vote(ana, poll, 'no');
    await vote(ana, poll, 'maybe', { votedAt: fromNow(-HOUR) });
    expect((await read(poll)).options[0].answers).toEqual({ [ana.id]: 'no' });
  });

  test('the deadline locks voting, also for a vote queued before it, until it is moved', async () => {
    const poll = await startPoll(ana, group.id, { deadline: fromNow(HOUR) });
    server.clock.advance(HOUR);
    expect(await vote(kai, poll, 'yes', { votedAt: fromNow(0) })).toMatchObject(refusal(409, 'votingClosed'));
    expect((await edit(ana, poll, { title: 'Late', deadline: poll.deadline })).status).toBe(200);
    await edit(ana, poll, { deadline: fromNow(DAY) });
    expect((await vote(kai, poll, 'yes')).status).toBe(200);
  });

  test('a vote that races a confirm is either counted in it or refused', async () => {
    for (let round = 0; round < 8; round++) {
      const poll = await startPoll(mo, group.id);
      const votes = async (person: Person) => {
        for (let turn = 0; (await vote(person, poll, turn % 2 ? 'yes' : 'no')).status === 200;) turn++;
      };
      const [confirmed] = await Promise.all([confirm(mo, poll), votes(ana), votes(kai)]);
      expect(await read(poll)).toEqual(confirmed.body);
    }
  });

  test("another poll's option is refused, and a stranger sees nothing", async () => {
    const [poll, other] = [await startPoll(mo, group.id), await startPoll(mo, group.id)];
    expect(await vote(ana, poll, 'yes', { optionId: other.options[0].id })).toMatchObject(
      refusal(404, 'notFound'),
    );
    expect(await confirm(mo, poll, other.options[0].id)).toMatchObject(refusal(404, 'notFound'));
    expect(await vote(stranger, poll, 'yes')).toMatchObject(refusal(404, 'notFound'));
    expect((await stranger.attempt(pollsApi.list, { query: { groupId: group.id } })).status).toBe(404);
    expect(await read(poll)).toEqual(poll);
  });

  test('the vote of someone who left no longer counts', async () => {
    const { id } = await mo.gather('Flat 4B', ana);
    const poll = await startPoll(mo, id);
    await vote(ana, poll, 'yes');
    await server.db
      .delete(memberships)
      .where(and(eq(memberships.groupId, id), eq(memberships.userId, ana.id)));
    expect((await read(poll)).options[0].counts.yes).toBe(0);
  });
});

describe('editing', () => {
  test('the creator or the owner may, votes stay, and a retry adds nothing twice', async () => {
    const poll = await startPoll(ana, group.id);
    await vote(kai, poll, 'yes');
    expect(await edit(kai, poll, { title: 'Mine' })).toMatchObject(refusal(403, 'authorOnly'));
    const addOptions = [{ id: randomUUID(), ...optionIn(12) }];
    await edit(ana, poll, { addOptions });
    expect((await edit(mo, poll, { title: 'Cards', addOptions })).body).toMatchObject({
      title: 'Cards',
      options: [{ counts: { yes: 1 } }, {}, addOptions[0]],
    });
    expect(await edit(ana, poll, { addOptions: [optionIn(8)] })).toMatchObject(
      errorAt({ 'addOptions.0.start': 'optionRepeated' }),
    );
  });

  test('racing edits cannot pass ten options', async () => {
    const poll = await startPoll(ana, group.id);
    const five = (place: string) => ({ addOptions: [2, 3, 4, 5, 6].map((day) => optionIn(day, place)) });
    const answers = await Promise.all([edit(ana, poll, five('Pier')), edit(mo, poll, five('Park'))]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect((await read(poll)).options).toHaveLength(7);
  });
});

describe('confirming and cancelling', () => {
  test('only the owner may, and two racing confirms give one winner', async () => {
    const poll = await startPoll(ana, group.id);
    expect(await confirm(ana, poll)).toMatchObject(refusal(403, 'ownerOnly'));
    expect(await cancel(ana, poll)).toMatchObject(refusal(403, 'ownerOnly'));
    const answers = await Promise.all(poll.options.map(({ id }) => confirm(mo, poll, id)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await read(poll)).confirmedOptionId).toBe(
      poll.options[answers.findIndex(({ status }) => status === 200)].id,
    );
    expect(await edit(mo, poll, { addOptions: [optionIn(12)] })).toMatchObject(refusal(409, 'pollSettled'));
  });

  test("a meetup is on each member's list from its confirming until its cancelling", async () => {
    const lee = await server.signUp('Lee');
    const poll = await startPoll(mo, (await mo.gather('Choir', lee)).id);
    const listed = async (name: 'meetups' | 'openOptions') =>
      (await lee.call(pollsApi[name], { query: {} })).items;
    expect([await listed('meetups'), await listed('openOptions')]).toMatchObject([[], [{}, {}]]);
    await confirm(mo, poll);
    expect(await listed('meetups')).toMatchObject([{ pollId: poll.id, groupName: 'Choir', ...optionIn(8) }]);
    expect(await listed('openOptions')).toEqual([]);
    expect((await cancel(mo, poll)).body).toMatchObject({ state: 'cancelled' });
    expect(await listed('meetups')).toEqual([]);
    expect(await confirm(mo, poll)).toMatchObject(refusal(409, 'pollSettled'));
    expect(await vote(lee, poll, 'yes')).toMatchObject(refusal(409, 'votingClosed'));
  });
});

test("a mended place keeps an option's votes, a new time clears them, and the last option stays", async () => {
  const poll = await startPoll(mo, group.id);
  const [{ id, start }, other] = poll.options;
  await vote(ana, poll, 'yes');
  await edit(mo, poll, { changeOptions: [{ id, place: 'Luigi' }] });
  expect((await read(poll)).options[0]).toMatchObject({ start, place: 'Luigi', counts: { yes: 1 } });

  expect(
    await edit(mo, poll, { changeOptions: [{ id, start: other.start, place: other.place }] }),
  ).toMatchObject(errorAt({ 'changeOptions.0.start': 'optionRepeated' }));
  const elsewhere = await startPoll(mo, group.id);
  expect((await edit(mo, elsewhere, { changeOptions: [{ id, place: 'Mario' }] })).status).toBe(404);
  expect((await edit(mo, elsewhere, { removeOptions: [id] })).status).toBe(404);

  await edit(mo, poll, { changeOptions: [{ id, start: other.start }], removeOptions: [other.id] });
  expect(await edit(mo, poll, { removeOptions: [id] })).toMatchObject(errorAt({ removeOptions: 'tooFew:1' }));
  expect((await read(poll)).options).toMatchObject([
    { id, start: other.start, place: 'Luigi', counts: { yes: 0 } },
  ]);
});
