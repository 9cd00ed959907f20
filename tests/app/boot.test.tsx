import { groupsApi } from '@porchlight/common/contracts/groups';
import { screen } from '@testing-library/react-native';
import { openPhone, signUp } from './support/phone';

test('the phone entry opens a link to my group, in my language', async () => {
  const ola = await signUp('Ola', { language: 'pl' });
  const group = await ola.call(groupsApi.create, { body: { name: 'Lake crew' } });
  await openPhone(ola, `groups/${group.id}/blog`);
  expect(await screen.findByRole('heading', { name: 'Lake crew' })).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Kalendarz' })).toBeOnTheScreen();
});
