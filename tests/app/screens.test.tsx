import { randomUUID } from 'node:crypto';
import { screenPaths } from '@porchlight/common/rules/screenPaths';
import { calendarApi } from '@porchlight/common/contracts/calendar';
import { draftsApi } from '@porchlight/common/contracts/drafts';
import { eventsApi } from '@porchlight/common/contracts/events';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { sharingApi } from '@porchlight/common/contracts/sharing';
import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import { linking } from '@porchlight/frontend/src/navigation/linking';
import { blankDraft, listDrafts, saveDraft } from '@porchlight/frontend/src/services/stores/drafts';
import { getStateFromPath } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { optionIn } from '../support/polls';
import { setDisplay } from './support/layout/window';
import { mockPhone, newPhoneCalendar } from './support/native/calendar';
import { harderDisplays, usualDisplay } from './support/native/display';
import { mockNotices } from './support/native/notifee';
import {
  closeSheet,
  followLink,
  openPhone,
  pageLoads,
  pageSays,
  peek,
  see,
  tap,
  type,
  watchPageCommands,
} from './support/phone';
import { askServer, clientOf, signUp } from './support/signUp';

let demo: any;
let ids: Record<string, string>;

beforeAll(async () => {
  demo = await askServer('demo');
  const [from, to] = [0, 12].map((days) => new Date(Date.now() + days * DAY).toISOString());
  const { items } = await clientOf(demo.accounts.Mo).call(calendarApi.list, {
    query: { from: from!, to: to!, zone: 'Europe/Berlin' },
  });
  const entry = (title: string) => {
    const { id, occurrenceStart } = items.find((item) => item.title === title)!;
    return `${id}?occurrenceStart=${occurrenceStart}`;
  };
  ids = {
    lake: demo.groups.lake.id,
    games: demo.pollIds['Board game night'],
    ridge: demo.postIds['First light on the ridge'],
    dentistDay: items.find(({ title }) => title === 'Dentist')!.start.slice(0, 10),
    dumplingsDay: (
      await clientOf(demo.accounts.Mo).call(postsApi.get, {
        params: { id: demo.postIds['Sixty-four dumplings'] },
      })
    ).date,
    swim: entry('Swim'),
    walk: entry('Walk round the lake'),
  };
});

/** Each is opened by its link, as the demo's Mo. Every `see` and `peek` checks the layout on harder displays too. */
const visits: Record<string, () => Promise<unknown>> = {
  async ''() {
    await see('Lake crew', 'Flat 4B', 'Board game night');
    await peek('New group', 'Cover colour');
    await peek('Join with a code', 'Find group');
    await peek('Ski week', 'Bring back');
  },
  async 'groups/:lake/meetups'() {
    await see('Walk round the lake', 'Needs your vote');
    await tap('Your profile: Mo');
    await peek('Edit Mo', 'Choose a picture');
  },
  async 'groups/:lake/flash'() {
    await see('Save all from Jo', 'Upload');
    await tap(/^Photo by Mo/);
    await see('Keep in a post', /^Photo \d of 8$/);
  },
  async 'groups/:lake/blog'() {
    await see('First light on the ridge');
    await peek('Everyone', 'Written by');
    await peek('Latest', 'Jump to a month');
    await tap('Show all photos');
    await see('Ten minutes before the top, 3 comments');
  },
  [`groups/:lake/years/${new Date().getFullYear() - 1}`]: () => see('Hearts', 'Best loved'),
  async 'groups/:lake/members'() {
    await see('Priya', 'Owner');
    await peek(/^My birthday/, 'Who sees it');
    await peek('Options for Kai', 'Make owner');
    await peek('Name and colour', 'Cover colour');
    await tap('Delete group');
    await see('Delete Lake crew?');
    await tap('Cancel');
  },
  async 'groups/:lake/polls/:games'() {
    await see("Kai's place", 'Clash', 'Dinner with family', 'Two folding ones here');
    await peek('Who said what', 'Mo: Not voted');
    await peek('Answer from my calendar', 'Send answers');
    await peek('Confirm', 'Confirm meetup');
    await peek('More', 'Plan again');
    await peek('Two folding ones here', 'Reply');
  },
  async 'groups/:lake/plan?pollId=:games'() {
    await see('Add dates', 'The corner café', 'Closing day', 'Suggest dates');
    await tap('Several days');
    await see('Number of days');
  },
  async 'groups/:lake/posts/:ridge'() {
    await see("We said five o'clock and, for once, everyone meant it.");
    await peek('More', 'Delete post');
    await tap('Ten minutes before the top, 3 comments');
    await see('Worth every step');
    await see('Next photo', 'Photo 1 of 8');
    await tap('Next photo');
    await see('Where we lost the path');
  },
  async 'groups/:lake/write?postId=:ridge'() {
    await peek('Theme', 'Scrapbook');
    await peek('Link', 'Save link');
    pageSays({ type: 'detailPressed', detail: 'entry' });
    await peek('Choose another entry', 'Swim');
    pageSays({ type: 'detailPressed', detail: 'date' });
    await see('Date of the post');
    await closeSheet();
    await tap('Preview');
    await see('First light on the ridge', 'Ten minutes before the top');
    await tap('Back to writing');
    const place = { place: 1, byKey: false, canMoveUp: true, canMoveDown: true };
    const photo = { mediaId: randomUUID(), size: 'small', cornerRadius: 24 } as const;
    pageSays({ type: 'photoChosen', photo: { ...place, ...photo, rowPhotos: [photo] } });
    await see('Medium', 'Left', 'Arch', 'Magazine');
    await peek('Crop', 'Reset');
    expect(screen.getByLabelText('Corners')).toHaveAccessibilityValue({ now: 24 });
  },
  async 'calendar?date=:dentistDay'() {
    await see('Dentist');
    await peek(/Go to a month$/, 'Next year');
    await tap('Day');
    await see('Dentist', 'Add an event at 15:00');
    await tap('Week');
    await see('Dentist', 'Next week');
    await peek('Filters', 'Other calendars');
    await peek('Add event', 'Just me');
    await tap('Agenda');
    await see('Dentist');
  },
  async 'calendar?date=:dumplingsDay'() {
    await see('Sixty-four dumplings');
    await tap(/^Sixty-four dumplings · Blog/);
    await see('Add a comment');
  },
  async 'calendar/search'() {
    await type('Title, place or note', 'sunrise');
    await see('Sunrise hike', 'Read “First light on the ridge”');
  },
  async 'calendar/personal/:swim'() {
    await see('Town baths', /^Every week on /);
    await peek('Write blog post', "Which group's blog?");
    await tap('More');
    await peek('Copy to other days', 'Pick the days');
  },
  'calendar/deleted': () => see('Haircut', 'Evening run', /^The whole series/),
  async 'calendar/meetup/:walk'() {
    await see('North pier', 'Going', 'Write blog post');
    await peek(/\d going/, "Who's going");
    await peek('Change reminders', /They ring on this phone/);
    await peek('How we voted', /Sam/);
    await tap('More');
    await peek('Repeat', /^Every 2 weeks/);
  },
  async 'calendar/event?date=2031-03-22'() {
    await peek('Reminder', 'At the start');
    await tap('Repeat');
    await tap('Monthly');
    await see('On the 22nd');
  },
  async 'calendar/other'() {
    await see('Import a file', "Show my phone's calendars");
    await peek('Add by address', 'Calendar address');
    await peek('Options for Running club', 'Refresh now');
  },
  inbox: () => see(/posted “First light on the ridge”/),
  'inbox/groups/:lake/members': () => see('Priya', 'Owner'),
  search: () => peek('See Premium', 'Flash photos a month'),
  async settings() {
    await see('Free plan', 'Calendar sync');
    await peek(/^mo@/, 'Your name');
    await peek('Language', '한국어');
    await peek('App theme', 'Harbour');
  },
  'settings/profiles': () => see('Choir friends', 'Writing as this profile'),
  'settings/notifications': () => see('Comments on posts', 'Mute Flat 4B', 'Morning digest'),
  'settings/blocked': () => see('Blocked people', /^You haven't blocked anyone/),
  'settings/export': () => see('Export a blog', 'Choir friends'),
  'settings/delete-account': () => see('Lake crew', 'Hand it over or delete it'),
  themes: () => see('For posts', 'New theme'),
  'themes/blog/edit': () => see('A day in the hills', 'Easy to read', 'Hue'),
  'no/such/place': () => see('Nothing here'),
};

test.each(Object.keys(visits))('/app/%s', async (path) => {
  await openPhone(
    demo.accounts.Mo,
    path.replace(/:(\w+)/g, (_, name) => ids[name]!),
    { alsoOn: harderDisplays },
  );
  await visits[path]!();
});

test('a sheet that stops fitting when the keyboard rises moves above it', async () => {
  setDisplay({ ...usualDisplay, width: 360, height: 740 });
  await openPhone(await signUp('Kai'));
  await peek('Create group', 'Group name');
});

test('a member is reported, blocked and unblocked, and Settings opens the privacy page', async () => {
  const [kai, bo] = [await signUp('Kai'), await signUp('Bo')];
  const { id, inviteCode } = await clientOf(bo).call(groupsApi.create, { body: { name: 'Walkers' } });
  await clientOf(kai).call(groupsApi.join, { body: { inviteCode } });
  await openPhone(kai, `groups/${id}/members`, { alsoOn: harderDisplays });
  await tap('Options for Bo');
  await tap('Report profile');
  await see('What is wrong? (optional)', 'Also block Bo');
  await tap('Send report');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
  await tap('Options for Bo');
  await tap('Block Bo');
  await tap('Block');
  await see('Blocked');
  followLink('porchlight://app/settings/blocked');
  await see('Unblock Bo');
  await tap('Unblock Bo');
  await see(/^You haven't blocked anyone/);
  followLink('porchlight://app/settings');
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await tap('Privacy');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/\/privacy\?language=en$/));
});

// Jest loads the app anew for each test file, so the checks share this one.
describe('acceptance', () => void require('./acceptance'));

test('every route has a visit', () => {
  const namesIn = (state: any): string[] =>
    state?.routes.flatMap((route: any) => [route.name, ...namesIn(route.state)]) ?? [];
  const visited = Object.keys(visits).flatMap((path) =>
    namesIn(getStateFromPath(`/app/${path}`, linking.config)),
  );
  expect(new Set(visited)).toEqual(new Set(['Tabs', 'GroupsTab', 'NotFound', ...Object.keys(screenPaths)]));
});

test('an invited newcomer signs in by code, gives a name and joins', async () => {
  const { inviteCode } = await (await signUp('Ana')).call(groupsApi.create, { body: { name: 'Book club' } });
  const email = `${randomUUID()}@example.com`;
  await openPhone(null, `join#code=${inviteCode}`);
  fireEvent.changeText(await see('Email address'), email);
  await tap('Email me a link');
  const codeField = await see('Code from the email');
  fireEvent.changeText(codeField, (await askServer('sign-in-mail', { email })).code);
  fireEvent.changeText(await see('Your name'), 'Noor');
  await tap('Continue');
  await see('Join group');
  await screen.findByText('Create a group or open an invite link.', { includeHiddenElements: true });
  expect(screen.queryByText('Nothing here', { includeHiddenElements: true })).toBeNull();
  await tap('Join group');
  await see('Book club', 'Plan a meetup');
});

test('an invite opens over the screen in use, and the opening link is not followed for the next account', async () => {
  const { inviteCode } = await (await signUp('Ana')).call(groupsApi.create, { body: { name: 'Book club' } });
  await openPhone(await signUp('Kai'), 'settings#from=mail');
  await see('Free plan');
  followLink(`https://friends.example.com/app/join#code=${inviteCode}`);
  await see('Join group');
  await closeSheet();
  await see('Free plan');

  await tap('Sign out');
  await see('Cancel');
  await tap('Sign out');
  const email = `${randomUUID()}@example.com`;
  fireEvent.changeText(await see('Email address'), email);
  await tap('Email me a link');
  const codeField = await see('Code from the email');
  fireEvent.changeText(codeField, (await askServer('sign-in-mail', { email })).code);
  fireEvent.changeText(await see('Your name'), 'Noor');
  await tap('Continue');
  await see('Create a group or open an invite link.');
});

test('a post that was waiting to go out when the app closed is published at the next start', async () => {
  const ana = await signUp('Ana');
  const { id } = await ana.call(groupsApi.create, { body: { name: 'Lake crew' } });
  await saveDraft(ana.id, { ...blankDraft(id), title: 'Not yet' });
  await saveDraft(ana.id, { ...blankDraft(id), title: 'The cabin', publishing: 'pending' });
  await openPhone(ana, `groups/${id}/blog`);
  await see('“The cabin” is published.');
  expect(await listDrafts(ana.id, id)).toMatchObject([{ title: 'Not yet' }]);
});

test('a draft from another device is arranged, takes a flash photo, and goes back to the server', async () => {
  await openPhone(demo.accounts.Mo, `groups/${ids.lake}/blog`, { alsoOn: harderDisplays });
  // The drafts are drawn anew once the posts have come.
  await screen.findByText('First light on the ridge');
  await tap('A walk that got away from us');
  await see('Arrange');
  pageLoads();
  const commands = watchPageCommands();
  const expectCommand = (command: object) =>
    waitFor(() => expect(commands()).toContainEqual(expect.objectContaining(command)));

  await tap('Arrange');
  const paragraph = await see(/^We only meant/, 'Magazine');
  const [top, bottom] = [20, 2000].map((y) => ({ x: 40, y, absoluteX: 40, absoluteY: y }));
  act(() => fireGestureHandler(getByGestureTestId('holdAndDrag'), [top!, top!, bottom!]));
  await expectCommand({ type: 'moveRow', index: 0 });
  fireEvent(paragraph, 'accessibilityAction', { nativeEvent: { actionName: 'later' } });
  await expectCommand({ type: 'moveRow', index: 0, gap: 2 });
  await tap(/^Photo 1 of 5/);
  await see('To the end');
  await tap('Select all');
  await tap('Shape');
  await tap('Arch');
  await expectCommand({ type: 'changePhotos', changes: { shape: 'arch' } });
  pageSays({ type: 'reported' });
  await see('5 selected');
  await tap('Done');

  await tap('From Flash');
  await tap('Photo by Jo');
  await see('Add 1 photo');
  await tap('Add 1 photo');
  await expectCommand({ type: 'addPhotos' });
  const [{ mediaId }] = commands().find((command) => command?.type === 'addPhotos').photos;
  const mo = clientOf(demo.accounts.Mo);
  const params = { id: (await mo.call(draftsApi.list)).items[0]!.id };
  await waitFor(async () => expect((await mo.call(draftsApi.get, { params })).content).toContain(mediaId));
});

test("a phone's calendars count only by a second choice, and then only their busy times leave it", async () => {
  const ana = await signUp('Ana');
  const params = await ana.call(groupsApi.create, { body: { name: 'Lake crew' } });
  const [start, end, later] = [3, 4, 5].map((days) => optionIn(days).start);
  const event = {
    id: '7',
    calendarId: '3',
    title: 'Clinic',
    startDate: start,
    endDate: end,
    availability: 'busy',
  };
  mockPhone.calendar = {
    ...newPhoneCalendar(),
    status: 'granted',
    events: [event, { ...event, id: '8', endDate: later, availability: 'free' }],
  };
  const query = { from: optionIn(0).start, to: optionIn(9).start, zone: 'UTC' };
  const expectBusy = (...busy: object[]) =>
    waitFor(async () =>
      expect((await ana.call(sharingApi.freeTimes, { params, query })).items).toEqual([
        { userId: ana.id, busy },
      ]),
    );
  const turn = async (label: string, on: boolean) =>
    fireEvent(await screen.findByLabelText(label), 'valueChange', on);

  await openPhone(ana, `groups/${params.id}/members`);
  await see('Not shared');
  await turn("Share when I'm busy", true);
  await expectBusy();
  await turn("Count this phone's calendars", true);
  await expectBusy({ start, end });

  screen.unmount();
  event.endDate = later;
  await openPhone(ana, `groups/${params.id}/members`);
  await expectBusy({ start, end: later });
  await turn("Count this phone's calendars", false);
  await expectBusy();
});

test("a meetup's reminders ring on the phone as chosen, in place of the server's, and never with Can't go", async () => {
  const ana = await signUp('Ana');
  const { id: groupId } = await ana.call(groupsApi.create, { body: { name: 'Lake crew' } });
  const start = Date.now() + DAY + 10 * MINUTE;
  const options = [{ start: new Date(start).toISOString(), durationMin: 60, place: 'The pier' }];
  const { id } = await ana.call(pollsApi.create, {
    body: { groupId, title: 'Walk', options, confirmed: true },
  });
  const path = `groups/${groupId}/polls/${id}`;
  const ringsHoursBefore = (...hours: number[]) =>
    waitFor(() =>
      expect(
        [...mockNotices.waiting.values()]
          .filter(({ notification }) => notification.data.path === `/app/${path}`)
          .map(({ trigger }) => Math.round((start - trigger.timestamp) / HOUR)),
      ).toEqual(hours),
    );
  await openPhone(ana, path);
  await see('The day before · 2 h before');
  await ringsHoursBefore(24, 2);
  await tap('Change reminders');
  fireEvent(await see('2 h before'), 'valueChange', false);
  await ringsHoursBefore(24);
  await closeSheet();

  await askServer('clock', { ahead: 10 * MINUTE });
  await askServer('catch-up');
  const { items } = await ana.call(notificationsApi.list, { query: {} });
  await askServer('clock', { ahead: 0 });
  expect(items).toMatchObject([{ exactKind: 'meetupReminder', read: true }]);
  await tap("Can't go");
  await ringsHoursBefore();
});

test('a deleted event is restored', async () => {
  const ana = await signUp('Ana');
  const body = { title: 'Holiday', allDay: true, start: '2031-07-03', end: '2031-07-06', zone: 'UTC' };
  const { id } = await ana.call(eventsApi.create, { body });
  await ana.call(eventsApi.remove, { params: { id }, query: {} });
  await openPhone(ana, 'calendar/deleted');
  await tap('Restore Holiday');
  await see('Open my calendar');
  const restored = await ana.call(calendarApi.entry, { params: { kind: 'personal', id }, query: {} });
  expect(restored).toMatchObject(body);
});

test('a held finger moves an event in the month and in the week, and makes a new one', async () => {
  const ana = await signUp('Ana');
  const at = (time: string) => new Date(`2031-03-${time}`).toISOString();
  const body = { title: 'Dentist', start: at('01T09:00'), end: at('01T10:00'), zone: 'UTC' };
  const { id } = await ana.call(eventsApi.create, { body });
  const expectStart = (time: string) =>
    waitFor(async () =>
      expect(
        await ana.call(calendarApi.entry, { params: { kind: 'personal', id }, query: {} }),
      ).toMatchObject({ start: at(time) }),
    );
  const drag = (area: string, ...path: [x: number, y: number][]) => {
    const [from, to] = path.map(([x, y]) => ({ x, y, absoluteX: x, absoluteY: y }));
    act(() => fireGestureHandler(getByGestureTestId(area), [from!, from!, to!]));
  };
  await openPhone(ana, 'calendar?date=2031-03-05');
  await see(/ 1 March 2031, 1 entry/);
  drag('month', [300, 40], [130, 125]);
  await see(/^Changed to Wed/);
  await expectStart('05T09:00');

  await tap('Week');
  await see('Dentist');
  drag('hours', [165, 385], [215, 305]);
  await see(/^Changed to Thu/);
  await expectStart('06T07:00');

  drag('hours', [60, 178], [60, 236]);
  await type('Title', 'Airport');
  await tap('Save');
  await see(/^Airport · Monday · 0?4:00–0?5:30/);
});

test('a premium member searches, in their own language', async () => {
  const ola = await signUp('Ola', { language: 'pl', isPremium: true });
  const group = await ola.call(groupsApi.create, { body: { name: 'Lake crew' } });
  await ola.call(pollsApi.create, {
    body: { groupId: group.id, title: 'Łódki na jeziorze', options: [optionIn(3)] },
  });
  await openPhone(ola, 'search');
  await see('Kalendarz');
  fireEvent.changeText(screen.getByDisplayValue(''), 'lodki');
  await see('Łódki na jeziorze');
});
