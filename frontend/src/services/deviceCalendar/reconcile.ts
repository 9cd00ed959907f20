import { pollsApi, type Meetup } from '@porchlight/common/contracts/polls';
import { DAY } from '@porchlight/common/durations';
import { spanOfOption } from '@porchlight/common/rules/clash';
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type { DeviceCalendar, DeviceEvent, DeviceEventFields } from '../../device/deviceCalendar';
import { i18n } from '../../utils/i18n';
import { serverNow } from '../../utils/serverClock';
import { storeUserEntry, userKey } from '../../utils/userStorage';
import { call } from '../client/api';
import { fetchAllPages } from '../client/queries';
import { newMarker, readMarker, type Account } from './markers';

/** Says that a meetup was written to this device's calendar, and when to look for it there. */
interface CalendarLink {
  deviceEventId: string;
  start: string;
}

type LinksByPoll = Map<string, CalendarLink>;

const ENTRY_NAME = 'calendarLinks';
const keyOf = (userId: string): string => userKey(userId, ENTRY_NAME);

/** Undefined when this device has none on record, as after a reinstall. */
async function readLinks(userId: string): Promise<LinksByPoll | undefined> {
  const stored = await AsyncStorage.getItem(keyOf(userId));
  return stored ? new Map(JSON.parse(stored) as [string, CalendarLink][]) : undefined;
}

const writeLinks = (userId: string, links: LinksByPoll): Promise<void> =>
  storeUserEntry(userId, ENTRY_NAME, JSON.stringify([...links]));

export const clearLinks = (userId: string): Promise<void> => AsyncStorage.removeItem(keyOf(userId));

/** How far the calendar is searched for markers. iOS searches at most four years at once. */
const reach = { back: 31 * DAY, backWithoutLinks: 1000 * DAY, ahead: 366 * DAY };

type Written = DeviceEvent & { pollId: string };

const fetchAllMeetups = (signal?: AbortSignal): Promise<Meetup[]> =>
  fetchAllPages((cursor) => call(pollsApi.meetups, { query: { cursor } }, { signal }));

const isAhead = (meetup: Meetup): boolean => spanOfOption(meetup).to > serverNow();

async function findWritten(
  device: DeviceCalendar,
  account: Account,
  from: number,
  to: number,
): Promise<Written[]> {
  return (await device.events(new Date(from), new Date(to)))
    .flatMap((event) => {
      const marker = readMarker(account, event.notes);
      return marker ? { ...event, ...marker } : [];
    })
    .sort((a, b) => (a.copy < b.copy ? -1 : 1))
    .filter((event, index, all) => all.findIndex(({ id }) => id === event.id) === index);
}

const fieldsOf = (account: Account, meetup: Meetup): DeviceEventFields => ({
  title: meetup.title,
  place: meetup.place,
  notes: `${i18n.t('calendar.sync.note', { group: meetup.groupName })}\n\n${newMarker(account, meetup.pollId)}`,
  start: meetup.start,
  end: new Date(spanOfOption(meetup).to).toISOString(),
});

/** Permission first matters when there is a meetup to write. */
async function gainAccess(device: DeviceCalendar, signal?: AbortSignal): Promise<boolean> {
  const access = await device.access();
  if (access !== 'unasked') return access === 'granted';
  return (await fetchAllMeetups(signal)).some(isAhead) && (await device.requestAccess()) === 'granted';
}

async function reconcileNow(device: DeviceCalendar, account: Account, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted || !(await gainAccess(device, signal))) return;
  const stored = await readLinks(account.userId);
  const horizon = serverNow() + reach.ahead;
  const since = serverNow() - (stored ? reach.back : reach.backWithoutLinks);
  // The list comes second, so it is newer than any event that another phone wrote to a shared calendar.
  const written = await findWritten(device, account, since, horizon);
  const meetups = await fetchAllMeetups(signal);
  const confirmed = new Set(meetups.map(({ pollId }) => pollId));

  async function copiesOf(pollId: string, start: string): Promise<Written[]> {
    const ofPoll = (events: Written[]): Written[] => events.filter((event) => event.pollId === pollId);
    const at = Date.parse(start);
    const found = ofPoll(written);
    const wasInReach = at > since && at < horizon;
    return found.length || wasInReach
      ? found
      : ofPoll(await findWritten(device, account, at - DAY, at + DAY));
  }

  const links: LinksByPoll = new Map(stored);
  for (const { pollId, id, start } of written) links.set(pollId, { deviceEventId: id, start });

  for (const [pollId, { start }] of [...links].filter(([id]) => !confirmed.has(id))) {
    for (const event of await copiesOf(pollId, start)) await event.remove();
    links.delete(pollId);
  }

  for (const meetup of meetups.filter(isAhead)) {
    const [kept, ...spares] = await copiesOf(meetup.pollId, meetup.start);
    for (const spare of spares) await spare.remove();
    // A link without its event means that the user deleted it, or hid its calendar.
    if (!kept && links.has(meetup.pollId)) continue;
    const deviceEventId = kept?.id ?? (await device.add(fieldsOf(account, meetup)));
    links.set(meetup.pollId, { deviceEventId, start: kept?.start ?? meetup.start });
  }

  if (!signal?.aborted) await writeLinks(account.userId, links);
}

const inTurn = pLimit(1);

/**
 * Gives each coming meetup one event in the device's calendar, and removes those of meetups that are gone.
 * It is safe to repeat, and changes nothing unless the server's whole list has just been read.
 */
export const reconcile: typeof reconcileNow = (...parts) => inTurn(reconcileNow, ...parts);
