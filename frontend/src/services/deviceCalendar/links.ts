import AsyncStorage from '@react-native-async-storage/async-storage';
import { storeUserEntry, userKey } from '../../utils/userStorage';

/** Says that a meetup was written to this device's calendar, and when to look for it there. */
interface CalendarLink {
  deviceEventId: string;
  start: string;
}

export type LinksByPoll = Map<string, CalendarLink>;

const ENTRY_NAME = 'calendarLinks';
const keyOf = (userId: string): string => userKey(userId, ENTRY_NAME);

/** Undefined when this device has none on record, as after a reinstall. */
export async function readLinks(userId: string): Promise<LinksByPoll | undefined> {
  const stored = await AsyncStorage.getItem(keyOf(userId));
  return stored ? new Map(JSON.parse(stored) as [string, CalendarLink][]) : undefined;
}

export const writeLinks = (userId: string, links: LinksByPoll): Promise<void> =>
  storeUserEntry(userId, ENTRY_NAME, JSON.stringify([...links]));

export const forgetLinks = (userId: string): Promise<void> => AsyncStorage.removeItem(keyOf(userId));
