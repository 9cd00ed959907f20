import { getLocales } from 'expo-localization';

/** Browsers have this as a method, as a property or not at all. Its days run from 1 for Monday to 7. */
interface WeekFacts {
  getWeekInfo?(): { firstDay: number };
  weekInfo?: { firstDay: number };
}

const MONDAY = 1;

const locale = new Intl.Locale(getLocales()[0].languageTag) as WeekFacts;
const firstDay = (locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? MONDAY;

export const browserFirstWeekday = (): number => firstDay % 7;
