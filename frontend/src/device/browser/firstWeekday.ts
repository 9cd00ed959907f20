import { getLocales } from 'expo-localization';

/** Browsers have this as a method, as a property or not at all. Its days run from 1 for Monday to 7. */
interface WeekFacts {
  getWeekInfo?(): { firstDay: number };
  weekInfo?: { firstDay: number };
}

const MONDAY = 1;

export function browserFirstWeekday(): number {
  const locale = new Intl.Locale(getLocales()[0].languageTag) as WeekFacts;
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? MONDAY) % 7;
}
