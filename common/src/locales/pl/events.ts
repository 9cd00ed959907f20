export const words = {
  untitled: 'Wydarzenie bez tytułu',
  imports: {
    unnamed: 'Zaimportowany kalendarz',
  },
};

export const errors = {
  badZone: 'Nie znamy tej strefy czasowej.',
  endBeforeStart: 'Koniec nie może być przed początkiem.',
  windowTooLong: 'Można pobrać najwyżej {{limit, number}} dni naraz.',
  repeatEndsEarly: 'Powtarzanie nie może się skończyć przed początkiem wydarzenia.',
  tooLongToRepeat: 'To trwa zbyt długo, by się powtarzać. Skróć je lub wyłącz powtarzanie.',
  importedRepeatFixed:
    'Tego zaimportowanego cyklu nie da się tam przenieść. Zmień tylko to wydarzenie lub wybierz nowe powtarzanie.',
  tooManyExceptions: 'Limit pojedynczych zmian w cyklu to {{limit, number}}. Zmień to i następne wydarzenia.',
  calendarFull:
    'Limit wydarzeń w kalendarzu to {{limit, number}}. Najpierw usuń import lub stare wydarzenia.',
  tooManySeries: 'Limit wydarzeń cyklicznych to {{limit, number}}. Najpierw usuń niektóre.',
  cannotUndoDeletion: 'Wydarzenie zmieniło się od tego czasu, więc nie można tego cofnąć.',
  notACalendar: 'Ten plik nie jest kalendarzem. Wybierz plik .ics.',
  calendarZipped: 'To plik zip. Rozpakuj go i wybierz plik .ics ze środka.',
  calendarEncoding:
    'Plik nie ma kodowania UTF-8, więc litery byłyby błędne. Wyeksportuj go ponownie lub zapisz jako UTF-8.',
  calendarCutShort: 'Plik kalendarza jest ucięty lub uszkodzony. Wyeksportuj lub pobierz go ponownie.',
  calendarTooOld: 'Plik ma stary format vCalendar. Wyeksportuj go jako iCalendar (.ics).',
  calendarTooLarge: 'Plik ma ponad {{limit, number}} MB. Wyeksportuj mniej lat naraz.',
  tooManyToImport: 'Plik ma ponad {{limit, number}} wydarzeń. Wyeksportuj mniej lat naraz.',
  calendarTooComplex: 'Odczyt tego kalendarza trwał zbyt długo. Wyeksportuj mniejszą część.',
};
