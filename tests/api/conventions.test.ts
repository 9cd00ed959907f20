import { findViewer } from '@porchlight/backend/services/sessions';
import { updateUser } from '@porchlight/backend/services/users';
import { readSettings } from '@porchlight/backend/settings';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { getHealth } from '@porchlight/common/contracts/health';
import { meApi } from '@porchlight/common/contracts/me';
import { expect, test } from 'vitest';
import { openSocket } from '../support/socket';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const mo = await server.signUp('Mo');

test('health is open, and everything else needs a session', async () => {
  expect(await server.signedOut.call(getHealth)).toEqual({ ok: true });
  expect(await server.signedOut.attempt(meApi.get)).toMatchObject({
    status: 401,
    body: { error: { code: 'signedOut' } },
  });
  await expect(openSocket(server.url, 'wrong')).rejects.toThrow('401');
});

test.each([
  ['', 'required'],
  ['x'.repeat(41), 'tooLong:40'],
  ['a\0b', 'badCharacters'],
  ['a\ud800', 'badCharacters'],
])('the name %j is refused at its field', async (name, error) => {
  expect(await mo.attempt(groupsApi.create, { body: { name } })).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid', fields: { name: error } } },
  });
});

test('a name is kept as it reads, and an emoji counts as one character', async () => {
  expect((await mo.gather(' Cafe\u0301\r\ncrew ')).name).toBe('Café crew');
  expect((await mo.gather('🏕'.repeat(40))).name).toHaveLength(80);
});

test('a regional language falls back to its base', async () => {
  expect((await mo.call(meApi.update, { body: { language: 'es-MX' } })).language).toBe('es');
});

test('a change that began before a change of language does not undo it', async () => {
  const ola = await server.signUp('Ola');
  const viewerBefore = await findViewer(server.context, ola.token);
  await ola.call(meApi.update, { body: { language: 'pl' } });
  expect(await updateUser(server.context, viewerBefore!, { displayName: 'Aleksandra' })).toMatchObject({
    displayName: 'Aleksandra',
    language: 'pl',
  });
});

test('members hear of a change in their group', async () => {
  const group = await mo.gather('Lake crew');
  const socket = await mo.socket();
  await (await server.signUp('Ana')).call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
  expect(await socket.next('changed')).toMatchObject({ groupId: group.id });
});

test('a wrong or missing setting is named', () => {
  expect(() => readSettings({ PUBLIC_URL: 'http://example.com', PORT: '70000' })).toThrow(
    /DATABASE_URL must .*\nPUBLIC_URL must use https.*\nSMTP_URL must[^]*PORT must be a port/,
  );
});
