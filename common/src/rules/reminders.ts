// All of these count in minutes before the start. What lasts all day starts at midnight.
const HOUR = 60;
const DAY = 24 * HOUR;

const atNine = (daysBefore: number): number => daysBefore * DAY - 9 * HOUR;

const timed = [0, 5, 10, 30, HOUR, 2 * HOUR, DAY, 7 * DAY];
const allDay = [0, 1, 2, 7].map(atNine);

export const usualReminders = [...timed, ...allDay];

/** An imported reminder that is none of the usual ones is offered too. */
export const reminderChoices = (isAllDay: boolean, current: number | null): number[] =>
  [...new Set([...(isAllDay ? allDay : timed), ...(current === null ? [] : [current])])].sort(
    (a, b) => a - b,
  );

/** Ten minutes before a whole day would ring near midnight, so a reminder changes with the kind of event. */
export const nearestReminder = (isAllDay: boolean, current: number): number =>
  reminderChoices(isAllDay, null).reduce((best, choice) =>
    Math.abs(choice - current) < Math.abs(best - current) ? choice : best,
  );

export const theDayBefore = (isAllDay: boolean): number => (isAllDay ? atNine(1) : DAY);

/** A member's reminders for a meetup, earliest first. `chosen` is null until they choose. */
export function meetupReminderMinutes(chosen: number[] | null, isAllDay: boolean): number[] {
  if (!chosen) return isAllDay ? [atNine(1)] : [DAY, 2 * HOUR];
  return [...new Set(chosen.map((minutes) => nearestReminder(isAllDay, minutes)))].sort((a, b) => b - a);
}

/** Names one reminder of an event or a meetup, by its time in milliseconds. */
export const reminderKey = (entryId: string, at: number): string => `${entryId} ${at}`;
