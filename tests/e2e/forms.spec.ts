import type { Locator, Page } from '@playwright/test';
import { reports } from '@porchlight/backend/models/safety';
import { followsApi } from '@porchlight/common/contracts/follows';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { profilesApi } from '@porchlight/common/contracts/profiles';
import { sharingApi } from '@porchlight/common/contracts/sharing';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { themesApi } from '@porchlight/common/contracts/themes';
import { eq } from 'drizzle-orm';
import { addEvent, calendarFile, editEntry, entriesOf, vevent } from '../support/calendar';
import { signInMailTo } from '../support/mail';
import type { Person } from '../support/person';
import { optionIn, startPoll } from '../support/polls';
import type { TestServer } from '../support/server';
import { ownThemesOf } from '../support/themes';
import { button, loseNextReply, tap } from './support/controls';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

const failure = (page: Page) => page.getByText("Porchlight can't be reached");
const textbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const groupsOf = async (mo: Person) => (await mo.call(groupsApi.list, { query: {} })).items;
const pollsOf = async (mo: Person, groupId: string) =>
  (await mo.call(pollsApi.list, { query: { groupId } })).items;
const eventsOf = (mo: Person) => entriesOf(mo, '2031-03-01', '2031-03-31');

/** Taps, and then taps whatever is at that spot. It runs in the page, so a busy machine adds no delay between them. */
const tapTwice = (target: Locator, apart: number) =>
  target.evaluate(async (element: HTMLElement, apart) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const later = apart && new Promise((resolve) => setTimeout(resolve, apart));
    element.click();
    if (later) await later;
    (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).dispatchEvent(
      new MouseEvent('click', { bubbles: true }),
    );
  }, apart);

/** Notes the bodies of the writes to a resource, and can lose a reply or hold them back. */
async function watchWrites(page: Page, resource: string) {
  const link = {
    bodies: [] as object[],
    losesReply: false,
    held: Promise.resolve(),
    release() {},
    hold() {
      link.bodies = [];
      link.held = new Promise((resolve) => (link.release = resolve));
    },
  };
  await page.route(new RegExp(`:\\d+/${resource}(/[^/]+)?$`), async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    link.bodies.push(route.request().postDataJSON());
    await link.held;
    if (!link.losesReply) return route.continue();
    link.losesReply = false;
    await route.fetch();
    await route.abort();
  });
  return link;
}

/** Where a form is, the buttons that lead to it, and the one that sends it. */
type Way = { path: string; taps?: (string | RegExp)[]; submit?: string };

interface RecordForms {
  /** The text field that the test types in: its label, and its name in the API. */
  label: string;
  field: string;
  create?: Way & { fillRest?(page: Page): Promise<void> };
  edit: Way;
  list(mo: Person, groupId: string): Promise<any[]>;
  update(mo: Person, record: any, body: any): Promise<unknown>;
  /** What another device changes while the form is open. */
  elsewhere: object;
}

const forms: Record<string, RecordForms> = {
  groups: {
    label: 'Group name',
    field: 'name',
    create: { path: '', taps: ['New group'], submit: 'Create group' },
    edit: { path: 'groups/:id/members', taps: ['Name and colour'] },
    list: async (mo) => (await groupsOf(mo)).slice(1),
    update: (mo, { id }, body) => mo.call(groupsApi.update, { params: { id }, body }),
    elsewhere: { colour: '#6B6400' },
  },
  profiles: {
    label: 'Nickname',
    field: 'nickname',
    create: { path: 'settings/profiles', taps: [/^Add a profile/] },
    edit: { path: 'groups/:group/members', taps: [/^Your profile/, /^Edit (?!Mo)/] },
    list: async (mo, groupId) => (await mo.call(profilesApi.list, { query: { groupId } })).items.slice(1),
    update: (mo, { id }, body) => mo.call(profilesApi.update, { params: { id }, body }),
    elsewhere: {},
  },
  me: {
    label: 'Your name',
    field: 'displayName',
    edit: { path: 'settings', taps: [/^Change your name/] },
    list: async (mo) => [await mo.call(meApi.get)],
    update: (mo, _, body) => mo.call(meApi.update, { body }),
    elsewhere: { calendarSync: false },
  },
  polls: {
    label: 'Title',
    field: 'title',
    create: {
      path: 'groups/:group/plan',
      submit: 'Start poll',
      fillRest: (page) => page.getByRole('checkbox', { name: '15 January' }).click(),
    },
    edit: { path: 'groups/:group/polls/:id', taps: ['More', 'Edit poll'] },
    list: pollsOf,
    update: (mo, { id }, body) => mo.call(pollsApi.update, { params: { id }, body }),
    elsewhere: { deadline: '2027-01-14T12:00:00.000Z' },
  },
  themes: {
    label: 'Theme name',
    field: 'name',
    create: { path: 'themes/blog/edit' },
    edit: { path: 'themes', taps: [/Second|Renamed/] },
    list: ownThemesOf,
    update: (mo, { id }, body) => mo.call(themesApi.update, { params: { id }, body }),
    elsewhere: { colours: { bg: '#FFFFFF', text: '#000000', accent: '#7B3FB5' } },
  },
  events: {
    label: 'Title',
    field: 'title',
    create: { path: 'calendar/event?date=2031-03-22' },
    edit: { path: 'calendar/personal/:id', taps: ['Edit'] },
    list: eventsOf,
    update: (mo, entry, body) => editEntry(mo, entry, 'all', body),
    elsewhere: { place: 'Town baths' },
  },
};

for (const [resource, { label, field, create, edit, list, update, elsewhere }] of Object.entries(forms)) {
  test(`the forms for ${resource} bear lost replies, second taps and changes made elsewhere`, async ({
    server,
    open,
  }) => {
    server.clock.set('2027-01-07T12:00:00Z');
    const mo = await server.signUp('Mo', { isPremium: true });
    const { id: groupId } = await mo.gather('Lake crew');
    const pathOf = ({ path }: Way, id = '') => path.replace(':group', groupId).replace(':id', id);
    const page = await open(mo, pathOf(create ?? edit));
    const link = await watchWrites(page, resource);
    const input = textbox(page, label);

    async function openForm({ taps = [] }: Way) {
      for (const name of taps) await tap(page, name);
    }

    async function saveTwice({ submit = 'Save' }: Way, lost: string, wanted: string) {
      await input.fill(lost);
      link.losesReply = true;
      await tap(page, submit);
      await expect(failure(page)).toBeVisible();
      expect(await list(mo, groupId)).toMatchObject([{ [field]: lost }]);

      await input.fill(wanted);
      link.hold();
      await tapTwice(button(page, submit).last(), 0);
      await expect(button(page, submit).last()).toHaveAttribute('aria-busy', 'true');
      await input.press('Enter');
      await expect.poll(() => link.bodies).toHaveLength(1);
      link.release();
      await expect(input).toBeHidden();
      expect(await list(mo, groupId)).toMatchObject([{ [field]: wanted }]);
    }

    if (create) {
      await openForm(create);
      await create.fillRest?.(page);
      await saveTwice(create, 'First', 'Second');
    }
    const [record] = await list(mo, groupId);
    if (create) await page.goto(`./${pathOf(edit, record.id)}`);
    await openForm(edit);
    await expect(input).toHaveValue(record[field]);
    await tap(page, 'Close');
    await expect(input).toBeHidden();

    await update(mo, record, { [field]: 'Renamed' });
    await openForm(edit);
    await expect(input).toHaveValue('Renamed');
    await input.fill('Third');
    await update(mo, record, elsewhere);
    // Going back to what the form opened on is a change too, since the lost try was stored.
    await saveTwice(edit, 'Third', 'Renamed');
    expect(await list(mo, groupId)).toMatchObject([elsewhere]);
    const { occurrenceStart, scope, revision, editId, zone, viewerZone, ...sent } = Object.assign(
      {},
      ...link.bodies,
    );
    expect(Object.entries(sent).filter(([, value]) => String(value))).toEqual([[field, 'Renamed']]);
  });
}

interface World {
  server: TestServer;
  mo: Person;
  groupId: string;
}

/** A form that stands alone. `begin` makes what it needs, and gives its path. */
interface SingleForm extends Omit<Way, 'path'> {
  resource: string;
  label: string;
  /** What is typed first, and then in its place. */
  typed: [string, string];
  begin(world: World): Promise<string>;
  fillRest?(page: Page, world: World): Promise<void>;
  stored(world: World): Promise<unknown[]>;
  /** Another device stores `typed[0]` again, which the form must then open on. */
  elsewhere?(world: World): Promise<unknown>;
}

const singleForms: Record<string, SingleForm> = {
  'a report': {
    resource: 'reports',
    label: 'What is wrong? (optional)',
    typed: ['Rude', 'Spam'],
    taps: ['Options for Bo', 'Report profile'],
    submit: 'Send report',
    begin: async ({ groupId }) => `groups/${groupId}/members`,
    stored: async ({ server, groupId }) =>
      (await server.db.select().from(reports).where(eq(reports.groupId, groupId))).map(
        ({ reason }) => reason,
      ),
  },
  'a followed calendar': {
    resource: 'calendar/follows',
    label: 'Name (optional)',
    typed: ['Wrok', 'Work'],
    taps: ['Add by address'],
    submit: 'Follow',
    begin: async () => 'calendar/other',
    fillRest: (page, { server }) =>
      textbox(page, 'Calendar address').fill(
        server.calendars.publish('work', calendarFile(vevent('SUMMARY:Shift / DTSTART:20270310'))),
      ),
    stored: async ({ mo }) => (await mo.call(followsApi.list)).items.map(({ name }) => name),
  },
  'a birthday': {
    resource: 'me/birthday',
    label: 'Day',
    typed: ['12', '21'],
    taps: [/^My birthday/],
    begin: async ({ groupId }) => `groups/${groupId}/members`,
    fillRest: (page) => page.getByRole('checkbox', { name: 'Mar' }).click(),
    stored: async ({ mo }) => [(await mo.call(sharingApi.mine)).birthday?.slice(3)],
    elsewhere: ({ mo }) => mo.call(sharingApi.setBirthday, { body: { birthday: '03-12', groupIds: [] } }),
  },
  'a change to a meetup': {
    resource: 'polls',
    label: 'Title',
    typed: ['Picinc', 'Picnic'],
    taps: ['Change meetup'],
    begin: async ({ mo, groupId }) =>
      `groups/${groupId}/polls/${(await startPoll(mo, groupId, { options: [optionIn(8)], confirmed: true })).id}`,
    stored: async ({ mo, groupId }) => (await pollsOf(mo, groupId)).map(({ title }) => title),
    elsewhere: async ({ mo, groupId }) =>
      mo.call(pollsApi.update, { params: (await pollsOf(mo, groupId))[0], body: { title: 'Picinc' } }),
  },
};

for (const [name, form] of Object.entries(singleForms)) {
  test(`the form for ${name} bears a lost reply and a second tap, and opens afresh`, async ({
    server,
    open,
  }) => {
    const { label, typed, taps = [], submit = 'Save' } = form;
    const mo = await server.signUp('Mo');
    const world = { server, mo, groupId: (await mo.gather('Lake crew', await server.signUp('Bo'))).id };
    const page = await open(mo, await form.begin(world));
    const link = await watchWrites(page, form.resource);
    const input = textbox(page, label);

    for (const step of taps) await tap(page, step);
    await form.fillRest?.(page, world);
    await input.fill(typed[0]);
    link.losesReply = true;
    await tap(page, submit);
    await expect(failure(page)).toBeVisible();
    expect(await form.stored(world)).toEqual([typed[0]]);

    await input.fill(typed[1]);
    link.hold();
    await button(page, submit).last().hover();
    await tapTwice(button(page, submit).last(), 0);
    await expect.poll(() => link.bodies).toHaveLength(1);
    link.release();
    await expect(input).toBeHidden();
    expect([link.bodies.length, await form.stored(world)]).toEqual([1, [typed[1]]]);

    await form.elsewhere?.(world);
    for (const step of taps) await tap(page, step);
    await expect(input).toHaveValue(form.elsewhere ? typed[0] : '');
  });
}

for (const resource of ['groups', 'profiles']) {
  test(`a sheet closed after a lost reply makes another of the ${resource}, and renames none`, async ({
    server,
    open,
  }) => {
    const { label, field, list, create } = forms[resource]!;
    const mo = await server.signUp('Mo', { isPremium: true });
    const { id: groupId } = await mo.gather('Lake crew');
    const page = await open(mo, create!.path);
    const link = await watchWrites(page, resource);
    async function add(name: string) {
      await tap(page, create!.taps![0]!);
      await textbox(page, label).fill(name);
      await tap(page, create!.submit ?? 'Save');
    }
    link.losesReply = true;
    await add('Family');
    await expect(failure(page)).toBeVisible();
    await tap(page, 'Close');
    await add('Work mates');
    await expect
      .poll(() => list(mo, groupId))
      .toMatchObject([{ [field]: 'Family' }, { [field]: 'Work mates' }]);
  });
}

test('a poll that is corrected after a lost reply has just the options on screen', async ({
  server,
  open,
}) => {
  server.clock.set('2027-01-07T12:00:00Z');
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const page = await open(mo, `groups/${groupId}/plan`);
  const link = await watchWrites(page, 'polls');
  async function send(submit: string, place: string, ...days: number[]) {
    for (const day of days) await page.getByRole('checkbox', { name: `${day} January` }).click();
    await textbox(page, 'Place (optional)').fill(place);
    await tap(page, submit);
  }
  const options = async () =>
    (await pollsOf(mo, groupId)).flatMap((poll) =>
      poll.options.map(({ start, place }) => `${start.slice(8, 10)} ${place}`),
    );

  await textbox(page, 'Title').fill('Dinner');
  link.losesReply = true;
  await send('Start poll', 'Lugi', 14, 15, 16);
  await expect(failure(page)).toBeVisible();
  await send('Start poll', 'Luigi', 15);
  await expect.poll(options).toEqual(['14 Luigi', '16 Luigi']);

  await tap(page, 'More');
  await tap(page, 'Edit poll');
  link.losesReply = true;
  await send('Save', 'Mario', 20, 21);
  await expect(failure(page)).toBeVisible();
  await send('Save', 'Maria', 20);
  await expect.poll(options).toEqual(['14 Luigi', '16 Luigi', '21 Maria']);
});

test('copies that are corrected after a lost reply are on just the days on screen', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id, occurrenceStart } = await addEvent(mo, { start: '2031-03-22T18:00:00.000Z' });
  const page = await open(mo, `calendar/event?eventId=${id}&occurrenceStart=${occurrenceStart}`);
  async function copy(...days: number[]) {
    for (const day of days) await page.getByRole('checkbox', { name: `${day} March` }).click();
    await tap(page, 'Copy to 2 days');
  }
  await tap(page, 'Copy to other days');
  await loseNextReply(page, '**/copies');
  await copy(24, 25);
  await expect(failure(page)).toBeVisible();
  await copy(24, 24, 25, 26);
  await expect(page.getByText('Copied to 2 days')).toBeVisible();
  expect((await eventsOf(mo)).map(({ start }) => start.slice(8, 10))).toEqual(['22', '24', '26']);
});

test('a dialog takes no tap meant for what it covered', async ({ server, open }) => {
  const page = await open(await server.signUp('Mo'), 'settings', { viewport: { width: 375, height: 667 } });
  const row = button(page, 'Sign out everywhere');
  await row.scrollIntoViewIfNeeded();
  const hit = await row.evaluate(async (element: HTMLElement) => {
    const later = new Promise((resolve) => setTimeout(resolve, 150));
    element.click();
    await later;
    return [...document.querySelectorAll('[aria-modal] [role=button]')].map((choice) => {
      const { x, y } = choice.getBoundingClientRect();
      return choice.contains(document.elementFromPoint(x + 20, y + 20));
    });
  });
  expect(hit).toEqual([false, false]);
  await tap(page, 'Sign out');
  await expect(button(page, 'Email me a link')).toBeVisible();
});

test('a sheet that closes takes no second tap, and neither does what it covered', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp('Mo'), 'settings');
  for (const [opener, closer] of [
    [/^Change your name/, 'Close'],
    [/^Language/, 'English'],
  ] as const) {
    await tap(page, opener);
    const target = page
      .getByRole('dialog')
      .getByLabel(closer)
      .or(page.getByRole('dialog').getByText(closer))
      .last();
    await target.hover();
    // Timers fire in their order, so on the slowest machine these two come before the guard's own.
    const hits = await target.evaluate((element: HTMLElement) => {
      const { x, y } = element.getBoundingClientRect();
      const hitAfter = (time: number) =>
        new Promise((resolve) =>
          setTimeout(
            () => resolve(document.elementFromPoint(x + 4, y + 4)?.getAttribute('data-testid')),
            time,
          ),
        );
      const both = Promise.all([hitAfter(50), hitAfter(150)]);
      element.click();
      return both;
    });
    expect(hits).toEqual(['doubleTapGuard', 'doubleTapGuard']);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('deleting an event ends in Undo, after a double tap and after a lost reply', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id, occurrenceStart } = await addEvent(mo, { start: '2031-03-22T18:00:00.000Z' });
  const page = await open(mo, `calendar/event?eventId=${id}&occurrenceStart=${occurrenceStart}`);
  const link = await watchWrites(page, 'events');
  link.hold();
  link.losesReply = true;
  await button(page, 'Delete event').scrollIntoViewIfNeeded();
  await tapTwice(button(page, 'Delete event'), 150);
  link.release();
  await expect(failure(page)).toBeVisible();
  expect(link.bodies).toHaveLength(1);
  expect(await eventsOf(mo)).toEqual([]);
  await tap(page, 'Delete event');
  await tap(page, 'Undo');
  await expect.poll(() => eventsOf(mo)).toHaveLength(1);
});

test('an invite outlasts a tap outside it, and the error of a wrong code goes when it is mended', async ({
  server,
  open,
}) => {
  const { inviteCode } = await (await server.signUp('Ana')).gather('Lake crew');
  const mo = await server.signUp('Mo');
  const page = await open(mo, `join#code=${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`);
  const join = page.getByRole('dialog').getByRole('button', { name: /^Join/ });
  await join.hover();
  await page.mouse.click(195, 100);
  await loseNextReply(page, '**/groups/join');
  await join.click();
  await expect(failure(page)).toBeVisible();
  await join.click();
  await expect(page).toHaveURL(/groups\//);
  expect(await groupsOf(mo)).toHaveLength(1);

  await page.goto('./');
  await tap(page, 'Join with a code');
  const code = page.getByRole('dialog').getByRole('textbox');
  await code.fill('Code: “ABCD-EFGH”');
  await tap(page, 'Find group');
  await expect(code).toHaveAttribute('aria-invalid', 'true');
  await code.fill(inviteCode);
  await expect(code).not.toHaveAttribute('aria-invalid', 'true');
});

test('each step of signing up bears a lost reply and a second tap', async ({ server, open }) => {
  const email = 'twice@example.com';
  const page = await open(null);
  const link = await watchWrites(page, '(auth|me)');
  async function send(label: string, text: string, submit: string) {
    link.losesReply = true;
    await textbox(page, label).fill(text);
    // A whole code sends itself.
    if (submit !== 'Sign in') await tap(page, submit);
    await expect(failure(page)).toBeVisible();
    link.hold();
    await tapTwice(button(page, submit), 0);
    await textbox(page, label).press('Enter');
    await expect.poll(() => link.bodies).toHaveLength(1);
    link.release();
  }
  await send('Email address', email, 'Email me a link');
  await textbox(page, 'Code from the email').waitFor();
  expect(server.inbox.mails.filter(({ to }) => to === email)).toHaveLength(2);
  await send('Code from the email', `Code: “${signInMailTo(server.inbox, email).code}”`, 'Sign in');
  await textbox(page, 'Your name').waitFor();
  await send('Your name', 'Mo', 'Continue');
  await expect(button(page, 'New group')).toBeVisible();
});

test('a mailed link outlasts a lost reply, also when it is opened again', async ({ server, open }) => {
  const { email } = await server.signUp('Mo');
  await server.signedOut.call(signInApi.requestLink, { body: { email } });
  const { link } = signInMailTo(server.inbox, email);
  const page = await open(null);
  await page.goto(link);
  await loseNextReply(page, '**/auth/verify');
  await tap(page, /^Continue/);
  await expect(failure(page)).toBeVisible();
  await page.goto('about:blank');
  await page.goto(link);
  await tap(page, /^Continue/);
  await expect(button(page, 'New group')).toBeVisible();
});

test("the editor's link form adds one link, offline too, and opens afresh", async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  const page = await open(mo, `groups/${(await mo.gather('Lake crew')).id}/write`);
  const editor = editorOn(page);
  const address = textbox(page, 'Web or email address');
  await editor.text.click();
  await page.context().setOffline(true);
  await editor.format('Link').click();
  await address.fill('no address');
  await tap(page, 'Save link');
  await expect(address).toHaveAttribute('aria-invalid', 'true');
  await address.fill('example.com/hut');
  await expect(address).not.toHaveAttribute('aria-invalid', 'true');
  await tapTwice(button(page, 'Save link'), 0);
  await expect(editor.text.locator('a')).toHaveText([/^(https:..)?example.com.hut$/]);
  await editor.text.pressSequentially(' and ');
  await editor.format('Link').click();
  await expect(address).toHaveValue('');
});

test('past its limits, Sign in leads to the code, and then to the link', async ({ server, open }) => {
  const email = 'many.tries@example.com';
  const times = (count: number, work: () => unknown) => Promise.all(Array.from({ length: count }, work));
  await times(30, () => server.signedOut.attempt(signInApi.verify, { body: { email, code: '000000' } }));
  await times(5, () => server.signedOut.call(signInApi.requestLink, { body: { email } }));
  const page = await open(null);
  await textbox(page, 'Email address').fill(`Mo <${email}>`);
  await tap(page, 'Email me a link');
  await tap(page, 'Type the code');
  await textbox(page, 'Code from the email').fill(signInMailTo(server.inbox, email).code);
  await expect(page.getByText('Open the link in the email instead.')).toBeVisible();
});
