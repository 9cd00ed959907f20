import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { serveBrowserApp } from '@porchlight/backend/plugins/browserApp';
import { signInMailTo } from '../support/mail';
import { quarters, storedFiles } from '../support/photos';
import { startTestServer, type TestServer } from '../support/server';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
const option = (page: Page, name: string) => page.getByRole('group', { name });

/** A server with no dev routes, which can be stopped while its database and photos stay. */
async function startBeside({ context }: TestServer, now: string, port = '0') {
  const { DATABASE_URL, MEDIA_DIR } = context.settings;
  const server = await startTestServer({
    settings: { DATABASE_URL, MEDIA_DIR: MEDIA_DIR!, PORT: port },
    extend: (app, { settings }) => serveBrowserApp(app, settings, process.env.BROWSER_APP_DIR!),
  });
  server.clock.set(now);
  return server;
}

async function askForMail(page: Page, server: TestServer, email: string) {
  await page.getByLabel('Email address').fill(email);
  await button(page, 'Email me a link').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return signInMailTo(server.inbox, email);
}

async function giveName(page: Page, name: string) {
  await page.getByLabel('Your name').fill(name);
  await button(page, 'Continue').click();
}

/** A portrait as a phone saves it: lying on its side, with a note to turn it and where it was taken. */
const cameraPhoto = () =>
  quarters(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Model: 'TELLTALE' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' },
    })
    .jpeg()
    .toBuffer();

async function expectPost(page: Page) {
  await expect(page.getByRole('main')).toContainText(/Winter walk · Sat 16 Jan.*The flask was still warm\./);
  const photo = button(page, /^Photo 1,/)
    .getByRole('img')
    .first();
  await expect(photo).toHaveCSS('border-radius', '24px');
  await expect
    .poll(() => photo.evaluate((frame) => [frame.clientWidth, frame.clientHeight]))
    .toEqual([171, 228]);
  const shapeOf = (picture: HTMLImageElement) =>
    picture.naturalWidth > 100 && picture.naturalWidth / picture.naturalHeight;
  await expect.poll(() => photo.locator('img').last().evaluate(shapeOf)).toBe(3 / 4);
}

let running: TestServer | undefined;
test.afterAll(() => running?.stop());

test('two friends sign in, settle a date and write it up with a photo, and it all survives a restart', async ({
  server: storage,
  open,
}) => {
  test.slow();
  const server = (running = await startBeside(storage, '2027-01-07T12:00:00Z'));
  const there = { baseURL: `${server.url}/app/`, permissions: ['clipboard-read', 'clipboard-write'] };
  const mo = await open(null, '', there);
  const ana = await open(null, '', there);

  await test.step('Mo signs in by code and invites Ana, who signs in by link', async () => {
    const { code } = await askForMail(mo, server, 'mo.main@example.com');
    await mo.getByLabel('Code from the email').fill(code);
    await giveName(mo, 'Mo');
    await button(mo, 'Create group').click();
    await mo.getByLabel('Group name').fill('Lake crew');
    await button(mo, 'Create group').click();
    await button(mo, 'Copy link').click();
    await expect(mo.getByText('Invite link copied.')).toBeVisible();

    await ana.goto(await mo.evaluate(() => navigator.clipboard.readText()));
    await ana.goto((await askForMail(ana, server, 'ana.main@example.com')).link);
    await button(ana, 'Continue in this browser').click();
    await giveName(ana, 'Ana');
    await button(ana, 'Join group').click();
    await expect(ana.getByText('2 friends · you are Ana')).toBeVisible();
    await expect(mo.getByText('2 friends · you are Mo')).toBeVisible();
  });

  await test.step('Mo offers three days, Ana votes live, and Mo confirms', async () => {
    await mo.getByRole('tab', { name: 'Meetups' }).click();
    await button(mo, 'New poll').click();
    await mo.getByRole('textbox', { name: 'Title' }).fill('Winter walk');
    for (const day of [15, 16, 17]) await mo.getByRole('checkbox', { name: `${day} January` }).click();
    await mo.getByLabel('Starts').fill('11:00');
    await mo.getByRole('textbox', { name: 'Place' }).fill('North pier');
    await button(mo, 'Start poll').click();

    await button(ana, /^Winter walk 3 options/).click();
    await option(ana, '16 Jan').getByRole('radio', { name: 'Yes' }).click();
    await expect(option(mo, '16 Jan')).toContainText(/Best so far.*Yes 1/);
    await button(mo, 'Confirm').click();
    await button(mo, 'Confirm meetup').click();
    await expect(ana.getByRole('main')).toContainText(/Confirmed.*16 Jan/);
  });

  const saturday = mo.getByRole('radio', { name: /16 January/ });
  await test.step('the month shows the meetup beside a personal event', async () => {
    await button(mo, 'Back').click();
    await mo.getByRole('tab', { name: 'Calendar' }).click();
    await saturday.click();
    await button(mo, 'Add event').click();
    await button(mo, 'Just me').click();
    await expect(mo.getByRole('textbox', { name: 'Title' })).toBeFocused();
    await mo.getByRole('textbox', { name: 'Title' }).fill('Dinner with family');
    await mo.getByLabel('Start time').fill('18:00');
    await button(mo, 'Save').click();
    await expect(saturday).toHaveAccessibleName(/2 entries/);
    await expect(mo.getByRole('button', { name: /^(Winter walk|Dinner with family)/ })).toContainText([
      '11:00–13:00 · North pier · Lake crew',
      '18:00–19:00',
    ]);
  });

  await test.step('Mo writes it up with a small, rounded photo, and Ana reads it', async () => {
    const editor = editorOn(mo);
    await button(mo, /^Winter walk/).click();
    await button(mo, 'Write blog post').click();
    await expect(editor.title).toHaveValue('Winter walk');
    await editor.text.fill('The flask was still warm.');
    await editor.addPhotos(await cameraPhoto());
    await editor.photos.click();
    await mo.getByRole('radio', { name: 'Small' }).click();
    await button(mo, 'Roundest corners').click();
    for (let radius = 32; radius > 24; radius--) await editor.corners.press('ArrowLeft');
    await button(mo, 'Done').click();
    await button(mo, 'Publish').click();
    await expect(mo).toHaveURL(/\/posts\//);

    await button(ana, 'Back').click();
    await ana.getByRole('tab', { name: 'Blog' }).click();
    await button(ana, /Winter walk.*The flask/).click();
    await expectPost(ana);
    const files = await Promise.all((await storedFiles(server)).map((path) => readFile(path, 'latin1')));
    expect(files).not.toEqual([]);
    expect(files.filter((file) => /TELLTALE|Exif\0/.test(file))).toHaveLength(0);
  });

  await test.step('after a restart, both are still signed in, and browsers with nothing cached find it all', async () => {
    await server.stop();
    running = await startBeside(storage, '2027-01-08T12:00:00Z', new URL(server.url).port);
    const reopen = async (page: Page, path: string) => {
      const { origins } = await page.context().storageState();
      await page.close();
      for (const origin of origins)
        origin.localStorage = origin.localStorage.filter(({ name }) => !name.startsWith('user/'));
      return open(null, path, { ...there, storageState: { cookies: [], origins } });
    };

    await expectPost(await reopen(ana, ana.url().replace(there.baseURL, '')));
    const moAgain = await reopen(mo, 'calendar?date=2027-01-16');
    await expect(moAgain.getByRole('radio', { name: /16 January, 2 entries, has a story/ })).toBeVisible();
    await button(moAgain, /^Winter walk/).click();
    await expect(moAgain.getByRole('main')).toContainText(/1 (going|went).*Posts.*The flask was still warm/);
  });
});
