// The product's twelve checks, each from a link that starts the app. Friends act through the API.
import { randomUUID } from 'node:crypto';
import { chatApi } from '@porchlight/common/contracts/chat';
import { eventsApi } from '@porchlight/common/contracts/events';
import { flashApi } from '@porchlight/common/contracts/flash';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { photosOf } from '@porchlight/common/contracts/postBody';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY, MINUTE, SECOND } from '@porchlight/common/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { optionIn, startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { makeTheme, ownThemesOf } from '../support/themes';
import { runWebViewsInChromium } from './support/chromiumWebView';
import { mockPhone, newPhoneCalendar } from './support/native/calendar';
import { harderDisplays } from './support/native/display';
import { mockNotices } from './support/native/notifee';
import { whileOffline } from './support/network';
import { openPhone, see, seeBeneath, seeNo, tap, type } from './support/phone';
import { offerPhoto, uploadPostPhoto } from './support/photoLibrary';
import { askServer, signUp } from './support/signUp';

let mo: any;
let ana: any;
let groupId: string;

beforeEach(async () => {
  mockPhone.calendar = newPhoneCalendar();
  [mo, ana] = await Promise.all([signUp('Mo'), signUp('Ana', { language: 'es' })]);
  const { id, inviteCode } = await mo.call(groupsApi.create, { body: { name: 'Lake crew' } });
  await ana.call(groupsApi.join, { body: { inviteCode } });
  groupId = id;
});

afterEach(() => askServer('clock', { ahead: 0 }));

async function openPoll(fields: object = {}) {
  const poll = await startPoll(mo, groupId, fields);
  await openPhone(mo, `groups/${groupId}/polls/${poll.id}`);
  await see(poll.title, 'Yes 0');
  return { params: { id: poll.id } };
}

const flashPhotos = async () => (await ana.call(flashApi.list, { query: { groupId } })).items;

test('check 1: a sign-in link takes a new account to the empty Groups tab', async () => {
  const email = `${randomUUID()}@example.com`;
  await openPhone(null);
  await type('Email address', email);
  await tap('Email me a link');
  await see('Code from the email');
  screen.unmount();

  await openPhone(null, `sign-in#token=${(await askServer('sign-in-mail', { email })).token}`);
  await see(`You're signing in as ${email}`);
  await tap('Continue');
  await type('Your name', 'Noor');
  await tap('Continue');
  await see('Create a group or open an invite link.');
  await tap('Create group');
  await type('Group name', 'Book club');
  await seeBeneath('Create a group or open an invite link.');
  await tap('Create group');
  await see('Just you · you are Noor');
});

test("check 2: a poll of three options reaches a friend, and each sees the other's polls and votes live", async () => {
  await openPhone(mo, `groups/${groupId}/meetups`);
  await see(/^Nothing planned yet/);
  await startPoll(ana, groupId, { title: 'Picnic' });
  await see('Picnic', 'Needs your vote');

  await tap('New poll');
  await type('Title', 'Brunch');
  await tap('Next month');
  for (const day of [10, 11, 12]) await tap(new RegExp(`day,? ${day} `));
  await tap('Start poll');
  await see('Yes 0');
  const [{ id, title, options }] = (await ana.call(pollsApi.list, { query: { groupId } })).items;
  expect([title, options.length]).toEqual(['Brunch', 3]);

  await ana.call(pollsApi.vote, { params: { id }, body: { optionId: options[0].id, answer: 'yes' } });
  await tap('Yes 1');
  await see('Yes 2');
  expect(screen.getByRole('radio', { name: 'Yes 2' })).toBeChecked();
  await waitFor(async () => {
    const [{ answers }] = (await ana.call(pollsApi.get, { params: { id } })).options;
    expect(answers).toEqual({ [mo.id]: 'yes', [ana.id]: 'yes' });
  });
});

test('check 3: an option at 19:00 clashes with my 18:00 to 20:00, and one at 20:00 does not', async () => {
  const at = (hour: number) => new Date(`${optionIn(3).start.slice(0, 10)}T${hour}:00`).toISOString();
  await mo.call(eventsApi.create, {
    body: { title: 'Dinner', start: at(18), end: at(20), zone: 'Europe/Berlin' },
  });
  await openPoll({ options: [19, 20].map((hour) => ({ start: at(hour), durationMin: 60 })) });
  await see('Clash', /^Your \w+: Dinner 18:00–20:00/);
  const clashesAt = (times: RegExp) =>
    within(screen.getAllByLabelText(times)[0]!).queryAllByText('Clash').length;
  expect([/19:00–20:00$/, /20:00–21:00$/].map(clashesAt)).toEqual([1, 0]);
});

test("check 4: confirming adds the meetup to the phone's calendar, and cancelling removes it", async () => {
  await openPoll({ title: 'Winter walk', options: [optionIn(8)] });
  await tap('Confirm');
  await seeBeneath('Yes 0');
  await tap('Confirm meetup');
  await see('Confirmed');
  await waitFor(() =>
    expect(mockPhone.calendar.events).toMatchObject([{ title: 'Winter walk', startDate: optionIn(8).start }]),
  );

  await tap('More');
  await tap('Cancel meetup');
  await see('Call off Winter walk?');
  await tap('Cancel meetup');
  await see(/^This was called off/);
  await waitFor(() => expect(mockPhone.calendar.events).toEqual([]));
});

test('check 5: with calendar access denied, confirming works and a banner shows', async () => {
  mockPhone.calendar.answer = 'denied';
  const poll = await openPoll({ options: [optionIn(8)] });
  await tap('Confirm');
  await tap('Confirm meetup');
  await see(/^Calendar access off/, 'Confirmed');
  expect(await ana.call(pollsApi.get, poll)).toMatchObject({ state: 'confirmed' });
  expect(mockPhone.calendar.events).toEqual([]);
});

test('check 6: a message and a vote made offline are pending, also after reopening, and arrive once', async () => {
  const poll = await openPoll();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`user/${mo.id}/cache`)).toContain('lastSequence'),
  );
  await whileOffline(async () => {
    await see('Offline');
    await tap('Yes 0');
    await type('Message', 'I can bring chairs');
    await tap('Send');
    await see('I can bring chairs', /^Pending/, 'Yes 1, Sending your vote…');
    screen.unmount();
    await openPhone(mo, `groups/${groupId}/polls/${poll.params.id}`);
    await see('Offline', 'I can bring chairs', /^Pending/);
  });
  await seeNo(/Offline|Pending|Sending/);
  expect((await ana.call(chatApi.list, { ...poll, query: {} })).items).toMatchObject([
    { text: 'I can bring chairs' },
  ]);
  expect((await ana.call(pollsApi.get, poll)).options[0].answers).toEqual({ [mo.id]: 'yes' });

  await ana.call(chatApi.send, { ...poll, body: { clientId: randomUUID(), text: 'Two will do' } });
  await see('Two will do', 'I can bring chairs');
});

test('check 7: an uploaded flash photo is gone after 24 hours', async () => {
  await openPhone(mo, `groups/${groupId}/flash`);
  await offerPhoto();
  await tap('Upload');
  await see(/^Photo by Mo, 2[34] h left/, '1 of 100 photos this month');
  expect(await flashPhotos()).toMatchObject([{ width: 800, height: 600 }]);

  await askServer('clock', { ahead: DAY });
  await see(/They stay here for 24 hours/);
  await seeNo(/^Photo by Mo/);
  expect(await flashPhotos()).toEqual([]);
});

test('check 8: the 101st photo of the month is blocked, with an offer', async () => {
  await askServer('quota', { userId: mo.id, count: 100 });
  await openPhone(mo, `groups/${groupId}/flash`, { withStandIns: true });
  await see('100 of 100 photos this month');
  await offerPhoto();
  await tap('Upload');
  await see("That's past this month's limit");
  await tap('Upgrade to Premium');
  await see('Start 7-day free trial');
  await seeBeneath('100 of 100 photos this month');
  expect(await flashPhotos()).toEqual([]);
});

test('check 9: a second theme opens the paywall, and saves once the trial has started', async () => {
  await makeTheme(mo);
  await openPhone(mo, 'themes', { withStandIns: true });
  await see('Lemonade');
  await tap('New theme');
  await seeBeneath('For posts');
  await tap('Start 7-day free trial');
  await type('Theme name', 'Night swim');
  await tap('Save');
  await see('For posts', 'Night swim');
  expect(await ownThemesOf(mo)).toMatchObject([{ name: 'Lemonade' }, { name: 'Night swim' }]);
});

test("check 10: three comments make one notification, in the author's language", async () => {
  const body = bodyOf(photoNode(await uploadPostPhoto(ana, groupId), { caption: 'At the top' }));
  const post = await publish(ana, groupId, { title: 'Sunrise', body });
  await openPhone(mo, `groups/${groupId}/posts/${post.id}`);
  await tap(/^At the top/);
  for (const [before, words] of ['What a sky', 'So early', 'Again soon?'].entries()) {
    await type('Add a comment', words);
    await tap('Send');
    await see(words);
    await waitFor(async () =>
      expect(await ana.call(postsApi.get, { params: { id: post.id } })).toMatchObject({
        photos: [{ commentCount: before + 1 }],
      }),
    );
  }
  await seeBeneath('Sunrise');
  screen.unmount();

  await AsyncStorage.clear();
  await askServer('catch-up');
  const timers = jest.spyOn(globalThis, 'setInterval');
  await openPhone(ana, 'inbox', { withStandIns: true });
  await see(/Mo dejó 3 comentarios en Sunrise/);
  const [readPushLog] = timers.mock.calls.findLast(([, every]) => every === 3 * SECOND)!;
  timers.mock.results.forEach(
    ({ value }, at) => timers.mock.calls[at]![0] === readPushLog && clearInterval(value),
  );
  timers.mockRestore();
  await readPushLog();
  mockNotices.shown = [];
  await askServer('clock', { ahead: 11 * MINUTE });
  await askServer('catch-up');
  await readPushLog();
  expect(mockNotices.shown).toMatchObject([{ body: 'Mo dejó 3 comentarios en Sunrise' }]);
});

describe('with the real editor', () => {
  let page: ReturnType<typeof runWebViewsInChromium>;
  let loadsBefore = 0;
  beforeAll(() => {
    // TenTap knows the new architecture by this global.
    Object.assign(globalThis, { nativeFabricUIManager: {} });
    page = runWebViewsInChromium();
  });
  beforeEach(() => void (loadsBefore = page.loads()));
  afterAll(() => {
    Reflect.deleteProperty(globalThis, 'nativeFabricUIManager');
    return page.stop();
  });

  const expectOnPage = (script: string, value: unknown) =>
    waitFor(async () => expect(await page.read(script)).toEqual(value));

  async function expectTitle(title: string) {
    // On iOS, TenTap loads its page twice.
    await waitFor(() => expect(page.loads() - loadsBefore).toBe(Platform.OS === 'ios' ? 2 : 1));
    await expectOnPage(`document.querySelector('.themed textarea')?.value`, title);
  }

  async function published() {
    const [{ id }] = (await ana.call(postsApi.list, { query: { groupId } })).items;
    return mo.call(postsApi.get, { params: { id } });
  }

  test('check 11: a calendar entry starts a post with its title and date, and the post links back', async () => {
    const start = '2025-01-01T08:00:00.000Z';
    const hike = await mo.call(eventsApi.create, {
      body: { title: 'New Year hike', start, end: '2025-01-01T12:00:00.000Z', zone: 'Europe/Berlin' },
    });
    await openPhone(mo, `calendar/personal/${hike.id}?occurrenceStart=${start}`);
    await tap('Write blog post');
    await seeBeneath('New Year hike');
    await tap('Lake crew');
    await expectTitle('New Year hike');
    await expectOnPage('document.body.innerText', expect.stringContaining('1 Jan 2025'));
    await page.tap('.tiptap p');
    await page.type('We set off at five.');
    await tap('Publish');
    await see('We set off at five.', /^New Year hike · Wed/);
    expect(await published()).toMatchObject({
      title: 'New Year hike',
      date: '2025-01-01',
      linkedEntryId: hike.id,
    });
  });

  test('a friend adds their part to a post, and comments under it', async () => {
    const post = await publish(ana, groupId, { title: 'Sunrise' });
    await openPhone(mo, `groups/${groupId}/posts/${post.id}`, { alsoOn: harderDisplays });
    await tap('Add your part');
    await expectTitle('Sunrise');
    await expectOnPage('document.body.innerText', expect.stringContaining('Your part of “Sunrise”'));
    await page.tap('.tiptap p');
    await page.type('I brought the flask.');
    await tap('Publish');
    await see("Mo's part", 'I brought the flask.', 'Ana and Mo');
    await type('Add a comment', 'Again soon?');
    await tap('Send');
    await see('1 comment', 'Again soon?');
    expect(await published()).toMatchObject({ commentCount: 1, parts: [{ author: { nickname: 'Mo' } }] });
  });

  test('check 12: a photo set to small with radius 24 is small and rounded in the post', async () => {
    await openPhone(mo, `groups/${groupId}/write`);
    await expectTitle('');
    await page.tap('textarea');
    await page.type('Prints');
    await offerPhoto();
    await tap('Add photos');
    await expectOnPage(`document.querySelector('.photo-button img')?.naturalWidth`, 800);
    await page.tap('.photo-button');
    await tap('Small');
    await see('Corners');
    const corners = () => screen.getByLabelText('Corners');
    const radius = () => corners().props.accessibilityValue.now;
    while (radius() < 24) {
      const before = radius();
      fireEvent(corners(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
      await waitFor(() => expect(radius()).toBeGreaterThan(before));
    }
    await tap('Done');
    await seeNo('Corners');
    await tap('Publish');
    await see('Prints');

    const looks = (await see(/^Photo 1/))
      .findAll(({ type }) => typeof type === 'string')
      .map(({ props }) => StyleSheet.flatten(props.style));
    expect(looks).toContainEqual(
      expect.objectContaining({ width: 171, borderRadius: 24, overflow: 'hidden' }),
    );
    expect(photosOf((await published()).body)).toMatchObject([{ size: 'small', cornerRadius: 24 }]);
    expect(page.complaints).toEqual([]);
  });
});
