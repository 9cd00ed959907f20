import { pollsApi } from '@porchlight/common/contracts/polls';
import { addEvent } from '../support/calendar';
import { startPoll } from '../support/polls';
import { expect, test } from './support/fixtures';

test("check 11: a post written from an entry is listed there and marks its day, and each entry's page does its job", async ({
  server,
  open,
}) => {
  server.clock.set('2027-01-07T12:00:00Z');
  const [mo, kai] = [await server.signUp('Mo'), await server.signUp('Kai')];
  const group = await mo.gather('Lake crew', kai);
  const { id, options } = await startPoll(mo, group.id, {
    title: 'Winter walk',
    options: [{ start: '2027-01-12T11:00:00+09:00', durationMin: 180, place: 'North pier' }],
  });
  const optionId = options[0]!.id;
  await kai.call(pollsApi.vote, { params: { id }, body: { optionId, answer: 'yes' } });
  await mo.call(pollsApi.confirm, { params: { id }, body: { optionId } });
  await addEvent(mo, {
    start: '2027-01-05T07:00:00+09:00',
    zone: 'Asia/Seoul',
    note: 'Lane 4',
    repeat: { frequency: 'weekly' },
  });

  const page = await open(mo, 'calendar?date=2027-01-12', { timezoneId: 'Asia/Seoul' });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const day = (name: RegExp) => page.getByRole('radio', { name });
  const screen = page.getByRole('main');

  await button(/^Winter walk/).click();
  await expect(screen).toContainText(/Tue 12 Jan.*11:00–14:00.*North pier.*1 going/);
  await button('More').click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(/^Save as a calendar file/).click(),
  ]);
  expect(file.suggestedFilename()).toMatch(/\.ics$/);
  await expect(page).toHaveURL(new RegExp(`polls/${id}`));
  await button('Back').click();

  await button(/^Swim/).click();
  await expect(screen).toContainText(/Tuesday.*Lane 4/);
  await button('Write blog post').click();
  await button('Lake crew').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Swim');
  await expect(screen).toContainText('12 Jan');
  await page.locator('[contenteditable=true]').fill('Forty lengths.');
  await button('Publish').click();
  await expect(page).toHaveURL(/posts\//);
  await expect(screen).toContainText('Swim · Tue 12 Jan');
  await button('Back').click();
  await expect(screen).toContainText(/Stories.*Forty lengths/);
  await button('Back').click();
  await expect(day(/has a story/)).toHaveAccessibleName(/12 January/);

  await day(/19 January, 1 entry/).click();
  await expect(button(/^Winter walk/)).toHaveCount(0);
  await button(/^Swim/).click();
  await button('More').click();
  await button('Copy to other days').click();
  await page.getByRole('checkbox', { name: /21 January/ }).click();
  await button('Copy to 1 day').click();
  await button('More').click();
  await button('Delete').click();
  await button('Only this event').click();
  await expect(day(/19 January$/)).toBeVisible();
  await expect(day(/(21|26) January, 1 entry/)).toHaveCount(2);
  await button('Undo').click();
  await expect(day(/19 January, 1 entry/)).toBeVisible();
});
