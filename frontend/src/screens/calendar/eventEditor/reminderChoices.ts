const HOUR = 60;
const DAY = 24 * HOUR;

const timed = [0, 5, 10, 30, HOUR, 2 * HOUR, DAY, 7 * DAY];
/** At nine in the morning: on the day, and one, two and seven days before. */
const allDay = [0, 1, 2, 7].map((days) => days * DAY - 9 * HOUR);

/** In minutes before the start. An imported reminder that is none of the usual ones is offered too. */
export const reminderChoices = (isAllDay: boolean, current: number | null): number[] =>
  [...new Set([...(isAllDay ? allDay : timed), ...(current === null ? [] : [current])])].sort(
    (a, b) => a - b,
  );

/** Ten minutes before a whole day would ring near midnight, so a reminder changes with the kind of event. */
export const nearestReminder = (isAllDay: boolean, current: number): number =>
  reminderChoices(isAllDay, null).reduce((best, choice) =>
    Math.abs(choice - current) < Math.abs(best - current) ? choice : best,
  );
