export const words = {};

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
};
