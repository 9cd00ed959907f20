import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession, type Session } from '../../contexts/session';
import { userKey } from '../../utils/userStorage';

export const calendarViews = ['month', 'week', 'day', 'agenda'] as const;
type CalendarView = (typeof calendarViews)[number];

interface Choices {
  view: CalendarView;
  /** The filters that are off: group ids, `personal` and `phone`. So a new group shows by itself. */
  hiddenSources: string[];
  showsPhoneCalendars: boolean;
  hiddenPhoneCalendars: string[];
}

const atFirst: Choices = {
  view: 'month',
  hiddenSources: [],
  showsPhoneCalendars: false,
  hiddenPhoneCalendars: [],
};
const stores = new WeakMap<Session, StoreApi<Choices>>();

function storeOf(session: Session): StoreApi<Choices> {
  let store = stores.get(session);
  if (!store) {
    const name = userKey(session.userId, 'calendarChoices');
    store = createStore(persist(() => atFirst, { name, storage: createJSONStorage(() => AsyncStorage) }));
    stores.set(session, store);
  }
  return store;
}

/** Like `useState`, for something that this device remembers about how the user likes their calendar. */
export function useCalendarChoice<Name extends keyof Choices>(
  name: Name,
): [Choices[Name], (value: Choices[Name]) => void] {
  const store = storeOf(useSession());
  return [useStore(store, (choices) => choices[name]), (value) => store.setState({ [name]: value })];
}

export const toggled = (list: string[], member: string): string[] =>
  list.includes(member) ? list.filter((other) => other !== member) : [...list, member];
