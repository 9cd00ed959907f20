import { z } from 'zod';
import { endpoint } from './endpoint';

/** Each has a switch in the notification settings. */
export const mailTopic = z.enum(['polls', 'meetups', 'meetupReminders', 'eventReminders', 'digest']);
export type MailTopic = z.infer<typeof mailTopic>;

export const mailSettings = z.object({
  topicsOff: z.array(mailTopic),
  /** Why nothing is mailed, whatever the switches say. */
  blocker: z.enum(['serverOff', 'noAddress', 'refused']).nullable(),
});
export type MailSettings = z.infer<typeof mailSettings>;

const unsubscribing = {
  path: '/mail/unsubscribe/:token',
  open: true,
  params: z.object({
    token: z
      .string()
      .max(64)
      .regex(/^[\w-]+$/),
  }),
  gives: ['text/html'],
  status: 200,
} as const;

export const mailApi = {
  switchTopic: endpoint({
    method: 'PUT',
    path: '/notifications/mail/:topic',
    summary: 'Choose whether something is mailed. Switching it on also tries a refused address again',
    params: z.object({ topic: mailTopic }),
    body: z.object({ on: z.boolean() }),
  }),
  unsubscribePage: endpoint({
    ...unsubscribing,
    method: 'GET',
    summary: 'The page that offers to stop mail. It changes nothing',
  }),
  unsubscribe: endpoint({
    ...unsubscribing,
    method: 'POST',
    summary: 'Stop all mail but sign-in mail, in one click (RFC 8058)',
  }),
};
