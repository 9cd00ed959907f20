import { groupsApi } from '@porchlight/common/contracts/groups';
import { membersApi } from '@porchlight/common/contracts/members';
import { expect, test } from 'vitest';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();

test('a friend who joins sees the group and its members', async () => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id } = await mo.gather('Lake crew', ana);
  expect((await ana.call(groupsApi.list)).items).toMatchObject([
    { id, role: 'member', memberCount: 2, faces: [{ nickname: 'Mo' }, { nickname: 'Ana' }] },
  ]);
  expect((await ana.call(membersApi.list, { params: { id } })).items).toMatchObject([
    { userId: mo.id, role: 'owner' },
    { userId: ana.id, role: 'member' },
  ]);
});
