export const words = {};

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
};
