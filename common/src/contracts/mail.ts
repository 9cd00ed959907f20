import { z } from 'zod';

/** Each has a switch in the notification settings. */
export const mailTopic = z.enum(['polls', 'meetups', 'meetupReminders', 'eventReminders', 'digest']);
export type MailTopic = z.infer<typeof mailTopic>;
