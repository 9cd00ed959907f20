import { groupsApi } from '@porchlight/common/contracts/groups';
import { pollsApi, type Meetup } from '@porchlight/common/contracts/polls';
import { DAY } from '@porchlight/common/durations';
import { spanOfOption } from '@porchlight/common/rules/clash';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import type { DeviceCalendar, DeviceEvent, DeviceEventFields } from '../../device/deviceCalendar';
import { addDays } from '../../utils/days';
import { isMissing } from '../../utils/errors';
import { i18n } from '../../utils/i18n';
import { serverNow } from '../../utils/serverClock';
import { storeUserEntry, userKey } from '../../utils/userStorage';
import { call } from '../client/api';
import { fetchAllPages } from '../client/queries';
import { readMarker, withoutMarkers, writeMarker, type Account, type Marker } from './markers';

/** Says that a meetup was written to this device's calendar, and when to look for it there. */
interface CalendarLink {
  /** Missing after sync was switched off. */
  deviceEventId?: string;
  start: string;
  groupId?: string;
  /** It took place in a group that I have left, so its event stays. */
  isKept?: boolean;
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

/** Events deleted by hand then come back. Their dates are kept, to find those that are cancelled meanwhile. */
export async function forgetEventIds(userId: string): Promise<void> {
  const links = await readLinks(userId);
  if (!links) return;
  for (const link of links.values()) delete link.deviceEventId;
  await writeLinks(userId, links);
}

/** How far the calendar is searched for markers. */
const reach = {
  withLinks: { back: 31 * DAY, ahead: 366 * DAY },
  withoutLinks: { back: 1000 * DAY, ahead: 3200 * DAY },
};

/** iOS searches at most four years at once. */
const LONGEST_SEARCH = 1400 * DAY;

type Written = DeviceEvent & Marker & { ownNotes: string };

const fetchAllMeetups = (signal?: AbortSignal): Promise<Meetup[]> =>
  fetchAllPages((cursor) => call(pollsApi.meetups, { query: { cursor } }, { signal }));

const isAhead = (meetup: Meetup): boolean => spanOfOption(meetup).to > serverNow();

async function findWritten(
  device: DeviceCalendar,
  account: Account,
  from: number,
  to: number,
): Promise<Written[]> {
  let events: DeviceEvent[] = [];
  for (let at = from; at < to; at += LONGEST_SEARCH)
    events = events.concat(await device.events(new Date(at), new Date(Math.min(at + LONGEST_SEARCH, to))));
  return events
    .flatMap((event) => {
      const marker = readMarker(account, event.notes);
      return marker ? { ...event, ...marker } : [];
    })
    .sort((a, b) => (a.copy < b.copy ? -1 : 1))
    .filter((event, index, all) => all.findIndex(({ id }) => id === event.id) === index);
}

/** An event is written again only when this changes, so that the user's own edits to it last until then. */
const versionOf = ({ revision, day, myAnswer }: Meetup): string =>
  `${revision}${day ? '-days' : ''}${myAnswer === 'no' ? '-free' : ''}`;

function fieldsOf(account: Account, meetup: Meetup, event?: Written): DeviceEventFields {
  const { pollId, title, place, note, groupName, day, days } = meetup;
  const copy = event?.copy ?? randomUUID().slice(0, 8);
  const marker = writeMarker(account, { pollId, copy, version: versionOf(meetup) });
  const notes = [
    withoutMarkers(account, note),
    i18n.t('calendar.sync.note', { group: groupName }),
    marker + (event?.ownNotes ?? ''),
  ];
  return {
    title,
    place,
    notes: notes.filter(Boolean).join('\n\n'),
    start: day ?? meetup.start,
    end: day ? addDays(day, days ?? 1) : new Date(spanOfOption(meetup).to).toISOString(),
    allDay: !!day,
    busy: meetup.myAnswer !== 'no',
  };
}

/** A meetup leaves my list when it is called off, but also when I leave its group. */
async function hasLeftGroupOf(pollId: string, { groupId }: CalendarLink): Promise<boolean> {
  try {
    await (groupId
      ? call(groupsApi.get, { params: { id: groupId } })
      : call(pollsApi.get, { params: { id: pollId } }));
    return false;
  } catch (error) {
    if (isMissing(error)) return true;
    throw error;
  }
}

/** Permission first matters when there is a meetup to write. */
async function gainAccess(device: DeviceCalendar, signal?: AbortSignal): Promise<boolean> {
  const access = await device.access();
  if (access !== 'unasked') return access === 'granted';
  return (await fetchAllMeetups(signal)).some(isAhead) && (await device.requestAccess()) === 'granted';
}

/** Throws only at the end, so that an event which the phone refuses to change holds up no other. */
async function tryEach<Item>(items: Item[], act: (item: Item) => Promise<void>): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) await act(item).catch((error: unknown) => errors.push(error));
  if (errors.length) throw errors[0];
}

async function reconcileNow(device: DeviceCalendar, account: Account, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted || !(await gainAccess(device, signal))) return;
  const stored = await readLinks(account.userId);
  const { back, ahead } = stored ? reach.withLinks : reach.withoutLinks;
  const [since, horizon] = [serverNow() - back, serverNow() + ahead];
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
  for (const { pollId, id, start } of written)
    links.set(pollId, { ...links.get(pollId), deviceEventId: id, start });

  async function removeGone(pollId: string, link: CalendarLink): Promise<void> {
    link.isKept ||= Date.parse(link.start) <= serverNow() && (await hasLeftGroupOf(pollId, link));
    if (link.isKept) return;
    await tryEach(await copiesOf(pollId, link.start), (event) => event.remove());
    links.delete(pollId);
  }

  async function writeMeetup(meetup: Meetup): Promise<void> {
    const { pollId, groupId } = meetup;
    const link = links.get(pollId);
    if (!isAhead(meetup) && !written.some((event) => event.pollId === pollId)) return;
    // A meetup that moved is still where it was, unless another phone on this calendar has seen to it.
    const whereItWas = link ? await copiesOf(pollId, link.start) : [];
    const events = whereItWas.length ? whereItWas : await copiesOf(pollId, meetup.start);
    const [kept] = events;
    // A link without its event means that the user deleted it, or hid its calendar.
    if (!kept && link?.deviceEventId) return;
    // Another phone's event has another `copy`. One that the user duplicated has the same, and is theirs.
    await tryEach(events, async (event) => {
      if (event.copy !== kept?.copy) await event.remove();
      else if (event.version !== versionOf(meetup)) await event.update(fieldsOf(account, meetup, event));
    });
    const fields = fieldsOf(account, meetup, kept);
    const deviceEventId = kept?.id ?? (await device.add(fields));
    links.set(pollId, {
      deviceEventId,
      groupId,
      start: kept?.version === versionOf(meetup) ? kept.start : fields.start,
    });
  }

  const gone = [...links].filter(([pollId]) => !confirmed.has(pollId));
  const steps = [
    ...gone.map((entry) => () => removeGone(...entry)),
    ...meetups.map((meetup) => () => writeMeetup(meetup)),
  ];
  await tryEach(steps, (step) => step()).finally(() => signal?.aborted || writeLinks(account.userId, links));
}

const inTurn = pLimit(1);

/**
 * Gives each coming meetup one event in the device's calendar, and changes or removes it with the meetup.
 * It is safe to repeat, and changes nothing unless the server's whole list has just been read.
 */
export const reconcile: typeof reconcileNow = (...parts) => inTurn(reconcileNow, ...parts);
