export const mockLocale = { languageTag: 'en-GB', languageCode: 'en' };
export const mockCalendar = { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 };

jest.mock('expo-localization/build/ExpoLocalization', () => ({
  getLocales: () => [mockLocale],
  getCalendars: () => [mockCalendar],
}));
