import { calendarApi } from '@porchlight/common/contracts/calendar';
import { eventsApi } from '@porchlight/common/contracts/events';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { DeviceProvider } from '@porchlight/frontend/src/contexts/device';
import { SessionProvider, useSessionState } from '@porchlight/frontend/src/contexts/session';
import { phoneFirstWeekday, secureTokenStore } from '@porchlight/frontend/src/device/phone';
import { phoneReminders } from '@porchlight/frontend/src/device/phone/notices';
import { phoneCalendar } from '@porchlight/frontend/src/device/phone/phoneCalendar';
import { noticeOf } from '@porchlight/frontend/src/features/notifications/useReminders';
import { useRemindersEndWithSession } from '@porchlight/frontend/src/features/account/useForgetUser';
import { connectApi } from '@porchlight/frontend/src/services/client/api';
import { readPhoneEntries } from '@porchlight/frontend/src/services/deviceCalendar/phoneEntries';
import { forgetEventIds, reconcile } from '@porchlight/frontend/src/services/deviceCalendar/reconcile';
import { noteServerTime } from '@porchlight/frontend/src/utils/serverClock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { optionIn } from '../../support/polls';
import { mockPhone, newPhoneCalendar } from '../support/native/calendar';
import { mockCalendar } from '../support/native/localization';
import { mockNotices } from '../support/native/notifee';
import { signUp } from '../support/signUp';

type Person = Awaited<ReturnType<typeof signUp>>;

const serverUrl = process.env.TEST_SERVER_URL!;
const titlesOnPhone = () => mockPhone.calendar.events.map(({ title }) => title).sort();
const reinstall = () => AsyncStorage.clear();

let mo: Person;
let group: { id: string; inviteCode: string };

function sync(person = mo) {
  connectApi({ serverUrl, token: person.token, onRefused() {} });
  return reconcile(phoneCalendar, { serverUrl, userId: person.id });
}

async function confirmMeetup(title: string, daysAhead = 8) {
  const poll = await mo.call(pollsApi.create, {
    body: { groupId: group.id, title, options: [optionIn(daysAhead)] },
  });
  return mo.call(pollsApi.confirm, { params: { id: poll.id }, body: { optionId: poll.options[0]!.id } });
}

const cancel = ({ id }: { id: string }) => mo.call(pollsApi.cancel, { params: { id } });

beforeEach(async () => {
  mockPhone.calendar = newPhoneCalendar();
  mo = await signUp('Mo');
  group = await mo.call(groupsApi.create, { body: { name: 'Lake crew' } });
});

describe("the phone's calendar", () => {
  test('check 4: it asks when a meetup is first confirmed, gains the event, and loses it on cancelling', async () => {
    await sync();
    expect(mockPhone.calendar.timesAsked).toBe(0);

    const walk = await confirmMeetup('Winter walk');
    await sync();
    const { start, place } = optionIn(8);
    const times = { startDate: start, endDate: start.replace('T18', 'T21'), timeZone: 'Europe/Berlin' };
    expect(mockPhone.calendar.events).toMatchObject([
      { title: 'Winter walk', location: place, calendarId: '3', ...times },
    ]);

    await cancel(walk);
    await sync();
    expect(mockPhone.calendar).toMatchObject({ events: [], timesAsked: 1 });
  });

  test('check 5: a refusal writes nothing, and is not asked again', async () => {
    mockPhone.calendar.answer = 'denied';
    await confirmMeetup('Winter walk');
    await Promise.all([sync(), sync()]);
    expect(mockPhone.calendar).toMatchObject({ events: [], timesAsked: 1 });
    expect(await phoneCalendar.access()).toBe('denied');
  });

  test('news during the sync on opening, two reopenings and a reinstall leave one event for each meetup', async () => {
    await Promise.all([confirmMeetup('Winter walk'), confirmMeetup('Reunion', 2000)]);
    await Promise.all([sync(), sync()]);
    for (const step of [sync, sync, reinstall, sync]) await step();
    expect(titlesOnPhone()).toEqual(['Reunion', 'Winter walk']);
  });

  test('only the meetups cancelled while the app was closed go, also after a reinstall', async () => {
    const cancelled = [await confirmMeetup('Cinema'), await confirmMeetup('Reunion', 2000)];
    await confirmMeetup('Winter walk');
    for (const step of [sync, reinstall, sync]) await step();
    await Promise.all(cancelled.map(cancel));
    await sync();
    expect(titlesOnPhone()).toEqual(['Winter walk']);
  });

  test('an event follows its meetup in place: far off, over whole days, free, and back to an evening', async () => {
    const { id, confirmedOptionId } = await confirmMeetup('Winter walk', 2000);
    const move = (option: object) =>
      mo.call(pollsApi.update, {
        params: { id },
        body: { zone: 'Asia/Seoul', changeOptions: [{ id: confirmedOptionId!, ...option }] },
      });
    await sync();
    const [event] = mockPhone.calendar.events;
    Object.assign(event, { title: 'Walk (I drive)', notes: `${event.notes}\nTake the flask` });
    await sync();
    expect(titlesOnPhone()).toEqual(['Walk (I drive)']);

    const year = new Date().getFullYear() + 3;
    await move({ day: `${year}-07-10`, days: 3, place: 'The cabin' });
    await mo.call(pollsApi.attend, { params: { id }, body: { answer: 'no' } });
    await sync();
    const days = Platform.select({
      ios: { startDate: `${year}-07-09T22:00:00.000Z`, endDate: `${year}-07-12T21:59:59.000Z` },
      android: {
        startDate: `${year}-07-10T00:00:00.000Z`,
        endDate: `${year}-07-13T00:00:00.000Z`,
        timeZone: 'UTC',
      },
    });
    expect(mockPhone.calendar.events).toMatchObject([
      { id: event.id, ...days, allDay: true, location: 'The cabin', availability: 'free' },
    ]);

    await move(optionIn(5));
    await reinstall();
    await sync();
    expect(mockPhone.calendar.events).toMatchObject([
      {
        id: event.id,
        startDate: optionIn(5).start,
        allDay: false,
        availability: 'busy',
        notes: expect.stringMatching(/\nTake the flask$/),
      },
    ]);
  });

  test("a meetup whose notes were pasted from another's event keeps an event of its own", async () => {
    await confirmMeetup('Winter walk');
    await sync();
    const { id } = await confirmMeetup('Dinner', 9);
    await mo.call(pollsApi.update, { params: { id }, body: { note: mockPhone.calendar.events[0].notes } });
    await sync();
    await sync();
    expect(titlesOnPhone()).toEqual(['Dinner', 'Winter walk']);
  });

  test.each([
    ['sync was off', () => forgetEventIds(mo.id)],
    ['the app was uninstalled', reinstall],
  ])('a far-off meetup that was cancelled while %s goes', async (_, pause) => {
    const reunion = await confirmMeetup('Reunion', 2000);
    await sync();
    await pause();
    await cancel(reunion);
    await sync();
    expect(titlesOnPhone()).toEqual([]);
  });

  test('removal from a group leaves the meetups that took place, and not one that was called off', async () => {
    const kai = await signUp('Kai');
    await kai.call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
    const [cinema] = await Promise.all([
      confirmMeetup('Cinema', 1),
      confirmMeetup('Winter walk', 2),
      confirmMeetup('Reunion', 20),
    ]);
    await sync(kai);
    noteServerTime(optionIn(5).start);
    try {
      await cancel(cinema);
      await sync(kai);
      await mo.call(membersApi.remove, { params: { id: group.id, userId: kai.id } });
      await sync(kai);
      await reinstall();
      await sync(kai);
    } finally {
      noteServerTime(new Date().toISOString());
    }
    expect(titlesOnPhone()).toEqual(['Winter walk']);
  });

  test('two phones each end with one event, and keep the same one when their calendars merge', async () => {
    await confirmMeetup('Winter walk');
    async function eventsAfterSync(events: object[]) {
      await reinstall();
      mockPhone.calendar = { ...newPhoneCalendar(), events };
      await sync();
      expect(titlesOnPhone()).toEqual(['Winter walk']);
      return mockPhone.calendar.events;
    }
    const [first, second] = [await eventsAfterSync([]), await eventsAfterSync([])];
    expect(await eventsAfterSync([...first, ...second])).toEqual(
      await eventsAfterSync([...second, ...first]),
    );
  });

  test('a copy that the user made stays and follows, and one that cannot be changed holds up no other meetup', async () => {
    const dinner = await confirmMeetup('Dinner');
    await sync();
    const [original] = mockPhone.calendar.events;
    const copy = { ...original, id: 'copy', calendarId: '2', notes: `${original.notes}\nBring wine` };
    mockPhone.calendar.events.push(copy);
    await mo.call(pollsApi.update, { params: dinner, body: { title: 'Supper' } });
    await sync();
    expect(titlesOnPhone()).toEqual(['Supper', 'Supper']);
    expect(copy.notes).toContain('Bring wine');

    copy.isLocked = true;
    await mo.call(pollsApi.update, { params: dinner, body: { title: 'Feast' } });
    await confirmMeetup('Walk', 20);
    await expect(sync()).rejects.toThrow('cannot be changed');
    expect(titlesOnPhone()).toEqual(['Feast', 'Supper', 'Walk']);
  });

  test("a subscription to my own feed is not one of the phone's calendars", async () => {
    mockPhone.calendar.status = 'granted';
    mockPhone.calendar.calendars.push({ id: '4', title: 'Porchlight', allowsModifications: false });
    expect((await phoneCalendar.calendars()).map(({ title }) => title)).toEqual([
      'Holidays',
      'Family',
      'Home',
    ]);
  });

  test("leaving a group removes my copy of its meetup, and not another account's", async () => {
    const kai = await signUp('Kai');
    await kai.call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
    await confirmMeetup('Winter walk');
    await sync(mo);
    await sync(kai);
    expect(titlesOnPhone()).toHaveLength(2);
    await kai.call(membersApi.remove, { params: { id: group.id, userId: kai.id } });
    await sync(kai);
    expect(mockPhone.calendar.events).toMatchObject([{ notes: expect.stringContaining(mo.id) }]);
  });

  test("nothing goes without the server's list, and an event deleted by hand stays deleted", async () => {
    await confirmMeetup('Winter walk');
    await sync();
    await expect(sync({ ...mo, token: 'expired' })).rejects.toThrow('signedOut');
    expect(titlesOnPhone()).toEqual(['Winter walk']);
    mockPhone.calendar.events = [];
    await sync();
    expect(titlesOnPhone()).toEqual([]);
  });

  test('without a main calendar, a meetup never lands in a shared one', async () => {
    mockPhone.calendar.calendars.pop();
    await Promise.all([confirmMeetup('Winter walk'), confirmMeetup('Cinema')]);
    await (Platform.OS === 'ios' ? expect(sync()).rejects.toThrow('default calendar') : sync());
    const { calendars, events } = mockPhone.calendar;
    const homes = [...new Set(events.map(({ calendarId }) => calendars.find(({ id }) => id === calendarId)))];
    expect(homes).toMatchObject(
      Platform.OS === 'ios' ? [] : [{ title: 'Porchlight', source: { isLocalAccount: true } }],
    );
  });

  test('my chosen calendars show on their own days, without the meetups written there', async () => {
    await confirmMeetup('Winter walk');
    await sync();
    const timed = {
      startDate: '2020-05-08T07:00:00.000Z',
      endDate: '2020-05-08T08:00:00.000Z',
      allDay: false,
    };
    const wholeDay = Platform.select({
      ios: {
        startDate: '2020-05-07T22:00:00.000Z',
        endDate: '2020-05-08T21:59:59.000Z',
        availability: 'notSupported',
      },
      android: {
        startDate: '2020-05-08T00:00:00.000Z',
        endDate: '2020-05-09T00:00:00.000Z',
        availability: 'free',
      },
    });
    const invited = (mine: string, theirs: string) => ({
      calendarId: '3',
      organizer: { name: 'Ana' },
      attendees: [
        { isCurrentUser: false, status: theirs },
        { isCurrentUser: true, status: mine },
      ],
    });
    mockPhone.calendar.events.push(
      { ...wholeDay, id: 'a', calendarId: '1', title: 'Holiday', allDay: true },
      { ...timed, id: 'b', calendarId: '2', title: 'In a calendar that I hid' },
      { ...timed, id: 'c', calendarId: '3', title: null },
      { ...timed, id: 'd', calendarId: '3', title: 'Called off', status: 'canceled' },
      { ...timed, ...invited('accepted', 'declined'), id: 'e', title: 'Stand-up' },
    );
    // Android's own query leaves it out.
    if (Platform.OS === 'ios')
      mockPhone.calendar.events.push({
        ...timed,
        ...invited('declined', 'accepted'),
        id: 'f',
        title: 'Sales',
      });
    const read = (from: number) =>
      readPhoneEntries(
        phoneCalendar,
        { serverUrl, userId: mo.id },
        ['2'],
        [new Date(from), new Date(from + 40 * DAY)],
      );
    expect(await read(Date.now())).toEqual([]);
    expect(await read(Date.parse('2020-05-01'))).toMatchObject([
      { title: 'Holiday', start: '2020-05-08', end: '2020-05-09', busy: false, colour: '#34A853' },
      { title: 'Untitled event', start: timed.startDate, busy: true, calendarName: 'Home' },
      { title: 'Stand-up', busy: true },
    ]);
  });

  test("weeks start on the phone's own day", () => {
    expect(phoneFirstWeekday()).toBe(1);
    mockCalendar.firstWeekday = 7;
    expect(phoneFirstWeekday()).toBe(6);
  });
});

test('reminders: the next 60 are set, a tap names the entry, a deleted one goes, and signing out clears them', async () => {
  async function scheduleComing() {
    const { items } = await mo.call(calendarApi.reminders, { query: { zone: 'Europe/Berlin' } });
    await phoneReminders.schedule(items.map(noticeOf));
  }
  const { start } = optionIn(2);
  const times = { start, end: start.replace('T18', 'T19'), zone: 'Europe/Berlin' };
  const { id, occurrenceStart } = await mo.call(eventsApi.create, {
    body: { ...times, title: 'Swim <3', reminderMin: 30, repeat: { frequency: 'daily' } },
  });
  await Promise.all([scheduleComing(), scheduleComing()]);
  expect([mockNotices.waiting.size, mockNotices.timesAsked]).toEqual([60, 1]);
  const { notification, trigger } = [...mockNotices.waiting.values()][0]!;
  expect(trigger.timestamp).toBe(Date.parse(start) - 30 * MINUTE);
  expect(notification.title).toBe(Platform.select({ ios: 'Swim <3', android: 'Swim &#60;3' }));

  DeviceEventEmitter.emit('app.notifee.notification-event', { type: 1, detail: { notification } });
  const opened = jest.fn();
  phoneReminders.onOpen(opened)();
  expect(opened.mock.calls).toEqual([
    [`/app/calendar/personal/${id}?occurrenceStart=${encodeURIComponent(start)}`],
  ]);

  await mo.call(eventsApi.remove, { params: { id }, query: { occurrenceStart, scope: 'this' } });
  await scheduleComing();
  expect([mockNotices.waiting.size, mockNotices.waiting.has(notification.id)]).toEqual([60, false]);

  const wrapper = ({ children }: any) => (
    <DeviceProvider value={{ reminders: phoneReminders, tokenStore: secureTokenStore } as any}>
      <SessionProvider initial={{ token: mo.token, userId: mo.id }}>{children}</SessionProvider>
    </DeviceProvider>
  );
  function useApp() {
    useRemindersEndWithSession();
    return useSessionState();
  }
  renderHook(useApp, { wrapper }).unmount();
  const { result } = renderHook(useApp, { wrapper });
  expect(await phoneReminders.blocker()).toBe(Platform.OS === 'android' ? 'late' : null);
  expect(mockNotices.waiting.size).toBe(60);
  await act(async () => void result.current.end('signedOut'));
  expect(mockNotices.waiting.size).toBe(0);
});

test('a reminder that is merely late still rings after the app is opened', async () => {
  for (const [id, minutes] of Object.entries({ late: -20, lost: -3000, deleted: 20 }))
    mockNotices.waiting.set(id, {
      notification: { id },
      trigger: { type: 0, timestamp: Date.now() + minutes * MINUTE },
    });
  await phoneReminders.schedule([]);
  expect([...mockNotices.waiting.keys()]).toEqual(['late']);
  await phoneReminders.clear();
});
