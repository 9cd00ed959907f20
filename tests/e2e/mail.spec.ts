import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { meetupRemindersApi } from '@porchlight/common/contracts/reminders';
import { MINUTE } from '@porchlight/common/durations';
import { mailsTo, signInMailTo } from '../support/mail';
import { optionIn, startPoll } from '../support/polls';
import { tap } from './support/controls';
import { expect, test } from './support/fixtures';

test('a mail leads through sign-in to the meetup and its reminders, and its link stops the mail', async ({
  server,
  open,
}) => {
  const [ana, mo] = [await server.signUp('Ana'), await server.signUp('Mo')];
  const group = await ana.gather('Lake crew', mo);
  const meetup = await startPoll(ana, group.id, { options: [optionIn(8)], confirmed: true });
  async function mails() {
    await server.catchUp();
    server.clock.advance(2 * MINUTE);
    await server.catchUp();
    return mailsTo(server.inbox, mo).filter(({ headers }) => headers['list-unsubscribe']);
  }
  const [mail] = await mails();
  const page = await open(null, '', { timezoneId: 'Asia/Tokyo' });
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await page.getByRole('link', { name: "Say if you're coming" }).click();
  await page.getByLabel('Email address').fill(mo.email);
  await tap(page, 'Email me a link');
  await page.getByLabel('Code from the email').waitFor();
  await page.getByLabel('Code from the email').fill(signInMailTo(server.inbox, mo.email).code);

  await page.getByRole('radio', { name: 'Going', exact: true }).click();
  await expect(page.getByText('The day before · 2 h before')).toBeVisible();
  await tap(page, 'Change reminders');
  await page.getByRole('switch', { name: '2 h before' }).click();
  await page.getByRole('switch', { name: '30 min before' }).click();
  await expect
    .poll(() => mo.call(meetupRemindersApi.get, { params: meetup }))
    .toEqual({ minutes: [1440, 30] });
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: '10 min before' }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await expect(page.getByRole('switch', { name: '10 min before' })).not.toBeChecked();
  await page.context().setOffline(false);
  await page.keyboard.press('Escape');
  await expect(page.getByText('The day before · 30 min before')).toBeVisible();

  const seen = page.waitForResponse((response) => response.request().postData() === '{"revision":1}');
  await ana.call(pollsApi.update, { params: meetup, body: { note: 'Bring boots' } });
  await seen;
  expect(await mails()).toHaveLength(1);

  await page.goto(mail.headers['list-unsubscribe'].slice(1, -1));
  await ana.call(pollsApi.update, { params: meetup, body: { title: 'Quiz night' } });
  expect((await mails())[1].subject).toMatch(/^Changed: Quiz night, .*3:00–0?6:00$/);
  await tap(page, 'Stop these mails');
  await expect(page.getByRole('heading')).toHaveText('No more mails');
  await page.getByRole('link', { name: 'Choose what is mailed' }).click();
  await expect(page.getByRole('switch', { name: 'Polls that need you' })).not.toBeChecked();
  await page.getByRole('switch', { name: 'Morning digest' }).click();
  await expect
    .poll(async () => (await mo.call(notificationsApi.settings)).mail.topicsOff)
    .not.toContain('digest');
});
