import { z } from 'zod';
import { usualReminders } from '../rules/reminders';
import { endpoint } from './endpoint';
import { byId } from './fields';

/** Minutes before the start. Null stands for the defaults: the day before and two hours before. */
const reminderChoice = z.object({
  minutes: z.array(z.literal(usualReminders)).max(usualReminders.length).nullable(),
});
export type ReminderChoice = z.infer<typeof reminderChoice>;

export const meetupRemindersApi = {
  get: endpoint({
    method: 'GET',
    path: '/polls/:id/reminders',
    summary: 'When I am reminded of a meetup, if I am going or might',
    params: byId,
    response: reminderChoice,
  }),
  choose: endpoint({
    method: 'PUT',
    path: '/polls/:id/reminders',
    summary: 'Choose when I am reminded of a meetup',
    params: byId,
    body: reminderChoice,
    response: reminderChoice,
  }),
};
