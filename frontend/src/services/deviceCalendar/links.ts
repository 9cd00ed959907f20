import AsyncStorage from '@react-native-async-storage/async-storage';
import { userKey } from '../../utils/userStorage';

/** Says that a meetup was written to this device's calendar, and when to look for it there. */
interface CalendarLink {
  deviceEventId: string;
  start: string;
}

export type LinksByPoll = Map<string, CalendarLink>;

const keyOf = (userId: string): string => userKey(userId, 'calendarLinks');

/** Undefined when this device has none on record, as after a reinstall. */
export async function readLinks(userId: string): Promise<LinksByPoll | undefined> {
  const stored = await AsyncStorage.getItem(keyOf(userId));
  return stored ? new Map(JSON.parse(stored) as [string, CalendarLink][]) : undefined;
}

export const writeLinks = (userId: string, links: LinksByPoll): Promise<void> =>
  AsyncStorage.setItem(keyOf(userId), JSON.stringify([...links]));

export const forgetLinks = (userId: string): Promise<void> => AsyncStorage.removeItem(keyOf(userId));
