import { randomUUID } from 'node:crypto';
import { profiles } from '@porchlight/backend/models/groups';
import { groupLimits, groupsApi } from '@porchlight/common/contracts/groups';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { MINUTE } from '@porchlight/common/durations';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../dev/server/apiClient';
import type { Person } from '../support/person';
import { startPoll } from '../support/polls';
import { refusal } from '../support/refusal';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const join = (person: Person, inviteCode: string) => person.attempt(groupsApi.join, { body: { inviteCode } });
const statusesOf = async (answers: Promise<{ status: number }>[]) =>
  (await Promise.all(answers)).map(({ status }) => status).sort();

async function lakeCrew() {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const group = await mo.gather('Lake crew', ana);
  return { mo, ana, ...group, params: { id: group.id } };
}

function lowerLimit(limits: Partial<Record<keyof typeof groupLimits, number>>) {
  const usual = { ...groupLimits };
  Object.assign(groupLimits, limits);
  onTestFinished(() => void Object.assign(groupLimits, usual));
}

describe('creating', () => {
  test('a retry makes one group, and an id that is taken gives nothing away', async () => {
    const { mo, ana } = await lakeCrew();
    const body = { id: randomUUID(), name: 'Flat 4B', colour: '#7b3fb5' };
    const [first, second] = await Promise.all([1, 2].map(() => mo.call(groupsApi.create, { body })));
    expect(first).toMatchObject({ id: body.id, colour: '#7B3FB5', role: 'owner', memberCount: 1 });
    expect(second).toEqual(first);
    expect(await ana.attempt(groupsApi.create, { body })).toMatchObject(refusal(409, 'idTaken'));
  });

  test('someone with no name yet gets a nickname that hides their address', async () => {
    const [host, guest] = [await server.signUp(''), await server.signUp('', { language: 'pl' })];
    const { id } = await host.gather('Choir', guest);
    expect((await host.call(membersApi.list, { params: { id } })).items).toMatchObject([
      { role: 'owner', profile: { nickname: 'Friend 1' } },
      { role: 'member', profile: { nickname: 'Osoba 2' } },
    ]);
  });

  test('many groups come in pages', async () => {
    const mo = await server.signUp('Mo');
    const made = await Promise.all(Array.from({ length: 51 }, (_, number) => mo.gather(`Club ${number}`)));
    const first = await mo.call(groupsApi.list);
    const second = await mo.call(groupsApi.list, { query: { cursor: first.nextCursor! } });
    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
      made.map(({ id }) => id).sort(),
    );
    expect(second.nextCursor).toBeNull();
  });

  test('the limits on groups and members hold in a rush', async () => {
    const { mo, inviteCode } = await lakeCrew();
    lowerLimit({ groupsPerUser: 2, membersPerGroup: 3 });
    const guests = await Promise.all(['Jo', 'Kai', 'Sam'].map((name) => server.signUp(name)));
    expect(await statusesOf(guests.map((guest) => join(guest, inviteCode)))).toEqual([200, 409, 409]);
    expect(
      await statusesOf(guests.map(({ name }) => mo.attempt(groupsApi.create, { body: { name } }))),
    ).toEqual([201, 409, 409]);
  });
});

describe('joining', () => {
  test.each<[string, (code: string) => string]>([
    ['in lower case', (code) => code.toLowerCase()],
    ['with spaces', (code) => ` ${code.slice(0, 4)} ${code.slice(4)}\n`],
    ['with a dash', (code) => `${code.slice(0, 4)}-${code.slice(4)}`],
    [
      'in full-width letters',
      (code) => code.replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0)),
    ],
    ['as the whole link', (code) => `https://porchlight.example/app/join#code=${code}`],
    ['inside its message', (code) => `Join us: https://porchlight.example/app/join#code=${code}. See you!`],
  ])('a code works %s', async (_, typed) => {
    const { id, inviteCode } = await lakeCrew();
    expect(await join(await server.signUp('Kai'), typed(inviteCode))).toMatchObject({
      status: 200,
      body: { id },
    });
  });

  test('looking at an invite joins nothing, and joining twice makes one member', async () => {
    const { id, inviteCode } = await lakeCrew();
    const kai = await server.signUp('Kai');
    const look = () => kai.call(groupsApi.previewInvite, { body: { inviteCode } });
    expect(await look()).toMatchObject({
      name: 'Lake crew',
      ownerName: 'Mo',
      memberCount: 2,
      isMember: false,
    });
    expect(await statusesOf([join(kai, inviteCode), join(kai, inviteCode)])).toEqual([200, 200]);
    expect(await look()).toMatchObject({ memberCount: 3, isMember: true });
    expect(await server.db.$count(profiles, eq(profiles.groupId, id))).toBe(3);
  });

  test('an invite gives only its name and colour before sign-in, within the limit on guesses', async () => {
    const { inviteCode } = await lakeCrew();
    const ask = (code: string) =>
      new ApiClient(server.url).attempt(groupsApi.nameInvite, { body: { inviteCode: code } });
    expect((await ask(inviteCode.toLowerCase())).body).toEqual({
      name: 'Lake crew',
      colour: expect.stringMatching(/^#/),
    });
    expect(await statusesOf(Array.from({ length: 21 }, () => ask('00000000')))).toEqual([
      ...Array(20).fill(404),
      429,
    ]);
    expect(await ask(inviteCode)).toMatchObject(refusal(429, 'tooFast'));
    expect((await join(await server.signUp('Neighbour'), inviteCode)).status).toBe(200);
    server.clock.advance(15 * MINUTE);
    expect((await ask(inviteCode)).status).toBe(200);
  });

  test('twenty wrong codes stop a guesser for a while', async () => {
    const { inviteCode } = await lakeCrew();
    const guesser = await server.signUp('Rex');
    expect(await statusesOf(Array.from({ length: 21 }, () => join(guesser, '00000000')))).toEqual([
      ...Array(20).fill(404),
      429,
    ]);
    expect(await guesser.attempt(groupsApi.previewInvite, { body: { inviteCode } })).toMatchObject(
      refusal(429, 'tooFast'),
    );
    server.clock.advance(15 * MINUTE);
    expect((await join(guesser, inviteCode)).status).toBe(200);
  });
});

describe('managing', () => {
  test('only the owner renames, resets, removes, hands over or deletes', async () => {
    const { mo, ana, id } = await lakeCrew();
    const stranger = await server.signUp('Rex');
    for (const endpoint of [
      groupsApi.update,
      groupsApi.resetInvite,
      groupsApi.delete,
      membersApi.remove,
      membersApi.makeOwner,
    ]) {
      const input = { params: { id, userId: mo.id }, body: { name: 'Mine', userId: ana.id } };
      expect(await ana.attempt(endpoint, input)).toMatchObject(refusal(403, 'ownerOnly'));
      expect(await stranger.attempt(endpoint, input)).toMatchObject(refusal(404, 'notFound'));
    }
  });

  test('members see a new name and colour, and a reset ends the old code', async () => {
    const { mo, ana, params, inviteCode } = await lakeCrew();
    await mo.call(groupsApi.update, { params, body: { name: 'Pier people', colour: '#C2255C' } });
    const reset = await mo.call(groupsApi.resetInvite, { params });
    expect(await ana.call(groupsApi.get, { params })).toMatchObject({
      name: 'Pier people',
      colour: '#C2255C',
      inviteCode: reset.inviteCode,
    });
    expect(await join(await server.signUp('Kai'), inviteCode)).toMatchObject(refusal(404, 'inviteUnknown'));
  });

  test('a removed member loses access, news, open votes and the code, until invited again', async () => {
    const { mo, ana, id, params, inviteCode } = await lakeCrew();
    const { activeProfile } = await ana.call(groupsApi.get, { params });
    const poll = await startPoll(mo, id);
    await ana.call(pollsApi.vote, {
      params: { id: poll.id },
      body: { optionId: poll.options[0]!.id, answer: 'yes' },
    });
    const elsewhere = await mo.gather('Flat 4B', ana);
    const socket = await ana.socket();

    await mo.call(membersApi.remove, { params: { id, userId: ana.id } });
    expect((await ana.attempt(groupsApi.get, { params })).status).toBe(404);
    expect((await ana.call(groupsApi.list)).items).toMatchObject([{ id: elsewhere.id }]);
    expect(await join(ana, inviteCode)).toMatchObject(refusal(404, 'inviteUnknown'));
    await startPoll(mo, id);
    await startPoll(mo, elsewhere.id);
    expect(await socket.next('poll:state')).toMatchObject({ groupId: elsewhere.id });

    expect(await join(ana, (await mo.call(groupsApi.get, { params })).inviteCode)).toMatchObject({
      body: { activeProfile },
    });
    expect((await mo.call(pollsApi.get, { params: { id: poll.id } })).options[0]!.counts.yes).toBe(0);
  });

  test('an owner leaves only after handing the group to a member', async () => {
    const { mo, ana, id, params } = await lakeCrew();
    const leave = () => mo.attempt(membersApi.remove, { params: { id, userId: mo.id } });
    expect(await leave()).toMatchObject(refusal(409, 'ownerMustHandOver'));
    expect(
      (await mo.attempt(membersApi.makeOwner, { params, body: { userId: (await server.signUp('Rex')).id } }))
        .status,
    ).toBe(404);
    expect(await mo.call(membersApi.makeOwner, { params, body: { userId: ana.id } })).toMatchObject({
      role: 'member',
      ownerId: ana.id,
    });
    expect((await leave()).status).toBe(204);
    expect(await ana.call(groupsApi.get, { params })).toMatchObject({ role: 'owner', memberCount: 1 });
  });

  test('a group keeps one owner when its heir leaves during the handover', async () => {
    const { mo, ana, id, params } = await lakeCrew();
    await Promise.all([
      mo.attempt(membersApi.makeOwner, { params, body: { userId: ana.id } }),
      ana.attempt(membersApi.remove, { params: { id, userId: ana.id } }),
    ]);
    const { ownerId } = await mo.call(groupsApi.get, { params });
    const { items } = await mo.call(membersApi.list, { params });
    expect(items.filter(({ role }) => role === 'owner')).toMatchObject([{ userId: ownerId }]);
  });
});
