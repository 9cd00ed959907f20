export const words = {
  untitled: 'Untitled event',
  imports: {
    unnamed: 'Imported calendar',
  },
};

export const errors = {
  badZone: "That time zone isn't known.",
  endBeforeStart: "The end can't be before the start.",
  windowTooLong: 'Ask for at most {{limit, number}} days at a time.',
  repeatEndsEarly: "The repeat can't end before the event starts.",
  tooLongToRepeat: 'This lasts too long to repeat. Shorten it, or turn the repeat off.',
  importedRepeatFixed:
    "This imported repeat can't move there. Change only this event, or choose a new repeat.",
  tooManyExceptions:
    'A repeat can have {{limit, number}} single changes. Change this and the following events instead.',
  calendarFull: 'A calendar holds up to {{limit, number}} events. Remove an import or some old events first.',
  tooManySeries: 'A calendar holds up to {{limit, number}} repeating events. Remove some first.',
  cannotUndoDeletion: "The event has changed since, so this can't be undone.",
  notACalendar: "That file isn't a calendar. Choose an .ics file.",
  calendarZipped: "That's a zip file. Unzip it, then choose the .ics file inside.",
  calendarEncoding:
    "That file's text encoding isn't UTF-8, so its letters would come out wrong. Export it again, or save it as UTF-8.",
  calendarCutShort: 'That calendar file is cut off or damaged. Export or download it again.',
  calendarTooOld: 'That file is in the old vCalendar format. Export it as iCalendar (.ics).',
  calendarTooLarge: 'That file is larger than {{limit, number}} MB. Export fewer years at a time.',
  tooManyToImport: 'That file has more than {{limit, number}} events. Export fewer years at a time.',
  calendarTooComplex: 'That calendar took too long to read. Export a smaller part of it.',
};
