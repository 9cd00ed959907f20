import { expect } from '@playwright/test';
import { serveBrowserApp } from '@porchlight/backend/plugins/browserApp';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { By, Key } from 'selenium-webdriver';
import { signInMailTo } from '../support/mail';
import { quarters } from '../support/photos';
import { optionIn, startPoll } from '../support/polls';
import { startTestServer, type TestServer } from '../support/server';
import { test } from './browser';

let server: TestServer;
test.beforeAll(async () => {
  server = await startTestServer({
    extend: (app, { settings }) => serveBrowserApp(app, settings, process.env.BROWSER_APP_DIR!),
  });
});
test.afterAll(() => server.stop());

test('in WebKit, an invited friend joins, votes, chats and writes the meetup up', async ({
  webkit,
}, testInfo) => {
  const { driver, find, see, tap, type } = webkit;
  const mo = await server.signUp('Mo');
  const group = await mo.gather('Lake crew');
  const poll = await startPoll(mo, group.id, { title: 'Winter walk', options: [optionIn(3)] });
  const [params, option] = [{ id: poll.id }, poll.options[0]!];

  await test.step('sign in from the invite', async () => {
    await driver.get(`${server.url}/app/join#code=${group.inviteCode}`);
    await type('Email address', 'ana@example.com', Key.ENTER);
    await (await find('Code from the email')).sendKeys(signInMailTo(server.inbox, 'ana@example.com').code);
    await type('Your name', 'Ana', Key.ENTER);
    await tap('Join group');
    await see('2 friends · you are Ana');
    expect(await driver.findElement(By.css('body')).getCssValue('font-synthesis-weight')).toBe('none');
  });

  await test.step('vote and chat', async () => {
    await tap(/^Winter walk/);
    await tap(/^Yes/);
    await type('Message', 'I can bring tea');
    await tap('Send');
    await see('I can bring tea');
    await expect
      .poll(async () => JSON.stringify(await mo.call(pollsApi.get, { params })))
      .toContain(':"yes"');
    await mo.call(pollsApi.confirm, { params, body: { optionId: option.id } });
    await see('Confirmed');
  });

  await test.step('stay signed in with storage cleared, and type a year', async () => {
    await driver.get(`${server.url}/health`);
    await driver.executeScript('localStorage.clear()');
    await driver.get(`${server.url}/app/calendar/event?date=2031-03-03`);
    const date = await find('Starts');
    await driver.executeScript('arguments[0].focus()', date);
    await driver.actions().sendKeys(Key.TAB, Key.TAB, '2028').perform();
    expect(await date.getProperty('value')).toBe('2028-03-03');
    await type('Title', 'Dentist');
    await see('2028');
    await tap('Save');
    await find('Add event');
  });

  await test.step('publish a small photo from the calendar entry', async () => {
    const photo = testInfo.outputPath('photo.jpg');
    await quarters(1200, 900).jpeg().toFile(photo);
    await driver.get(`${server.url}/app/calendar/meetup/${poll.id}?occurrenceStart=${option.start}`);
    await tap('Write blog post');
    await tap('Post text');
    await driver.actions().sendKeys('Still warm.').perform();
    // WebDriver cannot work the file chooser, and hands the input its path instead.
    await driver.executeScript('HTMLInputElement.prototype.click = () => {}');
    await tap('Add photos');
    await driver.findElement(By.css('input[type=file]')).sendKeys(photo);
    await tap('Photo');
    await tap('Small');
    await tap('Roundest corners');
    await tap('Done');
    await tap('Publish');
    await expect.poll(() => driver.getCurrentUrl()).toContain('/posts/');
    await see('Still warm.');
  });

  await test.step('Back in the viewer keeps the typed comment and the post', async () => {
    const post = await driver.getCurrentUrl();
    await tap(/^Photo 1,/);
    await type('Add a comment', 'Lovely');
    await driver.executeScript('history.back()');
    await tap('Keep editing');
    expect(await (await find('Add a comment')).getProperty('value')).toBe('Lovely');
    expect((await driver.getCurrentUrl()).split('?')[0]).toBe(post);
  });
});
